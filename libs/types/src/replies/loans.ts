import * as z from "zod";
import { loanSchema, repaymentSchema } from "../records/entry";
import { entryReplyFields } from "./entries";

export const instalmentSchema = z.object({
    index: z.int(),
    dueDate: z.string(),
    principalDue: z.int(),
    interestDue: z.int(),
    paid: z.int(),
    principalPaid: z.int(),
    interestPaid: z.int(),
    /** The part of `paid` and `principalPaid` that was written off, and never received. */
    writtenOff: z.int().optional(),
    status: z.enum(["due", "partial", "paid", "overdue"]),
    /** Why `interestDue` is not the plain figure, what it was before, and the entry that changed it. */
    change: z
        .object({
            cause: z.enum(["adjusted", "closedEarly", "writtenOff"]),
            earlierInterest: z.int(),
            entryId: z.string(),
        })
        .optional(),
    /** Interest on the actual balance, for a month that has not come yet. */
    projected: z.boolean().optional(),
});
export type Instalment = z.infer<typeof instalmentSchema>;

export const loanFiguresSchema = z.object({
    status: z.enum(["active", "closed", "overdue"]),
    /** Principal only. */
    outstanding: z.int(),
    /** The most that ordinary repayments can still add up to. */
    stillPayable: z.int(),
    overdueAmount: z.int(),
    daysLate: z.int(),
    /** What is unpaid of the instalments up to the end of this month. */
    dueThisMonth: z.int(),
    nextDue: z.object({ date: z.string(), amount: z.int() }).nullable(),
});
export type LoanFigures = z.infer<typeof loanFiguresSchema>;

export const repaymentReplySchema = repaymentSchema.extend({
    ...entryReplyFields,
    interest: z.int(),
    principal: z.int(),
});

export const loanReplySchema = loanSchema.extend({
    ...entryReplyFields,
    ...loanFiguresSchema.shape,
    principal: z.int(),
    startDate: z.string(),
});

export const loanDetailReplySchema = loanReplySchema.extend({
    schedule: z.array(instalmentSchema.extend({ loanId: z.string() })),
    repayments: z.array(repaymentReplySchema),
});
