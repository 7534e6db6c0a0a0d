import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { type Kysely, Migrator } from "kysely";
import { onTestFinished } from "vitest";
import { createBookTables } from "../../database/migrations/0001-books";
import { connectDatabase, type Store } from "../../database/open";
import type { Database } from "../../database/schema";
import { lastingTables } from "../../database/table-pages";
import { createTestStore } from "../../testing/test-store";

export function scratchFolder(): string {
    const folder = mkdtempSync(join(tmpdir(), "shg-test-"));
    onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
    return folder;
}

/** An embedded store without tables, for one test. */
export function scratchEmbeddedStore(dataDir = scratchFolder()) {
    const store = connectDatabase({ dataDir });
    onTestFinished(() => store.close());
    return { ...store, dataDir };
}

/** The same on the engine under test. */
export async function scratchStore() {
    const location = await createTestStore();
    const store = connectDatabase(location);
    onTestFinished(() => store.close().then(() => location.remove()));
    return { ...store, location };
}

/** Every lasting row, in an order that is the same on both engines. */
export async function contentsOf(db: Database): Promise<string[]> {
    const tables = await Promise.all(lastingTables.map(({ name }) => db.selectFrom(name).selectAll().execute()));
    return tables.flatMap((rows) => rows.map((row) => JSON.stringify(row)).sort());
}

/** Makes the store that a version with only the first migration would have made. */
export async function migrateOnce({ db }: Store): Promise<void> {
    const first = { "0001-books": { up: (transaction: Kysely<unknown>) => createBookTables(transaction) } };
    await new Migrator({ db, provider: { getMigrations: () => Promise.resolve(first) } }).migrateToLatest();
}
