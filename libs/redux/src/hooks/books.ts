import type { Books } from "@shg/core";
import type { Id, IsoDate, Member } from "@shg/types";
import { type DependencyList, useState } from "react";
import type { AppState } from "../state/store";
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
    isSame?: IsSame<NoInfer<Value>>
): Value {
    return useBooksWith(() => undefined, read, deps, isSame);
}

/** The same, from the books and a part of the state. A save that changes both is then worked through once. */
export function useBooksWith<Part extends string | undefined, Value>(
    select: (state: AppState) => Part,
    read: (books: Books, today: IsoDate, part: Part) => Value,
    deps: DependencyList,
    isSame: IsSame<NoInfer<Value>> = isSameUnchanging
): Value {
    const app = useAppStore();
    const [reading] = useState(() => new Reading<Value>());
    return useAppSelector((state) => {
        const [part, { today }] = [select(state), state.session];
        const changing = [state.groups.booksVersion, today, part, ...deps];
        return reading.of(app.books(), changing, (books) => read(books, today, part), isSame);
    }).value;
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
