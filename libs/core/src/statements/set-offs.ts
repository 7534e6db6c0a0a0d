import type { Paise } from "@shg/types";
import type { Books } from "../books/books";
import type { DateSpan } from "../history/figures";

/** Loans paid from savings. No money moved, so by this much receipts fall short of the principal and interest repaid. */
export function setOffsOf(books: Books, { from, to }: DateSpan): { total: Paise; principal: Paise; interest: Paise } {
    let [principal, interest] = [0, 0];
    for (const entry of books.entriesBetween(from, to)) {
        if (entry.kind !== "repayment" || entry.method !== "setOff") continue;
        // A voided repayment has no split.
        const split = books.replayOf(entry.loanId)?.splits.get(entry);
        principal += split?.principal ?? 0;
        interest += split?.interest ?? 0;
    }
    return { total: principal + interest, principal, interest };
}
