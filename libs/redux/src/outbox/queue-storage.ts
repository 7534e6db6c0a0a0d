import type { Device } from "../device";
import { keys, type Owner } from "../storage/names";
import { beginsWith } from "./begins-with";
import { bytesOf, QueuePart, type Source } from "./queue-part";
import type { QueuedItem } from "./queued-item";

/** Android stores a value of over 2 MB but cannot read it back. The rest is room for failures' details. */
const MOST_BYTES = 1_400_000;
/** So many items are rewritten in no time. */
const FEW = 8;

/**
 * One user's stored queue. What is added to a long one goes into a small part of its own, so that a save does not
 * rewrite it all. Writing it whole starts a new generation, and recent items of an older one no longer count.
 */
export class QueueStorage {
    private readonly main: QueuePart;
    private readonly recent: QueuePart;
    private generation = 0;
    /** Undefined where a failure has left it in doubt. */
    private inMain: readonly QueuedItem[] | undefined;
    private isRecentEmpty = false;

    constructor(device: Device, owner: Owner) {
        this.main = new QueuePart(device, keys.queue(owner));
        this.recent = new QueuePart(device, keys.recentQueue(owner));
    }

    /** Rejects if it cannot tell what is stored; nothing may be written until it has succeeded. */
    async read(): Promise<{ items: QueuedItem[]; source: Source }> {
        const main = await this.main.read();
        const recent = await this.recent.read();
        const sources = new Set([main.source, recent.source]);
        const source = (["damaged", "spare"] as const).find((each) => sources.has(each)) ?? "stored";
        this.generation = Math.max(main.generation, recent.generation);
        this.inMain = source === "stored" && main.generation === this.generation ? main.items : undefined;
        this.isRecentEmpty = recent.source === "stored" && recent.items.length === 0;

        // They are of a later generation only beside an old spare of the main part, or none.
        const added = recent.generation >= main.generation ? recent.items : [];
        const isNew = ({ command }: QueuedItem) => !main.items.some((item) => item.command.id === command.id);
        return { items: [...main.items, ...added.filter(isNew)], source };
    }

    hasRoomFor(item: QueuedItem): boolean {
        return this.main.bytes + this.recent.bytes + bytesOf(JSON.stringify(item)) <= MOST_BYTES;
    }

    /** Whether it is time for `writeWhole`, which can wait until she is not waiting. */
    hasManyRecent(items: readonly QueuedItem[]): boolean {
        return items.length - (this.inMain?.length ?? 0) > FEW;
    }

    /** Resolves true only once the storage has confirmed the write. */
    async write(items: readonly QueuedItem[]): Promise<boolean> {
        const { inMain = [], generation } = this;
        if (inMain.length < FEW || !beginsWith(items, inMain)) return this.writeWhole(items);
        this.isRecentEmpty = false;
        return this.recent.write({ items: items.slice(inMain.length), generation });
    }

    async writeWhole(items: readonly QueuedItem[]): Promise<boolean> {
        const generation = ++this.generation;
        this.inMain = undefined;
        if (!(await this.main.write({ items, generation }))) return false;
        this.inMain = items;
        if (!this.isRecentEmpty) this.isRecentEmpty = await this.recent.write({ items: [], generation });
        return true;
    }
}
