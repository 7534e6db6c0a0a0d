import type { IsoDate, IsoMonth, Member, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { isStanding } from "../books/entries";
import { meetingDateIn, termsIn } from "../group/terms";
import { isSaver, wasSaverOn } from "../members/savers";
import { duesOf, paidFor } from "./dues";

export function isPenaltyWaived(books: Books, member: Pick<Member, "id">, month: IsoMonth): boolean {
    return books.entriesCovering(member.id, month).some((entry) => entry.kind === "penaltyWaiver" && isStanding(entry));
}

/** Once for each month that was not fully paid by the end of its meeting day. Never saved by itself. */
export function suggestedPenalty(books: Books, member: Member, month: IsoMonth, today: IsoDate): Paise {
    const { group } = books;
    const meetingDate = meetingDateIn(group, month);
    const wasExpected = group.booksStartDate <= meetingDate && isSaver(member) && wasSaverOn(member, meetingDate);
    if (today <= meetingDate || !wasExpected) return 0;
    const wasLate = paidFor(books, member.id, month, "saving", meetingDate) < duesOf(group, member)(month);
    if (!wasLate || paidFor(books, member.id, month, "penalty") > 0 || isPenaltyWaived(books, member, month)) return 0;
    return termsIn(group, month).penaltyAmount;
}
