import * as z from "zod";
import { amountOrZeroSchema, dateSchema, idSchema, monthSchema, placeSchema, reasonSchema } from "../primitives";
import { activityEntryTypeSchema, contributionTypeSchema } from "../records/entry";
import { categorySchema, newTransactionSchema } from "./accounts";
import { newLoanSchema } from "./loans";

export const voidSchema = z.object({ reason: reasonSchema });

/** Only the changed fields. One that the entry's kind does not have is refused. */
export const correctionSchema = newLoanSchema
    .extend({
        amount: amountOrZeroSchema,
        date: dateSchema,
        mode: z.enum(["cash", "bank", "savings"]),
        /** A deposit, withdrawal or transfer may restate its kind, but not change it. */
        kind: newTransactionSchema.shape.kind,
        from: placeSchema,
        to: placeSchema,
        category: categorySchema,
        type: z.enum([...contributionTypeSchema.options, ...activityEntryTypeSchema.options]),
        month: monthSchema,
        closeEarly: z.boolean(),
        loanId: idSchema,
        activityId: idSchema,
        index: z.int().min(1),
    })
    .partial()
    .extend({ reason: reasonSchema });
