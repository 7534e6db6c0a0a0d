import { rejected, type Result } from "../errors";
import type { Turns } from "../storage/turns";
import type { QueueStorage } from "./queue-storage";
import type { QueueChange, QueuedItem } from "./queued-item";

/** The user's unsent commands, oldest first. */
export class Queue {
    items: readonly QueuedItem[] = [];
    isRead = false;
    wasDamaged = false;
    /** Whether the stored queue is due to be rewritten: `items` holds changes that it lacks, or its recent part is long. */
    isAhead = false;
    private isClosed = false;

    constructor(
        private readonly storage: QueueStorage,
        private readonly turns: Turns,
        private readonly onChange: () => void
    ) {}

    find(id: string): QueuedItem | undefined {
        return this.items.find((item) => item.command.id === id);
    }

    /** Only reads it. Any rewriting that is due is left to `catchUp`. */
    open(): Promise<boolean> {
        return this.turns.take(() => this.read());
    }

    /** Reads the stored queue if that has not yet worked, and stores what has not been. Says whether all is well. */
    catchUp(): Promise<boolean> {
        return this.turns.take(async () => {
            if (!(await this.read())) return false;
            if (!this.isAhead) return true;
            this.isAhead = false;
            const stored = await this.storage.writeWhole(this.items);
            this.isAhead ||= !stored;
            return stored;
        });
    }

    /** For the officer's own changes: stored first, and shown or sent only afterwards. */
    commit(change: QueueChange): Promise<Result> {
        return this.turns.take(async () => {
            if (!(await this.read())) return rejected("storage_failed");
            const next = change(this.items);
            const added = next[this.items.length];
            if (added && !this.storage.hasRoomFor(added)) return rejected("queue_full");
            if (!(await this.storage.write(next))) {
                // The failed write may have damaged what was there.
                this.isAhead = true;
                return rejected("storage_failed");
            }
            // Applied afresh, since the server may have answered meanwhile.
            this.items = change(this.items);
            this.isAhead ||= this.storage.hasManyRecent(next);
            this.onChange();
            return { ok: true };
        });
    }

    /**
     * For the server's answers: shown at once, and stored at the next `catchUp`, so that sending a long queue does not
     * rewrite it for every item. If one is forgotten, the server gives it again.
     */
    note(change: QueueChange): void {
        this.items = change(this.items);
        this.isAhead = true;
        this.onChange();
    }

    /** Stores what is left and then nothing more: a late answer would overwrite what her next session has saved. */
    close(): void {
        if (this.isAhead) void this.catchUp();
        void this.turns.take(async () => (this.isClosed = true));
    }

    /** Whether the stored queue is known, and so may be written. */
    private async read(): Promise<boolean> {
        if (this.isClosed) return false;
        if (this.isRead) return true;
        const stored = await this.storage.read().catch(() => undefined);
        if (stored) {
            this.items = stored.items;
            this.isRead = true;
            this.isAhead = stored.source !== "stored" || this.storage.hasManyRecent(stored.items);
            this.wasDamaged = stored.source === "damaged";
        }
        this.onChange();
        return this.isRead;
    }
}
