import * as z from "zod";
import { limits } from "../limits";
import { amountOrZeroSchema, amountSchema, idSchema, monthSchema, periodSchema } from "../primitives";
import { contributionTypeSchema } from "../records/entry";
import { datedFields, modeFields, paymentFields } from "./common";

export const newContributionSchema = z.object({
    ...paymentFields,
    memberId: idSchema,
    type: contributionTypeSchema,
    /** The month of `date` by default. */
    month: monthSchema.optional(),
});

const sheetPaymentSchema = z.object({
    memberId: idSchema,
    /** The sheet's month by default. A member has one row for each month that she pays. */
    month: monthSchema.optional(),
    amount: amountOrZeroSchema,
    extra: amountOrZeroSchema.optional(),
    penalty: amountOrZeroSchema.optional(),
    waivePenalty: z.boolean().optional(),
});
export type SheetPayment = z.infer<typeof sheetPaymentSchema>;

export const newSheetSchema = z.object({
    ...datedFields,
    ...modeFields,
    rows: z.array(sheetPaymentSchema).min(1).max(limits.rowsPerWrite),
});

export const newPayoutSchema = z.object({ ...paymentFields, memberId: idSchema });

export const shareBasisSchema = z.enum(["savings", "equal"]);
export type ShareBasis = z.infer<typeof shareBasisSchema>;

export const newProfitShareSchema = z.object({
    ...paymentFields,
    /** "savings" credits each share to the member's savings. */
    mode: z.enum(["cash", "bank", "savings"]),
    basis: shareBasisSchema,
    /** The shares as previewed. Left out, they are worked out from `amount` and `basis`. */
    shares: z
        .array(z.object({ memberId: idSchema, amount: amountSchema }))
        .max(limits.rowsPerWrite)
        .optional(),
});

export const registerQuerySchema = z.object({
    /** This financial year by default. */
    period: periodSchema.optional(),
});
