import { type Kysely, sql } from "kysely";
import type { EngineName } from "./schema";

/** Refuses a row's change with `message` where `when`, an SQL condition on `old` and `new`, holds. */
export interface Guard {
    message: string;
    when: string;
}

interface GuardedChange {
    table: string;
    event: "insert" | "update" | "delete";
    guards: Guard[];
}

function sqliteStatements({ table, event, guards }: GuardedChange): string[] {
    const checks = guards.map(({ message, when }) => `select raise(abort, '${message}') where ${when};`);
    return [`create trigger guard_${table}_${event} before ${event} on "${table}" begin ${checks.join("\n")} end`];
}

function postgresStatements({ table, event, guards }: GuardedChange): string[] {
    const name = `guard_${table}_${event}`;
    const checks = guards.map(
        ({ message, when }) => `if ${when} then raise check_violation using message = '${message}'; end if;`
    );
    const run = `execute function ${name}()`;
    return [
        `create or replace function ${name}() returns trigger language plpgsql as $$
         begin ${checks.join("\n")} return ${event === "delete" ? "old" : "new"}; end $$`,
        `create trigger ${name} before ${event} on "${table}" for each row ${run}`,
        ...(event === "delete" ? [`create trigger guard_${table}_truncate before truncate on "${table}" ${run}`] : []),
    ];
}

/** The conditions are written once; only the trigger around them differs by engine. */
export async function createGuards(db: Kysely<unknown>, engine: EngineName, changes: GuardedChange[]): Promise<void> {
    const statements = changes.flatMap(engine === "sqlite" ? sqliteStatements : postgresStatements);
    for (const statement of statements) await sql.raw(statement).execute(db);
}
