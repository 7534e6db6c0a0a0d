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

export const registerCellSchema = z.object({
    month: z.string(),
    due: z.int(),
    paid: z.int(),
    /** `notDue`: she owed nothing for the month, or it has not come yet. */
    status: z.enum(["paid", "part", "unpaid", "notDue"]),
});
export type RegisterCell = z.infer<typeof registerCellSchema>;

export const registerRowSchema = z.object({
    memberId: z.string(),
    name: z.string(),
    cells: z.array(registerCellSchema),
    paid: z.int(),
});
export type RegisterRow = z.infer<typeof registerRowSchema>;

export const registerSchema = z.object({
    months: z.array(z.string()),
    rows: z.array(registerRowSchema),
    paid: z.int(),
});
export type Register = z.infer<typeof registerSchema>;

const owedFields = {
    /** Unpaid savings of earlier months. */
    arrears: z.int(),
    thisMonth: z.int(),
    /** Loan instalments up to the end of this month. */
    instalments: z.int(),
    total: z.int(),
    /** Not part of the total: a penalty is owed only once an officer confirms it. */
    penaltiesSuggested: z.int(),
};

export const duesRowSchema = z.object({
    memberId: z.string(),
    name: z.string(),
    ...owedFields,
    unpaidMonths: z.array(z.object({ month: z.string(), unpaid: z.int() })),
});
export type DuesRow = z.infer<typeof duesRowSchema>;

export const duesListSchema = z.object({ rows: z.array(duesRowSchema), totals: z.object(owedFields) });
export type DuesList = z.infer<typeof duesListSchema>;
