import * as z from "zod";
import { limits } from "../limits";
import {
    amountOrZeroSchema,
    amountSchema,
    dateSchema,
    idSchema,
    noteSchema,
    rateSchema,
    reasonSchema,
    textUpTo,
} from "../primitives";
import { interestBasisSchema, loanDirectionSchema } from "../records/entry";
import { datedFields, modeFields, modeSchema, newRecordFields, paymentFields } from "./common";

const instalmentNumberSchema = z.int().min(1).max(limits.instalments);

export const newLoanSchema = z.object({
    ...newRecordFields,
    direction: loanDirectionSchema,
    memberId: idSchema.nullish(),
    lenderName: textUpTo(limits.nameLength).nullish(),
    principal: amountSchema,
    annualRatePct: rateSchema,
    startDate: dateSchema,
    instalments: instalmentNumberSchema,
    interestBasis: interestBasisSchema.optional(),
    note: noteSchema.optional(),
    /** Required, except for an opening loan, which moves no money. */
    mode: modeSchema.optional(),
    bankAccountId: modeFields.bankAccountId,
    /** For a loan that was running when the books started. `principal` and `instalments` are what was left. */
    opening: z.object({ nextDueDate: dateSchema, unpaidInterest: amountOrZeroSchema }).optional(),
});

export const newRepaymentSchema = z.object({ ...paymentFields, closeEarly: z.boolean().optional() });

export const newCollectionSchema = z.object({
    ...datedFields,
    ...modeFields,
    rows: z
        .array(z.object({ loanId: idSchema, amount: amountSchema }))
        .min(1)
        .max(limits.rowsPerWrite),
});

export const newSetOffSchema = z.object({ ...datedFields, amount: amountSchema });

export const newWriteOffSchema = z.object({
    ...newRecordFields,
    date: dateSchema,
    reason: reasonSchema,
    /** The principal as she saw it; refused if the loan no longer stands there. All that remains by default. */
    amount: amountSchema.optional(),
});

export const newInterestAdjustmentSchema = z.object({
    ...newRecordFields,
    /** Today by default. */
    date: dateSchema.optional(),
    index: z.int().min(1),
    interest: amountOrZeroSchema,
    reason: reasonSchema,
});
