import * as z from "zod";
import { contributionSchema } from "../records/entry";
import { entryReplyFields } from "./entries";

export const contributionReplySchema = contributionSchema.extend(entryReplyFields);

export const sheetRowSchema = z.object({
    memberId: z.string(),
    /** The month's full saving. */
    due: z.int(),
    paid: z.int(),
    /** Unpaid savings of the months before the sheet's. */
    arrears: z.int(),
    penaltyPaid: z.int(),
    penaltySuggested: z.int(),
});
export type SheetRow = z.infer<typeof sheetRowSchema>;
