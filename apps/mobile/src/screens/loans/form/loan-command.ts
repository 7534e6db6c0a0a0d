import { accountOf, type LoanTerms, modeOfAccount } from "@shg/core";
import type { CommandBody, IsoDate, Loan } from "@shg/types";
import type { Draft } from "../../../forms/draft";
import type { LoanKind, LoanValues, TermsValues } from "./loan-fields";

export function termsOf(values: TermsValues, isOpening: boolean, booksStartDate: IsoDate): LoanTerms {
    const { principal: amount, annualRatePct, instalments, interestBasis, nextDueDate, unpaidInterest } = values;
    const terms = { amount, annualRatePct, instalments, interestBasis };
    if (!isOpening) return { ...terms, date: values.startDate };
    // A running loan is not asked for its start, which only has to come no later than the books or its instalments.
    const date = nextDueDate < booksStartDate ? nextDueDate : booksStartDate;
    return { ...terms, date, opening: { nextDueDate, unpaidInterest } };
}

function ifChanged<Value>(value: Value, earlier: Value): Value | undefined {
    return JSON.stringify(value) === JSON.stringify(earlier) ? undefined : value;
}

/** Only what differs, so that another officer's correction of something else stands. */
export function changesTo(earlier: Loan, values: LoanValues, booksStartDate: IsoDate) {
    const terms = termsOf(values, earlier.opening !== undefined, booksStartDate);
    const opening = ifChanged(terms.opening, earlier.opening);
    const hasMoved = !earlier.opening && values.account !== accountOf(earlier);
    return {
        memberId: ifChanged(values.memberId, earlier.memberId ?? ""),
        lenderName: ifChanged(values.lenderName, earlier.lenderName ?? ""),
        principal: ifChanged(terms.amount, earlier.amount),
        annualRatePct: ifChanged(terms.annualRatePct, earlier.annualRatePct),
        instalments: ifChanged(terms.instalments, earlier.instalments),
        interestBasis: ifChanged(terms.interestBasis, earlier.interestBasis),
        startDate: earlier.opening && !opening ? undefined : ifChanged(terms.date, earlier.date),
        opening,
        note: ifChanged(values.note, earlier.note),
        ...(hasMoved && modeOfAccount(values.account)),
    } satisfies Partial<CommandBody<"correctLoan">>;
}

export function loanCommandOf(values: LoanValues, kind: LoanKind, booksStartDate: IsoDate): Draft {
    const { direction, isOpening, earlier } = kind;
    if (earlier) {
        const body = { ...changesTo(earlier, values, booksStartDate), reason: values.reason };
        return { name: "correctLoan", params: { id: earlier.id }, body };
    }
    const { amount: principal, date: startDate, ...terms } = termsOf(values, isOpening, booksStartDate);
    const party = direction === "issued" ? { memberId: values.memberId } : { lenderName: values.lenderName };
    const account = isOpening ? {} : modeOfAccount(values.account);
    return {
        name: "addLoan",
        params: {},
        body: { direction, ...party, principal, startDate, ...terms, ...account, note: values.note },
    };
}
