import type { Books } from "@shg/core";
import type { Id, IsoDate, Member } from "@shg/types";
import { type DependencyList, useState } from "react";
import { type IsSame, isSameUnchanging, Reading } from "./reading";
import { useAppSelector, useAppStore } from "./StoreProvider";

/** Today in India. */
export function useToday(): IsoDate {
    return useAppSelector((state) => state.session.today);
}

/**
 * Something worked out from the open group's books, with her unsent entries in them. It is worked out again when
 * the books, the day or `deps` change. A row among many can pass `isSameJson`, to be drawn again only if it differs.
 */
export function useBooks<Value>(
    read: (books: Books, today: IsoDate) => Value,
    deps: DependencyList = [],
    isSame: IsSame<NoInfer<Value>> = isSameUnchanging
): Value {
    const app = useAppStore();
    const [reading] = useState(() => new Reading<Value>());
    return useAppSelector(({ groups: { booksVersion }, session: { today } }) =>
        reading.of(app.books(), [booksVersion, today, ...deps], (books) => read(books, today), isSame)
    ).value;
}

/** Her own record. Undefined only while a change that ends her access is on its way. */
export function useMe(): Member | undefined {
    const phone = useAppSelector((state) => state.session.user?.phone);
    return useBooks((books) => (phone === undefined ? undefined : books.activeMemberWithPhone(phone)), [phone]);
}

export function useIsOfficer(): boolean {
    return useMe()?.role === "officer";
}

/** Whether an unsent entry adds or changes this record. */
export function useIsPending(recordId: Id | undefined): boolean {
    const app = useAppStore();
    return useAppSelector(() => recordId !== undefined && app.isPending(recordId));
}

/** The same, for a row that stands for several records. */
export function useIsAnyPending(recordIds: readonly Id[]): boolean {
    const app = useAppStore();
    return useAppSelector(() => recordIds.some(app.isPending));
}
