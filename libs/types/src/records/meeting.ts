import * as z from "zod";
import { editableFields } from "./stamps";

export const meetingStatusSchema = z.enum(["scheduled", "held", "cancelled"]);

export const meetingSchema = z.object({
    kind: z.literal("meeting"),
    ...editableFields,
    date: z.string(),
    time: z.string(),
    place: z.string(),
    agenda: z.array(z.object({ item: z.string(), decision: z.string() })),
    attendeeIds: z.array(z.string()),
    /** Who was expected, fixed when the meeting is marked held, so that "2/3" outlives later joining and leaving. */
    rosterIds: z.array(z.string()),
    notes: z.string(),
    status: meetingStatusSchema,
});
export type Meeting = z.infer<typeof meetingSchema>;
