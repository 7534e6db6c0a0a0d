import type { BookRecord } from "@shg/types";
import type { Books } from "../books/books";
import { isEntry, isStanding } from "../books/entries";
import type { Draft } from "../commands/draft";
import { Refusal } from "../refusal";

function checkRecord(books: Books, record: BookRecord): void {
    const start = books.group.booksStartDate;
    if (record.kind === "member" && record.joinDate > start) {
        const details = { memberId: record.id, date: start };
        if (record.openingSavings > 0) throw new Refusal("not_opening", { field: "openingSavings", ...details });
        if (record.openingArrears > 0) throw new Refusal("not_opening", { field: "openingArrears", ...details });
        if (
            books
                .entriesOfMember(record.id)
                .some((entry) => entry.kind === "loan" && entry.opening && isStanding(entry))
        ) {
            throw new Refusal("not_opening", { field: "joinDate", ...details });
        }
    } else if (record.kind === "bankAccount" && record.openedLater && record.openingBalance > 0) {
        throw new Refusal("not_opening", { field: "openingBalance", accountId: record.id, date: start });
    } else if (isEntry(record) && isStanding(record)) {
        if (record.kind !== "loan" || !record.opening) {
            if (record.date < start) throw new Refusal("before_start", { field: "booksStartDate", date: start });
        } else if (record.memberId && (books.members.get(record.memberId)?.joinDate ?? start) > start) {
            throw new Refusal("not_opening", { field: "memberId", memberId: record.memberId, date: start });
        }
    }
}

/** Opening figures are only for what existed when the books started, or the same money would be counted twice. */
export function checkOpeningFigures({ books, changes, records }: Draft): void {
    const hasStartMoved = changes.some(
        ({ earlier }) => earlier?.kind === "group" && earlier.booksStartDate !== books.group.booksStartDate
    );
    for (const record of hasStartMoved ? books.records() : records) checkRecord(books, record);
}
