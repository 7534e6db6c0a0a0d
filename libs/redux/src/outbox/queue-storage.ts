import { createPersistoid, getStoredState, KEY_PREFIX } from "redux-persist";
import * as z from "zod";
import type { Device } from "../device";
import type { KeyValueStorage } from "../ports";
import { succeeds } from "../storage/attempts";
import { keys, names, type Owner } from "../storage/names";
import { type QueuedItem, queuedItemSchema } from "./queued-item";

const QUEUE_VERSION = 1;

const storedQueueSchema = z.object({
    items: z.array(queuedItemSchema),
    _persist: z.object({ version: z.literal(QUEUE_VERSION) }),
});

/**
 * One user's queue in redux-persist's stored form. It uses the library's reader and writer directly, because
 * `persistReducer` stores an empty queue after a slow or failed read, and stores only after the state has changed.
 */
export class QueueStorage {
    private readonly key: string;
    private newestText = "";

    constructor(
        private readonly device: Device,
        private readonly owner: Owner
    ) {
        this.key = keys.queue(owner);
    }

    /** Rejects if it cannot tell what is stored; nothing may be written until it has succeeded. */
    async read(): Promise<{ items: QueuedItem[]; source: "stored" | "spare" | "damaged" }> {
        const { storage, books, clock } = this.device.ports;
        const text = await storage.getItem(KEY_PREFIX + this.key);
        const items = text === null ? undefined : await this.decode(text);
        if (items) return { items, source: "stored" };

        if (text === null) {
            const spare = await books.read(names.spareQueue(this.owner)).catch(() => null);
            return { items: (await this.decode(spare)) ?? [], source: "stored" };
        }
        await books.write(names.damagedQueue(this.owner, clock.now()), text);
        const spare = await this.decode(await books.read(names.spareQueue(this.owner)));
        return spare ? { items: spare, source: "spare" } : { items: [], source: "damaged" };
    }

    /** Resolves true only once the storage has confirmed the write. */
    write(items: readonly QueuedItem[]): Promise<boolean> {
        const storage = { ...this.device.ports.storage, setItem: (key: string, text: string) => this.store(key, text) };
        const persistoid = createPersistoid({ key: this.key, storage, writeFailHandler: rethrow });
        persistoid.update({ items, _persist: { version: QUEUE_VERSION, rehydrated: true } });
        return succeeds(() => persistoid.flush());
    }

    private async store(key: string, text: string): Promise<void> {
        const { storage } = this.device.ports;
        try {
            await storage.setItem(key, text);
        } catch (error) {
            // An entry called unsaved gets typed again, so it must not turn up after a restart.
            if ((await storage.getItem(key)) !== text) throw error;
        }
        this.keepSpare(text);
    }

    /** In the background, so that the book storage can never hold up a save. Only the newest text is written. */
    private keepSpare(text: string): void {
        const { ports, turns } = this.device;
        this.newestText = text;
        void turns.books.take(async () => {
            if (text === this.newestText) await succeeds(() => ports.books.write(names.spareQueue(this.owner), text));
        });
    }

    private async decode(text: string | null): Promise<QueuedItem[] | undefined> {
        const storage: KeyValueStorage = { ...this.device.ports.storage, getItem: () => Promise.resolve(text) };
        const state = await getStoredState({ key: this.key, storage }).catch(() => undefined);
        return storedQueueSchema.safeParse(state).data?.items;
    }
}

function rethrow(error: unknown): never {
    throw error;
}
