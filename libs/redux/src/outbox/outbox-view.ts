import type { Id } from "@shg/types";
import type { OutboxItem } from "../state/outbox-slice";
import { beginsWith } from "./begins-with";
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

const lastViews = new WeakMap<QueuedItem, { verdict: Verdict | undefined; isWaiting: boolean; view: OutboxItem }>();

function keptViewOf(item: QueuedItem, verdict: Verdict | undefined, isWaiting: boolean): OutboxItem {
    const last = lastViews.get(item);
    if (last && last.verdict === verdict && last.isWaiting === isWaiting) return last.view;
    const view = viewOf(item, verdict, isWaiting);
    lastViews.set(item, { verdict, isWaiting, view });
    return view;
}

/** The queue as screens show it. Whatever is unchanged since `previous` keeps its identity, and so is not redrawn. */
export function outboxView(
    items: readonly QueuedItem[],
    verdictOn: (id: Id) => Verdict | undefined,
    previous: OutboxItem[]
): OutboxItem[] {
    const waiting = waitingIds(items, verdictOn);
    const views = items
        // An accepted item that the books here still refuse is in no total yet, so it must stay in the list.
        .filter((item) => !isAcknowledged(item) || verdictOn(item.command.id)?.is === "refused")
        .map((item) => keptViewOf(item, verdictOn(item.command.id), waiting.has(item.command.id)));
    const isSame = views.length === previous.length && beginsWith(views, previous);
    return isSame ? previous : views;
}
