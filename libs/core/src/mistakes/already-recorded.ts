import type { Command, Entry, ErrorBody } from "@shg/types";
import type { Books } from "../books/books";
import { nameBehind } from "../history/entry-facts";
import { isStandingSaving } from "../savings/monthly-cap";

/** The entries that another officer seems to have recorded already. */
export function standingCopies(books: Books, { duplicates = [] }: ErrorBody): Entry[] {
    return duplicates.flatMap(({ existingId }) => books.entries.get(existingId) ?? []);
}

/** The standing entries that a refused sheet or collection ran into. */
export function alreadyRecordedOf(books: Books, refusal: ErrorBody): Entry[] {
    const overpaid = (refusal.rows ?? []).flatMap(({ memberId, month }) => books.entriesCovering(memberId, month));
    return [...overpaid.filter(isStandingSaving), ...standingCopies(books, refusal)];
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
