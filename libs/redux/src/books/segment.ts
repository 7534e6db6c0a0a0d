import type { BookRecord, Role } from "@shg/types";
import { type PackedRecords, packRecords, unpackRecords } from "./columns";

/** The server's changes after revision `since`, up to `revision`. Segments that follow on from 0 make the books. */
export interface Segment {
    since: number;
    revision: number;
    mark: string;
    role: Role;
    /** False in the middle of a download, when the records so far need not make sense together. */
    whole: boolean;
    records: BookRecord[];
}

export type Segments = readonly [Segment, ...Segment[]];

/** A copy in another format is simply fetched again. */
const FORMAT = 1;

type StoredSegment = Omit<Segment, "records"> & { format: number; tables: PackedRecords };

const escaped = (letter: string) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, "0")}`;

/** Plain ASCII: one Devanagari letter would double the whole text in memory, and make it far slower to read. */
export function encodeSegment({ records, ...head }: Segment): string {
    const stored: StoredSegment = { format: FORMAT, ...head, tables: packRecords(records) };
    return JSON.stringify(stored).replace(/[^ -~]/g, escaped);
}

/** Undefined for a text that was cut short. The records were validated when they arrived, and are not again. */
export function decodeSegment(text: string): Segment | undefined {
    try {
        const { format, tables, ...head }: StoredSegment = JSON.parse(text);
        return format === FORMAT ? { ...head, records: unpackRecords(tables) } : undefined;
    } catch {
        return undefined;
    }
}

export function joinSegments(segments: Segments): Segment {
    const [first] = segments;
    if (segments.length === 1) return first;
    const latest = new Map<string, BookRecord>();
    for (const segment of segments) for (const record of segment.records) latest.set(record.id, record);
    return { ...first, ...segments.at(-1), since: first.since, records: [...latest.values()] };
}

export function isSome(segments: readonly Segment[]): segments is Segments {
    return segments.length > 0;
}
