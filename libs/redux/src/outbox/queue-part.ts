import { createPersistoid, getStoredState, KEY_PREFIX } from "redux-persist";
import * as z from "zod";
import type { Device } from "../device";
import type { KeyValueStorage } from "../ports";
import { succeeds } from "../storage/attempts";
import { names } from "../storage/names";
import { type QueuedItem, queuedItemSchema } from "./queued-item";

const QUEUE_VERSION = 1;

const storedPartSchema = z.object({
    items: z.array(queuedItemSchema),
    generation: z.int().default(0),
    _persist: z.object({ version: z.literal(QUEUE_VERSION) }),
});

interface Contents {
    items: readonly QueuedItem[];
    generation: number;
}

/** "damaged" is unreadable with no spare. */
export type Source = "stored" | "spare" | "damaged";

const NOTHING: Contents = { items: [], generation: 0 };

/** Each Devanagari letter takes three bytes. */
export const bytesOf = (text: string): number => text.length + 2 * text.replace(/[ -~]+/g, "").length;

/**
 * Queued items under one key, in redux-persist's stored form. It uses the library's reader and writer directly, because
 * `persistReducer` stores an empty queue after a slow or failed read, and stores only after the state has changed.
 */
export class QueuePart {
    /** As last read or written. */
    bytes = 0;
    private newestText = "";

    constructor(
        private readonly device: Device,
        private readonly key: string
    ) {}

    /** Rejects if it cannot tell what is stored; nothing may be written until it has succeeded. */
    async read(): Promise<Contents & { source: Source }> {
        const { storage, books, clock } = this.device.ports;
        const text = await storage.getItem(KEY_PREFIX + this.key);
        this.bytes = bytesOf(text ?? "");
        const stored = await this.decode(text);
        if (stored) return { ...stored, source: "stored" };

        if (text === null) {
            const spare = await this.decode(await books.read(names.spareOf(this.key)).catch(() => null));
            return spare ? { ...spare, source: "spare" } : { ...NOTHING, source: "stored" };
        }
        await books.write(names.damagedOf(this.key, clock.now()), text);
        const spare = await this.decode(await books.read(names.spareOf(this.key)));
        return spare ? { ...spare, source: "spare" } : { ...NOTHING, source: "damaged" };
    }

    /** Resolves true only once the storage has confirmed the write. */
    write(contents: Contents): Promise<boolean> {
        const storage = { ...this.device.ports.storage, setItem: (key: string, text: string) => this.store(key, text) };
        const persistoid = createPersistoid({ key: this.key, storage, writeFailHandler: rethrow });
        persistoid.update({ ...contents, _persist: { version: QUEUE_VERSION, rehydrated: true } });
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
        this.bytes = bytesOf(text);
        this.keepSpare(text);
    }

    /** In the background, so that the book storage can never hold up a save. Only the newest text is written. */
    private keepSpare(text: string): void {
        const { ports, turns } = this.device;
        this.newestText = text;
        void turns.books.take(async () => {
            if (text === this.newestText) await succeeds(() => ports.books.write(names.spareOf(this.key), text));
        });
    }

    private async decode(text: string | null): Promise<Contents | undefined> {
        const storage: KeyValueStorage = { ...this.device.ports.storage, getItem: () => Promise.resolve(text) };
        const state = await getStoredState({ key: this.key, storage }).catch(() => undefined);
        return storedPartSchema.safeParse(state).data;
    }
}

function rethrow(error: unknown): never {
    throw error;
}
