import { sql } from "kysely";
import type { Database, Tables } from "./schema";

type Row = Record<string, string | number | null>;

interface LastingTable {
    name: keyof Tables;
    key: string[];
    /** The migration that created it. */
    since: string;
}

/** In the order of filling. `writes` is last: the officer check is off for a group until it has one. */
export const lastingTables: LastingTable[] = [
    { name: "users", key: ["uid"], since: "0001-books" },
    { name: "sessions", key: ["token_hash"], since: "0003-sign-in" },
    { name: "groups", key: ["id"], since: "0001-books" },
    { name: "records", key: ["group_id", "id"], since: "0001-books" },
    { name: "writes", key: ["group_id", "key"], since: "0001-books" },
];

/** Their rows are worthless within a day. */
export const passingTables: (keyof Tables)[] = ["sign_in_codes", "sign_in_counters"];

const PAGE_ROWS = 500;

/** Reads a whole table in little memory. It names no column but the key, so it also reads an unmigrated store. */
export async function* pagesOf(db: Database, { name, key }: LastingTable): AsyncGenerator<Row[]> {
    const columns = sql.join(key.map((column) => sql.ref(column)));
    for (let last: Row | undefined; ;) {
        const after = last ? sql`where (${columns}) > (${sql.join(key.map((column) => last?.[column]))})` : sql``;
        const query = sql<Row>`select * from ${sql.table(name)} ${after} order by ${columns} limit ${sql.lit(PAGE_ROWS)}`;
        const { rows } = await query.execute(db);
        if (rows.length === 0) return;
        yield rows;
        last = rows.at(-1);
    }
}

export async function insertPage(db: Database, table: LastingTable, rows: Row[]): Promise<void> {
    const columns = Object.keys(rows[0] ?? {});
    const values = rows.map((row) => sql`(${sql.join(columns.map((column) => row[column]))})`);
    await sql`insert into ${sql.table(table.name)} (${sql.join(columns.map((column) => sql.id(column)))})
        values ${sql.join(values)}`.execute(db);
}

/** Leaves the list of migrations. */
export async function dropEveryTable(db: Database): Promise<void> {
    const names = [...lastingTables.map(({ name }) => name), ...passingTables];
    for (const name of names.reverse()) {
        await db.schema.dropTable(name).ifExists().execute();
    }
}

export async function holdsAny(db: Database, table: "groups" | "users"): Promise<boolean> {
    return (await db.selectFrom(table).selectAll().limit(1).executeTakeFirst()) !== undefined;
}
