import { isDeepStrictEqual } from "node:util";
import { Books, formatRupees, positionOf, verifyBooks } from "@shg/core";
import type { Id } from "@shg/types";
import { recordOf, rowOf } from "../database/record-rows";
import type { Database, RecordsTable } from "../database/schema";
import { inSnapshot } from "../database/snapshot";
import { storedGroup } from "../database/stored-groups";

function agreesWithItself(row: RecordsTable): boolean {
    const rewritten = rowOf(recordOf(row), { groupId: row.group_id, revision: row.revision, uid: row.written_by });
    return isDeepStrictEqual({ ...rewritten, data: row.data }, { ...row });
}

function* differencesIn({ revision, writeCount, cashInHand, rows }: Awaited<ReturnType<typeof storedGroup>>) {
    if (writeCount !== revision) yield `It stands at revision ${revision} but holds ${writeCount} writes`;
    for (const row of rows) if (!agreesWithItself(row)) yield `Record ${row.id} disagrees with its own columns`;
    const records = rows.map(recordOf);
    yield* verifyBooks(records);
    const recomputed = positionOf(new Books(records)).cashInHand;
    if (recomputed !== cashInHand) {
        yield `Its entries give ${formatRupees(recomputed)} in cash, but its last write left ${formatRupees(cashInHand)}`;
    }
}

/** Recomputes a group's books from its entries. Gives each difference in words. */
export async function verifyGroup(db: Database, groupId: Id): Promise<string[]> {
    const stored = await inSnapshot(db, (snapshot) => storedGroup(snapshot, groupId));
    try {
        return [...differencesIn(stored)];
    } catch (error) {
        // One damaged group must not hide the state of the rest.
        return [`Its records cannot be read: ${String(error)}`];
    }
}
