import type { Id, Instalment, IsoDate, Loan, LoanFigures, Paise, Repayment } from "@shg/types";
import type { Books } from "../books/books";
import { isStanding, originOf } from "../books/entries";
import { LoanAccount } from "./account";
import { instalmentsOf, type Outlook, outlookOf } from "./outlook";
import { type LoanReplay, replayLoan, type Split } from "./replay";
import type { LoanTerms } from "./schedule";

export interface LoanStanding extends LoanFigures {
    schedule: Instalment[];
}

const standingFrom = (terms: LoanTerms, outlook: Outlook): LoanStanding => ({
    ...outlook.figures,
    schedule: instalmentsOf(terms, outlook),
});

/** The schedule of a loan that is not saved yet. */
export function previewLoan(terms: LoanTerms, today: IsoDate): LoanStanding {
    return standingFrom(terms, outlookOf(terms, new LoanAccount(terms, new Map()), today));
}

const VOIDED: LoanFigures = {
    status: "closed",
    outstanding: 0,
    stillPayable: 0,
    overdueAmount: 0,
    daysLate: 0,
    dueThisMonth: 0,
    nextDue: null,
};

/** A replay is replaced whenever its loan changes, so it is the key under which today's outlook stays true. */
const outlooks = new WeakMap<LoanReplay, Outlook>();

function knownOutlookOf(books: Books, loan: Loan, today: IsoDate): Outlook | undefined {
    const replay = isStanding(loan) ? books.replayOf(originOf(loan)) : undefined;
    if (!replay) return undefined;
    if (outlooks.get(replay)?.today !== today) outlooks.set(replay, outlookOf(loan, replay.account, today));
    return outlooks.get(replay);
}

/** `standingOf` without the schedule, for going through many loans. */
export function loanFiguresOf(books: Books, loan: Loan, today: IsoDate): LoanFigures {
    return knownOutlookOf(books, loan, today)?.figures ?? VOIDED;
}

export function standingOf(books: Books, loan: Loan, today: IsoDate): LoanStanding {
    const outlook = knownOutlookOf(books, loan, today);
    return outlook ? standingFrom(loan, outlook) : { ...VOIDED, schedule: [] };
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
    if (!isStanding(loan) || books.loanClosedOn(originOf(loan))) return 0;
    return books.replayOf(originOf(loan))?.account.outstanding ?? 0;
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
