import type { Id, IsoDate, Loan, LoanFigures, Paise, Repayment } from "@shg/types";
import type { Books } from "../books/books";
import { byDate, originOf } from "../books/entries";
import { monthOf } from "../dates/months";
import { parseAmount } from "../input/numbers";
import type { InputProblem } from "../input/parsed";
import { membersInOrder } from "../members/savers";
import { sumOf } from "../money/sum";
import { standingRepaymentsOf } from "./checks";
import { type OpenLoan, openLoansIn } from "./list";
import { outlookOf } from "./outlook";
import { asMuchAsFits } from "./repayment-preview";
import { accountOn } from "./standing";

export interface LoanToCollect extends OpenLoan {
    /** Dated later in the same month, so it may be the very instalment that is about to be entered. */
    repaidLater?: Repayment;
}

function figuresBeforeLaterRepayments(books: Books, loan: Loan, date: IsoDate): LoanFigures {
    const { figures } = outlookOf(loan, accountOn(books, loan, date), date);
    const dueThisMonth = asMuchAsFits(books, loan, figures.dueThisMonth, date);
    return { ...figures, dueThisMonth, overdueAmount: Math.min(figures.overdueAmount, dueThisMonth) };
}

function asItStoodOn(books: Books, open: OpenLoan, date: IsoDate): LoanToCollect {
    const { loan } = open;
    const later = standingRepaymentsOf(books, loan).filter((repayment) => repayment.date > date);
    if (later.length === 0) return open;
    return {
        loan,
        standing: figuresBeforeLaterRepayments(books, loan, date),
        repaidLater: later.find((repayment) => monthOf(repayment.date) === monthOf(date)),
    };
}

/** Members' loans that, on the date, had an instalment due by that month's end. In the order of the Savings sheet. */
export function loansToCollect(books: Books, date: IsoDate): LoanToCollect[] {
    const places = new Map(membersInOrder(books).map(({ id }, place) => [id, place]));
    const placeOf = ({ loan }: OpenLoan) => places.get(loan.memberId ?? "") ?? 0;
    return openLoansIn(books, "issued", date)
        .filter(({ loan }) => loan.date <= date)
        .map((open) => asItStoodOn(books, open, date))
        .filter(({ standing }) => standing.dueThisMonth > 0)
        .sort((first, second) => placeOf(first) - placeOf(second) || byDate(first.loan, second.loan));
}

/** An amount as typed, or `true` for a tick, which pays whatever is due on the collection's date. */
export type CollectionMark = string | true;
export type CollectionMarks = Partial<Record<Id, CollectionMark>>;

export interface TypedCollection {
    rows: { loanId: Id; amount: Paise }[];
    total: Paise;
    /** By loan: the amounts that cannot be read. */
    problems: Map<Id, InputProblem>;
}

/** Reads the marks against each loan's origin id. One that is no longer due, blank or zero is passed over. */
export function readCollection(due: readonly OpenLoan[], marks: CollectionMarks): TypedCollection {
    const rows: TypedCollection["rows"] = [];
    const problems = new Map<Id, InputProblem>();
    for (const { loan, standing } of due) {
        const loanId = originOf(loan);
        const mark = marks[loanId];
        if (mark === true) rows.push({ loanId, amount: standing.dueThisMonth });
        if (mark === true || !mark?.trim()) continue;
        const amount = parseAmount(mark);
        if (!amount.ok) problems.set(loanId, amount.problem);
        else if (amount.value > 0) rows.push({ loanId, amount: amount.value });
    }
    return { rows, total: sumOf(rows, ({ amount }) => amount), problems };
}
