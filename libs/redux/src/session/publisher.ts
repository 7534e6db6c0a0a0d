import { SHOULD_AUTOBATCH, type UnknownAction } from "@reduxjs/toolkit";
import { type Books, isSameJson } from "@shg/core";
import { outboxView } from "../outbox/outbox-view";
import { groupsChanged, type OpenStatus } from "../state/groups-slice";
import { outboxChanged } from "../state/outbox-slice";
import { syncChanged } from "../state/sync-slice";
import type { Workspace } from "./workspace";

function openStatusOf({ directory, open }: Workspace): OpenStatus {
    if (directory.openId === null) return "none";
    if (!open) return "opening";
    return open.books.hasGroup ? "ready" : "downloading";
}

/** Copies a workspace into the Redux state. Where nothing has changed the state stays the same, and nothing redraws. */
export class Publisher {
    private shown: { books: Books; version: number } | undefined;

    constructor(private readonly workspace: Workspace) {}

    publish(): void {
        const { workspace } = this;
        const { queue, directory, copy, open } = workspace;
        const state = workspace.device.store.getState();

        open?.lay(queue.items);
        workspace.outbox = outboxView(queue.items, (id) => open?.overlay.verdictOn(id), workspace.outbox);

        const list = directory.listings(queue.items);
        const hasChanged = open && (open.books !== this.shown?.books || open.books.version !== this.shown?.version);
        this.shown = open && { books: open.books, version: open.books.version };
        this.show(
            groupsChanged({
                list: isSameJson(list, state.groups.list) ? state.groups.list : list,
                listStatus: directory.status,
                openId: directory.openId,
                openStatus: openStatusOf(workspace),
                progress: copy?.progress ?? 0,
                booksVersion: state.groups.booksVersion + (hasChanged ? 1 : 0),
            })
        );
        if (workspace.outbox !== state.outbox.items) this.show(outboxChanged(workspace.outbox));
        this.show(
            syncChanged({
                lastSyncedAt: directory.find(directory.openId)?.syncedAt ?? null,
                queueUnreadable: !queue.isRead,
                queueDamaged: queue.wasDamaged,
                booksUnstored: copy?.isStored === false,
                stranded: copy?.stranded.current ?? null,
            })
        );
    }

    /** Screens hear of it once, just before the next frame. By then a form that saved has closed, and is not redrawn. */
    private show(action: UnknownAction): void {
        this.workspace.dispatch({ ...action, meta: { [SHOULD_AUTOBATCH]: true } });
    }
}
