import { isDeepStrictEqual } from "node:util";
import { verifyBooks } from "@shg/core";
import type { Id } from "@shg/types";
import { recordOf, rowOf } from "../database/record-rows";
import type { Database, RecordsTable } from "../database/schema";
import { inSnapshot } from "../database/snapshot";
import { storedGroup } from "../database/stored-groups";

function agreesWithItself(row: RecordsTable): boolean {
    const rewritten = rowOf(recordOf(row), { groupId: row.group_id, revision: row.revision, uid: row.written_by });
    return isDeepStrictEqual({ ...rewritten, data: row.data }, { ...row });
}

/** Recomputes a group's books from its entries. Gives each difference in words. */
export async function verifyGroup(db: Database, groupId: Id): Promise<string[]> {
    const { revision, writeCount, rows } = await inSnapshot(db, (snapshot) => storedGroup(snapshot, groupId));
    try {
        return [
            ...(writeCount === revision ? [] : [`It stands at revision ${revision} but holds ${writeCount} writes`]),
            ...rows
                .filter((row) => !agreesWithItself(row))
                .map(({ id }) => `Record ${id} disagrees with its own columns`),
            ...verifyBooks(rows.map(recordOf)),
        ];
    } catch (error) {
        // One damaged group must not hide the state of the rest.
        return [`Its records cannot be read: ${String(error)}`];
    }
}
