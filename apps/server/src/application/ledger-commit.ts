import { randomBytes } from "node:crypto";
import { Books, CASH, Refusal, tryCommand, writeReply } from "@shg/core";
import type { BookRecord, Command, Id } from "@shg/types";
import { addWrite, beginHistory, lockHistory } from "../database/history";
import { saveRecords } from "../database/records";
import { type Caller, type LedgerContext, viewerOf } from "./ledger-context";
import { requestHash } from "./ledger-request-hash";
import { fillUids } from "./ledger-uids";

export interface Acknowledgement {
    reply: object;
    /** A revision of the group that holds the write. */
    revision: number;
}

/** The database checks each row's author, so a row that takes away her own office must go in last. */
function withAuthorLast(records: BookRecord[], authorId: Id): BookRecord[] {
    return [...records.filter(({ id }) => id !== authorId), ...records.filter(({ id }) => id === authorId)];
}

/** What the command would write and answer. Leaves the books as it found them, and throws a `Refusal`. */
function outcomeOf(context: LedgerContext, caller: Caller, command: Command, books: Books) {
    const viewer = viewerOf(context, caller);
    const circumstances = { actor: caller, today: viewer.today, now: new Date(context.clock()).toISOString() };
    return tryCommand(books, command, circumstances, ({ records, authorId }, resultId) => ({
        records: withAuthorLast(records, authorId),
        resultId,
        reply: writeReply(books, command.name, resultId, viewer),
        cashInHand: books.balance(CASH),
    }));
}

/** Judges and stores one command in one transaction, or throws and leaves no trace. Call it in the group's turn. */
export async function commitCommand(
    context: LedgerContext,
    caller: Caller,
    command: Command
): Promise<Acknowledgement> {
    const { db, cache } = context;
    const { groupId } = command;
    const isFirst = command.name === "createGroup";
    const mark = randomBytes(9).toString("base64url");

    const committed = await db.transaction().execute(async (transaction) => {
        // Lock first: two withdrawals could each pass the balance check.
        const head = await (isFirst ? beginHistory : lockHistory)(transaction, groupId, mark);
        if (!head) throw new Refusal(isFirst ? "id_taken" : "not_found");
        const books = isFirst ? new Books() : await cache.booksAt(transaction, groupId, head);
        const { records, resultId, reply, cashInHand } = outcomeOf(context, caller, command, books);

        const revision = head.revision + 1;
        await saveRecords(transaction, records, { groupId, revision, uid: caller.uid });
        const isNewKey = await addWrite(transaction, {
            group_id: groupId,
            key: command.id,
            revision,
            mark,
            written_by: caller.uid,
            request_hash: requestHash(command),
            result_id: resultId,
            cash_in_hand: cashInHand,
        });
        if (!isNewKey) throw new Refusal("key_reused");
        return { books, records, reply, revision };
    });

    // Only now does the cache learn of it. If a commit's answer is lost, the next request catches up instead.
    const { books, records, reply, revision } = committed;
    for (const record of records) books.put(record);
    cache.keep(groupId, books, { revision, mark });
    await fillUids(db, books, reply);
    return { reply, revision };
}
