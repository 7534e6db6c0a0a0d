import type { EditableRecord, Entry, Id, IsoDate, Paise } from "@shg/types";
import type { Head } from "./heads";

/** Raise it when the same records would give other totals, so that stored ones are worked out afresh. */
export const TOTALS_VERSION = 2;

/** What a whole set of records adds up to, as plain data. */
export interface Totals {
    version: number;
    timelines: [head: Head, days: readonly IsoDate[], nets: readonly Paise[]][];
    /** By origin id: the day of the repayment that left nothing outstanding. */
    closedLoans: Partial<Record<Id, IsoDate>>;
}

export type KeyField = "id" | "kind" | "date" | "month" | "batchId" | "memberId" | "loanId" | "activityId";

/** Stored entries that are built only when asked for. An entry is the same object each time that it is given. */
export interface ArchivedEntries {
    readonly size: number;
    all(): Iterable<Entry>;
    where(field: KeyField, value: string): readonly Entry[];
    valuesOf(field: KeyField): Iterable<string>;
}

/** Records with their totals, from which books open without going through the entries. */
export interface Archive {
    editables: readonly EditableRecord[];
    entries: ArchivedEntries;
    totals: Totals;
}

export const EMPTY_ARCHIVE: Archive = {
    editables: [],
    entries: { size: 0, all: () => [], where: () => [], valuesOf: () => [] },
    totals: { version: TOTALS_VERSION, timelines: [], closedLoans: {} },
};
