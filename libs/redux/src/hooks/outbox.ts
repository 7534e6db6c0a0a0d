import { shallowEqual } from "react-redux";
import type { OutboxItem } from "../state/outbox-slice";
import { selectFailedItems, selectHasPending, selectSyncStatus, type SyncStatus } from "../state/selectors";
import type { Stranded } from "../state/sync-slice";
import { useAppSelector, useAppStore } from "./StoreProvider";

export function useRefresh(): () => Promise<void> {
    return useAppStore().refresh;
}

/** Her unsent items, in every group, oldest first. */
export function useOutbox(): OutboxItem[] {
    return useAppSelector((state) => state.outbox.items);
}

/** For the warning before signing out. */
export function useUnsentCount(): number {
    return useAppSelector((state) => state.outbox.items.length);
}

/** The open group's unsent items that are outside its totals. */
export function useFailedItems(): OutboxItem[] {
    return useAppSelector(selectFailedItems, shallowEqual);
}

/** Whether the open group's totals include unsent entries. */
export function useHasPending(): boolean {
    return useAppSelector(selectHasPending);
}

export function useSyncStatus(): SyncStatus {
    return useAppSelector(selectSyncStatus, shallowEqual);
}

export function useStranded(): Stranded | null {
    return useAppSelector((state) => state.sync.stranded);
}
