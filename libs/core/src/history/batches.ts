import type { Entry, Id, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { byCreation, isStanding } from "../books/entries";
import { membersInOrder } from "../members/savers";
import { sumOf } from "../money/sum";
import { memberBehind, netOf } from "./entry-facts";

export type BatchKind = "sheet" | "collection" | "profitShare" | "leaving" | "check";

const isCollected = (entry: Entry) => entry.kind === "repayment" && entry.method === "payment" && !entry.closeEarly;

/** Which write a batch came from, told from its entries as they were first written. */
export function batchKindOf(books: Books, batchId: Id): BatchKind {
    const entries = books.entriesOfBatch(batchId);
    const kind = entries[0]?.kind;
    if (kind === "contribution" || kind === "penaltyWaiver") return "sheet";
    if (kind === "profitShare") return "profitShare";
    if (kind !== "repayment" && kind !== "payout") return "check";
    return entries.every((entry) => entry.replaces !== undefined || isCollected(entry)) ? "collection" : "leaving";
}

/** What stands of them; if all are voided, what they came to before that. */
export function totalOfEntries(entries: readonly Entry[]): Paise {
    const standing = entries.filter(isStanding);
    const latest = entries.filter((entry) => !entry.replacedBy);
    return sumOf(standing.length > 0 ? standing : latest.length > 0 ? latest : entries, (entry) => entry.amount);
}

export interface Batch {
    kind: BatchKind;
    /** In the order of the register, like the sheet on which they were entered. */
    entries: Entry[];
    first: Entry;
    /** Money in less money out. */
    net: Paise;
    hasStanding: boolean;
}

export function batchOf(books: Books, batchId: Id): Batch | undefined {
    const written = [...books.entriesOfBatch(batchId)].sort(byCreation);
    const [first] = written;
    if (!first) return undefined;
    const places = new Map(membersInOrder(books).map(({ id }, place) => [id, place]));
    const placeOf = (entry: Entry) => places.get(memberBehind(books, entry) ?? "") ?? -1;
    const entries = written.sort((one, other) => placeOf(one) - placeOf(other) || byCreation(one, other));
    const kind = batchKindOf(books, batchId);
    return { kind, entries, first, net: netOf(entries), hasStanding: entries.some(isStanding) };
}
