import type { Id } from "@shg/types";
import { compiledOnce } from "./compiled-once";
import type { Database, WritesTable } from "./schema";

/** A point in a group's history. The random `mark` tells it from the same revision of a restored store. */
export interface Head {
    revision: number;
    mark: string;
}

export const beforeFirstWrite: Head = { revision: 0, mark: "" };

/** Adds the group at its first revision, and gives the head before it; undefined if the id is taken. */
export async function beginHistory(transaction: Database, groupId: Id, mark: string): Promise<Head | undefined> {
    const added = await transaction
        .insertInto("groups")
        .values({ id: groupId, revision: 1, mark, previous_mark: beforeFirstWrite.mark })
        .onConflict((conflict) => conflict.doNothing())
        .returning("id")
        .executeTakeFirst();
    return added && beforeFirstWrite;
}

const raiseRevision = compiledOnce((db, { groupId, mark }: { groupId: Id; mark: string }) =>
    db
        .updateTable("groups")
        .set((row) => ({ revision: row("revision", "+", 1), previous_mark: row.ref("mark"), mark }))
        .where("id", "=", groupId)
        .returning(["revision", "previous_mark"])
);

/** Takes the group's lock by raising its revision, and gives the head before it; undefined if there is no group. */
export async function lockHistory(transaction: Database, groupId: Id, mark: string): Promise<Head | undefined> {
    const [raised] = (await raiseRevision(transaction, { groupId, mark })).rows;
    return raised && { revision: raised.revision - 1, mark: raised.previous_mark };
}

export async function markAt(db: Database, groupId: Id, revision: number): Promise<string | undefined> {
    if (revision === beforeFirstWrite.revision) return beforeFirstWrite.mark;
    const write = await db
        .selectFrom("writes")
        .select("mark")
        .where("group_id", "=", groupId)
        .where("revision", "=", revision)
        .executeTakeFirst();
    return write?.mark;
}

const insertWrite = compiledOnce((db, write: WritesTable) =>
    db
        .insertInto("writes")
        .values(write)
        .onConflict((conflict) => conflict.columns(["group_id", "key"]).doNothing())
);

/** False if the group already has a write under this key. */
export async function addWrite(transaction: Database, write: WritesTable): Promise<boolean> {
    return (await insertWrite(transaction, write)).numAffectedRows === 1n;
}

export function findWrite(db: Database, groupId: Id, key: Id): Promise<WritesTable | undefined> {
    return db
        .selectFrom("writes")
        .selectAll()
        .where("group_id", "=", groupId)
        .where("key", "=", key)
        .executeTakeFirst();
}
