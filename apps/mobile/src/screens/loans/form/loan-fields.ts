import {
    accountOf,
    amountAsTyped,
    type Books,
    CASH,
    firstMeetingDateOf,
    lastLoanOf,
    monthlyRateOf,
    usualAccountOf,
} from "@shg/core";
import { interestBasisSchema, type IsoDate, limits, type Loan, type LoanDirection } from "@shg/types";
import type { Control } from "react-hook-form";
import * as z from "zod";
import { amountOrBlank, typed } from "../../../forms/typed";

export interface LoanKind {
    direction: LoanDirection;
    /** It was running when the books started. */
    isOpening: boolean;
    /** The loan being corrected. */
    earlier: Loan | undefined;
}

/** All that the schedule depends on, so the preview needs no more than these. */
export function termsSchemaOf(isOpening: boolean) {
    return z.object({
        principal: typed.amount(),
        monthlyRate: typed.rate(),
        annualRatePct: typed.rate(),
        instalments: typed.count(1, limits.instalments),
        startDate: isOpening ? z.string() : typed.date(),
        nextDueDate: isOpening ? typed.date() : z.string(),
        unpaidInterest: typed.amountOrZero(),
        interestBasis: interestBasisSchema,
    });
}

/** A field that this kind of loan does not show takes anything. */
export function loanSchemaOf({ direction, isOpening, earlier }: LoanKind) {
    return z.object({
        memberId: direction === "issued" ? typed.chosen() : z.string(),
        lenderName: direction === "received" ? typed.name() : z.string(),
        ...termsSchemaOf(isOpening).shape,
        account: typed.chosen(),
        note: typed.note(),
        reason: earlier ? typed.reason() : z.string(),
    });
}

type TypedLoan = z.input<ReturnType<typeof loanSchemaOf>>;
export type LoanValues = z.output<ReturnType<typeof loanSchemaOf>>;
export type TermsValues = z.output<ReturnType<typeof termsSchemaOf>>;
export type LoanControl = Control<TypedLoan, unknown, LoanValues>;

function typedTermsOf(loan: Loan | undefined) {
    return {
        monthlyRate: loan ? String(monthlyRateOf(loan.annualRatePct)) : "",
        annualRatePct: String(loan?.annualRatePct ?? ""),
        instalments: String(loan?.instalments ?? ""),
        interestBasis: loan?.interestBasis ?? "schedule",
    };
}

/** A correction starts from the loan as it is, and a new loan from the group's last terms. */
export function loanDefaultsOf(books: Books, { direction, isOpening, earlier }: LoanKind, today: IsoDate): TypedLoan {
    if (earlier) {
        return {
            ...typedTermsOf(earlier),
            memberId: earlier.memberId ?? "",
            lenderName: earlier.lenderName ?? "",
            principal: amountAsTyped(earlier.amount),
            startDate: earlier.date,
            nextDueDate: earlier.opening?.nextDueDate ?? "",
            unpaidInterest: amountOrBlank(earlier.opening?.unpaidInterest),
            account: accountOf(earlier) ?? CASH,
            note: earlier.note,
            reason: "",
        };
    }
    const last = lastLoanOf(books, direction);
    return {
        ...typedTermsOf(last),
        // What was left of one running loan says nothing of another's length.
        ...((isOpening || last?.opening) && { instalments: "" }),
        memberId: "",
        lenderName: "",
        principal: "",
        startDate: today,
        // Members repay at the meeting. A lender has a day of its own.
        nextDueDate: isOpening && direction === "issued" ? firstMeetingDateOf(books.group) : "",
        unpaidInterest: "",
        account: usualAccountOf(books, direction, last),
        note: "",
        reason: "",
    };
}
