import type { Kysely } from "kysely";

export async function createSignInTables({ schema }: Kysely<unknown>): Promise<void> {
    await schema
        .createTable("sign_in_codes")
        .addColumn("phone", "text", (column) => column.notNull().primaryKey())
        .addColumn("salt", "text", (column) => column.notNull())
        .addColumn("code_hash", "text", (column) => column.notNull())
        .addColumn("tries", "integer", (column) => column.notNull())
        .addColumn("expires_at", "bigint", (column) => column.notNull())
        .execute();

    await schema
        .createTable("sign_in_counters")
        .addColumn("key", "text", (column) => column.notNull().primaryKey())
        .addColumn("uses", "integer", (column) => column.notNull())
        .addColumn("expires_at", "bigint", (column) => column.notNull())
        .execute();

    await schema
        .createTable("sessions")
        .addColumn("token_hash", "text", (column) => column.notNull().primaryKey())
        .addColumn("uid", "text", (column) => column.notNull().references("users.uid"))
        .addColumn("expires_at", "bigint", (column) => column.notNull())
        .execute();
}
