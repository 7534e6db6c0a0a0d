import { DEFAULT_MIGRATION_TABLE, type Kysely, Migrator, sql } from "kysely";
import { StoreTooNew } from "./errors";
import { migrations } from "./migrations";
import type { Database, EngineName } from "./schema";

function migratorOf(db: Database, engine: EngineName): Migrator {
    const steps = Object.entries(migrations).map(
        ([name, migration]) => [name, { up: (transaction: Kysely<unknown>) => migration(transaction, engine) }] as const
    );
    return new Migrator({ db, provider: { getMigrations: async () => Object.fromEntries(steps) } });
}

/** Reads only. Throws `StoreTooNew` if the store has a migration that this version lacks. */
export async function migrationState(db: Database): Promise<{ applied: string[]; pending: string[] }> {
    const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
    const { rows } = tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)
        ? await sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)} order by name`.execute(db)
        : { rows: [] };
    const applied = rows.map(({ name }) => name);
    const unknown = applied.filter((name) => !(name in migrations));
    if (unknown.length > 0) throw new StoreTooNew(unknown);
    return { applied, pending: Object.keys(migrations).filter((name) => !applied.includes(name)) };
}

/** Gives the names of the migrations that this call ran. Processes that race take turns. */
export async function migrateToLatest(db: Database, engine: EngineName): Promise<string[]> {
    const { error, results = [] } = await migratorOf(db, engine).migrateToLatest();
    if (error !== undefined) throw error;
    return results.map(({ migrationName }) => migrationName);
}

/** Runs the named migrations without recording them. */
export async function runMigrations(db: Database, engine: EngineName, names: string[]): Promise<void> {
    // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- a migration assumes nothing of today's tables
    const untyped = db as unknown as Kysely<unknown>;
    for (const name of names) await migrations[name]?.(untyped, engine);
}
