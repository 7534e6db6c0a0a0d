import type { Books } from "@shg/core";
import type { BookRecord } from "@shg/types";

/** Whom or what a record is about, by name. Empty if it is about the group's own money. */
export function subjectOf(books: Pick<Books, "record">, record: BookRecord | undefined): string {
    if (!record) return "";
    if ("name" in record) return record.name;
    if ("bankName" in record) return record.bankName;
    if ("lenderName" in record && record.lenderName) return record.lenderName;
    if ("memberId" in record && record.memberId) return subjectOf(books, books.record(record.memberId));
    if ("loanId" in record) return subjectOf(books, books.record(record.loanId));
    if ("activityId" in record) return subjectOf(books, books.record(record.activityId));
    return "";
}

/** The one subject of a command's records. Empty if they have several, as a sheet's do. */
export function sharedSubjectOf(books: Pick<Books, "record">, records: readonly BookRecord[]): string {
    const [first = "", ...others] = new Set(records.map((record) => subjectOf(books, record)));
    return others.length === 0 ? first : "";
}
