import * as z from "zod";
import type { Device } from "../device";
import { type RememberedState, valueRemembered } from "../state/remembered-slice";
import { readJson, succeeds } from "../storage/attempts";

/** Filters and half-filled sheets. They are kept beside the books, where they can never crowd out the queue. */
export class RememberedValues {
    isClosed = false;
    private unstored: RememberedState | undefined;

    constructor(
        private readonly device: Device,
        private readonly name: string
    ) {}

    async read(): Promise<RememberedState> {
        const { ports, turns } = this.device;
        const schema = z.record(z.string(), z.string());
        return (await turns.books.take(() => readJson(() => ports.books.read(this.name), schema))) ?? {};
    }

    /** Undefined forgets the key. */
    set(key: string, value: unknown): void {
        if (this.isClosed) return;
        const { ports, store, turns } = this.device;
        store.dispatch(valueRemembered({ key, json: JSON.stringify(value) }));
        this.unstored = store.getState().remembered;
        void turns.books.take(async () => {
            const values = this.unstored;
            this.unstored = undefined;
            if (values) await succeeds(() => ports.books.write(this.name, JSON.stringify(values)));
        });
    }
}
