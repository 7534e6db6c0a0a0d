import type { Entry, Loan, Member, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { isStanding, loanIdsOf, originOf } from "../books/entries";
import { replayLoan } from "./replay";
import { outstandingOf } from "./standing";

/** Nobody can leave while she owes, so such a debt only comes from a later void or correction. */
export interface LeaverDebt {
    loan: Loan;
    borrower: Member;
    outstanding: Paise;
}

function loansOfLeavers(books: Books, entries: readonly Entry[]): Omit<LeaverDebt, "outstanding">[] {
    return loanIdsOf(entries).flatMap((loanId) => {
        const loan = books.loans.get(loanId);
        const borrower = books.members.get(loan?.memberId ?? "");
        return loan && isStanding(loan) && borrower?.active === false ? [{ loan, borrower }] : [];
    });
}

/** What members who have left owe now, on the loans that these entries belong to. */
export function leaverDebtsOf(books: Books, entries: readonly Entry[]): LeaverDebt[] {
    return loansOfLeavers(books, entries)
        .map((each) => ({ ...each, outstanding: outstandingOf(books, each.loan) }))
        .filter(({ outstanding }) => outstanding > 0);
}

/** The closed loans of members who have left that voiding these entries would open again. */
export function debtsReopenedByVoiding(books: Books, entries: readonly Entry[]): LeaverDebt[] {
    const voided = new Set(entries.map(({ id }) => id));
    return loansOfLeavers(books, entries)
        .filter(({ loan }) => !voided.has(loan.id) && outstandingOf(books, loan) === 0)
        .map((each) => {
            const rest = books.entriesOfLoan(originOf(each.loan)).filter(({ id }) => !voided.has(id));
            return { ...each, outstanding: replayLoan(each.loan, rest).account.outstanding };
        })
        .filter(({ outstanding }) => outstanding > 0);
}
