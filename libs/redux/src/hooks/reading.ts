import type { Books } from "@shg/core";
import type { DependencyList } from "react";
import { shallowEqual } from "react-redux";

export type IsSame<Value> = (earlier: Value, later: Value) => boolean;

/** Only records and plain values can be trusted not to have changed inside: the books' own lists are mutable. */
export function isSameUnchanging(earlier: unknown, later: unknown): boolean {
    return Object.is(earlier, later) && (typeof later !== "object" || later === null || "createdAt" in later);
}

/** For a new list of records, or a new object of plain values. */
export const isSameItems: IsSame<unknown> = shallowEqual;

/** One component's last result, in a box that is replaced only when the component has to be drawn again. */
export class Reading<Value> {
    private deps: DependencyList | undefined;
    private box: { value: Value } | undefined;

    of(books: Books | undefined, deps: DependencyList, read: (books: Books) => Value, isSame: IsSame<Value>) {
        // A screen may draw once more while it is being closed along with its group.
        if (books?.hasGroup && !shallowEqual(deps, this.deps)) {
            const value = read(books);
            if (!this.box || !isSame(this.box.value, value)) this.box = { value };
            this.deps = deps;
        }
        if (!this.box) throw new Error("useBooks needs an open group that is ready");
        return this.box;
    }
}
