import type { Id, InterestAdjustment, Loan, Repayment } from "@shg/types";
import type { Books } from "../books/books";
import { isStanding, originOf } from "../books/entries";
import { mustFind } from "../books/lookup";
import type { Draft } from "../commands/draft";
import { invalidField, Refusal } from "../refusal";
import { standingOf } from "./standing";

/** Any version's id leads to the loan as last corrected. */
export function standingLoan(books: Books, id: Id, field?: string): Loan {
    const loan = books.loans.get(originOf(mustFind(books, "loan", id, field)));
    if (!loan || !isStanding(loan)) throw new Refusal("already_voided", { loanId: id });
    return loan;
}

export function standingRepaymentsOf(books: Books, loan: Loan): Repayment[] {
    return books
        .entriesOfLoan(originOf(loan))
        .filter((entry): entry is Repayment => entry.kind === "repayment" && isStanding(entry));
}

function checkParty(books: Books, loan: Loan, isSameBorrower: boolean): void {
    if (loan.direction === "received") {
        if (!loan.lenderName) throw invalidField("lenderName", "a received loan needs its lender");
        if (loan.memberId) throw invalidField("memberId", "a received loan has no borrower");
        return;
    }
    if (!loan.memberId) throw invalidField("memberId", "an issued loan needs its borrower");
    if (loan.lenderName) throw invalidField("lenderName", "an issued loan has no lender");
    const borrower = mustFind(books, "member", loan.memberId, "memberId");
    if (!borrower.active && !isSameBorrower) {
        throw new Refusal("member_inactive", { field: "memberId", memberId: borrower.id });
    }
}

export function checkLoan({ books }: Draft, loan: Loan, isSameBorrower: boolean): void {
    checkParty(books, loan, isSameBorrower);
    if (loan.opening && loan.opening.nextDueDate < loan.date) {
        throw new Refusal("before_start", { field: "opening.nextDueDate", date: loan.date });
    }
    for (const repayment of standingRepaymentsOf(books, loan)) {
        if (repayment.date < loan.date) throw new Refusal("before_start", { field: "startDate", date: loan.date });
        // Her savings cannot be left paying someone else's loan.
        if (repayment.memberId && repayment.memberId !== loan.memberId) throw new Refusal("has_repayments");
    }
}

/** The loan that the entry belongs to, which must have started by the entry's date. */
function startedLoan(books: Books, { loanId, date }: Repayment | InterestAdjustment): Loan {
    const loan = standingLoan(books, loanId);
    if (date < loan.date) throw new Refusal("before_start", { field: "date", date: loan.date, loanId });
    return loan;
}

export function checkRepayment({ books }: Draft, repayment: Repayment): void {
    const loan = startedLoan(books, repayment);
    if (repayment.method === "setOff" && repayment.memberId !== loan.memberId) {
        throw invalidField("loanId", "savings can be set only against the member's own loan");
    }
}

export function checkAdjustment({ books, today }: Draft, adjustment: InterestAdjustment): void {
    const { loanId, index, amount } = adjustment;
    const { schedule, status } = standingOf(books, startedLoan(books, adjustment), today);
    const instalment = schedule[index - 1];
    if (!instalment) throw invalidField("index", "the loan has no such instalment");
    if (amount < instalment.interestPaid) throw new Refusal("interest_already_paid", { loanId, field: "interest" });
    if (status === "closed") throw new Refusal("loan_closed", { loanId });
}
