import type { Entry, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { expenseHeads, type Head, incomeHeads } from "../books/heads";
import { postingsOf } from "../books/lookup";
import { flowOf } from "../books/turnover";

/** In the order of the statement. Accounts, each member's own savings and the chart's memo are not among them. */
export const moneyHeads = [
    "savings",
    "loansIssued",
    "loansReceived",
    "grants",
    ...incomeHeads,
    ...expenseHeads,
    "profitShared",
];

const isMoneyHead = new Set<Head>(moneyHeads);

/** What the money that entered or left the group was for. A repayment has two lines. */
export function moneyLinesOf(books: Books, entry: Entry): { head: Head; amount: Paise }[] {
    if (!flowOf(entry)) return [];
    return postingsOf(books, entry)
        .filter(({ head }) => isMoneyHead.has(head))
        .map(({ head, amount }) => ({ head, amount: Math.abs(amount) }));
}
