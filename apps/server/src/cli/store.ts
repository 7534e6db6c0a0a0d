import { existsSync } from "node:fs";
import { addBackup } from "../backup/backup-folder";
import type { Config } from "../config/config";
import { OperatorError } from "../config/operator-error";
import { connectDatabase, openDatabase, sqlitePath, type Store } from "../database/open";
import { backingUpNow } from "./progress";

/** Never the address itself, which holds a password. */
export function storeName(config: Config): string {
    return config.databaseUrl ? "PostgreSQL (DATABASE_URL)" : sqlitePath(config.dataDir);
}

export function openMigrated(config: Config): ReturnType<typeof openDatabase> {
    return openDatabase({
        ...config,
        async beforeMigration({ db, engine }, pending) {
            if (engine === "sqlite") {
                const saved = await addBackup(db, config, "before-migration", backingUpNow());
                console.log(`Backed up to ${saved}`);
            }
            console.log(`Migrating: ${pending.join(", ")}…`);
        },
    });
}

/** So that a mistyped folder is reported, not taken for an empty store. */
export function requireStore(config: Config): void {
    if (!config.databaseUrl && !existsSync(sqlitePath(config.dataDir))) {
        throw new OperatorError(`There is no store at ${sqlitePath(config.dataDir)}. Check SHG_DATA_DIR.`);
    }
}

/** Connects without migrating. */
export async function withStore(config: Config, work: (store: Store) => Promise<void>): Promise<void> {
    const store = connectDatabase(config);
    await work(store).finally(() => store.close());
}
