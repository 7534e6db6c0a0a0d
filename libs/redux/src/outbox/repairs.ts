import { judge, withoutCollisions } from "@shg/core";
import type { Command, Id } from "@shg/types";
import type { Result } from "../errors";
import type { Workspace } from "../session/workspace";
import { type QueuedItem, removing, withBody } from "./queued-item";
import { booksFor, itemFor, refused } from "./submit";

/** Only a failed item may be changed: any other may already be on the server, with its reply lost. */
function repairing(workspace: Workspace, id: Id, repair: (item: QueuedItem) => Promise<Result>): Promise<Result> {
    return workspace.officerTurns.take(async () => {
        const item = workspace.queue.find(id);
        if (!item?.failure) return refused("not_found");
        workspace.saved.delete(id);
        return repair(item);
    });
}

/** It keeps its id, which its dependants name; the server remembers nothing of a refusal. */
async function requeue(workspace: Workspace, failed: QueuedItem, command: Command): Promise<Result> {
    let item: QueuedItem = { ...failed, command, failure: undefined, records: undefined };
    const books = booksFor(workspace, command);
    if (books) {
        const judged = judge(books, command, workspace.judgeContext());
        if (!judged.ok) return judged;
        item = itemFor(books, command, judged, failed.queuedAt);
    }
    // It was judged on top of every pending item, so it goes after them, and whatever waits goes after it.
    const waiting = new Set(workspace.outbox.filter((view) => view.state === "waiting").map((view) => view.id));
    return workspace.queue.commit((items) => [
        ...items.filter((each) => each.command.id !== command.id && !waiting.has(each.command.id)),
        item,
        ...items.filter((each) => waiting.has(each.command.id)),
    ]);
}

/** Sends a failed item again, with the given fields of its body changed. */
export function resend(workspace: Workspace, id: Id, changes: object = {}): Promise<Result> {
    return repairing(workspace, id, (item) => requeue(workspace, item, withBody(item.command, changes)));
}

export function discard(workspace: Workspace, id: Id): Promise<Result> {
    return repairing(workspace, id, () => workspace.queue.commit(removing([id])));
}

/** Of a sheet or collection, sends only the rows that another officer has not saved. */
export function saveTheRest(workspace: Workspace, id: Id): Promise<Result> {
    return repairing(workspace, id, async (item) => {
        const books = booksFor(workspace, item.command);
        if (!books) return refused("not_found");
        const rest = withoutCollisions(books, item.command, workspace.judgeContext());
        return rest
            ? requeue(workspace, item, withBody(item.command, rest.body))
            : workspace.queue.commit(removing([id]));
    });
}

/** "Same payment": drops her copy. Items that name her copy of a member or a loan then name the standing one. */
export function keepStanding(workspace: Workspace, id: Id): Promise<Result> {
    return repairing(workspace, id, ({ command, failure }) => {
        const twin = command.name === "addMember" || command.name === "addLoan" ? failure?.duplicates?.[0] : undefined;
        const repointed = (item: QueuedItem): QueuedItem => {
            const json = JSON.stringify(item.command);
            if (!twin || !json.includes(twin.id)) return item;
            return { ...item, command: JSON.parse(json.split(twin.id).join(twin.existingId)) };
        };
        return workspace.queue.commit((items) => removing([id])(items).map(repointed));
    });
}
