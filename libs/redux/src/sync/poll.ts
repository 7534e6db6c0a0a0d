import type { Failure } from "@shg/api";
import type { Workspace } from "../session/workspace";
import { retryDelayMs } from "./backoff";
import { hasLostAccess, pull } from "./pull";

/** Another phone's change must show within ten seconds. */
const POLL_MS = 5000;

async function refreshGroups(workspace: Workspace): Promise<Failure | undefined> {
    const { link, directory } = workspace;
    const knownBefore = directory.groups;
    const listed = await link.ask((client) => client.groups());
    if (workspace.isClosed) return undefined;
    directory.setListed(listed.ok ? listed.value : undefined);
    if (!listed.ok) return listed;

    // A group that a restored server lacks stays in the list, because this phone may hold its only copy.
    for (const { id, reached } of knownBefore.filter((known) => !listed.value.some((group) => group.id === known.id))) {
        const probe = await link.ask((client) => client.changes(id, reached ?? { since: 0 }));
        if (!probe.ok && hasLostAccess(probe)) await workspace.loseAccess(id);
    }
    return undefined;
}

async function pollOnce(workspace: Workspace, patient: boolean): Promise<Failure | undefined> {
    const { copy, directory } = workspace;
    const failure = copy && (await pull(workspace, copy, patient));
    if (failure) {
        if (directory.status === "loading") directory.setListed(undefined);
        return failure;
    }
    await workspace.onReachable();
    return !copy || directory.isStale ? refreshGroups(workspace) : undefined;
}

export function pollingTask(workspace: Workspace): () => Promise<number | null> {
    const { device } = workspace;
    let failures = 0;
    return async () => {
        // Every third try waits long, in case what keeps failing is a large answer on a slow line.
        const failure = await pollOnce(workspace, failures % 3 === 2);
        if (!failure && failures > 0) void workspace.sender.wake();
        failures = failure ? failures + 1 : 0;

        if (!device.inForeground) return null;
        return failure ? retryDelayMs(failures, device.ports.clock, failure.error.retryAfterSeconds) : POLL_MS;
    };
}
