import { accountOf, type LoanTerms, modeOfAccount } from "@shg/core";
import type { CommandBody, IsoDate, Loan } from "@shg/types";
import { changedFields } from "../../../forms/changed-fields";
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

/** Only what differs, so that another officer's correction of something else stands. */
export function changesTo(earlier: Loan, values: LoanValues, booksStartDate: IsoDate) {
    const { amount, date, ...terms } = termsOf(values, earlier.opening !== undefined, booksStartDate);
    const { memberId, lenderName, note } = values;
    const before = { ...earlier, memberId: earlier.memberId ?? "", lenderName: earlier.lenderName ?? "" };
    const changes = changedFields(
        { ...before, principal: earlier.amount },
        { ...terms, principal: amount, memberId, lenderName, note }
    );
    // A running loan's start is not asked for, and moves only with its opening figures.
    const hasNewStart = date !== earlier.date && (!earlier.opening || changes.opening !== undefined);
    const hasMoved = !earlier.opening && values.account !== accountOf(earlier);
    return {
        ...changes,
        ...(hasNewStart && { startDate: date }),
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
