import type { OutboxItem } from "./outbox-slice";
import type { AppState } from "./store";
import type { SyncState } from "./sync-slice";

export interface SyncStatus extends Omit<SyncState, "stranded"> {
    /** Pending and waiting items, in all her groups. */
    pending: number;
    failed: number;
    expired: boolean;
    updateRequired: boolean;
    serverRestored: boolean;
}

export function selectSyncStatus({ sync: { stranded, ...sync }, outbox, session }: AppState): SyncStatus {
    const failed = outbox.items.filter((item) => item.state === "failed").length;
    return {
        ...sync,
        pending: outbox.items.length - failed,
        failed,
        expired: session.expired,
        updateRequired: session.updateRequired,
        serverRestored: stranded !== null,
    };
}

export function selectFailedItems({ outbox, groups }: AppState): OutboxItem[] {
    return outbox.items.filter((item) => !item.inTotals && item.command.groupId === groups.openId);
}

export function selectHasPending({ outbox, groups }: AppState): boolean {
    return outbox.items.some((item) => item.inTotals && item.command.groupId === groups.openId);
}
