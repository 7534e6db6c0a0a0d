import * as z from "zod";
import { activitySchema } from "./activity";
import { entrySchema } from "./entry";
import { bankAccountSchema, groupSchema } from "./group";
import { meetingSchema } from "./meeting";
import { memberSchema } from "./member";

/** Everything that a group's books store and sync. Balances and statuses are derived, never stored. */
export const bookRecordSchema = z.discriminatedUnion("kind", [
    groupSchema,
    memberSchema,
    bankAccountSchema,
    meetingSchema,
    activitySchema,
    entrySchema,
]);

export type BookRecord = z.infer<typeof bookRecordSchema>;
export type RecordKind = BookRecord["kind"];
export type RecordOf<Kind extends RecordKind> = Extract<BookRecord, { kind: Kind }>;
/** The records that are edited in place and keep an `audit`. */
export type EditableRecord = Extract<BookRecord, { audit: unknown }>;
