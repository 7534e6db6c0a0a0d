import * as z from "zod";

const reportFields = {
    period: z.object({
        kind: z.enum(["month", "financialYear", "calendarYear"]),
        key: z.string(),
        from: z.string(),
        to: z.string(),
    }),
    /** No standing entry of the report's kind is dated in the period. */
    isEmpty: z.boolean(),
};

/** opening + monthly + extra + profitCredited − paidOut = closing. Penalties are income, not savings. */
const savingsFiguresSchema = z.object({
    opening: z.int(),
    monthly: z.int(),
    extra: z.int(),
    profitCredited: z.int(),
    /** Paid to her, or set against her loans. */
    paidOut: z.int(),
    closing: z.int(),
    penalties: z.int(),
});
export type SavingsFigures = z.infer<typeof savingsFiguresSchema>;

export const savingsReportSchema = z.object({
    type: z.literal("savings"),
    ...reportFields,
    rows: z.array(savingsFiguresSchema.extend({ memberId: z.string(), name: z.string() })),
    totals: savingsFiguresSchema,
});
export type SavingsReport = z.infer<typeof savingsReportSchema>;

/** opening + lent − principalRepaid − writtenOff = closing, all of it principal. */
const loanFiguresSchema = z.object({
    opening: z.int(),
    lent: z.int(),
    principalRepaid: z.int(),
    writtenOff: z.int(),
    closing: z.int(),
    interest: z.int(),
});
export type LoanReportFigures = z.infer<typeof loanFiguresSchema>;

const loanSideSchema = z.object({
    rows: z.array(
        loanFiguresSchema.extend({
            loanId: z.string(),
            /** The borrower or the lender. */
            name: z.string(),
            startDate: z.string(),
        })
    ),
    totals: loanFiguresSchema,
});
export type LoanReportSide = z.infer<typeof loanSideSchema>;

export const loansReportSchema = z.object({
    type: z.literal("loans"),
    ...reportFields,
    issued: loanSideSchema,
    received: loanSideSchema,
});
export type LoansReport = z.infer<typeof loansReportSchema>;

const headLinesSchema = z.array(z.object({ head: z.string(), amount: z.int() }));

export const incomeReportSchema = z.object({
    type: z.literal("income"),
    ...reportFields,
    income: headLinesSchema,
    expenses: headLinesSchema,
    /** `net` is below zero for a loss. */
    totals: z.object({ income: z.int(), expenses: z.int(), net: z.int() }),
});

export const reportSchema = z.discriminatedUnion("type", [savingsReportSchema, loansReportSchema, incomeReportSchema]);
