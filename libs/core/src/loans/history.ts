import type { Entry, Instalment, IsoDate, Loan, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { byDate, originOf } from "../books/entries";
import { versionsOf } from "../history/entry-facts";
import { sumOf } from "../money/sum";
import { standingRepaymentsOf } from "./checks";

/** Its repayments, adjustments and every version of its terms, voided ones too, newest first. */
export function loanHistoryOf(books: Books, loan: Loan): Entry[] {
    return [...books.entriesOfLoan(originOf(loan)), ...versionsOf(books, loan)].sort((first, second) =>
        byDate(second, first)
    );
}

/** The first day on which the loan can still be repaid, and the first on which it can be ended. */
export function earliestDatesOf(books: Books, loan: Loan): { repay: IsoDate; end: IsoDate } {
    const { booksStartDate } = books.group;
    const repay = loan.date > booksStartDate ? loan.date : booksStartDate;
    const end = standingRepaymentsOf(books, loan).reduce((latest, { date }) => (date > latest ? date : latest), repay);
    return { repay, end };
}

export type ScheduleTotals = Record<"principal" | "interest" | "total" | "interestPaid", Paise>;

export function scheduleTotalsOf(schedule: readonly Instalment[]): ScheduleTotals {
    const principal = sumOf(schedule, (row) => row.principalDue);
    const interest = sumOf(schedule, (row) => row.interestDue);
    const interestPaid = sumOf(schedule, (row) => row.interestPaid);
    return { principal, interest, total: principal + interest, interestPaid };
}
