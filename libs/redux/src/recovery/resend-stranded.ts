import type { ErrorBody, Id } from "@shg/types";
import type { Rejected } from "../errors";
import { withBody } from "../outbox/queued-item";
import { refused } from "../outbox/submit";
import type { Workspace } from "../session/workspace";
import { strandedItems } from "./stranded-items";

/** `refusals` holds the server's reason for each command that it would not take, by the command's id. */
export type Resent = { ok: true; refusals: Map<Id, ErrorBody> } | Rejected;

const alreadyThere = new Set(["id_taken", "key_reused"]);

/**
 * Sends the server what it lost. This goes past the queue, which a whole group would overfill; nothing can be lost
 * that way, since each record stays stranded until a sync shows that the server has it.
 */
export async function resendStranded(workspace: Workspace, confirmDuplicate: boolean): Promise<Resent> {
    await workspace.puller.wake();
    const { copy, link } = workspace;
    const stranded = copy?.stranded.current;
    if (!copy?.group.books.hasGroup) return refused("not_found");
    const refusals = new Map<Id, ErrorBody>();
    if (!stranded) return { ok: true, refusals };

    const commands = strandedItems(copy.group.books, stranded).map(({ command }) =>
        confirmDuplicate ? withBody(command, { confirmDuplicate }) : command
    );
    // One that came too early for its money or its record gets another turn, for as long as any gets through.
    for (
        let left = commands, before = Infinity;
        left.length < before;
        left = left.filter(({ id }) => refusals.has(id))
    ) {
        before = left.length;
        for (const command of left) {
            const outcome = await link.ask((client) => client.send(command));
            if (outcome.ok || alreadyThere.has(outcome.error.code)) refusals.delete(command.id);
            else if (outcome.kind === "refused" && command.name !== "createGroup")
                refusals.set(command.id, outcome.error);
            else return { ok: false, error: outcome.error };
        }
    }
    await workspace.puller.wake();
    return { ok: true, refusals };
}
