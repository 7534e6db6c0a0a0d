import { type Archive, type Totals, TOTALS_VERSION } from "@shg/core";
import type { BookRecord, Role } from "@shg/types";
import { archiveOf, packWithTotals } from "./archive";
import { packRecords, type Table, unpackRecords } from "./columns";

/** The server's changes after revision `since`, up to `revision`. Segments that follow on from 0 make the books. */
export interface Segment {
    since: number;
    revision: number;
    mark: string;
    role: Role;
    /** False in the middle of a download, when the records so far need not make sense together. */
    whole: boolean;
    records: BookRecord[];
    /** Holds the records instead, where the segment was stored with its totals. */
    archive?: Archive;
}

export type Segments = readonly [Segment, ...Segment[]];

/** A copy in another format is simply fetched again. */
const FORMAT = 1;

type StoredSegment = Omit<Segment, "records" | "archive"> & { format: number; tables: Table[]; totals?: Totals };

/** Such a segment is stored with its totals. */
export const isWholeBooks = ({ since, whole }: Segment): boolean => since === 0 && whole;

export function recordsIn({ records, archive }: Segment): BookRecord[] {
    return archive ? [...archive.editables, ...archive.entries.all()] : records;
}

export function sizeOf({ records, archive }: Segment): number {
    return archive ? archive.editables.length + archive.entries.size : records.length;
}

const escaped = (letter: string) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, "0")}`;

/** Plain ASCII: one Devanagari letter would double the whole text in memory, and make it far slower to read. */
export function encodeSegment(segment: Segment): string {
    const { since, revision, mark, role, whole } = segment;
    const records = recordsIn(segment);
    const packed = isWholeBooks(segment) ? packWithTotals(records) : { tables: packRecords(records) };
    const stored: StoredSegment = { format: FORMAT, since, revision, mark, role, whole, ...packed };
    return JSON.stringify(stored).replace(/[^ -~]/g, escaped);
}

/** Undefined for a text that was cut short. The records were validated when they arrived, and are not again. */
export function decodeSegment(text: string): Segment | undefined {
    try {
        const { format, tables, totals, ...head }: StoredSegment = JSON.parse(text);
        if (format !== FORMAT) return undefined;
        if (totals?.version !== TOTALS_VERSION) return { ...head, records: unpackRecords(tables) };
        return { ...head, records: [], archive: archiveOf(tables, totals) };
    } catch {
        return undefined;
    }
}

export function joinSegments(segments: Segments): Segment {
    const [first] = segments;
    if (segments.length === 1) return first;
    const latest = new Map<string, BookRecord>();
    for (const segment of segments) for (const record of recordsIn(segment)) latest.set(record.id, record);
    return { ...first, ...segments.at(-1), since: first.since, records: [...latest.values()], archive: undefined };
}

export function isSome(segments: readonly Segment[]): segments is Segments {
    return segments.length > 0;
}
