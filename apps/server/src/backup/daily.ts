import { connectDatabase } from "../database/open";
import { holdsAny } from "../database/table-pages";
import { addBackup, backupName, backupNames, type BackupSettings } from "./backup-folder";
import type { BackupOptions } from "./write-backup";

const DATED_PART = "daily-YYYY-MM-DD".length;

/** Backs the embedded store up, unless that was already done on this date. */
export async function backUpIfDue(settings: BackupSettings, options: BackupOptions): Promise<void> {
    const today = backupName("daily", options.now).slice(0, DATED_PART);
    if ((await backupNames(settings.dataDir, "daily")).some((name) => name.startsWith(today))) return;
    const store = connectDatabase({ dataDir: settings.dataDir });
    try {
        // Backups of a store that was lost and began again empty must not push the good ones out.
        if (await holdsAny(store.db, "groups")) await addBackup(store.db, settings, "daily", options);
    } finally {
        await store.close();
    }
}
