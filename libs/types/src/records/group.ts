import * as z from "zod";
import { editableFields } from "./stamps";

export const termsSchema = z.object({
    fromMonth: z.string(),
    monthlySaving: z.int(),
    penaltyAmount: z.int(),
    meetingDay: z.int(),
});
export type Terms = z.infer<typeof termsSchema>;

export const groupSchema = z.object({
    kind: z.literal("group"),
    ...editableFields,
    name: z.string(),
    formationDate: z.string(),
    address: z.string(),
    village: z.string(),
    booksStartDate: z.string(),
    /** The start month's saving is already in the opening figures, so dues begin the month after. */
    startMonthSaved: z.boolean(),
    /** An officer has finished or dismissed the moving-in guide. */
    movedIn: z.boolean(),
    openingCash: z.int(),
    openingGrants: z.int(),
    /** Oldest first. The first also covers every month before it. */
    terms: z.tuple([termsSchema], termsSchema),
});
export type Group = z.infer<typeof groupSchema>;

export const bankAccountSchema = z.object({
    kind: z.literal("bankAccount"),
    ...editableFields,
    bankName: z.string(),
    branch: z.string(),
    accountLast4: z.string(),
    openingBalance: z.int(),
    /** The account was opened after the books' start, so it has no opening balance. */
    openedLater: z.boolean(),
    closed: z.boolean(),
});
export type BankAccount = z.infer<typeof bankAccountSchema>;
