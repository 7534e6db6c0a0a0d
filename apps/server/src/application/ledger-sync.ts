import { checkContinues, groupReplyOf, invalidField, Refusal, refusalOfOutsider, visibleRecord } from "@shg/core";
import { type Changes, type GroupReply, idSchema, limits, syncRoutes } from "@shg/types";
import { markAt } from "../database/history";
import { findMembership, groupExists, groupsOf } from "../database/memberships";
import { recordsAfter } from "../database/records";
import { type PathValues, targetOf } from "./ledger-access";
import type { Caller, LedgerContext } from "./ledger-context";

export async function listGroups(
    context: LedgerContext,
    caller: Caller,
    cursor: string | undefined
): Promise<{ items: GroupReply[]; next: string | null }> {
    const afterId = cursor === undefined ? "" : idSchema.safeParse(cursor).data;
    if (afterId === undefined) throw invalidField("cursor", "not one that a page gave");

    const joined = await groupsOf(context.db, caller.phone, afterId, limits.pageSize + 1);
    const items = joined
        .slice(0, limits.pageSize)
        .map(({ group, cashInHand, role }) => groupReplyOf(group, cashInHand, role));
    return { items, next: joined.length > items.length ? (items.at(-1)?.id ?? null) : null };
}

/** Straight from the database: a poll or a first download never loads the books. */
export async function changesOf(
    { db }: LedgerContext,
    caller: Caller,
    path: PathValues,
    query: unknown
): Promise<Changes> {
    const { groupId } = await targetOf(db, caller, path, "read");
    const membership = await findMembership(db, groupId, caller.phone);
    if (!membership) {
        if (!(await groupExists(db, groupId))) throw new Refusal("not_found");
        // An outsider is refused as such, however wrong her query.
        const position = syncRoutes.changes.input.safeParse(query).data ?? { since: 0 };
        throw refusalOfOutsider(position, await markAt(db, groupId, position.since));
    }
    const { head, member } = membership;
    const position = syncRoutes.changes.input.parse(query);
    const { since } = position;
    const markOf = async (revision: number) => (revision === head.revision ? head.mark : markAt(db, groupId, revision));
    checkContinues(position, await markOf(since));

    const page =
        since < head.revision ? await recordsAfter(db, groupId, since) : { records: [], revision: since, more: false };
    // A write may land after the head was read, and the newest write may have changed no record.
    const latestRevision = Math.max(head.revision, page.revision);
    const revision = page.more ? page.revision : latestRevision;
    const mark = await markOf(revision);
    // The store was restored while this was being read.
    if (mark === undefined) throw new Refusal("history_diverged");
    return {
        revision,
        mark,
        more: page.more,
        latestRevision,
        role: member.role,
        records: page.records.map((record) => visibleRecord(record, member)),
    };
}
