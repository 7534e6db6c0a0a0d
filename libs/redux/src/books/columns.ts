import type { BookRecord } from "@shg/types";

/** One field of a table's records: each value in turn, or the distinct values and which one each record has. */
export interface Column {
    field: string;
    values: unknown[];
    picks?: number[];
}

/** Records with the same kind and fields. `first` supplies every field that has no column. */
export interface Table<Row extends BookRecord = BookRecord> {
    first: Row;
    size: number;
    columns: Column[];
}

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

/**
 * Entries repeat the same few members, dates and amounts. Stored by column they take a quarter of the space, parse
 * in a fraction of the time, and share their strings in memory.
 */
export function packRecords(records: Iterable<BookRecord>): Table[] {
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

export function unpackRow<Row extends BookRecord>({ first, columns }: Table<Row>, row: number): Row {
    const record = { ...first };
    const fields: Fields = record;
    for (const { field, values, picks } of columns) fields[field] = values[picks?.[row] ?? row];
    return record;
}

export function unpackRecords<Row extends BookRecord>(tables: readonly Table<Row>[]): Row[] {
    return tables.flatMap((table) => Array.from({ length: table.size }, (_, row) => unpackRow(table, row)));
}
