import type { Fetch } from "@shg/api";
import { summaryOf } from "@shg/core";
import { type AppStore, createAppStore } from "../app-store";
import type { Clock, Ports } from "../ports";
import { selectSyncStatus } from "../state/selectors";

export interface StorageCall {
    area: "storage" | "books" | "tokens";
    operation: "read" | "write" | "remove" | "list";
    name: string;
    text?: string;
}

/**
 * - `fail`: rejects and changes nothing. `failAfter`: takes effect and then rejects. `forget`: resolves and changes nothing.
 * - `crashBefore`, `crashAfter`: the app dies at that point. `crashMidway` leaves half a text, where writes are not atomic.
 */
export type StorageFault =
    | "fail"
    | "failAfter"
    | "forget"
    | "crashBefore"
    | "crashMidway"
    | "crashAfter"
    | { delayMs: number };

export const SERVER = "https://shg.test";
const forever = () => new Promise<never>(() => undefined);

/** The real store on a device made of maps, which can fail, lose its signal and be switched off at any point. */
export class TestPhone {
    readonly stored = {
        storage: new Map<string, string>(),
        books: new Map<string, string>(),
        tokens: new Map<string, string>(),
    };
    storageFault: (call: StorageCall) => StorageFault | undefined = () => undefined;
    hasSignal = true;
    deviceLanguage: Ports["deviceLanguage"] = "en";
    app: AppStore;
    private life = { isOver: false };

    constructor(
        private readonly clock: Clock,
        private readonly fetch: Fetch,
        private readonly serverAddress = SERVER
    ) {
        this.app = createAppStore(this.ports());
    }

    get state() {
        return this.app.store.getState();
    }

    get status() {
        return selectSyncStatus(this.state);
    }

    get outbox() {
        return this.state.outbox.items;
    }

    get books() {
        const books = this.app.books();
        if (!books) throw new Error("No group is open");
        return books;
    }

    get summary() {
        return summaryOf(this.books, this.state.session.today);
    }

    get isOn() {
        return !this.life.isOver;
    }

    /** As when the battery comes out: nothing more of this run reaches the storage or the network. */
    switchOff(): void {
        this.life.isOver = true;
    }

    restart(): Promise<void> {
        this.switchOff();
        this.life = { isOver: false };
        this.app = createAppStore(this.ports());
        return this.app.started;
    }

    private async access<Value>(
        life: { isOver: boolean },
        call: StorageCall,
        act: (text: string) => Value
    ): Promise<Value | undefined> {
        // The first run starts in the constructor, before a test can set its faults.
        await Promise.resolve();
        if (life.isOver) return forever();
        const fault = this.storageFault(call);
        const text = call.text ?? "";
        if (typeof fault === "object") {
            await new Promise<void>((resolve) => void this.clock.schedule(resolve, fault.delayMs));
            return life.isOver ? forever() : act(text);
        }
        if (fault === undefined) return act(text);
        if (fault === "forget") return undefined;
        if (fault === "failAfter" || fault === "crashAfter") act(text);
        if (fault === "crashMidway" && call.area === "books") act(text.slice(0, text.length >> 1));
        if (fault === "fail" || fault === "failAfter") throw new Error("Storage failed");
        life.isOver = true;
        return forever();
    }

    private area(life: { isOver: boolean }, area: StorageCall["area"]) {
        const texts = this.stored[area];
        return {
            list: async () =>
                (await this.access(life, { area, operation: "list", name: "" }, () => [...texts.keys()])) ?? [],
            read: async (name: string) =>
                (await this.access(life, { area, operation: "read", name }, () => texts.get(name))) ?? null,
            write: async (name: string, text: string) => {
                await this.access(life, { area, operation: "write", name, text }, (written) =>
                    texts.set(name, written)
                );
            },
            remove: async (name: string) => {
                await this.access(life, { area, operation: "remove", name }, () => texts.delete(name));
            },
        };
    }

    private ports(): Ports {
        const { life, clock } = this;
        const storage = this.area(life, "storage");
        const tokens = this.area(life, "tokens");
        return {
            storage: { getItem: storage.read, setItem: storage.write, removeItem: storage.remove },
            tokens: {
                read: () => tokens.read("token"),
                write: (secret) => tokens.write("token", secret),
                clear: () => tokens.remove("token"),
            },
            books: this.area(life, "books"),
            fetch: async (url, request) => {
                if (life.isOver) return forever();
                if (!this.hasSignal) throw new TypeError("Network request failed");
                const response = await this.fetch(url, request);
                return life.isOver ? forever() : response;
            },
            clock: {
                now: () => clock.now(),
                random: () => clock.random(),
                schedule: (task, delayMs) => clock.schedule(() => life.isOver || task(), delayMs),
            },
            defaultServerAddress: this.serverAddress,
            allowsPlainHttp: false,
            deviceLanguage: this.deviceLanguage,
        };
    }
}
