import { countUpTo, type KeyField } from "@shg/core";
import type { Entry } from "@shg/types";
import { type Column, type Table, unpackRow } from "./columns";

type RowFinder = (value: string) => readonly number[];

const NO_ROWS: readonly number[] = [];

function finderOf({ values, picks }: Column): RowFinder {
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
function idFinderOf({ values }: Column): RowFinder {
    return (id) => {
        const row = countUpTo(values, id) - 1;
        return values[row] === id ? [row] : NO_ROWS;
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
        const values = this.columnOf(field)?.values ?? [this.sharedValueOf(field)];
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
        if (column) return field === "id" ? idFinderOf(column) : finderOf(column);
        const shared = this.sharedValueOf(field);
        return (value) => (value === shared ? [...this.unpacked.keys()] : NO_ROWS);
    }
}
