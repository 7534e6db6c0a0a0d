import type { Command, Entry, ErrorBody, Id } from "@shg/types";
import type { Books } from "../books/books";
import { isStanding } from "../books/entries";
import { nameBehind } from "../history/entry-facts";

function savingsFor(books: Books, memberId: Id, month: string): Entry[] {
    return books
        .entriesOfMember(memberId)
        .filter((entry) => entry.kind === "contribution" && entry.type === "saving" && entry.month === month)
        .filter(isStanding);
}

/** The standing entries that a refused sheet or collection ran into. */
export function alreadyRecordedOf(books: Books, { rows = [], duplicates = [] }: ErrorBody): Entry[] {
    return [
        ...rows.flatMap(({ memberId, month }) => savingsFor(books, memberId, month)),
        ...duplicates.flatMap(({ existingId }) => books.entries.get(existingId) ?? []),
    ];
}

/** Whose payments a sheet or collection holds, each name once. */
export function payersOf(books: Books, command: Command): string[] {
    if (command.name === "saveSheet") {
        const memberIds = new Set(command.body.rows.map(({ memberId }) => memberId));
        return [...memberIds].flatMap((id) => books.members.get(id)?.name ?? []);
    }
    if (command.name !== "collectRepayments") return [];
    const loans = command.body.rows.flatMap(({ loanId }) => books.find("loan", loanId) ?? []);
    return [...new Set(loans.map((loan) => nameBehind(books, loan)))];
}
