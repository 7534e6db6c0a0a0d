import type { Failure } from "@shg/api";
import type { ErrorBody } from "@shg/types";
import { changing, isAcknowledged, type QueuedItem } from "../outbox/queued-item";
import type { Workspace } from "../session/workspace";
import { retryDelayMs } from "./backoff";

/** Failed items keep their records for lists to show, up to this many in all, so that they cannot fill the storage. */
const MOST_KEPT_RECORDS = 400;

export function nextToSend({ queue, outbox }: Workspace): QueuedItem | undefined {
    for (const view of outbox) {
        const item = view.state === "pending" ? queue.find(view.id) : undefined;
        if (item && !isAcknowledged(item)) return item;
    }
    return undefined;
}

export function markFailed({ queue, open }: Workspace, id: string, failure: ErrorBody): void {
    const records = open?.overlay.verdictOn(id)?.records ?? [];
    const kept = queue.items.reduce((count, item) => count + (item.records?.length ?? 0), records.length);
    const keeps = records.length > 0 && kept <= MOST_KEPT_RECORDS;
    queue.note(changing(id, { failure, acknowledgedAt: undefined, records: keeps ? records : undefined }));
}

/** Sends the pending items in order, and gives the failure that stopped it. */
async function sendPending(workspace: Workspace, onAnswer: () => void): Promise<Failure | undefined> {
    for (let item = nextToSend(workspace); item; item = nextToSend(workspace)) {
        const { command } = item;
        const outcome = await workspace.link.ask((client) => client.send(command));
        if (workspace.isClosed) return undefined;
        if (outcome.ok) {
            if (command.name === "createGroup") workspace.directory.addCreated(command);
            workspace.queue.note(changing(command.id, { acknowledgedAt: outcome.value.revision }));
        } else if (outcome.kind === "refused") {
            markFailed(workspace, command.id, outcome.error);
        } else {
            return outcome;
        }
        onAnswer();
    }
    return undefined;
}

export function sendingTask(workspace: Workspace): () => Promise<number | null> {
    let failures = 0;
    return async () => {
        let wasAnswered = false;
        const failure = await sendPending(workspace, () => {
            wasAnswered = true;
            failures = 0;
        });
        if (wasAnswered) void workspace.puller.wake();

        const isStored = await workspace.queue.catchUp();
        if (isStored && !failure) {
            failures = 0;
            return null;
        }
        failures += 1;
        return retryDelayMs(failures, workspace.device.ports.clock, failure?.error.retryAfterSeconds);
    };
}
