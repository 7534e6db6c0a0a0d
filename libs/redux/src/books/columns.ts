import type { BookRecord } from "@shg/types";

/** One field of a table's records: each value in turn, or the distinct values and which one each record has. */
interface Column {
    field: string;
    values: unknown[];
    picks?: number[];
}

/** Records with the same kind and fields. `first` supplies every field that has no column. */
interface Table {
    first: BookRecord;
    size: number;
    columns: Column[];
}

/**
 * Entries repeat the same few members, dates and amounts. Stored by column they take a quarter of the space, parse
 * in a fraction of the time, and share their strings in memory.
 */
export type PackedRecords = Table[];

type Fields = Record<string, unknown>;

function columnOf(records: readonly Fields[], field: string): Column {
    const positions = new Map<unknown, number>();
    const picks = records.map((record) => {
        const value = record[field];
        const position = positions.get(value) ?? positions.size;
        positions.set(value, position);
        return position;
    });
    const values = [...positions.keys()];
    return values.length === records.length ? { field, values } : { field, values, picks };
}

function fieldsOf(record: Fields): string[] {
    return Object.keys(record).filter((field) => record[field] !== undefined);
}

export function packRecords(records: Iterable<BookRecord>): PackedRecords {
    const shapes = new Map<string, [BookRecord, ...BookRecord[]]>();
    for (const record of records) {
        const shape = `${record.kind} ${fieldsOf(record).join()}`;
        const alike = shapes.get(shape);
        if (alike) alike.push(record);
        else shapes.set(shape, [record]);
    }
    return [...shapes.values()].map((alike) => ({
        first: alike[0],
        size: alike.length,
        columns: fieldsOf(alike[0])
            .map((field) => columnOf(alike, field))
            .filter((column) => column.values.length > 1),
    }));
}

function fillColumn(records: readonly Fields[], { field, values, picks }: Column): void {
    for (let row = 0; row < records.length; row++) {
        const record = records[row];
        if (record) record[field] = values[picks?.[row] ?? row];
    }
}

export function unpackRecords(tables: PackedRecords): BookRecord[] {
    let all: BookRecord[] = [];
    for (const { first, size, columns } of tables) {
        const records: BookRecord[] = [];
        for (let row = 0; row < size; row++) records.push({ ...first });
        for (const column of columns) fillColumn(records, column);
        all = all.concat(records);
    }
    return all;
}
