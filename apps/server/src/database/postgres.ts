import { type Dialect, PostgresDialect, type PostgresPoolClient } from "kysely";
import { DatabaseError, Pool, type PoolClient, TypeOverrides, types } from "pg";
import { DatabaseUnavailable } from "./errors";

const MAX_PREPARED_STATEMENTS = 200;
const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;
/** A process that hangs inside a write must not hold its group's lock for ever. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** Connection, rollback, resource, shutdown and I/O classes; a read-only standby; a lock or idle timeout. */
const passingFailure = /^(08|40|53|57|58|25006|25P03|55P03)/;

function isRefusal(error: unknown): boolean {
    return error instanceof DatabaseError && !passingFailure.test(error.code ?? "");
}

const statementNames = new Map<string, string>();

/** A named statement is parsed and planned once for each connection. */
function statementName(text: string): string | undefined {
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
        statementNames.set(text, `shg_${statementNames.size}`);
    }
    return statementNames.get(text);
}

function queryConfig(text: string, values: unknown[]) {
    if (values.length > 0) return { text, values, name: statementName(text), query_timeout: QUERY_TIMEOUT_MS };
    // Any other statement without values is a migration's, and may rightly take long.
    return { text, query_timeout: /^(begin|commit|rollback)$/.test(text) ? QUERY_TIMEOUT_MS : undefined };
}

function preparingClient(client: PoolClient): PostgresPoolClient {
    let failure: DatabaseUnavailable | undefined;
    client.on("error", (error) => (failure = new DatabaseUnavailable(error)));
    async function query(text: string, values: unknown[]) {
        // Releasing a broken connection closes it, which rolls back; a rollback sent down it could hang.
        if (failure) throw failure;
        try {
            return await client.query(queryConfig(text, values));
        } catch (error) {
            if (isRefusal(error)) throw error;
            failure = new DatabaseUnavailable(error);
            throw failure;
        }
    }
    // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- the other overload is for cursors, which are not configured
    return { query: query as unknown as PostgresPoolClient["query"], release: () => client.release(failure) };
}

export function postgresDialect(connectionString: string): Dialect {
    const parsers = new TypeOverrides();
    parsers.setTypeParser(types.builtins.INT8, Number);
    const pool = new Pool({
        connectionString,
        types: parsers,
        max: 16,
        keepAlive: true,
        keepAliveInitialDelayMillis: 10_000,
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    });
    // The pool drops an idle connection that breaks. Unheard, the event would end the process.
    pool.on("error", () => undefined);

    const clients = new WeakMap<PoolClient, PostgresPoolClient>();
    async function connect(): Promise<PostgresPoolClient> {
        const client = await pool.connect().catch((error: unknown) => {
            throw new DatabaseUnavailable(error);
        });
        const preparing = clients.get(client) ?? preparingClient(client);
        clients.set(client, preparing);
        return preparing;
    }
    return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
