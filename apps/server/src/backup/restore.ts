import { OperatorError } from "../config/operator-error";
import { migrateToLatest, migrationState, runMigrations } from "../database/migrate";
import { migrations } from "../database/migrations";
import type { Store } from "../database/open";
import { dropEveryTable, holdsAny, insertPage, lastingTables } from "../database/table-pages";
import type { RowProgress } from "./format";
import { readHeader, readPages } from "./read-backup";

interface RestoreOptions {
    /** Allows replacing a store that anyone has used, and runs first to save it. */
    beforeReplacing?: (() => Promise<void>) | undefined;
    onProgress?: RowProgress;
}

/** All in one transaction: a damaged file or a crash leaves the store as it was. */
export async function restoreBackup({ db, engine }: Store, file: string, options: RestoreOptions = {}): Promise<void> {
    const header = await readHeader(file);
    const { applied } = await migrationState(db);
    if (applied.length > 0 && (await holdsAny(db, "users"))) {
        if (!options.beforeReplacing) {
            throw new OperatorError(
                "This store already holds data, so nothing was changed. " +
                    "Restore into an empty one, or add --replace to back it up and replace it."
            );
        }
        await options.beforeReplacing();
    }

    // This records every migration as run. The tables are then made again, first as the backup's version had them.
    await migrateToLatest(db, engine);
    await db.transaction().execute(async (transaction) => {
        await dropEveryTable(transaction);
        await runMigrations(transaction, engine, header.migrations);
        let rowCount = 0;
        for await (const page of readPages(file)) {
            const table = lastingTables.find(({ name }) => name === page.table);
            if (!table) throw new OperatorError(`${file} holds an unknown table. Nothing was changed.`);
            await insertPage(transaction, table, page.rows);
            rowCount += page.rows.length;
            options.onProgress?.(rowCount);
        }
        await runMigrations(transaction, engine, Object.keys(migrations).slice(header.migrations.length));
    });
}
