import type { AccountId, Id, IsoDate, Loan, LoanDirection, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { accountOf, byCreation, byDate, CASH, isStanding, originOf } from "../books/entries";
import { sumOf } from "../money/sum";
import { loanFiguresOf, openLoansOf } from "./standing";

/** The loan whose rate, length and interest basis a new one starts from. */
export function lastLoanOf(books: Books, direction: LoanDirection): Loan | undefined {
    let last: Loan | undefined;
    for (const loan of books.loans.values()) {
        if (loan.direction === direction && isStanding(loan) && (!last || byDate(last, loan) < 0)) last = loan;
    }
    return last;
}

/** Members deal in cash. A lender deals with the account that `like` came into, or else the group's first. */
export function usualAccountOf(books: Books, direction: LoanDirection, like?: Loan): AccountId {
    if (direction === "issued") return CASH;
    const open = [...books.bankAccounts.values()]
        .filter(({ closed }) => !closed)
        .sort(byCreation)
        .map(({ id }) => id);
    const used = like && accountOf(like);
    return used && (used === CASH || open.includes(used)) ? used : (open[0] ?? CASH);
}

/** What the group weighs before lending to her. `except` is the loan being corrected. */
export function borrowerFiguresOf(
    books: Books,
    memberId: Id,
    today: IsoDate,
    except?: Loan
): Record<"savings" | "outstanding" | "overdueAmount", Paise> {
    const standings = openLoansOf(books, memberId)
        .filter((loan) => !except || originOf(loan) !== originOf(except))
        .map((loan) => loanFiguresOf(books, loan, today));
    return {
        savings: books.balance(memberId),
        outstanding: sumOf(standings, (standing) => standing.outstanding),
        overdueAmount: sumOf(standings, (standing) => standing.overdueAmount),
    };
}
