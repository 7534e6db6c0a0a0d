import type {
    BookRecord,
    CommandBody,
    CommandName,
    CommandParams,
    Entry,
    EntryKind,
    EntryOf,
    Id,
    IsoDate,
} from "@shg/types";
import { v5 as uuidV5 } from "uuid";
import type { Books } from "../books/books";
import { isEntry } from "../books/entries";

export interface Actor {
    uid: string;
    phone: string;
}

export interface CommandContext {
    actor: Actor;
    /** In India. */
    today: IsoDate;
    /** An ISO timestamp. */
    now: string;
}

/** What an officer says about an entry, without its id and stamps. */
export type Facts = {
    [Kind in EntryKind]: Omit<EntryOf<Kind>, "id" | "createdBy" | "authorId" | "createdAt" | "note"> & {
        note?: string;
    };
}[EntryKind];

/** Writes its records to the draft, and gives the id of the record or batch to answer with. */
export type Handlers = {
    [Name in CommandName]: (draft: Draft, body: CommandBody<Name>, params: CommandParams<Name>) => Id;
};

/** The same command always makes the same ids, on the phone and on the server. */
export const derivedId = (commandId: Id, part: string): Id => uuidV5(part, commandId);

/** One command's writes, tried out on the books so that its rules are checked on the net result. */
export class Draft {
    readonly books: Books;
    readonly actor: Actor;
    readonly today: IsoDate;
    readonly now: string;
    /** The acting officer's member id. */
    readonly authorId: Id;
    readonly newId: Id;
    private readonly written = new Map<Id, { earlier: BookRecord | undefined; record: BookRecord }>();
    private readonly undos: (() => void)[] = [];

    constructor(books: Books, context: CommandContext, authorId: Id, newId: Id) {
        this.books = books;
        this.actor = context.actor;
        this.today = context.today;
        this.now = context.now;
        this.authorId = authorId;
        this.newId = newId;
    }

    get changes(): { earlier: BookRecord | undefined; record: BookRecord }[] {
        return [...this.written.values()];
    }

    get records(): BookRecord[] {
        return this.changes.map(({ record }) => record);
    }

    /** Those added and those voided. */
    get entries(): Entry[] {
        return this.records.filter(isEntry);
    }

    get creationStamp() {
        return { createdBy: this.actor.uid, authorId: this.authorId, createdAt: this.now };
    }

    get changeStamp() {
        return { by: this.actor.uid, authorId: this.authorId, at: this.now };
    }

    has(id: Id): boolean {
        return this.written.has(id);
    }

    put(record: BookRecord): Id {
        const { earlier } = this.written.get(record.id) ?? { earlier: this.books.record(record.id) };
        this.written.set(record.id, { earlier, record });
        this.undos.push(this.books.apply([record]));
        return record.id;
    }

    rollBack(): void {
        for (const undo of this.undos.splice(0).reverse()) undo();
    }
}
