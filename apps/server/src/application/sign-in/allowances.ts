import { Refusal } from "@shg/core";
import { sql } from "kysely";
import type { Database } from "../../database/schema";

/** So many uses in a window that opens with the first. */
export interface Allowance {
    key: string;
    /** 0 is no limit. */
    limit: number;
    windowMs: number;
    /** If set, the first refusal starts a wait of this length in place of the rest of the window. */
    waitMs?: number;
    /** Called at the first refusal. */
    onUsedUp?: () => void;
}

/** One statement, so that racing requests each get their own count. Gives the time to wait, or 0. */
async function countUse(db: Database, allowance: Allowance, now: number): Promise<number> {
    const { key, limit, windowMs, waitMs, onUsedUp } = allowance;
    const isOver = sql`sign_in_counters.expires_at <= ${now}`;
    const startsWait = waitMs === undefined ? sql`` : sql`when sign_in_counters.uses = ${limit} then ${now + waitMs}`;
    const counter = await db
        .insertInto("sign_in_counters")
        .values({ key, uses: 1, expires_at: now + windowMs })
        .onConflict((conflict) =>
            conflict.column("key").doUpdateSet({
                uses: sql`case when ${isOver} then 1 else sign_in_counters.uses + 1 end`,
                expires_at: sql`case when ${isOver} then excluded.expires_at ${startsWait} else sign_in_counters.expires_at end`,
            })
        )
        .returning(["uses", "expires_at"])
        .executeTakeFirstOrThrow();
    if (counter.uses === limit + 1) onUsedUp?.();
    return counter.uses > limit ? counter.expires_at - now : 0;
}

export async function refund(db: Database, allowances: Allowance[]): Promise<void> {
    for (const { key } of allowances) {
        await db
            .updateTable("sign_in_counters")
            .set({ uses: sql`uses - 1` })
            .where("key", "=", key)
            .where("uses", ">", 0)
            .execute();
    }
}

/** Uses one of each. If any is used up, gives the others back and throws `too_many_requests`. */
export async function spend(db: Database, allowances: Allowance[], now: number): Promise<void> {
    const spent: Allowance[] = [];
    for (const allowance of allowances.filter(({ limit }) => limit > 0)) {
        const waitMs = await countUse(db, allowance, now);
        if (waitMs > 0) {
            await refund(db, spent);
            throw new Refusal("too_many_requests", { retryAfterSeconds: Math.ceil(waitMs / 1000) });
        }
        spent.push(allowance);
    }
}

export async function reset(db: Database, { key }: Allowance): Promise<void> {
    await db.deleteFrom("sign_in_counters").where("key", "=", key).execute();
}
