import type { Entry } from "@shg/types";
import type { KeyField } from "./archive";

const NONE: readonly never[] = [];

/** Entries that are fetched a key at a time. */
export interface Reserve {
    keys(): Iterable<string>;
    get(key: string): readonly Entry[];
}

type KeyOf = (entry: Entry) => string | null | undefined;

export function byField(field: KeyField): KeyOf {
    return (entry: Partial<Record<KeyField, string | null>>) => entry[field];
}

/** Entries by some key. Built on first use and kept up from then on. */
export class EntryIndex {
    private buckets: Map<string, Entry[]> | undefined;
    private orderedKeys: string[] | undefined;
    private readonly fetchedKeys = new Set<string>();

    constructor(
        private readonly keyOf: KeyOf,
        private readonly source: () => Iterable<Entry>,
        private readonly reserve?: Reserve
    ) {}

    private built(): Map<string, Entry[]> {
        if (!this.buckets) {
            this.buckets = new Map();
            for (const entry of this.source()) this.add(entry);
        }
        return this.buckets;
    }

    get(key: string): readonly Entry[] {
        const buckets = this.built();
        if (this.reserve && !this.fetchedKeys.has(key)) {
            this.fetchedKeys.add(key);
            const fetched = this.reserve.get(key);
            if (fetched.length > 0) buckets.set(key, fetched.concat(buckets.get(key) ?? NONE));
        }
        return buckets.get(key) ?? NONE;
    }

    sortedKeys(): readonly string[] {
        return (this.orderedKeys ??= [...new Set([...(this.reserve?.keys() ?? NONE), ...this.built().keys()])].sort());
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
        const position = bucket?.lastIndexOf(entry) ?? -1;
        if (!key || !bucket || position < 0) return;
        bucket.splice(position, 1);
        if (bucket.length > 0) return;
        this.buckets?.delete(key);
        this.orderedKeys = undefined;
    }
}
