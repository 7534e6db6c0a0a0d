import { Books, type CommandContext } from "@shg/core";
import type { BookRecord, Id } from "@shg/types";
import { beginsWith } from "../outbox/begins-with";
import { Overlay } from "../outbox/overlay";
import { isAcknowledged, type QueuedItem } from "../outbox/queued-item";
import { recordsIn, type Segment } from "./segment";

function recordsOf(segments: readonly Segment[]): BookRecord[] {
    return segments.flatMap(recordsIn);
}

/** The open group's books in memory: what the server has confirmed, and her queue on top. */
export class OpenGroup {
    readonly overlay: Overlay;
    /** The newest segment in the books. */
    held: Segment | undefined;
    /** Pages of a download that has not ended. They enter the books together. */
    private partial: Segment[] = [];
    private readonly pendingIds = new Set<Id>();
    private laid: { items: readonly QueuedItem[]; layers: number } = { items: [], layers: 0 };

    constructor(
        readonly id: Id,
        stored: readonly Segment[],
        contextNow: () => CommandContext
    ) {
        const wholeCount = stored.map((segment) => segment.whole).lastIndexOf(true) + 1;
        const [first, ...later] = stored.slice(0, wholeCount);
        const books = new Books(first?.records, first?.archive);
        for (const record of recordsOf(later)) books.put(record);
        this.overlay = new Overlay(books, contextNow);
        this.held = stored[wholeCount - 1];
        this.partial = stored.slice(wholeCount);
    }

    get books(): Books {
        return this.overlay.books;
    }

    /** Where the next request for changes starts. */
    get tip(): Segment | undefined {
        return this.partial.at(-1) ?? this.held;
    }

    /** The queue must be laid again afterwards. */
    take(segment: Segment): void {
        this.partial.push(segment);
        if (!segment.whole) return;
        const books = this.overlay.lift();
        for (const record of recordsOf(this.partial)) books.put(record);
        this.partial = [];
        this.held = segment;
    }

    /** The queue must be laid again afterwards. */
    replaceWith(segment: Segment): void {
        this.overlay.replaceBooks(segment.records);
        this.partial = [];
        this.held = segment;
    }

    /** One more entry costs one judgement, however long the queue. */
    lay(queue: readonly QueuedItem[]): void {
        const items = queue.filter((item) => item.command.groupId === this.id);
        const hasOnlyGrown = beginsWith(items, this.laid.items);
        if (!hasOnlyGrown) this.overlay.keepOnly(items);
        const standing = items.filter((item) => !item.failure && !this.holdsEdit(item));
        const hasBasis = this.held !== undefined || standing[0]?.command.name === "createGroup";
        const layers = hasBasis ? standing : [];
        const kept = this.overlay.lay(layers);

        const known = hasOnlyGrown && kept === this.laid.layers ? kept : 0;
        if (known === 0) this.pendingIds.clear();
        for (const item of layers.slice(known)) {
            const verdict = isAcknowledged(item) ? undefined : this.overlay.verdictOn(item.command.id);
            if (verdict?.is === "applied") for (const record of verdict.records) this.pendingIds.add(record.id);
        }
        this.laid = { items, layers: layers.length };
    }

    isPending(recordId: Id): boolean {
        return this.pendingIds.has(recordId);
    }

    /** An edit leaves no new record to be recognised by, and applied again it would hide a later one. */
    private holdsEdit({ createdId, acknowledgedAt }: QueuedItem): boolean {
        return createdId === undefined && acknowledgedAt !== undefined && acknowledgedAt <= (this.held?.revision ?? 0);
    }
}
