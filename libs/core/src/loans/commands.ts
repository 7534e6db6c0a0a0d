import type { AccountId, Loan, LoanDirection } from "@shg/types";
import { accountFromMode } from "../accounts/mode";
import { into, type Movement, NO_MOVEMENT, originOf, outOf } from "../books/entries";
import type { Facts, Handlers } from "../commands/draft";
import { recordBatchEntry, recordEntry } from "../commands/record-entry";
import { Refusal } from "../refusal";
import { standingLoan } from "./checks";
import { accountOn } from "./standing";

export const loanMovement = (direction: LoanDirection, account: AccountId): Movement =>
    direction === "issued" ? outOf(account) : into(account);

export const repaymentMovement = (direction: LoanDirection, account: AccountId): Movement =>
    direction === "issued" ? into(account) : outOf(account);

type Dated = { amount: number; date: string; note?: string };

function repaymentFacts(loan: Loan, { amount, date, note }: Dated) {
    return { kind: "repayment", loanId: originOf(loan), amount, date, note, closeEarly: false } as const;
}

export function paymentFacts(loan: Loan, dated: Dated, account: AccountId, closeEarly = false): Facts {
    return {
        ...repaymentFacts(loan, dated),
        method: "payment",
        closeEarly,
        ...repaymentMovement(loan.direction, account),
    };
}

export function setOffFacts(loan: Loan, dated: Dated): Facts {
    return { ...repaymentFacts(loan, dated), method: "setOff", memberId: loan.memberId ?? undefined, ...NO_MOVEMENT };
}

export function writeOffFacts(loan: Loan, dated: Dated): Facts {
    return { ...repaymentFacts(loan, dated), method: "writeOff", ...NO_MOVEMENT };
}

export const loanCommands = {
    addLoan: (draft, body) =>
        recordEntry(draft, {
            kind: "loan",
            direction: body.direction,
            memberId: body.memberId ?? null,
            lenderName: body.lenderName || null,
            amount: body.principal,
            date: body.startDate,
            annualRatePct: body.annualRatePct,
            instalments: body.instalments,
            interestBasis: body.interestBasis ?? "schedule",
            note: body.note,
            ...(body.opening
                ? { opening: body.opening, ...NO_MOVEMENT }
                : loanMovement(body.direction, accountFromMode(body))),
        }),

    addRepayment: (draft, body, { id }) =>
        recordEntry(draft, paymentFacts(standingLoan(draft.books, id), body, accountFromMode(body), body.closeEarly)),

    collectRepayments(draft, body) {
        for (const { loanId, amount } of body.rows) {
            const loan = standingLoan(draft.books, loanId, "rows");
            recordBatchEntry(draft, originOf(loan), paymentFacts(loan, { ...body, amount }, accountFromMode(body)));
        }
        return draft.newId;
    },

    setOffLoan: (draft, body, { id }) => recordEntry(draft, setOffFacts(standingLoan(draft.books, id), body)),

    writeOffLoan(draft, { date, reason, amount }, { id }) {
        const loan = standingLoan(draft.books, id);
        const { outstanding } = accountOn(draft.books, loan, date);
        if (outstanding === 0) throw new Refusal("loan_closed", { loanId: id });
        if (amount !== undefined && amount !== outstanding) throw new Refusal("books_changed", { loanId: id });
        return recordEntry(draft, writeOffFacts(loan, { amount: outstanding, date, note: reason }));
    },

    adjustInterest: (draft, { index, interest, date, reason }, { id }) =>
        recordEntry(draft, {
            kind: "interestAdjustment",
            loanId: originOf(standingLoan(draft.books, id)),
            index,
            amount: interest,
            date: date ?? draft.today,
            note: reason,
            ...NO_MOVEMENT,
        }),
} satisfies Partial<Handlers>;
