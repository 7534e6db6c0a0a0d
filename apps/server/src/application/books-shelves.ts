import type { Id } from "@shg/types";
import { LRUCache } from "lru-cache";
import { HOUR_MS } from "../durations";

/** What a group's indexes cost when it has no records, counted in records. */
const GROUP_OVERHEAD = 30;
/** This much of the room is always left to ordinary groups, and a group that needs more is a large one. */
const ORDINARY_SHARE = 1 / 8;

/**
 * Which groups stay in memory. Large books are slow to load again, so for an hour after their last use only other
 * large ones can push them out. Otherwise the least recently used go first.
 */
export class Shelves<Kept extends object> {
    private readonly ordinary: LRUCache<Id, Kept>;
    private readonly large: LRUCache<Id, Kept>;
    private readonly ordinaryRoom: number;

    constructor(private readonly maxRecords: number) {
        this.ordinaryRoom = Math.floor(maxRecords * ORDINARY_SHARE);
        this.ordinary = new LRUCache({ maxSize: maxRecords });
        this.large = new LRUCache({ maxSize: maxRecords - this.ordinaryRoom, ttl: HOUR_MS, updateAgeOnGet: true });
    }

    use(groupId: Id): Kept | undefined {
        return this.ordinary.get(groupId) ?? this.large.get(groupId);
    }

    peek(groupId: Id): Kept | undefined {
        return this.ordinary.peek(groupId) ?? this.large.peek(groupId);
    }

    drop(groupId: Id): void {
        this.ordinary.delete(groupId);
        this.large.delete(groupId);
    }

    put(groupId: Id, kept: Kept, records: number): void {
        this.drop(groupId);
        this.makeRoomFor(records);
        const { shelf, size } = this.placeFor(records);
        shelf.set(groupId, kept, { size });
    }

    makeRoomFor(records: number): void {
        const { ordinary, large } = this;
        const { shelf, size } = this.placeFor(records);
        large.purgeStale();
        while (shelf.calculatedSize + size > shelf.maxSize) shelf.pop();
        while (ordinary.calculatedSize + large.calculatedSize + size > this.maxRecords) ordinary.pop();
    }

    private placeFor(records: number) {
        // A group larger than its shelf is still kept, or each of its requests would load it.
        const size = Math.min(records + GROUP_OVERHEAD, this.large.maxSize);
        return { shelf: size > this.ordinaryRoom ? this.large : this.ordinary, size };
    }
}
