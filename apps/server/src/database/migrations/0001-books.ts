import { type Kysely, sql } from "kysely";

export async function createBookTables({ schema }: Kysely<unknown>): Promise<void> {
    await schema
        .createTable("users")
        .addColumn("uid", "text", (column) => column.notNull().primaryKey())
        .addColumn("phone", "text", (column) => column.notNull().unique())
        .addColumn("display_name", "text", (column) => column.notNull())
        .addColumn("language", "text", (column) => column.notNull())
        .addColumn("created_at", "text", (column) => column.notNull())
        .execute();

    await schema
        .createTable("groups")
        .addColumn("id", "text", (column) => column.notNull().primaryKey())
        .addColumn("revision", "integer", (column) => column.notNull())
        .addColumn("mark", "text", (column) => column.notNull())
        .addColumn("previous_mark", "text", (column) => column.notNull())
        .execute();

    const isEntry = sql`kind not in ('group', 'member', 'bankAccount', 'meeting', 'activity')`;
    await schema
        .createTable("records")
        .addColumn("group_id", "text", (column) => column.notNull().references("groups.id"))
        .addColumn("id", "text", (column) => column.notNull())
        .addColumn("kind", "text", (column) => column.notNull())
        .addColumn("revision", "integer", (column) => column.notNull())
        .addColumn("written_by", "text", (column) => column.notNull())
        .addColumn("amount", "bigint", (column) => column.check(sql`amount >= 0`))
        .addColumn("date", "text")
        .addColumn("void", "text")
        .addColumn("replaced_by", "text")
        .addColumn("role", "text", (column) => column.check(sql`role in ('officer', 'member')`))
        .addColumn("active", "integer", (column) => column.check(sql`active in (0, 1)`))
        .addColumn("phone", "text")
        .addColumn("data", "text", (column) => column.notNull())
        .addPrimaryKeyConstraint("records_key", ["group_id", "id"])
        .addCheckConstraint("entries_have_money", sql`(${isEntry}) = (amount is not null and date is not null)`)
        .addCheckConstraint("members_have_roles", sql`(kind = 'member') = (role is not null and active is not null)`)
        .addCheckConstraint("replaced_entries_are_void", sql`replaced_by is null or void is not null`)
        .execute();
    await schema.createIndex("records_by_revision").on("records").columns(["group_id", "revision"]).execute();
    await schema.createIndex("records_by_id").on("records").column("id").execute();
    await schema
        .createIndex("members_by_phone")
        .on("records")
        .columns(["phone", "group_id"])
        .where("phone", "is not", null)
        .execute();

    await schema
        .createTable("writes")
        .addColumn("group_id", "text", (column) => column.notNull().references("groups.id"))
        .addColumn("key", "text", (column) => column.notNull())
        .addColumn("revision", "integer", (column) => column.notNull())
        .addColumn("mark", "text", (column) => column.notNull())
        .addColumn("written_by", "text", (column) => column.notNull())
        .addColumn("request_hash", "text", (column) => column.notNull())
        .addColumn("result_id", "text", (column) => column.notNull())
        .addColumn("cash_in_hand", "bigint", (column) => column.notNull())
        .addPrimaryKeyConstraint("writes_key", ["group_id", "key"])
        .addUniqueConstraint("writes_by_revision", ["group_id", "revision"])
        .execute();
}
