import type { Id, Instalment, InterestAdjustment, IsoDate, Paise, Repayment } from "@shg/types";
import { monthNumber } from "../dates/months";
import { interestForMonth } from "../money/interest";
import { sumOf } from "../money/sum";
import {
    dueDateOf,
    type LoanTerms,
    type Row,
    scheduledRows,
    unpaidInterestOf,
    unpaidOf,
    unpaidPrincipalOf,
    unpaidRow,
} from "./schedule";

export type Payment = Pick<Repayment, "id" | "amount" | "date" | "method" | "closeEarly">;
type Cause = NonNullable<Instalment["change"]>["cause"];

function setInterest(row: Row, interest: Paise, cause: Cause, entryId: Id): void {
    row.change = { cause, earlierInterest: row.change?.earlierInterest ?? row.interestDue, entryId };
    row.interestDue = interest;
}

/** Each pays what it can of the amount and gives back the rest. */
function payInterest(row: Row, amount: Paise): Paise {
    const part = Math.min(amount, unpaidInterestOf(row));
    row.interestPaid += part;
    return amount - part;
}

function payPrincipal(row: Row, amount: Paise): Paise {
    const part = Math.min(amount, unpaidPrincipalOf(row));
    row.principalPaid += part;
    return amount - part;
}

const payInstalment = (row: Row, amount: Paise): Paise => payPrincipal(row, payInterest(row, amount));

/** Pays the rows in order until the amount runs out, and gives back what is left. */
function spread(amount: Paise, rows: readonly Row[], pay: typeof payInterest): Paise {
    return rows.reduce((rest, row) => (rest === 0 ? 0 : pay(row, rest)), amount);
}

/** A loan's instalments as its repayments fill them. Give it the repayments in date order. */
export class LoanAccount {
    readonly rows: Row[];
    outstanding: Paise;
    /** How many rows have their final interest: all on a fixed schedule, and the months so far on the balance. */
    chargedRows = 0;
    private firstDueMonth: number | undefined;
    private readonly terms: LoanTerms;
    private readonly adjustments: ReadonlyMap<number, InterestAdjustment>;

    constructor(terms: LoanTerms, adjustments: ReadonlyMap<number, InterestAdjustment>) {
        this.terms = terms;
        this.adjustments = adjustments;
        this.rows = scheduledRows(terms);
        this.outstanding = terms.amount;
        if (terms.interestBasis === "schedule") while (this.chargedRows < terms.instalments) this.chargeNextRow(0);
    }

    copy(): LoanAccount {
        const copy = new LoanAccount(this.terms, this.adjustments);
        this.rows.forEach((row, position) => (copy.rows[position] = { ...row }));
        copy.outstanding = this.outstanding;
        copy.chargedRows = this.chargedRows;
        return copy;
    }

    /** Adds a month's interest on `principal` to the next row, past the last instalment if need be. */
    chargeNextRow(principal: Paise): void {
        const row = (this.rows[this.chargedRows++] ??= unpaidRow(0, 0));
        row.interestDue += interestForMonth(principal, this.terms.annualRatePct);
        const adjustment = this.adjustments.get(this.chargedRows);
        if (adjustment && adjustment.amount !== row.interestDue)
            setInterest(row, adjustment.amount, "adjusted", adjustment.id);
    }

    /** How many instalments fall due up to the end of the date's month. */
    rowsUpToMonthOf(date: IsoDate): number {
        this.firstDueMonth ??= monthNumber(dueDateOf(this.terms, 1));
        return Math.max(0, monthNumber(date) - this.firstDueMonth + 1);
    }

    accrueTo(date: IsoDate): void {
        if (this.terms.interestBasis === "schedule") return;
        const rows = this.rowsUpToMonthOf(date);
        while (this.chargedRows < rows && this.outstanding > 0) this.chargeNextRow(this.outstanding);
    }

    /** The rows whose interest a closure must pay: up to the first one due on or after the date. */
    private runningRows(date: IsoDate): Row[] {
        if (this.terms.interestBasis === "balance") return this.rows;
        const count = Math.max(1, this.rowsUpToMonthOf(date));
        return this.rows.slice(0, dueDateOf(this.terms, count) < date ? count + 1 : count);
    }

    closingAmountOn(date: IsoDate): Paise {
        this.accrueTo(date);
        return this.outstanding + sumOf(this.runningRows(date), unpaidInterestOf);
    }

    mostPayableBy({ date, method, closeEarly }: Omit<Payment, "id" | "amount">): Paise {
        this.accrueTo(date);
        if (method === "writeOff") return this.outstanding;
        return method === "setOff" || closeEarly ? this.closingAmountOn(date) : sumOf(this.rows, unpaidOf);
    }

    /** Whatever its kind, a payment may be as much as the principal, and most are less. */
    isOverpaidBy(payment: Payment): boolean {
        this.accrueTo(payment.date);
        return payment.amount > this.outstanding && payment.amount > this.mostPayableBy(payment);
    }

    /** Takes an amount within `mostPayableBy`, and gives the part of it that was principal. */
    take(payment: Payment): Paise {
        const { amount, date, method, closeEarly } = payment;
        const before = this.outstanding;
        if (method === "writeOff") {
            this.writeOff(payment);
        } else if (
            method === "setOff" ||
            this.terms.interestBasis === "balance" ||
            (closeEarly && amount === this.closingAmountOn(date))
        ) {
            spread(spread(amount, this.runningRows(date), payInterest), this.rows, payPrincipal);
        } else {
            spread(amount, this.rows, payInstalment);
        }
        this.outstanding = this.rows.reduce((sum, row) => sum + unpaidPrincipalOf(row), 0);
        if (this.outstanding === 0) {
            const cause = method === "writeOff" ? "writtenOff" : "closedEarly";
            for (const row of this.rows)
                if (unpaidInterestOf(row) > 0) setInterest(row, row.interestPaid, cause, payment.id);
        }
        return before - this.outstanding;
    }

    private writeOff({ id, amount }: Payment): void {
        let rest = amount;
        for (const row of this.rows) {
            if (rest === 0) return;
            if (unpaidOf(row) === 0) continue;
            const left = payPrincipal(row, rest);
            if (left < rest) row.writtenOff = (row.writtenOff ?? 0) + rest - left;
            rest = left;
            // Marked even where there was no interest to drop, or the row would read as paid.
            if (unpaidPrincipalOf(row) === 0) setInterest(row, row.interestPaid, "writtenOff", id);
        }
    }
}
