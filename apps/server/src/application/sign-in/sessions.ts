import { createHash, randomBytes } from "node:crypto";
import type { Id, User } from "@shg/types";
import { compiledOnce } from "../../database/compiled-once";
import { DatabaseUnavailable } from "../../database/errors";
import type { Database } from "../../database/schema";
import { DAY_MS } from "../../durations";
import { SESSION_LIFETIME_MS } from "./limits";
import { userColumns, userOf } from "./users";

function hashToken(token: string): string {
    return createHash("sha256").update(token).digest("hex");
}

/** Gives the token, of which only a hash is stored. */
export async function startSession(db: Database, uid: Id, now: number): Promise<string> {
    const token = randomBytes(32).toString("base64url");
    await db
        .insertInto("sessions")
        .values({ token_hash: hashToken(token), uid, expires_at: now + SESSION_LIFETIME_MS })
        .execute();
    return token;
}

async function prolong(db: Database, tokenHash: string, expiresAt: number): Promise<void> {
    try {
        await db.updateTable("sessions").set({ expires_at: expiresAt }).where("token_hash", "=", tokenHash).execute();
    } catch (error) {
        // A full disk must not stop reading; a later request prolongs the session.
        if (!(error instanceof DatabaseUnavailable)) throw error;
    }
}

const selectSession = compiledOnce((db, { tokenHash }: { tokenHash: string }) =>
    db
        .selectFrom("sessions")
        .innerJoin("users", "users.uid", "sessions.uid")
        .select([...userColumns, "expires_at"])
        .where("token_hash", "=", tokenHash)
);

/** One query, and once a day a write that keeps the session alive. */
export async function userOfToken(db: Database, token: string, now: number): Promise<User | undefined> {
    const tokenHash = hashToken(token);
    const [row] = (await selectSession(db, { tokenHash })).rows;
    if (!row || row.expires_at <= now) return undefined;
    const renewedExpiry = now + SESSION_LIFETIME_MS;
    if (renewedExpiry - row.expires_at > DAY_MS) await prolong(db, tokenHash, renewedExpiry);
    return userOf(row);
}

export async function endSession(db: Database, token: string): Promise<void> {
    await db.deleteFrom("sessions").where("token_hash", "=", hashToken(token)).execute();
}
