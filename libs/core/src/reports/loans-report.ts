import type { Loan, LoanDirection, LoanReportFigures, LoanReportSide, LoansReport } from "@shg/types";
import type { Books } from "../books/books";
import { byDate, originOf } from "../books/entries";
import type { Period } from "../dates/period";
import { sumOf } from "../money/sum";

/** Undefined for a loan that was voided, not yet given, or closed before the period. */
function figuresOf(books: Books, loan: Loan, { from, to }: Period): LoanReportFigures | undefined {
    const wasRunning = loan.date <= to && (books.loanClosedOn(originOf(loan)) ?? from) >= from;
    const replay = wasRunning ? books.replayOf(originOf(loan)) : undefined;
    if (!replay) return undefined;
    const lent = loan.date >= from && !loan.opening ? loan.amount : 0;
    const figures = { opening: loan.amount - lent, lent, principalRepaid: 0, writtenOff: 0, closing: 0, interest: 0 };
    for (const [{ date, method }, { principal, interest }] of replay.splits) {
        if (date > to) break;
        if (date < from) {
            figures.opening -= principal;
        } else if (method === "writeOff") {
            figures.writtenOff += principal;
        } else {
            figures.principalRepaid += principal;
            figures.interest += interest;
        }
    }
    figures.closing = figures.opening + lent - figures.principalRepaid - figures.writtenOff;
    return figures.opening + lent + figures.interest > 0 ? figures : undefined;
}

function sideOf(books: Books, direction: LoanDirection, period: Period): LoanReportSide {
    const found: { loan: Loan; figures: LoanReportFigures }[] = [];
    for (const loan of period.to < books.group.booksStartDate ? [] : books.loans.values()) {
        const figures = loan.direction === direction ? figuresOf(books, loan, period) : undefined;
        if (figures) found.push({ loan, figures });
    }
    const rows = found
        .sort((first, second) => byDate(first.loan, second.loan))
        .map(({ loan, figures }) => ({
            loanId: loan.id,
            name: (loan.memberId ? books.members.get(loan.memberId)?.name : loan.lenderName) ?? "",
            startDate: loan.date,
            ...figures,
        }));
    const total = (field: keyof LoanReportFigures) => sumOf(rows, (row) => row[field]);
    return {
        rows,
        totals: {
            opening: total("opening"),
            lent: total("lent"),
            principalRepaid: total("principalRepaid"),
            writtenOff: total("writtenOff"),
            closing: total("closing"),
            interest: total("interest"),
        },
    };
}

const hasMovement = ({ totals }: LoanReportSide) =>
    totals.lent + totals.principalRepaid + totals.writtenOff + totals.interest > 0;

/** Issued and received loans are never netted against each other. */
export function loansReportOf(books: Books, period: Period): LoansReport {
    const issued = sideOf(books, "issued", period);
    const received = sideOf(books, "received", period);
    return { type: "loans", period, isEmpty: !hasMovement(issued) && !hasMovement(received), issued, received };
}
