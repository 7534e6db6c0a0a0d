import * as z from "zod";
import { auditItemSchema } from "../records/stamps";
import { changeTypeSchema } from "../requests/history";

export const historyFiguresSchema = z.object({
    opening: z.int(),
    moneyIn: z.int(),
    moneyOut: z.int(),
    closing: z.int(),
});
export type HistoryFigures = z.infer<typeof historyFiguresSchema>;

export const changeReplySchema = z.object({
    type: changeTypeSchema,
    at: z.string(),
    /** The officer's member id. */
    authorId: z.string(),
    /** Several for a batch. For a correction, the earlier entry and then its replacement. */
    recordIds: z.array(z.string()),
    reason: z.string().nullable(),
    fields: z.array(auditItemSchema.pick({ field: true, earlier: true, value: true, effectiveMonth: true })),
});
export type ChangeReply = z.infer<typeof changeReplySchema>;
