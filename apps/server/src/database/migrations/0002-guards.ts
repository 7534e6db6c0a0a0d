import type { Kysely } from "kysely";
import { createGuards, type Guard } from "../guards";
import type { EngineName } from "../schema";

/**
 * A group with no row in `writes` yet is being created or restored, so it has no officer to check against.
 * Not `exists`, which SQLite makes into a join that reads every write of the group.
 */
const officersOnly: Guard = {
    message: "Only an active officer of the group may write",
    when: `not exists (
            select 1 from records officer
            where officer.phone = (select phone from users where uid = new.written_by)
                and officer.group_id = new.group_id and officer.role = 'officer' and officer.active = 1
        ) and (select 1 from writes where group_id = new.group_id limit 1) is not null`,
};

function changesEntry(stored: string): string {
    return `${stored}.amount is not null and (
        new.amount is distinct from ${stored}.amount or new.date is distinct from ${stored}.date
        or new.kind <> ${stored}.kind or new.data <> ${stored}.data
        or (${stored}.void is not null and new.void is distinct from ${stored}.void)
        or (${stored}.replaced_by is not null and new.replaced_by is distinct from ${stored}.replaced_by))`;
}

const voidOnly = "An entry can only be voided";

/** SQLite's `insert or replace` removes the stored row without running a delete or update trigger. */
const noReplacing: Guard = {
    message: voidOnly,
    when: `exists (select 1 from records kept
        where kept.group_id = new.group_id and kept.id = new.id and ${changesEntry("kept")})`,
};

const keepsIdentity: Guard = {
    message: "A record keeps its group, id and kind",
    when: "new.group_id <> old.group_id or new.id <> old.id or new.kind <> old.kind",
};

export async function createBookGuards(db: Kysely<unknown>, engine: EngineName): Promise<void> {
    const keepsHistory = [{ message: "A write is never changed or deleted", when: "true" }];
    await createGuards(db, engine, [
        { table: "records", event: "insert", guards: [officersOnly, ...(engine === "sqlite" ? [noReplacing] : [])] },
        {
            table: "records",
            event: "update",
            guards: [officersOnly, keepsIdentity, { message: voidOnly, when: changesEntry("old") }],
        },
        { table: "records", event: "delete", guards: [{ message: "A record is never deleted", when: "true" }] },
        { table: "writes", event: "update", guards: keepsHistory },
        { table: "writes", event: "delete", guards: keepsHistory },
    ]);
}
