import type { Entry, Id } from "@shg/types";
import type { ArchivedEntries, KeyField } from "./archive";
import { byField, EntryIndex, type Reserve } from "./entry-index";

/** Entries by id: the archive's, and over them those that have been put since. */
export class EntryTable {
    size: number;
    private readonly later = new Map<Id, Entry>();
    private readonly indexes: EntryIndex[] = [];
    /** A search of the archive is slow, and an id that is asked for once is mostly asked for again. */
    private readonly searched = new Map<Id, Entry | undefined>();

    constructor(private readonly archived: ArchivedEntries) {
        this.size = archived.size;
    }

    get(id: Id): Entry | undefined {
        const later = this.later.get(id);
        if (later || this.archived.size === 0) return later;
        if (!this.searched.has(id)) this.searched.set(id, this.archived.where("id", id)[0]);
        return this.searched.get(id);
    }

    *values(): IterableIterator<Entry> {
        for (const entry of this.archived.all()) if (!this.later.has(entry.id)) yield entry;
        yield* this.later.values();
    }

    /** The table keeps the index up from then on. */
    indexBy(field: KeyField): EntryIndex {
        const reserve: Reserve = {
            keys: () => this.archived.valuesOf(field),
            get: (key) => this.archived.where(field, key).filter(({ id }) => !this.later.has(id)),
        };
        const index = new EntryIndex(
            byField(field),
            () => this.later.values(),
            this.archived.size > 0 ? reserve : undefined
        );
        this.indexes.push(index);
        return index;
    }

    /** Gives the function that lists the entries which pass. Only its first call goes through them all. */
    selection(passes: (entry: Entry) => boolean): () => readonly Entry[] {
        const index = new EntryIndex(
            (entry) => (passes(entry) ? "passes" : null),
            () => this.values()
        );
        this.indexes.push(index);
        return () => index.get("passes");
    }

    /** `earlier` is the entry that it replaces. */
    put(entry: Entry, earlier: Entry | undefined): void {
        if (!earlier) this.size++;
        this.later.set(entry.id, entry);
        for (const index of this.indexes) {
            if (earlier) index.delete(earlier);
            index.add(entry);
        }
    }

    /** Only for one that replaced nothing. */
    delete(entry: Entry): void {
        this.size--;
        this.later.delete(entry.id);
        for (const index of this.indexes) index.delete(entry);
    }
}
