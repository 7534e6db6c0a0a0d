import type { Instalment, IsoDate, Loan, Paise } from "@shg/types";
import { addMonths } from "../dates/months";
import { interestForMonth } from "../money/interest";

export type LoanTerms = Pick<Loan, "amount" | "date" | "annualRatePct" | "instalments" | "interestBasis" | "opening">;

export type Row = Pick<
    Instalment,
    "principalDue" | "interestDue" | "principalPaid" | "interestPaid" | "writtenOff" | "change"
>;

/** Counted from the start each time, so that a loan of 31 January is due on 28 February and then on 31 March. */
export function dueDateOf(terms: LoanTerms, index: number): IsoDate {
    return terms.opening ? addMonths(terms.opening.nextDueDate, index - 1) : addMonths(terms.date, index);
}

export function unpaidRow(principalDue: Paise, interestDue: Paise): Row {
    return { principalDue, interestDue, principalPaid: 0, interestPaid: 0, writtenOff: undefined, change: undefined };
}

/** On the actual balance, the rows start without interest and gain it month by month. */
export function scheduledRows(terms: LoanTerms): Row[] {
    const part = Math.floor(terms.amount / terms.instalments);
    const rows: Row[] = [];
    for (let position = 0; position < terms.instalments; position++) {
        const outstanding = terms.amount - part * position;
        const interest = terms.interestBasis === "schedule" ? interestForMonth(outstanding, terms.annualRatePct) : 0;
        const broughtForward = position === 0 ? (terms.opening?.unpaidInterest ?? 0) : 0;
        rows.push(unpaidRow(position === terms.instalments - 1 ? outstanding : part, interest + broughtForward));
    }
    return rows;
}

export const unpaidInterestOf = (row: Row): Paise => row.interestDue - row.interestPaid;
export const unpaidPrincipalOf = (row: Row): Paise => row.principalDue - row.principalPaid;
export const unpaidOf = (row: Row): Paise => unpaidInterestOf(row) + unpaidPrincipalOf(row);
export const reallyPaidOf = (row: Row): Paise => row.interestPaid + row.principalPaid - (row.writtenOff ?? 0);
