import type { AuditItem, BookRecord, EditableRecord, Entry } from "@shg/types";
import type { Books } from "../books/books";
import { isEntry } from "../books/entries";
import { isSameJson } from "../same-json";

/** Of one field: the lost changes that have not been made again, unless somebody has since set it otherwise. */
function stillLost(lost: AuditItem[], since: AuditItem[], standingValue: unknown): AuditItem[] {
    const wereMadeAgain = since.every((item, index) => isSameJson(item.value, lost[index]?.value));
    if (!wereMadeAgain) return [];
    const rest = lost.slice(since.length);
    return isSameJson(rest[0]?.value, standingValue) ? rest.slice(1) : rest;
}

/** The changes in a record's audit that the books lack, oldest first. */
export function missingEdits(books: Books, record: EditableRecord): AuditItem[] {
    const standing = books.record(record.id);
    if (!standing || isEntry(standing)) return record.audit;

    const parting = record.audit.findIndex(({ at, field }, index) => {
        const theirs = standing.audit[index];
        return theirs?.at !== at || theirs.field !== field;
    });
    if (parting < 0) return [];
    const lost = record.audit.slice(parting);
    const since = standing.audit.slice(parting);
    const values = new Map<string, unknown>(Object.entries(standing));
    return lost.filter((item) => {
        const ofField = ({ field }: AuditItem) => field === item.field;
        return stillLost(lost.filter(ofField), since.filter(ofField), values.get(item.field)).includes(item);
    });
}

/** A correction's void is not counted: it comes back with its replacement. */
export function isVoidMissing(books: Books, entry: Entry): boolean {
    return entry.void !== undefined && entry.replacedBy === undefined && !books.entries.get(entry.id)?.void;
}

/** The records that the books lack, or hold without their void or some of their edits. */
export function recordsMissingFrom(books: Books, records: readonly BookRecord[]): BookRecord[] {
    return records.filter((record) => {
        if (!books.record(record.id)) return true;
        if (!isEntry(record)) return missingEdits(books, record).length > 0;
        // A corrected entry holds the reason for its correction.
        return isVoidMissing(books, record) || (record.replacedBy !== undefined && !books.record(record.replacedBy));
    });
}
