import { type CommandBody, limits, type Meeting } from "@shg/types";
import { mustFind } from "../books/lookup";
import type { Draft, Handlers } from "../commands/draft";
import { editRecord } from "../commands/edit-record";
import { checkNotFuture } from "../commands/record-entry";
import { addMonths } from "../dates/months";
import { knownMemberIds } from "../members/known-members";
import { Refusal } from "../refusal";
import { rosterOf } from "./calendar";

/** Checks the meeting as the changes would leave it, and works out who was there out of whom. */
function attendanceAfter(draft: Draft, meeting: Meeting, changes: CommandBody<"editMeeting">) {
    const { books, today } = draft;
    const { date = meeting.date, status = meeting.status } = changes;
    if (date > addMonths(today, limits.monthsAhead)) throw new Refusal("too_far_ahead", { field: "date" });
    const attendeeIds = knownMemberIds(books, changes.attendeeIds ?? meeting.attendeeIds, "attendeeIds");
    if (status !== "held") return { attendeeIds, rosterIds: [] };
    checkNotFuture(draft, date, "date");
    const expected = rosterOf(books, { date, rosterIds: meeting.rosterIds }).map(({ id }) => id);
    return { attendeeIds, rosterIds: [...new Set([...expected, ...attendeeIds])] };
}

export const meetingCommands = {
    addMeeting(draft, body) {
        const meeting: Meeting = {
            kind: "meeting",
            id: draft.newId,
            ...draft.creationStamp,
            audit: [],
            date: body.date,
            time: body.time ?? "",
            place: body.place ?? "",
            agenda: body.agenda ?? [],
            notes: body.notes ?? "",
            status: body.status ?? "scheduled",
            attendeeIds: [],
            rosterIds: [],
        };
        return draft.put({ ...meeting, ...attendanceAfter(draft, meeting, body) });
    },

    editMeeting(draft, changes, { id }) {
        const meeting = mustFind(draft.books, "meeting", id);
        const { attendeeIds, rosterIds } = attendanceAfter(draft, meeting, changes);
        return editRecord(draft, meeting, { ...changes, attendeeIds }, { rosterIds });
    },
} satisfies Partial<Handlers>;
