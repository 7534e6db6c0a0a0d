import type { IsoDate, Loan, LoanDirection, LoanFigures, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { byDate } from "../books/entries";
import { nameBehind } from "../history/entry-facts";
import { matchesSearch } from "../input/text";
import { sumOf } from "../money/sum";
import { loanFiguresOf, outstandingOf } from "./standing";

export interface OpenLoan {
    loan: Loan;
    standing: LoanFigures;
}

export interface LoanList {
    /** The longest overdue first, then the newest. */
    open: OpenLoan[];
    /** Closed and voided, newest first. */
    ended: Loan[];
    outstanding: Paise;
    overdueAmount: Paise;
}

/** In no order. */
export function openLoansIn(books: Books, direction: LoanDirection, today: IsoDate): OpenLoan[] {
    const open: OpenLoan[] = [];
    for (const loan of books.loans.values()) {
        if (loan.direction === direction && outstandingOf(books, loan) > 0) {
            open.push({ loan, standing: loanFiguresOf(books, loan, today) });
        }
    }
    return open;
}

/** The totals are of the loans that match the query. */
export function loanListOf(books: Books, direction: LoanDirection, today: IsoDate, query = ""): LoanList {
    const matches = (loan: Loan) => query === "" || matchesSearch(`${nameBehind(books, loan)} ${loan.note}`, query);
    const open = openLoansIn(books, direction, today)
        .filter(({ loan }) => matches(loan))
        .sort((first, second) => second.standing.daysLate - first.standing.daysLate || byDate(second.loan, first.loan));
    const ended = [...books.loans.values()]
        .filter((loan) => loan.direction === direction && outstandingOf(books, loan) === 0 && matches(loan))
        .sort((first, second) => byDate(second, first));
    return {
        open,
        ended,
        outstanding: sumOf(open, ({ standing }) => standing.outstanding),
        overdueAmount: sumOf(open, ({ standing }) => standing.overdueAmount),
    };
}
