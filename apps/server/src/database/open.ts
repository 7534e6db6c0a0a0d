import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { Kysely } from "kysely";
import { migrateToLatest, migrationState } from "./migrate";
import { postgresDialect } from "./postgres";
import type { Database, EngineName, Tables } from "./schema";
import { sqliteDialect } from "./sqlite";

export interface StoreLocation {
    dataDir: string;
    /** Selects PostgreSQL in place of the embedded store in `dataDir`. */
    databaseUrl?: string | undefined;
}

export interface Store {
    db: Database;
    engine: EngineName;
    close(): Promise<void>;
}

export function sqlitePath(dataDir: string): string {
    return join(dataDir, "shg.sqlite");
}

/** Connects without looking at the tables. */
export function connectDatabase({ dataDir, databaseUrl }: StoreLocation): Store {
    if (!databaseUrl) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const dialect = databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(sqlitePath(dataDir));
    const db = new Kysely<Tables>({ dialect });
    return { db, engine: databaseUrl ? "postgres" : "sqlite", close: () => db.destroy() };
}

interface OpenOptions extends StoreLocation {
    /** Runs before a store that already has tables is migrated. */
    beforeMigration?: (store: Store, pending: string[]) => Promise<void>;
}

/** Connects and migrates. A store from a newer version is refused untouched. */
export async function openDatabase(options: OpenOptions): Promise<Store & { migrated: string[] }> {
    const store = connectDatabase(options);
    try {
        const { applied, pending } = await migrationState(store.db);
        if (pending.length === 0) return { ...store, migrated: [] };
        if (applied.length > 0) await options.beforeMigration?.(store, pending);
        return { ...store, migrated: await migrateToLatest(store.db, store.engine) };
    } catch (error) {
        await store.close();
        throw error;
    }
}

/** Rejects unless the database answers. */
export async function checkDatabase(db: Database): Promise<void> {
    await db.selectFrom("groups").select("id").limit(1).execute();
}
