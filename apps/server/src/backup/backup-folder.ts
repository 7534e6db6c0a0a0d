import { existsSync } from "node:fs";
import { readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import type { Config } from "../config/config";
import type { Database } from "../database/schema";
import { BACKUP_EXTENSION } from "./format";
import { type BackupOptions, PARTIAL_SUFFIX, writeBackup } from "./write-backup";

type BackupReason = "daily" | "before-migration" | "before-restore" | "manual";
export type BackupSettings = Pick<Config, "dataDir" | "backupsKept">;

export function backupFolder(dataDir: string): string {
    return join(dataDir, "backups");
}

/** Sorts by time among those of one reason. */
export function backupName(reason: BackupReason, now: number): string {
    return `${reason}-${new Date(now).toISOString().replace(/[:.]/g, "")}${BACKUP_EXTENSION}`;
}

/** Oldest first. */
export async function backupNames(dataDir: string, reason: BackupReason, ending = BACKUP_EXTENSION): Promise<string[]> {
    const names = existsSync(backupFolder(dataDir)) ? await readdir(backupFolder(dataDir)) : [];
    return names.filter((name) => name.startsWith(`${reason}-`) && name.endsWith(ending)).sort();
}

/** Gives the new file. Older ones of the same reason go only after it is safe, and manual ones never. */
export async function addBackup(
    db: Database,
    settings: BackupSettings,
    reason: BackupReason,
    options: BackupOptions
): Promise<string> {
    const folder = backupFolder(settings.dataDir);
    const newName = backupName(reason, options.now);
    await writeBackup(db, join(folder, newName), options);
    if (reason !== "manual") {
        const older = (await backupNames(settings.dataDir, reason)).filter((name) => name !== newName);
        const surplus = older.reverse().slice(settings.backupsKept - 1);
        const abandoned = await backupNames(settings.dataDir, reason, PARTIAL_SUFFIX);
        for (const name of [...surplus, ...abandoned]) await rm(join(folder, name), { force: true });
    }
    return join(folder, newName);
}
