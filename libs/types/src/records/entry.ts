import * as z from "zod";
import { creationFields } from "./stamps";

export const contributionTypeSchema = z.enum(["saving", "extra", "penalty"]);
export type ContributionType = z.infer<typeof contributionTypeSchema>;

export const depositCategorySchema = z.enum(["grant", "bankInterest", "fee", "otherIncome", "countExcess"]);
export type DepositCategory = z.infer<typeof depositCategorySchema>;

export const withdrawalCategorySchema = z.enum([
    "bankCharge",
    "stationery",
    "travel",
    "meeting",
    "otherExpense",
    "countShortage",
]);
export type WithdrawalCategory = z.infer<typeof withdrawalCategorySchema>;

export const loanDirectionSchema = z.enum(["issued", "received"]);
export type LoanDirection = z.infer<typeof loanDirectionSchema>;

export const interestBasisSchema = z.enum(["schedule", "balance"]);
export type InterestBasis = z.infer<typeof interestBasisSchema>;

export const activityEntryTypeSchema = z.enum(["income", "expense"]);

/**
 * An entry is its own transaction: `from` and `to` are "cash", a bank account's id or "external", and both are
 * "external" where no money moves. Once written, only `void` and `replacedBy` are ever added to it.
 */
const entryFields = {
    ...creationFields,
    amount: z.int(),
    date: z.string(),
    from: z.string(),
    to: z.string(),
    note: z.string(),
    /** Shared by the entries of one write: a sheet, a collection, a profit share or a leaving. */
    batchId: z.string().optional(),
    replaces: z.string().optional(),
    replacedBy: z.string().optional(),
    /** On a replacement: the first entry of its chain of corrections. */
    originId: z.string().optional(),
    void: z.object({ reason: z.string(), by: z.string(), authorId: z.string(), at: z.string() }).optional(),
};

function entryOf<Kind extends string, Shape extends z.ZodRawShape>(kind: Kind, shape: Shape) {
    return z.object({ kind: z.literal(kind), ...entryFields, ...shape });
}

export const contributionSchema = entryOf("contribution", {
    memberId: z.string(),
    type: contributionTypeSchema,
    month: z.string(),
});

/** `amount` is the principal and `date` the start. */
export const loanSchema = entryOf("loan", {
    direction: loanDirectionSchema,
    memberId: z.string().nullable(),
    lenderName: z.string().nullable(),
    annualRatePct: z.number(),
    instalments: z.int(),
    interestBasis: interestBasisSchema,
    /** Set on a loan that was running when the books started; principal and instalments are then what was left. */
    opening: z.object({ nextDueDate: z.string(), unpaidInterest: z.int() }).optional(),
});

/** `loanId` is always the loan's origin id, so a corrected loan keeps its repayments. */
export const repaymentSchema = entryOf("repayment", {
    loanId: z.string(),
    method: z.enum(["payment", "setOff", "writeOff"]),
    closeEarly: z.boolean(),
    /** On a set-off: whose savings pay. */
    memberId: z.string().optional(),
});

export const entrySchema = z.discriminatedUnion("kind", [
    contributionSchema,
    entryOf("penaltyWaiver", { memberId: z.string(), month: z.string() }),
    entryOf("payout", { memberId: z.string() }),
    // Credited to her savings where no money moves.
    entryOf("profitShare", { memberId: z.string() }),
    entryOf("deposit", { category: depositCategorySchema }),
    entryOf("withdrawal", { category: withdrawalCategorySchema }),
    entryOf("transfer", {}),
    // `amount` is what was counted and `expected` what the books said.
    entryOf("balanceCheck", { accountId: z.string(), expected: z.int() }),
    loanSchema,
    repaymentSchema,
    // `amount` is the instalment's new interest and `note` the reason.
    entryOf("interestAdjustment", { loanId: z.string(), index: z.int() }),
    entryOf("activityEntry", { activityId: z.string(), type: activityEntryTypeSchema }),
]);

export type Entry = z.infer<typeof entrySchema>;
export type EntryKind = Entry["kind"];
export type EntryOf<Kind extends EntryKind> = Extract<Entry, { kind: Kind }>;
export type Contribution = EntryOf<"contribution">;
export type Loan = EntryOf<"loan">;
export type Repayment = EntryOf<"repayment">;
export type InterestAdjustment = EntryOf<"interestAdjustment">;
