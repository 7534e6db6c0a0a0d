import { Books } from "@shg/core";
import type { Id } from "@shg/types";
import { LRUCache } from "lru-cache";
import { beforeFirstWrite, type Head, markAt } from "../database/history";
import { recordsAfter } from "../database/records";
import type { Database } from "../database/schema";
import { shareStrings } from "./books-sharing";
import { Turns } from "./books-turns";

const CACHED_RECORDS = 70_000;
/** What a group's indexes cost when it has no records, counted in records. */
const GROUP_OVERHEAD = 30;

interface BooksAtHead extends Head {
    books: Books;
}

/**
 * The books of the groups in use. The database stays the truth: another process may have written, or the store may
 * have been restored, so every use starts from a head just read from it.
 */
export class BooksCache {
    private readonly turns = new Turns();
    private readonly kept: LRUCache<Id, BooksAtHead>;

    constructor(maxRecords = CACHED_RECORDS) {
        this.kept = new LRUCache({
            maxSize: maxRecords,
            // A group larger than the cache is still kept, alone, or each of its requests would load it.
            sizeCalculation: ({ books }) => Math.min(books.size + GROUP_OVERHEAD, maxRecords),
        });
    }

    /** Books change in place, so a request uses them only within the group's turn. */
    inTurn<Result>(groupId: Id, work: () => Promise<Result>): Promise<Result> {
        return this.turns.take(groupId, work);
    }

    /** May be out of date, so it is good for skipping an early check and never for granting anything. */
    seemsOfficer(groupId: Id, phone: string): boolean {
        return this.kept.peek(groupId)?.books.activeMemberWithPhone(phone)?.role === "officer";
    }

    keep(groupId: Id, books: Books, head: Head): void {
        this.kept.set(groupId, { books, ...head });
    }

    /** The books at `head`, or later if another process writes meanwhile. */
    async booksAt(db: Database, groupId: Id, head: Head): Promise<Books> {
        const kept = this.kept.get(groupId);
        if (kept?.revision === head.revision && kept.mark === head.mark) return kept.books;

        // Out of the cache until whole, in case the database goes away halfway.
        this.kept.delete(groupId);
        const continues =
            kept && kept.revision < head.revision && kept.mark === (await markAt(db, groupId, kept.revision));
        const { books, revision: since } = continues ? kept : { books: new Books(), ...beforeFirstWrite };

        const revision = await catchUp(db, groupId, books, since);
        const mark = revision > head.revision ? await markAt(db, groupId, revision) : head.mark;
        if (mark !== undefined) this.keep(groupId, books, { revision: Math.max(revision, head.revision), mark });
        return books;
    }
}

async function catchUp(db: Database, groupId: Id, books: Books, since: number): Promise<number> {
    const strings = new Map<string, string>();
    for (let revision = since; ;) {
        const page = await recordsAfter(db, groupId, revision);
        for (const record of page.records) {
            shareStrings(record, strings);
            books.put(record);
        }
        if (!page.more) return page.revision;
        revision = page.revision;
    }
}
