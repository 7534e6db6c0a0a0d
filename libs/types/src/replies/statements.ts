import * as z from "zod";

/** `head` is "cash", a bank account's id, or a name such as "savings" or "interestReceived". */
const sectionSchema = z.object({ lines: z.array(z.object({ head: z.string(), amount: z.int() })), total: z.int() });
export type StatementSection = z.infer<typeof sectionSchema>;

export const statementsSchema = z.object({
    period: z.string(),
    from: z.string(),
    to: z.string(),
    receiptsAndPayments: z.object({
        opening: sectionSchema,
        receipts: sectionSchema,
        payments: sectionSchema,
        closing: sectionSchema,
    }),
    incomeAndExpenses: z.object({
        income: sectionSchema,
        expenses: sectionSchema,
        profit: z.int(),
        surplus: sectionSchema,
    }),
    balanceSheet: z.object({ assets: sectionSchema, funds: sectionSchema }),
});

type Statements = z.infer<typeof statementsSchema>;
export type ReceiptsAndPayments = Statements["receiptsAndPayments"];
export type IncomeAndExpenses = Statements["incomeAndExpenses"];
export type BalanceSheet = Statements["balanceSheet"];
