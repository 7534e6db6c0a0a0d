import type { AccountId, Entry, IsoDate, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { byCreation, isStanding, movesMoney } from "../books/entries";
import { flowOf, type MoneyFlow } from "../books/turnover";
import { totalOfEntries } from "./batches";
import { netOf } from "./entry-facts";
import { moneyHeld } from "./figures";

export interface HistoryRow {
    /** The earliest written of `entries`. They all share its date and accounts. */
    entry: Entry;
    /** More than one for a sheet or other batch. Voided ones are among them. */
    entries: Entry[];
    flow: MoneyFlow | undefined;
    amount: Paise;
    /** After this row. Undefined where the row leaves it as it was, and in search results. */
    balance: Paise | undefined;
}

/** Whatever moves money, and the counts that check it. */
export function isInHistory(entry: Entry, account: AccountId | undefined): boolean {
    if (entry.kind === "balanceCheck") return account === undefined || entry.accountId === account;
    return movesMoney(entry) && (account === undefined || entry.from === account || entry.to === account);
}

export function rowOf(entry: Entry, entries: Entry[], account: AccountId | undefined): HistoryRow {
    return { entry, entries, flow: flowOf(entry, account), amount: totalOfEntries(entries), balance: undefined };
}

/** Only the day's end is held above zero, so with money out first the day could show a shortfall that never was. */
function rankOf({ entry, flow }: HistoryRow): number {
    if (flow) return flow === "in" ? 0 : 2;
    return movesMoney(entry) ? 1 : 3;
}

/** One day's rows in order, without their balances. A batch is one row for each account and direction. */
export function rowsOn(books: Books, date: IsoDate, account: AccountId | undefined): HistoryRow[] {
    const groups = new Map<string, { first: Entry; entries: Entry[] }>();
    for (const entry of books.entriesOn(date)) {
        if (!isInHistory(entry, account)) continue;
        const key = entry.batchId ? entry.batchId + entry.from + entry.to : entry.id;
        const group = groups.get(key);
        if (group) {
            group.entries.push(entry);
            if (byCreation(entry, group.first) < 0) group.first = entry;
        } else {
            groups.set(key, { first: entry, entries: [entry] });
        }
    }
    return [...groups.values()]
        .map(({ first, entries }) => rowOf(first, entries, account))
        .sort((one, other) => rankOf(one) - rankOf(other) || byCreation(one.entry, other.entry));
}

/** Fills in the running balance of a whole day's rows, backwards from the day's end. */
export function addBalances(books: Books, date: IsoDate, account: AccountId | undefined, rows: HistoryRow[]): void {
    let balance = moneyHeld(books, account, date);
    for (const row of [...rows].reverse()) {
        if (row.flow && row.entries.some(isStanding)) row.balance = balance;
        balance -= netOf(row.entries, account);
    }
}
