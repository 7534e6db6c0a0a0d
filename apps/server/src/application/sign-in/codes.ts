import { randomBytes, randomInt, scrypt } from "node:crypto";
import { sql } from "kysely";
import type { Database } from "../../database/schema";
import { CODE_LIFETIME_MS, TRIES_PER_CODE } from "./limits";

// There are only a million codes: from a fast hash, a reader of the database would find one within a second.
function hashCode(code: string, salt: string): Promise<string> {
    return new Promise((resolve, reject) => {
        scrypt(code, salt, 32, { N: 4096 }, (error, hash) => (error ? reject(error) : resolve(hash.toString("hex"))));
    });
}

/** The phone's earlier code stops working. */
export async function issueCode(db: Database, phone: string, now: number): Promise<string> {
    const code = String(randomInt(1_000_000)).padStart(6, "0");
    const salt = randomBytes(16).toString("hex");
    const row = { salt, code_hash: await hashCode(code, salt), tries: 0, expires_at: now + CODE_LIFETIME_MS };
    await db
        .insertInto("sign_in_codes")
        .values({ phone, ...row })
        .onConflict((conflict) => conflict.column("phone").doUpdateSet(row))
        .execute();
    return code;
}

/** Counts the try before the code is compared, so that racing guesses get no more tries. Gives a live code's salt. */
export async function takeTry(db: Database, phone: string, now: number): Promise<string | undefined> {
    const live = await db
        .updateTable("sign_in_codes")
        .set({ tries: sql`tries + 1` })
        .where("phone", "=", phone)
        .where("tries", "<", TRIES_PER_CODE)
        .where("expires_at", ">", now)
        .returning("salt")
        .executeTakeFirst();
    return live?.salt;
}

/** True for only one of any number of requests that bring the right code. */
export async function redeemCode(db: Database, phone: string, code: string, salt: string): Promise<boolean> {
    const { numDeletedRows } = await db
        .deleteFrom("sign_in_codes")
        .where("phone", "=", phone)
        .where("code_hash", "=", await hashCode(code, salt))
        .executeTakeFirstOrThrow();
    return numDeletedRows > 0n;
}
