import type { Id, Instalment, IsoDate, Loan, LoanFigures, Paise, Repayment } from "@shg/types";
import type { Books } from "../books/books";
import { isStanding, originOf } from "../books/entries";
import { daysBetween } from "../dates/days";
import { sumOf } from "../money/sum";
import { LoanAccount } from "./account";
import { type LoanReplay, replayLoan, type Split } from "./replay";
import { dueDateOf, type LoanTerms, type Row, unpaidOf, unpaidPrincipalOf } from "./schedule";

export interface LoanStanding extends LoanFigures {
    schedule: Instalment[];
}

function statusOf(row: Row, dueDate: IsoDate, today: IsoDate): Instalment["status"] {
    if (unpaidOf(row) === 0) return "paid";
    if (dueDate < today) return "overdue";
    return row.interestPaid + row.principalPaid > 0 ? "partial" : "due";
}

/** Uses the account up: it is carried forward to today and then past it. */
function standingFrom(terms: LoanTerms, account: LoanAccount, today: IsoDate): LoanStanding {
    const stillPayable = account.mostPayableBy({ date: today, method: "payment", closeEarly: false });
    const { outstanding, chargedRows } = account;
    // Months still to come on the actual balance are shown as they would be if she paid as scheduled.
    while (account.outstanding > 0 && account.chargedRows < terms.instalments) {
        account.chargeNextRow(sumOf(account.rows.slice(account.chargedRows), unpaidPrincipalOf));
    }
    const schedule = account.rows.map((row, position): Instalment => {
        const dueDate = dueDateOf(terms, position + 1);
        return {
            index: position + 1,
            dueDate,
            principalDue: row.principalDue,
            interestDue: row.interestDue,
            paid: row.interestPaid + row.principalPaid,
            principalPaid: row.principalPaid,
            interestPaid: row.interestPaid,
            status: statusOf(row, dueDate, today),
            change: row.change,
            projected: outstanding > 0 && position >= chargedRows ? true : undefined,
        };
    });
    const overdue = schedule.filter((row) => row.status === "overdue");
    const next = schedule.find((row) => row.status === "due" || row.status === "partial");
    return {
        status: outstanding === 0 ? "closed" : overdue.length > 0 ? "overdue" : "active",
        outstanding,
        stillPayable,
        overdueAmount: sumOf(overdue, unpaidOf),
        daysLate: overdue[0] ? daysBetween(overdue[0].dueDate, today) : 0,
        dueThisMonth: sumOf(schedule.slice(0, account.rowsUpToMonthOf(today)), unpaidOf),
        nextDue: next ? { date: next.dueDate, amount: unpaidOf(next) } : null,
        schedule,
    };
}

/** The schedule of a loan that is not saved yet. */
export function previewLoan(terms: LoanTerms, today: IsoDate): LoanStanding {
    return standingFrom(terms, new LoanAccount(terms, new Map()), today);
}

const VOIDED: LoanStanding = {
    status: "closed",
    outstanding: 0,
    stillPayable: 0,
    overdueAmount: 0,
    daysLate: 0,
    dueThisMonth: 0,
    nextDue: null,
    schedule: [],
};

/** A replay is replaced whenever its loan changes, so it is the key under which today's standing stays true. */
const standings = new WeakMap<LoanReplay, { today: IsoDate; standing: LoanStanding }>();

export function standingOf(books: Books, loan: Loan, today: IsoDate): LoanStanding {
    const replay = isStanding(loan) ? books.replayOf(originOf(loan)) : undefined;
    if (!replay) return VOIDED;
    const known = standings.get(replay);
    if (known?.today === today) return known.standing;
    // Only interest on the balance grows with time, so only it needs an account of its own to carry forward.
    const { account } =
        loan.interestBasis === "schedule" ? replay : replayLoan(loan, books.entriesOfLoan(originOf(loan)));
    const standing = standingFrom(loan, account, today);
    standings.set(replay, { today, standing });
    return standing;
}

/** The loan as the repayments up to the end of a day left it. */
export function accountOn(books: Books, loan: Loan, date: IsoDate): LoanAccount {
    const entries = books.entriesOfLoan(originOf(loan));
    return replayLoan(
        loan,
        entries.filter((entry) => entry.kind !== "repayment" || entry.date <= date)
    ).account;
}

/** What closes the loan early on that date. */
export function closingAmountOf(books: Books, loan: Loan, date: IsoDate): Paise {
    return accountOn(books, loan, date).closingAmountOn(date);
}

/** Principal only. Cheaper than `standingOf`. */
export function outstandingOf(books: Books, loan: Loan): Paise {
    return isStanding(loan) ? (books.replayOf(originOf(loan))?.account.outstanding ?? 0) : 0;
}

/** Zeros for a voided repayment. */
export function splitOf(books: Books, repayment: Repayment): Split {
    return books.replayOf(repayment.loanId)?.splits.get(repayment) ?? { interest: 0, principal: 0 };
}

export function openLoansOf(books: Books, memberId: Id): Loan[] {
    return books
        .entriesOfMember(memberId)
        .filter((entry): entry is Loan => entry.kind === "loan" && outstandingOf(books, entry) > 0);
}
