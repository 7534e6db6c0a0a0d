import type { IsoDate, IsoMonth, Member, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { monthOf, monthsFromTo } from "../dates/months";
import { loanFiguresOf, openLoansOf, outstandingOf } from "../loans/standing";
import { nextMeetingDayOf, nextMeetingOf } from "../meetings/calendar";
import { sumOf } from "../money/sum";
import { arrearsBefore, remainingFor } from "../savings/dues";
import { openPenaltiesOf } from "../savings/penalties";
import { isSaver } from "./savers";

export interface ToBring {
    saved: Paise;
    /** Principal. */
    loanOutstanding: Paise;
    /** The next meeting's. */
    date: IsoDate;
    /** What is left to pay of each month's saving, from this month to the meeting's. */
    savings: { month: IsoMonth; amount: Paise }[];
    /** Unpaid savings of the months before this one, as in the list of dues. */
    arrears: Paise;
    /** Suggested, and neither paid nor waived. */
    penalties: Paise;
    /** Instalments up to the end of the meeting's month, late ones included. */
    instalments: Paise;
    total: Paise;
}

/** The next scheduled meeting, or else the coming meeting day. */
export function nextGatheringOf(books: Books, today: IsoDate): IsoDate {
    return nextMeetingOf(books, today)?.date ?? nextMeetingDayOf(books, today);
}

export function toBringOf(books: Books, member: Member, today: IsoDate): ToBring {
    const date = nextGatheringOf(books, today);
    const thisMonth = monthOf(today);
    const savings = (isSaver(member) ? monthsFromTo(thisMonth, date) : [])
        .map((month) => ({ month, amount: remainingFor(books, member, month) }))
        .filter(({ amount }) => amount > 0);
    const loans = openLoansOf(books, member.id);
    const parts = {
        arrears: arrearsBefore(books, member, thisMonth),
        penalties: sumOf(openPenaltiesOf(books, member, thisMonth, today), ({ amount }) => amount),
        instalments: sumOf(loans, (loan) => loanFiguresOf(books, loan, date).dueThisMonth),
    };
    return {
        saved: books.balance(member.id),
        loanOutstanding: sumOf(loans, (loan) => outstandingOf(books, loan)),
        date,
        savings,
        ...parts,
        total: sumOf(savings, ({ amount }) => amount) + sumOf(Object.values(parts), (part) => part),
    };
}
