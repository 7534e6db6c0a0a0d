import type { AccountId, HistoryFigures, IsoDate, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { CASH, isStanding } from "../books/entries";
import { OPENING_DAY } from "../books/timeline";
import { addDays } from "../dates/days";
import { sumOf } from "../money/sum";
import { flowOf } from "./entry-facts";

/** Both days included. A `Period` is one. */
export interface DateSpan {
    from: IsoDate;
    to: IsoDate;
}

export const ALL_TIME: DateSpan = { from: OPENING_DAY, to: "9999-12-31" };

export const dayBefore = ({ from }: DateSpan): IsoDate => (from === OPENING_DAY ? from : addDays(from, -1));

/** At the end of the day, in one account or else in cash and every bank together. */
export function moneyHeld(books: Books, account: AccountId | undefined, date: IsoDate): Paise {
    return sumOf(account ? [account] : [CASH, ...books.bankAccounts.keys()], (each) => books.balance(each, date));
}

/** In and out are summed from the entries and the two ends come from the balances, so each checks the other. */
export function historyFiguresOf(books: Books, account?: AccountId, span: DateSpan = ALL_TIME): HistoryFigures {
    const moved = { in: 0, out: 0 };
    for (const day of books.daysWithEntries(span.from, span.to)) {
        for (const entry of books.entriesOn(day)) {
            const flow = isStanding(entry) && flowOf(entry, account);
            if (flow) moved[flow] += entry.amount;
        }
    }
    return {
        opening: moneyHeld(books, account, dayBefore(span)),
        moneyIn: moved.in,
        moneyOut: moved.out,
        closing: moneyHeld(books, account, span.to),
    };
}
