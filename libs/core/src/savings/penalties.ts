import type { IsoDate, IsoMonth, Member, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { isStanding } from "../books/entries";
import { monthsFromTo } from "../dates/months";
import { meetingDateIn, termsIn } from "../group/terms";
import { isSaver, wasSaverOn } from "../members/savers";
import { duesOf, firstDueMonthOf, paidFor } from "./dues";
import { keptPerMember } from "./kept-per-member";

export function isPenaltyWaived(books: Books, member: Pick<Member, "id">, month: IsoMonth): boolean {
    return books.entriesCovering(member.id, month).some((entry) => entry.kind === "penaltyWaiver" && isStanding(entry));
}

/** Gives the function from a month to its suggestion, so that a walk over years works her dues out once. */
function suggestionsFor(books: Books, member: Member, today: IsoDate): (month: IsoMonth) => Paise {
    const { group } = books;
    const dueIn = duesOf(group, member);
    return (month) => {
        const meetingDate = meetingDateIn(group, month);
        const wasLate = today > meetingDate && paidFor(books, member.id, month, "saving", meetingDate) < dueIn(month);
        if (!wasLate) return 0;
        const wasExpected = group.booksStartDate <= meetingDate && isSaver(member) && wasSaverOn(member, meetingDate);
        const isSettled = paidFor(books, member.id, month, "penalty") > 0 || isPenaltyWaived(books, member, month);
        return wasExpected && !isSettled ? termsIn(group, month).penaltyAmount : 0;
    };
}

/** Once for each month that was not fully paid by the end of its meeting day. Never saved by itself. */
export function suggestedPenalty(books: Books, member: Member, month: IsoMonth, today: IsoDate): Paise {
    return suggestionsFor(books, member, today)(month);
}

export interface OpenPenalty {
    month: IsoMonth;
    amount: Paise;
}

const openPenaltiesOn = keptPerMember((books, member, today: IsoDate): readonly OpenPenalty[] => {
    const suggestionIn = suggestionsFor(books, member, today);
    return monthsFromTo(firstDueMonthOf(books.group, member), today)
        .map((month) => ({ month, amount: suggestionIn(month) }))
        .filter(({ amount }) => amount > 0);
});

/** Every suggestion up to and including the month that has been neither received nor waived, oldest first. */
export function openPenaltiesOf(books: Books, member: Member, upTo: IsoMonth, today: IsoDate): OpenPenalty[] {
    return openPenaltiesOn(books, member, today).filter(({ month }) => month <= upTo);
}
