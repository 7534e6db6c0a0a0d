import { formatDate, formatTime, type Translate } from "@shg/translations";
import type { Meeting } from "@shg/types";

export function timeAndPlace(t: Translate, { time, place }: Meeting): string {
    return [time && formatTime(t, time), place].filter(Boolean).join(" · ");
}

export function whenAndWhere(t: Translate, meeting: Meeting): string {
    return [formatDate(t, meeting.date), timeAndPlace(t, meeting)].filter(Boolean).join(" · ");
}

export const attendanceOf = ({ attendeeIds, rosterIds }: Meeting): string =>
    `${attendeeIds.length}/${rosterIds.length}`;
