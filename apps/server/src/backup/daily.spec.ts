import { existsSync, readdirSync } from "node:fs";
import { expect, it } from "vitest";
import { DAY_MS, HOUR_MS } from "../durations";
import { migrateToLatest } from "../database/migrate";
import { addBackup, backupFolder } from "./backup-folder";
import { backUpIfDue } from "./daily";
import { scratchEmbeddedStore } from "./testing/scratch-store";

const start = Date.parse("2026-04-01T03:00:00Z");

async function setUp(groupIds: string[]) {
    const { db, engine, dataDir } = scratchEmbeddedStore();
    await migrateToLatest(db, engine);
    for (const id of groupIds)
        await db.insertInto("groups").values({ id, revision: 0, mark: "", previous_mark: "" }).execute();
    return { db, settings: { dataDir, backupsKept: 2 }, folder: backupFolder(dataDir) };
}

it("backs up once a day, keeps the newest, and leaves other backups alone", async () => {
    const { db, settings, folder } = await setUp(["a"]);
    await addBackup(db, settings, "manual", { now: start });
    for (let now = start; now < start + 3 * DAY_MS; now += 12 * HOUR_MS) await backUpIfDue(settings, { now });
    expect(readdirSync(folder).sort()).toEqual([
        "daily-2026-04-02T030000000Z.jsonl.gz",
        "daily-2026-04-03T030000000Z.jsonl.gz",
        "manual-2026-04-01T030000000Z.jsonl.gz",
    ]);
});

it("does not back up a store without groups", async () => {
    const { settings, folder } = await setUp([]);
    await backUpIfDue(settings, { now: start });
    expect(existsSync(folder)).toBe(false);
});

it("leaves no file when it is interrupted", async () => {
    const { settings, folder } = await setUp(["a"]);
    const stopping = new AbortController();
    const options = { now: start, signal: stopping.signal, onProgress: () => stopping.abort() };
    await expect(backUpIfDue(settings, options)).rejects.toThrow("aborted");
    expect(readdirSync(folder)).toEqual([]);
});
