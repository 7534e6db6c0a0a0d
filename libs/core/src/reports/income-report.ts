import type { Paise } from "@shg/types";
import type { Books } from "../books/books";
import { type ExpenseHead, expenseHeads, type IncomeHead, incomeHeads } from "../books/heads";
import { addDays } from "../dates/days";
import type { Period } from "../dates/period";
import { sumOf } from "../money/sum";

export interface IncomeReport {
    type: "income";
    period: Period;
    isEmpty: boolean;
    income: { head: IncomeHead; amount: Paise }[];
    expenses: { head: ExpenseHead; amount: Paise }[];
    totals: { income: Paise; expenses: Paise; net: Paise };
}

export function incomeReportOf(books: Books, period: Period): IncomeReport {
    const eve = addDays(period.from, -1);
    const linesOf = <Head extends IncomeHead | ExpenseHead>(heads: readonly Head[]) =>
        heads
            .map((head) => ({ head, amount: books.timeline(head).changeBetween(eve, period.to) }))
            .filter(({ amount }) => amount !== 0);
    const [income, expenses] = [linesOf(incomeHeads), linesOf(expenseHeads)];
    const [earned, spent] = [sumOf(income, ({ amount }) => amount), sumOf(expenses, ({ amount }) => amount)];
    return {
        type: "income",
        period,
        isEmpty: income.length + expenses.length === 0,
        income,
        expenses,
        totals: { income: earned, expenses: spent, net: earned - spent },
    };
}
