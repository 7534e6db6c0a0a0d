import { Books } from "@shg/core";
import type { Id } from "@shg/types";
import { beforeFirstWrite, type Head, markAt } from "../database/history";
import { recordsAfter } from "../database/records";
import type { Database } from "../database/schema";
import { shareStrings } from "./books-sharing";
import { Shelves } from "./books-shelves";
import { Turns } from "./books-turns";

const CACHED_RECORDS = 72_000;

interface BooksAtHead extends Head {
    books: Books;
}

/**
 * The books of the groups in use. The database stays the truth: another process may have written, or the store may
 * have been restored, so every use starts from a head just read from it.
 */
export class BooksCache {
    private readonly turns = new Turns();
    private readonly kept: Shelves<BooksAtHead>;

    constructor(maxRecords = CACHED_RECORDS) {
        this.kept = new Shelves(maxRecords);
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
        this.kept.put(groupId, { books, ...head }, books.size);
    }

    /** The books at `head`, or later if another process writes meanwhile. */
    async booksAt(db: Database, groupId: Id, head: Head): Promise<Books> {
        const kept = this.kept.use(groupId);
        if (kept?.revision === head.revision && kept.mark === head.mark) return kept.books;

        // Out of the cache until whole, in case the database goes away halfway.
        this.kept.drop(groupId);
        const continues =
            kept && kept.revision < head.revision && kept.mark === (await markAt(db, groupId, kept.revision));
        const { books, revision: since } = continues ? kept : { books: new Books(), ...beforeFirstWrite };

        const revision = await this.catchUp(db, groupId, books, since);
        const mark = revision > head.revision ? await markAt(db, groupId, revision) : head.mark;
        if (mark !== undefined) this.keep(groupId, books, { revision: Math.max(revision, head.revision), mark });
        return books;
    }

    private async catchUp(db: Database, groupId: Id, books: Books, since: number): Promise<number> {
        const strings = new Map<string, string>();
        for (let revision = since; ;) {
            const page = await recordsAfter(db, groupId, revision);
            // As they grow, or large books would be held beside all that they push out.
            this.kept.makeRoomFor(books.size + page.records.length);
            for (const record of page.records) {
                shareStrings(record, strings);
                books.put(record);
            }
            if (!page.more) return page.revision;
            revision = page.revision;
        }
    }
}
