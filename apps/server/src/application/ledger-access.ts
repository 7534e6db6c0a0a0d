import { Refusal } from "@shg/core";
import { type Id, idSchema } from "@shg/types";
import { findMembership, groupExists, groupsHolding, type Holder, type Membership } from "../database/memberships";
import type { Database } from "../database/schema";
import type { Caller } from "./ledger-context";

export type PathValues = Record<string, string>;

export interface Target {
    groupId: Id;
    /** The path's other values. */
    params: PathValues;
}

function pathId(text: string | undefined): Id {
    const id = idSchema.safeParse(text);
    if (!id.success) throw new Refusal("not_found");
    return id.data;
}

/**
 * Anyone can add her number to a group of his own and copy one of her records' ids into it. The copy is always the
 * newer, so among groups where she stands equally the oldest record is the one she means.
 */
function likeliest(holders: Holder[], intent: "read" | "write"): Holder | undefined {
    const standing = ({ role }: Holder) => (role === null ? 0 : role === "officer" && intent === "write" ? 2 : 1);
    return holders.sort((a, b) => standing(b) - standing(a) || a.createdAt.localeCompare(b.createdAt))[0];
}

/** The group that a path names, directly or by one of its records. Says nothing yet of her right to it. */
export async function targetOf(
    db: Database,
    caller: Caller,
    path: PathValues,
    intent: "read" | "write"
): Promise<Target> {
    const { groupId, ...params } = path;
    if (params.batchId !== undefined) params.batchId = pathId(params.batchId);
    if (groupId !== undefined) return { groupId: pathId(groupId), params };

    const id = pathId(params.id);
    const holder = likeliest(await groupsHolding(db, id, caller.phone), intent);
    if (!holder) throw new Refusal("not_found");
    return { groupId: holder.groupId, params: { ...params, id } };
}

export async function refusalOfStranger(db: Database, groupId: Id): Promise<Refusal> {
    return new Refusal((await groupExists(db, groupId)) ? "forbidden" : "not_found");
}

export async function requireMembership(db: Database, groupId: Id, caller: Caller): Promise<Membership> {
    const membership = await findMembership(db, groupId, caller.phone);
    if (!membership) throw await refusalOfStranger(db, groupId);
    return membership;
}
