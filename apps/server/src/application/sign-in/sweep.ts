import type { Database } from "../../database/schema";

/** Only frees space: an expired row is already ignored. */
export async function sweepExpired(db: Database, now: number): Promise<void> {
    for (const table of ["sign_in_codes", "sign_in_counters", "sessions"] as const) {
        await db.deleteFrom(table).where("expires_at", "<=", now).execute();
    }
}
