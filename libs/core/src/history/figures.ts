import type { AccountId, HistoryFigures, IsoDate, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { CASH } from "../books/entries";
import { OPENING_DAY } from "../books/timeline";
import { type MoneyFlow, turnoverHeadOf } from "../books/turnover";
import { addDays } from "../dates/days";
import { sumOf } from "../money/sum";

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

export function historyFiguresOf(books: Books, account?: AccountId, span: DateSpan = ALL_TIME): HistoryFigures {
    const moved = (flow: MoneyFlow) =>
        books.timeline(turnoverHeadOf(flow, account)).changeBetween(dayBefore(span), span.to);
    return {
        opening: moneyHeld(books, account, dayBefore(span)),
        moneyIn: moved("in"),
        moneyOut: moved("out"),
        closing: moneyHeld(books, account, span.to),
    };
}
