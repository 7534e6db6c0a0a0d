import { createWriteStream, existsSync } from "node:fs";
import { mkdir, open, rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";
import { OperatorError } from "../config/operator-error";
import { migrationState } from "../database/migrate";
import type { Database } from "../database/schema";
import { inSnapshot } from "../database/snapshot";
import { lastingTables, pagesOf } from "../database/table-pages";
import { BACKUP_FORMAT, BACKUP_VERSION, type Header, type RowProgress } from "./format";

export const PARTIAL_SUFFIX = ".partial";

export interface BackupOptions {
    now: number;
    onProgress?: RowProgress;
    signal?: AbortSignal;
}

function lineOf(value: unknown): string {
    return `${JSON.stringify(value)}\n`;
}

async function* linesOf(snapshot: Database, { now, onProgress }: BackupOptions): AsyncGenerator<string> {
    const { applied } = await migrationState(snapshot);
    if (applied.length === 0)
        throw new OperatorError("There is no store to back up. Check SHG_DATA_DIR and DATABASE_URL.");
    const createdAt = new Date(now).toISOString();
    yield lineOf({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, migrations: applied } satisfies Header);
    let rowCount = 0;
    for (const table of lastingTables.filter(({ since }) => applied.includes(since))) {
        for await (const rows of pagesOf(snapshot, table)) {
            yield lineOf({ table: table.name, rows });
            rowCount += rows.length;
            onProgress?.(rowCount);
        }
    }
    yield lineOf({ rowCount });
}

async function flushToDisk(file: string): Promise<void> {
    const handle = await open(file, "r+");
    await handle.sync().finally(() => handle.close());
}

/**
 * Writes the store as it stood at one moment. The file gets its name only once it is whole and on the disk.
 * On SQLite this holds `db`'s one connection, so a running server opens another for it.
 */
export async function writeBackup(db: Database, file: string, options: BackupOptions): Promise<void> {
    if (existsSync(file)) throw new OperatorError(`${file} already exists. Name a new file.`);
    await mkdir(dirname(file), { recursive: true, mode: 0o700 });
    const partial = file + PARTIAL_SUFFIX;
    await rm(partial, { force: true });
    try {
        await inSnapshot(db, (snapshot) => {
            const output = createWriteStream(partial, { flags: "wx", mode: 0o600 });
            return pipeline(linesOf(snapshot, options), createGzip(), output, { signal: options.signal });
        });
        await flushToDisk(partial);
        await rename(partial, file);
    } finally {
        await rm(partial, { force: true });
    }
}
