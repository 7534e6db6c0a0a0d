import * as z from "zod";
import { bookRecordSchema } from "../records/book-record";
import { roleSchema } from "../records/member";
import { groupReplySchema } from "../replies/group";
import { pageQuerySchema } from "../requests/common";
import { get, pageOf } from "./route";

/** Raised when a change to the API would make an installed app misread the books. */
export const API_VERSION = 1;

export const headerNames = {
    /** Sent with a write, and echoed in its acknowledgement so that a captive portal's 200 is never taken for one. */
    idempotencyKey: "idempotency-key",
    /** In a write's acknowledgement: a revision of the group that holds the write. */
    groupRevision: "x-group-revision",
    /** Sent by the app. A server that no longer speaks that version answers `update_required`. */
    apiVersion: "x-api-version",
} as const;

const changesQuerySchema = z.object({
    since: z.coerce.number().int().min(0).max(2_000_000_000).default(0),
    /** The `mark` that came with revision `since`. If the server's differs, it answers `history_diverged`. */
    mark: z.string().max(64).optional(),
});

export const changesSchema = z.object({
    revision: z.int(),
    /** Names this revision's write, so that a server restored from an older backup is noticed. */
    mark: z.string(),
    more: z.boolean(),
    /** The group's newest revision, for showing progress. */
    latestRevision: z.int(),
    /** The caller's. Other members' phones are in the records only for an officer. */
    role: roleSchema,
    /** Each changed record as it now stands. The books are whole only once `more` is false. */
    records: z.array(bookRecordSchema),
});
export type Changes = z.infer<typeof changesSchema>;

export const syncRoutes = {
    groups: get("/groups", "The caller's groups", pageQuerySchema, pageOf(groupReplySchema)),
    changes: get("/groups/:groupId/changes", "What changed after a revision", changesQuerySchema, changesSchema),
};
