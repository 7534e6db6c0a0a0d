import type { BookRecord } from "@shg/types";
import { formatRupees } from "../money/format";
import { overpaidMonths } from "../savings/monthly-cap";
import { Books } from "./books";
import { CASH, EXTERNAL, isStanding } from "./entries";
import { positionOf, totalAssetsOf, totalFundsOf } from "./position";
import { OPENING_DAY } from "./timeline";

function* danglingReferences(books: Books): Generator<string> {
    for (const entry of books.entries.values()) {
        const references = [
            ...[entry.from, entry.to].filter((place) => place !== CASH && place !== EXTERNAL),
            entry.replaces,
            entry.replacedBy,
            "memberId" in entry ? entry.memberId : null,
            "loanId" in entry ? entry.loanId : null,
            "activityId" in entry ? entry.activityId : null,
        ];
        for (const id of references)
            if (id && !books.record(id)) yield `Entry ${entry.id} names ${id}, which is missing`;
        if (entry.replacedBy && isStanding(entry)) yield `Entry ${entry.id} was replaced but still stands`;
    }
}

function* brokenRules(books: Books): Generator<string> {
    const position = positionOf(books);
    const difference = totalAssetsOf(position) - totalFundsOf(position);
    if (difference !== 0) yield `The two sides of the balance sheet differ by ${formatRupees(difference)}`;
    for (const head of [CASH, ...books.bankAccounts.keys(), ...books.members.keys()]) {
        const { date, balance } = books.timeline(head).lowestFrom(OPENING_DAY);
        if (balance < 0) yield `The balance of ${head} ends ${date} at ${formatRupees(balance)}`;
    }
    for (const originId of books.loans.keys()) {
        if (books.replayOf(originId)?.overpaidBy) yield `Loan ${originId} is overpaid`;
    }
    for (const member of books.members.values()) {
        for (const { month } of overpaidMonths(books, member)) yield `Member ${member.id} has overpaid ${month}`;
    }
}

/** Recomputes a group's books from its records, and says what is wrong with them. Empty when all is well. */
export function verifyBooks(records: Iterable<BookRecord>): string[] {
    const books = new Books(records);
    if (!books.hasGroup) return ["The group's own record is missing"];
    return [...danglingReferences(books), ...brokenRules(books)];
}
