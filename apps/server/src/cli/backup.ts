import { addBackup } from "../backup/backup-folder";
import { writeBackup } from "../backup/write-backup";
import type { Config } from "../config/config";
import { backingUpNow } from "./progress";
import { requireStore, storeName, withStore } from "./store";

export function backup(config: Config, file: string | undefined): Promise<void> {
    requireStore(config);
    return withStore(config, async ({ db }) => {
        const options = backingUpNow();
        if (file) await writeBackup(db, file, options);
        console.log(`Backed up ${storeName(config)} to ${file || (await addBackup(db, config, "manual", options))}`);
    });
}
