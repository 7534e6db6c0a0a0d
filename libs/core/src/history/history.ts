import { type AccountId, type Entry, type IsoDate, transactionKindSchema } from "@shg/types";
import type { Books } from "../books/books";
import { byCreation } from "../books/entries";
import { transactionKindOf } from "../replies/entry-replies";
import { addBalances, type HistoryRow, rowOf, rowsOn } from "./day-rows";
import { ALL_TIME, type DateSpan } from "./figures";
import { type EntrySearch, searchFor } from "./search";

export type { HistoryRow };

export const historyTypes = [...transactionKindSchema.options, "balanceCheck"] as const;
export type HistoryType = (typeof historyTypes)[number];

export interface HistoryFilter {
    /** Cash and every bank together by default. */
    account?: AccountId;
    span?: DateSpan;
    type?: HistoryType;
    search?: string;
}

export interface HistoryDay {
    date: IsoDate;
    /** Money in comes first. */
    rows: HistoryRow[];
}

const typeOf = (entry: Entry): HistoryType => transactionKindOf(entry) ?? "balanceCheck";

/** A name finds her own line of a sheet; the sheet's total finds the sheet. */
function foundIn(row: HistoryRow, search: EntrySearch, account: AccountId | undefined): HistoryRow[] {
    if (row.entries.length > 1 && search.findsAmount(row.amount)) return [row];
    return row.entries
        .filter(search.findsEntry)
        .sort(byCreation)
        .map((entry) => rowOf(entry, [entry], account));
}

function* daysOf(books: Books, dates: IsoDate[], { account, type, search = "" }: HistoryFilter): Generator<HistoryDay> {
    const searching = searchFor(books, search);
    for (const date of dates) {
        if (type && !books.entriesOn(date).some((entry) => typeOf(entry) === type)) continue;
        if (searching && !searching.isAmount && !books.entriesOn(date).some(searching.findsEntry)) continue;
        const all = rowsOn(books, date, account);
        if (!searching) addBalances(books, date, account, all);
        const ofType = type ? all.filter((row) => typeOf(row.entry) === type) : all;
        const rows = searching ? ofType.flatMap((row) => foundIn(row, searching, account)) : ofType;
        if (rows.length > 0) yield { date, rows };
    }
}

/** The newest whole days that make up `rowsWanted`. Older days are not looked at until they are asked for. */
export function historyOf(
    books: Books,
    filter: HistoryFilter = {},
    rowsWanted = Infinity
): { days: HistoryDay[]; hasMore: boolean } {
    const { from, to } = filter.span ?? ALL_TIME;
    const days: HistoryDay[] = [];
    let rows = 0;
    for (const day of daysOf(books, books.daysWithEntries(from, to).reverse(), filter)) {
        if (rows >= rowsWanted) return { days, hasMore: true };
        days.push(day);
        rows += day.rows.length;
    }
    return { days, hasMore: false };
}

/** The same days oldest first, as a cash book reads. `historyFiguresOf` gives its opening and closing. */
export function cashBookOf(books: Books, account: AccountId | undefined, span: DateSpan): HistoryDay[] {
    return [...daysOf(books, books.daysWithEntries(span.from, span.to), { account })];
}
