import type { Entry, Id, Paise, IsoDate, RecordKind, RecordOf } from "@shg/types";
import { Refusal } from "../refusal";
import type { Books } from "./books";
import type { Head } from "./heads";
import { postRecord, postSplit } from "./postings";

/** `field` names the request's field that held the id. Another group's id is simply not in these books. */
export function mustFind<Kind extends RecordKind>(books: Books, kind: Kind, id: Id, field?: string): RecordOf<Kind> {
    const record = books.find(kind, id);
    if (!record) throw new Refusal("not_found", { field }, `No such ${kind} in this group`);
    return record;
}

export function mustFindEntry(books: Books, id: Id): Entry {
    const entry = books.entries.get(id);
    if (!entry) throw new Refusal("not_found");
    return entry;
}

/** The end of an entry's chain of corrections. */
export function latestOf(books: Books, entry: Entry): Entry {
    let latest = entry;
    while (latest.replacedBy) latest = mustFindEntry(books, latest.replacedBy);
    return latest;
}

export interface Posting {
    head: Head;
    amount: Paise;
    date: IsoDate;
}

/** Everything that an entry does to the balances; nothing for a voided one. */
export function postingsOf(books: Books, entry: Entry): Posting[] {
    const postings: Posting[] = [];
    const post = (head: Head, amount: Paise, date: IsoDate) => {
        if (amount !== 0) postings.push({ head, amount, date });
    };
    postRecord(entry, post);
    if (entry.kind === "repayment") {
        const replay = books.replayOf(entry.loanId);
        const split = replay?.splits.get(entry);
        if (replay && split) postSplit(replay.loan, entry, split, post);
    }
    return postings;
}
