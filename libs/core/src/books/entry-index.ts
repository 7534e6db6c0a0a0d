import type { Entry } from "@shg/types";

const NONE: readonly never[] = [];

/** Entries by some key. Built on first use and kept up from then on, so opening the books pays only for totals. */
export class EntryIndex {
    private buckets: Map<string, Entry[]> | undefined;
    private orderedKeys: string[] | undefined;
    private readonly keyOf: (entry: Entry) => string | null | undefined;
    private readonly source: () => Iterable<Entry>;

    constructor(keyOf: (entry: Entry) => string | null | undefined, source: () => Iterable<Entry>) {
        this.keyOf = keyOf;
        this.source = source;
    }

    private built(): Map<string, Entry[]> {
        if (!this.buckets) {
            this.buckets = new Map();
            for (const entry of this.source()) this.add(entry);
        }
        return this.buckets;
    }

    get(key: string): readonly Entry[] {
        return this.built().get(key) ?? NONE;
    }

    sortedKeys(): readonly string[] {
        const buckets = this.built();
        return (this.orderedKeys ??= [...buckets.keys()].sort());
    }

    add(entry: Entry): void {
        const key = this.buckets && this.keyOf(entry);
        if (!key) return;
        const bucket = this.buckets?.get(key);
        if (bucket) {
            bucket.push(entry);
        } else {
            this.buckets?.set(key, [entry]);
            this.orderedKeys = undefined;
        }
    }

    delete(entry: Entry): void {
        const key = this.buckets && this.keyOf(entry);
        const bucket = key ? this.buckets?.get(key) : undefined;
        if (!key || !bucket) return;
        bucket.splice(bucket.lastIndexOf(entry), 1);
        if (bucket.length > 0) return;
        this.buckets?.delete(key);
        this.orderedKeys = undefined;
    }
}
