import type { KeyField } from "@shg/core";
import type { Entry } from "@shg/types";
import { type Column, type Table, unpackRow, valueAt } from "./columns";

type RowFinder = (value: string) => readonly number[];

const NO_ROWS: readonly number[] = [];

function distinctValuesOf(column: Column, size: number): unknown[] {
    return "values" in column ? column.values : Array.from({ length: size }, (_, row) => valueAt(column, row));
}

function finderOf(column: Column, size: number): RowFinder {
    const values = distinctValuesOf(column, size);
    const picks = "picks" in column ? column.picks : undefined;
    const positions = new Map<unknown, number>();
    values.forEach((value, position) => positions.set(value, position));
    const rowsByPosition = picks && values.map((): number[] => []);
    picks?.forEach((position, row) => rowsByPosition?.[position]?.push(row));
    return (value) => {
        const position = positions.get(value);
        return position === undefined ? NO_ROWS : (rowsByPosition?.[position] ?? [position]);
    };
}

/** Needs no index, which for ids would be as large as the books. */
function idFinderOf(column: Column, size: number): RowFinder {
    if (!("joined" in column)) return finderOf(column, size);
    const { joined, width } = column;
    // Letter by letter, since cutting each id out to compare it takes several times as long.
    function compareAt(row: number, id: string): number {
        for (let place = 0; place < width; place++) {
            const difference = joined.charCodeAt(row * width + place) - id.charCodeAt(place);
            if (difference !== 0) return difference;
        }
        return 0;
    }
    return (id) => {
        for (let low = 0, high = id.length === width ? size : 0; low < high;) {
            const row = (low + high) >>> 1;
            const difference = compareAt(row, id);
            if (difference === 0) return [row];
            if (difference < 0) low = row + 1;
            else high = row;
        }
        return NO_ROWS;
    };
}

/** One table of entries in the order of their ids, searched by its columns. An entry is unpacked when it is first found. */
export class PackedEntries {
    private readonly unpacked: (Entry | undefined)[];
    private readonly finders: Partial<Record<KeyField, RowFinder>> = {};

    constructor(private readonly table: Table<Entry>) {
        this.unpacked = Array<undefined>(table.size).fill(undefined);
    }

    get size(): number {
        return this.table.size;
    }

    all(): Entry[] {
        return this.unpacked.map((_, row) => this.entryAt(row));
    }

    valuesOf(field: KeyField): string[] {
        const column = this.columnOf(field);
        const values = column ? distinctValuesOf(column, this.size) : [this.sharedValueOf(field)];
        return values.filter((value) => typeof value === "string");
    }

    /** Adds the entries that have the value to `found`. */
    collect(field: KeyField, value: string, found: Entry[]): void {
        const find = (this.finders[field] ??= this.finderFor(field));
        for (const row of find(value)) found.push(this.entryAt(row));
    }

    private entryAt(row: number): Entry {
        return (this.unpacked[row] ??= unpackRow(this.table, row));
    }

    private columnOf(field: KeyField): Column | undefined {
        return this.table.columns.find((column) => column.field === field);
    }

    private sharedValueOf(field: KeyField): unknown {
        const first: Partial<Record<KeyField, unknown>> = this.table.first;
        return first[field];
    }

    private finderFor(field: KeyField): RowFinder {
        const column = this.columnOf(field);
        if (column) return (field === "id" ? idFinderOf : finderOf)(column, this.size);
        const shared = this.sharedValueOf(field);
        return (value) => (value === shared ? [...this.unpacked.keys()] : NO_ROWS);
    }
}
