import { randomUUID } from "node:crypto";
import type { Id, Language, User } from "@shg/types";
import type { Database, UsersTable } from "../../database/schema";

export const userColumns = ["users.uid", "phone", "display_name", "language"] as const;
const returnedColumns = ["uid", "phone", "display_name", "language"] as const;

export function userOf(row: Omit<UsersTable, "created_at">): User {
    return {
        uid: row.uid,
        phone: row.phone,
        displayName: String(JSON.parse(row.display_name)),
        language: row.language,
    };
}

/** Finds the phone's user or makes one. A given `language` becomes hers. */
export async function userWithPhone(
    db: Database,
    phone: string,
    language: Language | undefined,
    now: number
): Promise<User> {
    const row = await db
        .insertInto("users")
        .values({
            uid: randomUUID(),
            phone,
            display_name: JSON.stringify(""),
            language: language ?? "en",
            created_at: new Date(now).toISOString(),
        })
        .onConflict((conflict) => conflict.column("phone").doUpdateSet({ phone, language }))
        .returning(returnedColumns)
        .executeTakeFirstOrThrow();
    return userOf(row);
}

export async function editUser(
    db: Database,
    uid: Id,
    changes: Partial<Pick<User, "displayName" | "language">>
): Promise<User> {
    const row = await db
        .updateTable("users")
        .set({
            // Keeps the statement whole when nothing changes.
            uid,
            display_name: changes.displayName === undefined ? undefined : JSON.stringify(changes.displayName),
            language: changes.language,
        })
        .where("uid", "=", uid)
        .returning(returnedColumns)
        .executeTakeFirstOrThrow();
    return userOf(row);
}

export async function languageOf(db: Database, phone: string): Promise<Language> {
    const user = await db.selectFrom("users").select("language").where("phone", "=", phone).executeTakeFirst();
    return user?.language ?? "en";
}
