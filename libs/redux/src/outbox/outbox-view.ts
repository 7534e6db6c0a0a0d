import type { Id } from "@shg/types";
import { shallowEqual } from "react-redux";
import type { OutboxItem } from "../state/outbox-slice";
import type { Verdict } from "./overlay";
import { isAcknowledged, type QueuedItem } from "./queued-item";
import { waitingIds } from "./waiting";

const noRecords: OutboxItem["records"] = [];

function viewOf(item: QueuedItem, verdict: Verdict | undefined, isWaiting: boolean): OutboxItem {
    const { command, failure, subject, groupName, queuedAt } = item;
    const error = failure ?? (verdict?.is === "refused" ? verdict.error : undefined);
    return {
        id: command.id,
        command,
        state: failure ? "failed" : isWaiting ? "waiting" : "pending",
        inTotals: error === undefined,
        error,
        records: item.records ?? verdict?.records ?? noRecords,
        subject,
        groupName,
        queuedAt,
    };
}

/** The queue as screens show it. Whatever is unchanged since `previous` keeps its identity, and so is not redrawn. */
export function outboxView(
    items: readonly QueuedItem[],
    verdictOn: (id: Id) => Verdict | undefined,
    previous: OutboxItem[]
): OutboxItem[] {
    const waiting = waitingIds(items, verdictOn);
    const earlier = new Map(previous.map((view) => [view.id, view]));
    const views = items
        // An accepted item that the books here still refuse is in no total yet, so it must stay in the list.
        .filter((item) => !isAcknowledged(item) || verdictOn(item.command.id)?.is === "refused")
        .map((item) => {
            const { id } = item.command;
            const view = viewOf(item, verdictOn(id), waiting.has(id));
            const before = earlier.get(id);
            return before && shallowEqual(before, view) ? before : view;
        });
    return shallowEqual(previous, views) ? previous : views;
}
