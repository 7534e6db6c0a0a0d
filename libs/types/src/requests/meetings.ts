import * as z from "zod";
import { limits } from "../limits";
import { dateSchema, idSchema, minutesSchema, noteSchema, shortTextSchema, timeSchema } from "../primitives";
import { meetingStatusSchema } from "../records/meeting";
import { newRecordFields } from "./common";

const agendaItemSchema = z.object({ item: noteSchema, decision: noteSchema.default("") });

export const meetingChangesSchema = z
    .object({
        date: dateSchema,
        time: timeSchema,
        place: shortTextSchema,
        agenda: z.array(agendaItemSchema).max(limits.agendaItems),
        attendeeIds: z.array(idSchema).max(limits.membersPerGroup),
        notes: minutesSchema,
        status: meetingStatusSchema,
    })
    .partial();

export const newMeetingSchema = meetingChangesSchema.extend({ id: newRecordFields.id, date: dateSchema });
