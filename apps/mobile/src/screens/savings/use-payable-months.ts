import { monthOf, shiftMonth } from "@shg/core";
import { isSameItems, useBooks } from "@shg/redux";
import { limits } from "@shg/types";

/** The months that a payment can be entered for. Opening arrears are reached as the arrears of the first. */
export function usePayableMonths() {
    return useBooks(
        (books, today) => ({
            min: monthOf(books.group.booksStartDate),
            max: shiftMonth(today, limits.monthsAhead),
        }),
        [],
        isSameItems
    );
}
