import { readFileSync, statSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from "vitest";
import { migrationState } from "../database/migrate";
import { lastingTables, passingTables } from "../database/table-pages";
import { createGroup, deposit, furnishGroup } from "../testing/sample-group";
import type { SignedInClient } from "../testing/test-client";
import { startTestServer, type TestServer } from "../testing/test-server";
import { createTestStore, type TestStore } from "../testing/test-store";
import { restoreBackup } from "./restore";
import { contentsOf, migrateOnce, scratchEmbeddedStore, scratchFolder, scratchStore } from "./testing/scratch-store";
import { writeBackup } from "./write-backup";

let home: TestStore;
let source: TestServer;
let officer: SignedInClient;
let groupPath: string;
let file: string;

// The source is always embedded, so with TEST_DATABASE_URL these tests move a store to PostgreSQL.
beforeAll(async () => {
    home = await createTestStore();
    source = await startTestServer({ location: { dataDir: home.dataDir } });
    officer = await source.signIn();
    const ids = await furnishGroup(officer);
    groupPath = `/groups/${ids.group}`;
    await officer.post(`/contributions/${ids.contribution}/correct`, { reason: "चूक", amount: 4_00 });
    await officer.post(`${groupPath}/transactions`, { ...deposit(1), note: "line\u2028break\n\u0000 \ud83d" });
    // More than one page of a table.
    const users = Array.from({ length: 600 }, (_, index) => ({ uid: `user-${index}`, phone: `phone-${index}` }));
    const profile = { display_name: '""', language: "mr", created_at: "" } as const;
    await source.db
        .insertInto("users")
        .values(users.map((user) => ({ ...user, ...profile })))
        .execute();
    await createGroup(await source.signIn());
    file = join(home.dataDir, "new-folder", "backup.jsonl.gz");
    await writeBackup(source.db, file, { now: Date.now() });
});
afterAll(() => source.stop().then(() => home.remove()));

function altered(change: (lines: string[]) => string[]): Buffer {
    return gzipSync(`${change(gunzipSync(readFileSync(file)).toString().trimEnd().split("\n")).join("\n")}\n`);
}

it("is readable by its owner alone, and never overwrites a file", async () => {
    expect([statSync(file).mode & 0o777, statSync(dirname(file)).mode & 0o777]).toEqual([0o600, 0o700]);
    await expect(writeBackup(source.db, file, { now: 0 })).rejects.toThrow("already exists");
});

it("covers every table that a migration creates", async () => {
    const tables = (await source.db.introspection.getTables()).map(({ name }) => name);
    expect(tables.sort()).toEqual([...lastingTables.map(({ name }) => name), ...passingTables].sort());
});

it("restores every row, there and back, and the officer carries on with her token", async () => {
    const target = await scratchStore();
    await restoreBackup(target, file);
    const again = join(scratchFolder(), "again.jsonl.gz");
    await writeBackup(target.db, again, { now: Date.now() });
    const back = scratchEmbeddedStore();
    await restoreBackup(back, again);
    expect(await contentsOf(back.db)).toEqual(await contentsOf(source.db));

    const server = await startTestServer({ location: target.location });
    onTestFinished(() => server.stop());
    const moved = officer.at(server.url);
    for (const path of [`${groupPath}/summary`, `${groupPath}/transactions`]) {
        expect(await moved.get(path)).toEqual(await officer.get(path));
    }
    await moved.post(`${groupPath}/transactions`, deposit(5_00));
    await expect(target.db.deleteFrom("records").execute()).rejects.toThrow("never deleted");
});

it("replaces a store that holds data only when asked, after saving it", async () => {
    const target = await scratchStore();
    const server = await startTestServer({ location: target.location });
    await createGroup(await server.signIn()).finally(() => server.stop());
    const before = await contentsOf(target.db);

    await expect(restoreBackup(target, file)).rejects.toThrow("already holds data");
    const failToSave = vi.fn<() => Promise<void>>().mockRejectedValue(new Error("No space"));
    await expect(restoreBackup(target, file, { beforeReplacing: failToSave })).rejects.toThrow("No space");
    expect(await contentsOf(target.db)).toEqual(before);

    await restoreBackup(target, file, { beforeReplacing: () => Promise.resolve() });
    expect(await contentsOf(target.db)).toEqual(await contentsOf(source.db));
});

it.each<[string, () => Buffer, string]>([
    ["cut short", () => readFileSync(file).subarray(0, -20), "not a whole backup"],
    ["without a page", () => altered((lines) => lines.toSpliced(-2, 1)), "rows are missing"],
    ["without its last line", () => altered((lines) => lines.slice(0, -1)), "rows are missing"],
    ["of another kind", () => Buffer.from("name,amount"), "not a whole backup"],
    [
        "from a newer version",
        () => altered((lines) => lines.with(0, lines[0].replace("]", ',"9999-new"]'))),
        "newer version",
    ],
])("refuses a file %s and leaves the store as it was", async (_, content, reason) => {
    const target = await scratchStore();
    await restoreBackup(target, file);
    const bad = join(scratchFolder(), "bad.jsonl.gz");
    writeFileSync(bad, content());
    await expect(restoreBackup(target, bad, { beforeReplacing: () => Promise.resolve() })).rejects.toThrow(reason);
    expect(await contentsOf(target.db)).toEqual(await contentsOf(source.db));
});

it("brings a backup of an older version up to date", async () => {
    const older = scratchEmbeddedStore();
    await migrateOnce(older);
    const oldFile = join(scratchFolder(), "old.jsonl.gz");
    await writeBackup(older.db, oldFile, { now: Date.now() });
    const target = await scratchStore();
    await restoreBackup(target, oldFile);
    expect((await migrationState(target.db)).pending).toEqual([]);
    expect(await target.db.selectFrom("sessions").selectAll().execute()).toEqual([]);
});
