import { sql } from "kysely";
import { afterEach, beforeEach, expect, test } from "vitest";
import { createTestStore, type TestStore } from "../testing/test-store";
import { StoreTooNew } from "./errors";
import { migrations } from "./migrations";
import { connectDatabase, openDatabase } from "./open";

let location: TestStore;
beforeEach(async () => {
    location = await createTestStore();
});
afterEach(() => location.remove());

test("a new store is migrated once, and every opening commits durably", async () => {
    const first = await openDatabase(location);
    await first.close();
    const second = await openDatabase(location);
    const [question, durable] =
        second.engine === "sqlite"
            ? [sql`pragma synchronous`, { synchronous: 2 }]
            : [sql`show synchronous_commit`, { synchronous_commit: "on" }];
    const { rows } = await question.execute(second.db);
    await second.close();
    expect([first.migrated, second.migrated, rows]).toEqual([Object.keys(migrations), [], [durable]]);
});

test("a store from a newer version is refused untouched", async () => {
    const store = connectDatabase(location);
    await sql`create table kysely_migration (name text primary key, timestamp text)`.execute(store.db);
    await sql`insert into kysely_migration values ('9999-later', '2099-01-01')`.execute(store.db);

    await expect(openDatabase(location)).rejects.toThrow(StoreTooNew);
    const tables = await store.db.introspection.getTables({ withInternalKyselyTables: true });
    await store.close();
    expect(tables.map(({ name }) => name)).toEqual(["kysely_migration"]);
});
