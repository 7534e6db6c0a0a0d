import BetterSqlite from "better-sqlite3";
import {
    CompiledQuery,
    type DatabaseConnection,
    type Dialect,
    SqliteAdapter,
    type SqliteDatabase,
    SqliteDialect,
    SqliteDriver,
    type SqliteStatement,
    type TransactionSettings,
} from "kysely";
import { LRUCache } from "lru-cache";
import { DatabaseUnavailable } from "./errors";

const WAL_RETRY_MS = 20;

const passingFailure = /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)/;

function reportingOutages<Result>(work: () => Result): Result {
    try {
        return work();
    } catch (error) {
        const isPassing = error instanceof BetterSqlite.SqliteError && passingFailure.test(error.code);
        throw isPassing ? new DatabaseUnavailable(error) : error;
    }
}

function withCachedStatements(file: BetterSqlite.Database): SqliteDatabase {
    const statements = new LRUCache<string, SqliteStatement>({
        max: 200,
        memoMethod(text) {
            const statement = reportingOutages(() => file.prepare(text));
            return {
                reader: statement.reader,
                all: (parameters) => reportingOutages(() => statement.all(parameters)),
                run: (parameters) => reportingOutages(() => statement.run(parameters)),
                iterate: (parameters) => file.prepare(text).iterate(parameters),
            };
        },
    });
    return { prepare: (text) => statements.memo(text), close: () => file.close() };
}

class LockingDriver extends SqliteDriver {
    constructor(private readonly file: BetterSqlite.Database) {
        super({ database: withCachedStatements(file) });
    }

    // Lock at once: a transaction that reads first cannot wait for another process's write, and fails.
    override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
        const begin = settings?.accessMode === "read only" ? "begin" : "begin immediate";
        await connection.executeQuery(CompiledQuery.raw(begin));
    }

    // On a full disk SQLite has already rolled back, and a second rollback's error would hide the cause.
    override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
        if (this.file.inTransaction) await super.rollbackTransaction(connection);
    }
}

/** Makes the migrator work in one transaction, so that two processes take turns and a crash leaves no half. */
class TransactionalAdapter extends SqliteAdapter {
    override get supportsTransactionalDdl(): boolean {
        return true;
    }
}

/** Of two processes that switch a new file at once, SQLite fails one without waiting, lest they deadlock. */
function switchToWal(file: BetterSqlite.Database, triesLeft = 50): void {
    try {
        file.pragma("journal_mode = WAL");
    } catch (error) {
        if (triesLeft === 0 || !(error instanceof BetterSqlite.SqliteError) || error.code !== "SQLITE_BUSY")
            throw error;
        Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, WAL_RETRY_MS);
        switchToWal(file, triesLeft - 1);
    }
}

export function sqliteDialect(path: string): Dialect {
    const file = new BetterSqlite(path);
    reportingOutages(() => switchToWal(file));
    // A WAL file reopens with NORMAL, which can lose commits in a power cut.
    file.pragma("synchronous = FULL");
    file.pragma("foreign_keys = ON");
    // A statement that a trigger may abort keeps an undo journal, which a large one would spill to a file.
    file.pragma("temp_store = MEMORY");
    // In kB. The system's own cache holds the file too.
    file.pragma("cache_size = -4000");
    return Object.assign(new SqliteDialect({ database: file }), {
        createDriver: () => new LockingDriver(file),
        createAdapter: () => new TransactionalAdapter(),
    });
}
