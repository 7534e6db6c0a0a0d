import * as z from "zod";
import { limits } from "../limits";
import {
    accountIdSchema,
    amountOrZeroSchema,
    amountSchema,
    monthSchema,
    nameSchema,
    orBlank,
    placeSchema,
    shortTextSchema,
} from "../primitives";
import { depositCategorySchema, withdrawalCategorySchema } from "../records/entry";
import { datedFields, newRecordFields, pageQuerySchema } from "./common";

const bankAccountFields = z.object({
    bankName: nameSchema,
    branch: shortTextSchema.optional(),
    accountLast4: orBlank(z.string().regex(/^(\d{4})?$/, "Expected the last four digits")).optional(),
    openingBalance: amountOrZeroSchema.optional(),
    openedLater: z.boolean().optional(),
});

export const newBankAccountSchema = bankAccountFields.extend({ id: newRecordFields.id });
export const bankAccountChangesSchema = bankAccountFields.partial().extend({ closed: z.boolean().optional() });

export const categorySchema = z.enum([...depositCategorySchema.options, ...withdrawalCategorySchema.options]);

export const newTransactionSchema = z.object({
    ...datedFields,
    kind: z.enum(["deposit", "withdrawal", "transfer"]),
    amount: amountSchema,
    from: placeSchema,
    to: placeSchema,
    category: categorySchema.nullish(),
});

export const newBalanceCheckSchema = z.object({
    ...datedFields,
    accountId: accountIdSchema,
    counted: amountOrZeroSchema,
    /** The difference that she saw and chose to book, counted less expected. `note` is then the required reason. */
    bookDifference: z.int().min(-limits.entryPaise).max(limits.entryPaise).optional(),
});

export const transactionKindSchema = z.enum([
    "deposit",
    "withdrawal",
    "transfer",
    "contribution",
    "loanOut",
    "loanIn",
    "repayment",
    "activity",
]);
export type TransactionKind = z.infer<typeof transactionKindSchema>;

export const transactionQuerySchema = pageQuerySchema.extend({
    account: accountIdSchema.optional(),
    month: monthSchema.optional(),
    kind: transactionKindSchema.optional(),
});
