import type { IsoDate, Loan, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { byDate, compareText } from "../books/entries";
import { addDays } from "../dates/days";
import { sumOf } from "../money/sum";
import { openLoansIn } from "./list";
import { unpaidOf } from "./schedule";
import { standingOf } from "./standing";

const WARNING_DAYS = 7;

export interface InstalmentToPay {
    loan: Loan;
    /** Of the oldest instalment that is not paid. */
    dueDate: IsoDate;
    /** All that is overdue or falls due within the week. */
    amount: Paise;
    isOverdue: boolean;
}

export interface LoanAlerts {
    /** Members' loans that are behind, and by how much in all. */
    overdue: { count: number; amount: Paise };
    /** What the group must pay its lenders, soonest first. */
    toPay: InstalmentToPay[];
}

export function loanAlertsOf(books: Books, today: IsoDate): LoanAlerts {
    const behind = openLoansIn(books, "issued", today).filter(({ standing }) => standing.status === "overdue");
    const lastDay = addDays(today, WARNING_DAYS);
    const toPay = openLoansIn(books, "received", today).flatMap(({ loan }): InstalmentToPay[] => {
        const { schedule } = standingOf(books, loan, today);
        const unpaid = schedule.filter(({ status, dueDate }) => status !== "paid" && dueDate <= lastDay);
        const dueDate = unpaid[0]?.dueDate;
        return dueDate ? [{ loan, dueDate, amount: sumOf(unpaid, unpaidOf), isOverdue: dueDate < today }] : [];
    });
    return {
        overdue: { count: behind.length, amount: sumOf(behind, ({ standing }) => standing.overdueAmount) },
        toPay: toPay.sort(
            (first, second) => compareText(first.dueDate, second.dueDate) || byDate(first.loan, second.loan)
        ),
    };
}
