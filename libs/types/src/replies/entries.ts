import * as z from "zod";
import { entrySchema } from "../records/entry";
import { transactionKindSchema } from "../requests/accounts";
import { modeSchema } from "../requests/common";

const voidFields = {
    voided: z.boolean(),
    voidReason: z.string().nullable(),
    voidedBy: z.string().nullable(),
    voidedAt: z.string().nullable(),
};

/** `mode` is null where no money moves. */
export const entryReplyFields = {
    groupId: z.string(),
    mode: modeSchema.nullable(),
    bankAccountId: z.string().nullable(),
    ...voidFields,
};

export const entryReplySchema = entrySchema.and(z.object(entryReplyFields));
export const batchReplySchema = z.object({ id: z.string(), entries: z.array(entryReplySchema) });

export const transactionReplySchema = z.object({
    id: z.string(),
    groupId: z.string(),
    kind: transactionKindSchema,
    amount: z.int(),
    from: z.string(),
    to: z.string(),
    date: z.string(),
    category: z.string().nullable(),
    /** The contribution, loan, repayment or other record behind it. */
    refId: z.string().nullable(),
    batchId: z.string().nullable(),
    note: z.string(),
    createdBy: z.string(),
    createdAt: z.string(),
    ...voidFields,
});
export type TransactionReply = z.infer<typeof transactionReplySchema>;
