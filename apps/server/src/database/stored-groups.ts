import type { Id } from "@shg/types";
import { sql } from "kysely";
import type { Store } from "./open";
import type { Database } from "./schema";

const PAGE_GROUPS = 1000;

export async function* everyGroupId(db: Database): AsyncGenerator<Id> {
    for (let after = ""; ;) {
        const page = await db
            .selectFrom("groups")
            .select("id")
            .where("id", ">", after)
            .orderBy("id")
            .limit(PAGE_GROUPS)
            .execute();
        if (page.length === 0) return;
        for (const { id } of page) yield (after = id);
    }
}

/** Everything stored of one group. Call it in a snapshot. */
export async function storedGroup(db: Database, groupId: Id) {
    const { revision } = await db
        .selectFrom("groups")
        .select("revision")
        .where("id", "=", groupId)
        .executeTakeFirstOrThrow();
    const writes = await db
        .selectFrom("writes")
        .select("cash_in_hand")
        .where("group_id", "=", groupId)
        .orderBy("revision")
        .execute();
    const rows = await db
        .selectFrom("records")
        .selectAll()
        .where("group_id", "=", groupId)
        .orderBy("revision")
        .execute();
    return { revision, writeCount: writes.length, cashInHand: writes.at(-1)?.cash_in_hand ?? 0, rows };
}

/** What SQLite finds wrong with its own file. */
export async function fileFaults({ db, engine }: Store): Promise<string[]> {
    if (engine !== "sqlite") return [];
    const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check`.execute(db);
    return rows.map((row) => row.integrity_check).filter((finding) => finding !== "ok");
}
