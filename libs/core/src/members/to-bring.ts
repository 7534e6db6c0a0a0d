import type { IsoDate, Member, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { monthOf } from "../dates/months";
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
    /** What is left to pay of that month's saving. */
    saving: Paise;
    /** Unpaid savings of the months before it. */
    arrears: Paise;
    /** Suggested, and neither paid nor waived. */
    penalties: Paise;
    /** Instalments up to the end of that month, late ones included. */
    instalments: Paise;
    total: Paise;
}

/** The next scheduled meeting, or else the coming meeting day. */
export function nextGatheringOf(books: Books, today: IsoDate): IsoDate {
    return nextMeetingOf(books, today)?.date ?? nextMeetingDayOf(books, today);
}

export function toBringOf(books: Books, member: Member, today: IsoDate): ToBring {
    const date = nextGatheringOf(books, today);
    const month = monthOf(date);
    const loans = openLoansOf(books, member.id);
    const parts = {
        saving: isSaver(member) ? remainingFor(books, member, month) : 0,
        arrears: arrearsBefore(books, member, month),
        penalties: sumOf(openPenaltiesOf(books, member, monthOf(today), today), ({ amount }) => amount),
        instalments: sumOf(loans, (loan) => loanFiguresOf(books, loan, date).dueThisMonth),
    };
    return {
        saved: books.balance(member.id),
        loanOutstanding: sumOf(loans, (loan) => outstandingOf(books, loan)),
        date,
        ...parts,
        total: sumOf(Object.values(parts), (part) => part),
    };
}
