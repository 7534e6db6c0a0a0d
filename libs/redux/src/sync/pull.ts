import type { Failure } from "@shg/api";
import type { GroupCopy } from "../books/group-copy";
import { phoneError } from "../errors";
import { isAcknowledged, type QueuedItem, removing } from "../outbox/queued-item";
import type { Workspace } from "../session/workspace";
import { downloadWhole, hasDiverged, pageAfter } from "./download";
import { markFailed } from "./send";

const unstored: Failure = { ok: false, kind: "retry", error: phoneError("storage_failed") };

/** Not where a restore dropped her from the group: her phone may then hold the only copy of some entries. */
export const hasLostAccess = ({ error }: Failure): boolean => error.code === "forbidden" && !error.diverged;

async function downloadAgain(
    workspace: Workspace,
    copy: GroupCopy,
    wasRestored: boolean
): Promise<Failure | undefined> {
    const whole = await downloadWhole(workspace.link, copy.id);
    if (!whole.ok) return whole;
    if (!workspace.isShowing(copy)) return undefined;
    // The old copy may be the only one of some entries, so it goes only once they are stored elsewhere.
    if (wasRestored && copy.group.held) {
        const isKept = await copy.stranded.add(workspace.confirmedRecords(copy), whole.value.records);
        if (!isKept) return unstored;
    }
    copy.replaceWith(whole.value);
    workspace.publish();
    return undefined;
}

async function catchUp(workspace: Workspace, copy: GroupCopy, patient: boolean): Promise<Failure | undefined> {
    for (;;) {
        const { tip } = copy.group;
        const page = await pageAfter(workspace.link, copy.id, tip, patient);
        if (!workspace.isShowing(copy)) return undefined;
        if (hasDiverged(page, tip)) return downloadAgain(workspace, copy, true);
        if (!page.ok) return page;

        const { segment, progress } = page.value;
        // What she may hold depends on her role: other members' phones.
        if (tip && tip.role !== segment.role) return downloadAgain(workspace, copy, false);
        if (segment.revision === segment.since) return undefined;
        copy.take(segment, progress);
        workspace.publish();
        if (segment.whole) return undefined;
        await copy.save();
    }
}

/**
 * Lets go of the items that were acknowledged before this sync began. The server must now have shown each of them,
 * so one that it has not was lost to a restore, and fails where she can see it.
 */
function settle(workspace: Workspace, copy: GroupCopy, acknowledged: readonly QueuedItem[], isStored: boolean): void {
    const { books, overlay, held } = copy.group;
    const isLost = ({ command, createdId, acknowledgedAt = 0 }: QueuedItem) => {
        if (createdId === undefined) return acknowledgedAt > (held?.revision ?? 0);
        const verdict = overlay.verdictOn(command.id);
        // A waiver that another officer gave first is accepted and leaves no record of its own.
        return verdict?.is === "applied" ? verdict.records.length > 0 : verdict?.is !== "arrived";
    };
    const lost = acknowledged.filter(isLost);
    // A refusal can follow a lost reply, as when she was demoted in between.
    const arrivedAnyway = workspace.queue.items.filter(
        ({ failure, createdId }) => failure && failure.code !== "key_reused" && books.record(createdId ?? "")
    );
    const done = [...acknowledged.filter((item) => !lost.includes(item)), ...arrivedAnyway];

    for (const { command } of lost) markFailed(workspace, command.id, phoneError("lost_by_server"));
    // Until the books are stored, only the queue would show these after a restart.
    if (isStored && done.length > 0) workspace.queue.note(removing(done.map((item) => item.command.id)));
}

/** Neither the server nor this phone has books of the group to show. */
async function putAsideUnknown(workspace: Workspace, copy: GroupCopy, acknowledged: QueuedItem[]): Promise<undefined> {
    settle(workspace, copy, acknowledged, false);
    await workspace.loseAccess(copy.id);
    return undefined;
}

/** Brings the open group up to date, and gives the failure that prevented it. */
export async function pull(workspace: Workspace, copy: GroupCopy, patient: boolean): Promise<Failure | undefined> {
    const items = workspace.queue.items.filter((item) => item.command.groupId === copy.id);
    const creation = items.find((item) => item.command.name === "createGroup" && !isAcknowledged(item));
    if (creation?.failure && !copy.group.held) await workspace.openGroup(null);
    if (creation && !copy.group.held) return undefined;
    const acknowledged = items.filter(isAcknowledged);

    const failure = await catchUp(workspace, copy, patient);
    if (!workspace.isShowing(copy)) return undefined;
    if (failure && hasLostAccess(failure)) {
        await workspace.loseAccess(copy.id);
        return undefined;
    }
    const isGone = failure?.error.code === "not_found" || failure?.error.code === "forbidden";
    if (failure && !isGone) return failure;

    if (isGone) await copy.stranded.addWholeGroup(() => workspace.confirmedRecords(copy));
    else await copy.stranded.dropWhatIsIn(copy.group.books);
    if (isGone && !copy.group.held) return putAsideUnknown(workspace, copy, acknowledged);
    const isStored = await copy.save();
    if (!workspace.isShowing(copy)) return undefined;

    settle(workspace, copy, acknowledged, isStored);
    if (!isGone) workspace.directory.markSynced(copy.group);
    workspace.publish();
    return undefined;
}
