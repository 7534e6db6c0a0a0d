import { groupReplyOf, invalidField, Refusal, visibleRecord } from "@shg/core";
import { type Changes, type GroupReply, type Id, idSchema, limits, syncRoutes } from "@shg/types";
import { type Head, markAt } from "../database/history";
import { findMembership, groupsOf } from "../database/memberships";
import { recordsAfter } from "../database/records";
import type { Database } from "../database/schema";
import { type PathValues, refusalOfStranger, targetOf } from "./ledger-access";
import { type Caller, type LedgerContext } from "./ledger-context";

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

/** A restore can drop her own membership, and her phone must not take that for leaving and clear its copy. */
async function refusalOfChanges(db: Database, groupId: Id, query: unknown): Promise<Refusal> {
    const refusal = await refusalOfStranger(db, groupId);
    const { since = 0, mark } = syncRoutes.changes.input.safeParse(query).data ?? {};
    if (refusal.body.code !== "forbidden" || since === 0 || mark === undefined) return refusal;
    return mark === (await markAt(db, groupId, since)) ? refusal : new Refusal("forbidden", { diverged: true });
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
    if (!membership) throw await refusalOfChanges(db, groupId, query);
    const { head, member } = membership;
    const { since, mark } = syncRoutes.changes.input.parse(query);

    async function pointAt(revision: number): Promise<Head> {
        const markThere = revision === head.revision ? head.mark : await markAt(db, groupId, revision);
        if (markThere === undefined) throw new Refusal("history_diverged");
        return { revision, mark: markThere };
    }
    const isMarked = since > 0 && mark !== undefined;
    if (since > head.revision || (isMarked && mark !== (await pointAt(since)).mark)) {
        throw new Refusal("history_diverged");
    }

    const page =
        since < head.revision ? await recordsAfter(db, groupId, since) : { records: [], revision: since, more: false };
    // A write may land after the head was read, and the newest write may have changed no record.
    const latestRevision = Math.max(head.revision, page.revision);
    return {
        ...(await pointAt(page.more ? page.revision : latestRevision)),
        more: page.more,
        latestRevision,
        role: member.role,
        records: page.records.map((record) => visibleRecord(record, member)),
    };
}
