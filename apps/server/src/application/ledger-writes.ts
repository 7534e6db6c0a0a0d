import { Refusal, writeReply } from "@shg/core";
import { type Command, type CommandName, type Id, idSchema } from "@shg/types";
import * as z from "zod";
import { findWrite } from "../database/history";
import { findMembership } from "../database/memberships";
import { type PathValues, refusalOfStranger, type Target, targetOf } from "./ledger-access";
import { type Acknowledgement, commitCommand } from "./ledger-commit";
import { type Caller, type LedgerContext, viewerOf } from "./ledger-context";
import { requestHash } from "./ledger-request-hash";
import { fillUids } from "./ledger-uids";

interface WriteRequest {
    name: CommandName;
    /** The idempotency key. */
    key: Id;
    path: PathValues;
    body: unknown;
}

const bodyWithId = z.object({ id: idSchema });

/** A new group's id comes from the request, so that a resend finds the group that the first send made. */
function newGroupTarget({ key, body }: WriteRequest): Target {
    return { groupId: bodyWithId.safeParse(body).data?.id ?? key, params: {} };
}

/** Keeps others from taking the group's lock or loading its books. The ledger checks again under the lock. */
async function requireOfficer({ db, cache }: LedgerContext, caller: Caller, groupId: Id): Promise<void> {
    if (cache.seemsOfficer(groupId, caller.phone)) return;
    const membership = await findMembership(db, groupId, caller.phone);
    if (membership?.member.role !== "officer") throw await refusalOfStranger(db, groupId);
}

/** The answer to a command whose key the group already holds, whatever the rules say of it now. */
async function answerAgain(
    context: LedgerContext,
    caller: Caller,
    command: Command,
    refusal: Refusal
): Promise<Acknowledgement> {
    const { db, cache } = context;
    const earlier = await findWrite(db, command.groupId, command.id);
    if (!earlier) throw refusal;
    if (earlier.written_by !== caller.uid || earlier.request_hash !== requestHash(command)) {
        throw refusal.body.code === "forbidden" ? refusal : new Refusal("key_reused");
    }

    const membership = await findMembership(db, command.groupId, caller.phone);
    // She has left since. Her phone must learn that the write landed, and nothing more of the books.
    if (!membership) return { reply: { id: earlier.result_id }, revision: earlier.revision };

    const books = await cache.booksAt(db, command.groupId, membership.head);
    const reply = writeReply(books, command.name, earlier.result_id, viewerOf(context, caller));
    await fillUids(db, books, reply);
    return { reply, revision: earlier.revision };
}

export async function writeBooks(
    context: LedgerContext,
    caller: Caller,
    request: WriteRequest
): Promise<Acknowledgement> {
    const { name, key, path, body } = request;
    const isFirst = name === "createGroup";
    const target = isFirst ? newGroupTarget(request) : await targetOf(context.db, caller, path, "write");
    // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- the ledger checks the body and the path's values
    const command = { id: key, name, body, ...target } as Command;

    return context.cache.inTurn(command.groupId, async () => {
        try {
            if (!isFirst) await requireOfficer(context, caller, command.groupId);
            return await commitCommand(context, caller, command);
        } catch (error) {
            // A resend is always refused, at the latest by its key, so a first send is spared looking the key up.
            if (error instanceof Refusal) return answerAgain(context, caller, command, error);
            throw error;
        }
    });
}
