import type { BookRecord } from "@shg/types";

/**
 * One field of a table's records: each value in turn, or the distinct values and which one each record has. Texts of
 * one length that all differ, such as ids, are joined, since one long text is read far sooner than thousands. Lists,
 * such as who came to each meeting, pick their items from the distinct ones.
 */
export type Column = { field: string } & (
    | { values: unknown[]; picks?: number[] }
    | { joined: string; width: number }
    | { items: unknown[]; lists: number[][] }
);

export function valueAt(column: Column, row: number): unknown {
    if ("joined" in column) return column.joined.slice(row * column.width, (row + 1) * column.width);
    if ("lists" in column) return column.lists[row]?.map((position) => column.items[position]);
    return column.values[column.picks?.[row] ?? row];
}

/** Records with the same kind and fields. `first` supplies every field that has no column. */
export interface Table<Row extends BookRecord = BookRecord> {
    first: Row;
    size: number;
    columns: Column[];
}

type Fields = Record<string, unknown>;

/** None where every record has the same value. */
function columnOf(records: readonly Fields[], field: string): Column[] {
    const positions = new Map<unknown, number>();
    function pick(value: unknown): number {
        const position = positions.get(value) ?? positions.size;
        positions.set(value, position);
        return position;
    }
    const cells = records.map((record) => record[field]);
    if (cells.every(Array.isArray)) {
        const lists = cells.map((list) => list.map(pick));
        return [{ field, items: [...positions.keys()], lists }];
    }
    const picks = cells.map(pick);
    const values = [...positions.keys()];
    if (values.length === 1) return [];
    if (values.length < records.length) return [{ field, values, picks }];
    const width = String(values[0]).length;
    const isEven = values.every((value) => typeof value === "string" && value.length === width);
    return [isEven ? { field, joined: values.join(""), width } : { field, values }];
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
        columns: fieldsOf(alike[0]).flatMap((field) => columnOf(alike, field)),
    }));
}

export function unpackRow<Row extends BookRecord>({ first, columns }: Table<Row>, row: number): Row {
    const record = { ...first };
    const fields: Fields = record;
    for (const column of columns) fields[column.field] = valueAt(column, row);
    return record;
}

export function unpackRecords<Row extends BookRecord>(tables: readonly Table<Row>[]): Row[] {
    return tables.flatMap((table) => Array.from({ length: table.size }, (_, row) => unpackRow(table, row)));
}
