import type { Books } from "@shg/core";
import { uidsByPhone } from "../database/memberships";
import type { Database } from "../database/schema";

function isMemberReply(value: unknown): value is { id: string; uid: string | null } {
    return typeof value === "object" && value !== null && "kind" in value && value.kind === "member";
}

/** The books know a member only by her phone; who has signed in with it is the server's knowledge. */
export async function fillUids(db: Database, books: Books, reply: object): Promise<void> {
    const shown: unknown[] = "items" in reply && Array.isArray(reply.items) ? reply.items : [reply];
    const members = shown.filter(isMemberReply);
    if (members.length === 0) return;

    const phones = members.map(({ id }) => books.members.get(id)?.phone ?? "");
    const uids = await uidsByPhone(db, phones);
    for (const [index, member] of members.entries()) member.uid = uids.get(phones[index] ?? "") ?? null;
}
