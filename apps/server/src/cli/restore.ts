import { addBackup } from "../backup/backup-folder";
import { readHeader } from "../backup/read-backup";
import { restoreBackup } from "../backup/restore";
import type { Config } from "../config/config";
import { backingUpNow, progressOf } from "./progress";
import { storeName, withStore } from "./store";

export async function restore(config: Config, file: string, mayReplace: boolean): Promise<void> {
    const { createdAt } = await readHeader(file);
    await withStore(config, async (store) => {
        async function saveCurrentStore() {
            const saved = await addBackup(store.db, config, "before-restore", backingUpNow());
            console.log(`Saved the current store to ${saved}`);
        }
        await restoreBackup(store, file, {
            beforeReplacing: mayReplace ? saveCurrentStore : undefined,
            onProgress: progressOf("Restoring", "rows"),
        });
    });
    console.log(`Restored the backup of ${createdAt} into ${storeName(config)}. Check it with: shg-manager verify`);
}
