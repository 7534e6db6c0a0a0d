import type { Books } from "@shg/core";
import type { Id, IsoDate, Member } from "@shg/types";
import { type DependencyList, useState } from "react";
import { shallowEqual } from "react-redux";
import { useAppSelector, useAppStore } from "./StoreProvider";

/** One component's last result. */
class Reading<Value> {
    private last: { deps: DependencyList; value: Value } | undefined;

    of(books: Books | undefined, deps: DependencyList, read: (books: Books) => Value): Value {
        // A screen may draw once more while it is being closed along with its group.
        if (books?.hasGroup && !shallowEqual(deps, this.last?.deps)) this.last = { deps, value: read(books) };
        if (!this.last) throw new Error("useBooks needs an open group that is ready");
        return this.last.value;
    }
}

/** Today in India. */
export function useToday(): IsoDate {
    return useAppSelector((state) => state.session.today);
}

/**
 * Something worked out from the open group's books, with her unsent entries in them. It is worked out again when
 * the books, the day or `deps` change. The books are mutable, so return values from them and not their own maps.
 */
export function useBooks<Value>(read: (books: Books, today: IsoDate) => Value, deps: DependencyList = []): Value {
    const app = useAppStore();
    const today = useToday();
    const version = useAppSelector((state) => state.groups.booksVersion);
    const [reading] = useState(() => new Reading<Value>());
    return reading.of(app.books(), [version, today, ...deps], (books) => read(books, today));
}

export function useGroupId(): Id {
    return useBooks((books) => books.group.id);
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
