import type { IsoDate } from "@shg/types";
import { Balances } from "../books/balances";
import { CASH } from "../books/entries";
import type { Head } from "../books/heads";
import { type Post, postRecord } from "../books/postings";
import { OPENING_DAY } from "../books/timeline";
import type { Draft } from "../commands/draft";
import { Refusal } from "../refusal";

/** No account, and no member's savings, may end any day below zero. Only the days that the draft touches are read. */
export function checkNoNegativeDay({ books, changes }: Draft): void {
    const difference = new Balances([]);
    const firstDays = new Map<Head, IsoDate>();
    const noting =
        (post: Post): Post =>
        (head, amount, date) => {
            post(head, amount, date);
            if (date <= (firstDays.get(head) ?? date)) firstDays.set(head, date);
        };
    for (const { earlier, record } of changes) {
        if (earlier) postRecord(earlier, noting(difference.unpost));
        postRecord(record, noting(difference.post));
    }

    const shortfallOf = (head: Head, firstDay: IsoDate) => {
        if (difference.of(head).lowestFrom(firstDay).balance >= 0) return undefined;
        const { date, balance } = books.timeline(head).lowestFrom(firstDay);
        if (balance >= 0) return undefined;
        const available = balance - difference.of(head).atEndOf(date);
        return { date: date === OPENING_DAY ? books.group.booksStartDate : date, available };
    };
    for (const [memberId, firstDay] of firstDays) {
        const shortfall = books.members.has(memberId) && shortfallOf(memberId, firstDay);
        if (shortfall) throw new Refusal("exceeds_savings", { memberId, ...shortfall });
    }
    for (const [accountId, firstDay] of firstDays) {
        const shortfall = (accountId === CASH || books.bankAccounts.has(accountId)) && shortfallOf(accountId, firstDay);
        if (shortfall) throw new Refusal("insufficient_balance", { accountId, ...shortfall });
    }
}
