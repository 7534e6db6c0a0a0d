import type { Group, Id, Member, Paise, Role } from "@shg/types";
import { compiledOnce } from "./compiled-once";
import type { Head } from "./history";
import { parseRecord } from "./record-rows";
import type { Database } from "./schema";

function activeMembersWith(db: Database, phone: string) {
    return db.selectFrom("records as member").where("member.phone", "=", phone).where("member.active", "=", 1);
}

export interface Membership {
    head: Head;
    member: Member;
}

const selectMembership = compiledOnce((db, { groupId, phone }: { groupId: Id; phone: string }) =>
    activeMembersWith(db, phone)
        .innerJoin("groups", "groups.id", "member.group_id")
        .select(["groups.revision", "groups.mark", "member.data"])
        .where("member.group_id", "=", groupId)
);

/** Her place in the group, and where its history stands, without reading its books. */
export async function findMembership(db: Database, groupId: Id, phone: string): Promise<Membership | undefined> {
    const [row] = (await selectMembership(db, { groupId, phone })).rows;
    return row && { head: { revision: row.revision, mark: row.mark }, member: parseRecord("member", row.data) };
}

export async function groupExists(db: Database, groupId: Id): Promise<boolean> {
    return (await db.selectFrom("groups").select("id").where("id", "=", groupId).executeTakeFirst()) !== undefined;
}

interface JoinedGroup {
    group: Group;
    role: Role;
    cashInHand: Paise;
}

/** Her groups in the order of their ids, from the one after `afterId`. */
export async function groupsOf(db: Database, phone: string, afterId: Id, limit: number): Promise<JoinedGroup[]> {
    const rows = await activeMembersWith(db, phone)
        .innerJoin("groups", "groups.id", "member.group_id")
        .innerJoin("records as details", (join) =>
            join.onRef("details.group_id", "=", "groups.id").onRef("details.id", "=", "groups.id")
        )
        .innerJoin("writes", (join) =>
            join.onRef("writes.group_id", "=", "groups.id").onRef("writes.revision", "=", "groups.revision")
        )
        .select(["details.data as group", "member.role", "writes.cash_in_hand"])
        .where("member.group_id", ">", afterId)
        .orderBy("member.group_id")
        .limit(limit)
        .execute();
    return rows.map((row) => ({
        group: parseRecord("group", row.group),
        role: row.role ?? "member",
        cashInHand: row.cash_in_hand,
    }));
}

export interface Holder {
    groupId: Id;
    /** The caller's, or null where she is an outsider. */
    role: Role | null;
    createdAt: string;
}

/** Every group with a record of this id. Clients choose ids, so there may be several. */
export async function groupsHolding(db: Database, recordId: Id, phone: string): Promise<Holder[]> {
    const rows = await db
        .selectFrom("records as held")
        .leftJoin("records as member", (join) =>
            join
                .onRef("member.group_id", "=", "held.group_id")
                .on("member.phone", "=", phone)
                .on("member.active", "=", 1)
        )
        .select(["held.group_id", "held.kind", "held.data", "member.role"])
        .where("held.id", "=", recordId)
        .execute();
    return rows.map(({ group_id, kind, data, role }) => ({
        groupId: group_id,
        role,
        createdAt: parseRecord(kind, data).createdAt,
    }));
}

export async function uidsByPhone(db: Database, phones: string[]): Promise<Map<string, Id>> {
    if (phones.length === 0) return new Map();
    const users = await db.selectFrom("users").select(["phone", "uid"]).where("phone", "in", phones).execute();
    return new Map(users.map(({ phone, uid }) => [phone, uid]));
}
