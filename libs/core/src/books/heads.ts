export const incomeHeads = [
    "interestReceived",
    "penalties",
    "bankInterest",
    "fee",
    "activityIncome",
    "otherIncome",
    "countExcess",
] as const;

export const expenseHeads = [
    "interestPaid",
    "bankCharge",
    "stationery",
    "travel",
    "meeting",
    "activityExpense",
    "otherExpense",
    "countShortage",
    "writtenOff",
] as const;

export type IncomeHead = (typeof incomeHeads)[number];
export type ExpenseHead = (typeof expenseHeads)[number];

export type NamedHead =
    | IncomeHead
    | ExpenseHead
    | "savings"
    /** Monthly and extra savings as they were received. A memo for the chart, outside the balance sheet. */
    | "savingsCollected"
    | "grants"
    | "loansIssued"
    | "loansReceived"
    | "openingSurplus"
    | "profitShared";

/**
 * Something with a balance: a named head, "cash", a bank account by its id, one member's share of "savings" by her
 * id, or a turnover. Each counts upwards in its natural direction.
 */
export type Head = NamedHead | (string & {});

/** Heads, each with the sign by which it counts towards a figure. */
export type Weights = [Head, number][];

export const weighing = (heads: readonly Head[], weight = 1): Weights => heads.map((head) => [head, weight]);

export const PROFIT: Weights = [...weighing(incomeHeads), ...weighing(expenseHeads, -1)];
export const SURPLUS: Weights = [["openingSurplus", 1], ...PROFIT, ["profitShared", -1]];
