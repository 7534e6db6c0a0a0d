import { readReply } from "@shg/core";
import { type ReadName, type ReadQuery, readRoutes } from "@shg/types";
import { type PathValues, requireMembership, targetOf } from "./ledger-access";
import { type Caller, type LedgerContext, viewerOf } from "./ledger-context";
import { fillUids } from "./ledger-uids";

interface ReadRequest {
    name: ReadName;
    path: PathValues;
    query: unknown;
}

export async function readBooks(
    context: LedgerContext,
    caller: Caller,
    { name, path, query }: ReadRequest
): Promise<object> {
    const { db, cache } = context;
    const { groupId, params } = await targetOf(db, caller, path, "read");
    return cache.inTurn(groupId, async () => {
        const { head } = await requireMembership(db, groupId, caller);
        const checkedQuery: ReadQuery<ReadName> = readRoutes[name].input.parse(query);
        const books = await cache.booksAt(db, groupId, head);
        const reply = readReply(books, name, params, checkedQuery, viewerOf(context, caller));
        await fillUids(db, books, reply);
        return reply;
    });
}
