import type { IsoDate, Meeting, Member } from "@shg/types";
import type { Books } from "../books/books";
import { compareText } from "../books/entries";
import { monthOf, shiftMonth } from "../dates/months";
import { meetingDateIn } from "../group/terms";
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

/** The next meeting day of a month in which the group has not met yet. */
export function nextMeetingDayOf(books: Books, today: IsoDate): IsoDate {
    const month = monthOf(today);
    const meetingDay = meetingDateIn(books.group, month);
    const hasMet = [...books.meetings.values()].some(
        ({ status, date }) => status === "held" && monthOf(date) === month
    );
    return meetingDay >= today && !hasMet ? meetingDay : meetingDateIn(books.group, shiftMonth(month, 1));
}

/** The coming meeting day, at the time and place of the latest meeting. */
export function usualNextMeeting(books: Books, today: IsoDate): Pick<Meeting, "date" | "time" | "place"> {
    const latest = [...books.meetings.values()].sort(bySchedule).pop();
    return {
        date: nextMeetingDayOf(books, today),
        time: latest?.time || "11:00",
        place: latest?.place ?? "",
    };
}

/** Who is expected: fixed once the meeting is held, and until then whoever was saving on its date. */
export function rosterOf(books: Books, { date, rosterIds }: Pick<Meeting, "date" | "rosterIds">): Member[] {
    const isExpected = (member: Member) =>
        rosterIds.length > 0
            ? rosterIds.includes(member.id)
            : wasSaverOn(member, date) && !member.absences.some(({ from, to }) => from === date && to === null);
    return membersInOrder(books).filter(isExpected);
}
