import type { IsoDate, Summary } from "@shg/types";
import type { Books } from "../books/books";
import { positionOf } from "../books/position";
import { monthsFromTo, shiftMonth } from "../dates/months";
import { nextMeetingOf } from "../meetings/calendar";
import { isSaver } from "../members/savers";
import { sumOf } from "../money/sum";

export function summaryOf(books: Books, today: IsoDate): Summary {
    const collected = books.timeline("savingsCollected");
    const nextMeeting = nextMeetingOf(books, today);
    return {
        memberCount: sumOf(books.members.values(), (member) => (isSaver(member) ? 1 : 0)),
        ...positionOf(books),
        nextMeeting: nextMeeting ? { ...nextMeeting, groupId: books.group.id } : null,
        savingsByMonth: monthsFromTo(shiftMonth(today, -11), today).map((month) => ({
            month,
            amount: collected.changeBetween(`${month}-00`, `${month}-31`),
        })),
    };
}
