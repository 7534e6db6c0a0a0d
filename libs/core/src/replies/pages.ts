import { type BookRecord, type Entry, type IsoDate, limits } from "@shg/types";
import type { Books } from "../books/books";
import { byCreation, byDate, isEntry } from "../books/entries";
import { invalidField, type Refusal } from "../refusal";

export interface Page<Item> {
    items: Item[];
    next: string | null;
}

/** A cursor is the sort key of the last item sent, so a write between two pages repeats nothing. */
const keyOf = (record: BookRecord) => `${isEntry(record) ? record.date : ""}_${record.createdAt}_${record.id}`;

export const unknownCursor = (): Refusal => invalidField("cursor", "not one that a page gave");

function checkCursor(cursor: string | undefined): void {
    if (cursor && !/^[\d-]*_[\dTZ:.-]+_[\da-f-]+$/.test(cursor)) throw unknownCursor();
}

function pageFrom<Found extends BookRecord, Item>(
    sorted: Iterable<Found>,
    cursor: string | undefined,
    show: (record: Found) => Item
): Page<Item> {
    checkCursor(cursor);
    const items: Item[] = [];
    let last: Found | undefined;
    for (const record of sorted) {
        if (cursor && !last && keyOf(record) <= cursor) continue;
        if (last && items.length === limits.pageSize) return { items, next: keyOf(last) };
        items.push(show(record));
        last = record;
    }
    return { items, next: null };
}

export function pageOfRecords<Found extends BookRecord, Item>(
    records: Iterable<Found>,
    cursor: string | undefined,
    show: (record: Found) => Item
): Page<Item> {
    return pageFrom([...records].sort(byCreation), cursor, show);
}

/** Oldest first. */
export function pageOfEntries<Found extends Entry, Item>(
    books: Books,
    { cursor, month }: { cursor?: string; month?: string },
    isListed: (entry: Entry) => entry is Found,
    show: (entry: Found) => Item
): Page<Item> {
    const [first, last]: [IsoDate, IsoDate] = month ? [`${month}-01`, `${month}-31`] : ["", "9999"];
    const resumeOn = cursor?.slice(0, 10) ?? "";
    function* listed() {
        for (const day of books.daysWithEntries(resumeOn > first ? resumeOn : first, last)) {
            yield* books.entriesOn(day).filter(isListed).sort(byDate);
        }
    }
    return pageFrom(listed(), cursor, show);
}
