import type { IsoDate, Meeting, Member } from "@shg/types";
import type { Books } from "../books/books";
import { compareText } from "../books/entries";
import { membersInOrder, wasSaverOn } from "../members/savers";

export function bySchedule(first: Meeting, second: Meeting): number {
    return compareText(first.date, second.date) || compareText(first.time, second.time);
}

export const isUpcoming = (meeting: Meeting, today: IsoDate): boolean =>
    meeting.status === "scheduled" && meeting.date >= today;

export function nextMeetingOf(books: Books, today: IsoDate): Meeting | undefined {
    let next: Meeting | undefined;
    for (const meeting of books.meetings.values()) {
        if (isUpcoming(meeting, today) && (!next || bySchedule(meeting, next) < 0)) next = meeting;
    }
    return next;
}

/** Who is expected: fixed once the meeting is held, and until then whoever was saving on its date. */
export function rosterOf(books: Books, { date, rosterIds }: Pick<Meeting, "date" | "rosterIds">): Member[] {
    const isExpected = (member: Member) =>
        rosterIds.length > 0
            ? rosterIds.includes(member.id)
            : wasSaverOn(member, date) && !member.absences.some(({ from, to }) => from === date && to === null);
    return membersInOrder(books).filter(isExpected);
}
