import type { InterestAdjustment, IsoDate, Loan, Paise, Repayment } from "@shg/types";
import { byCreation, compareText, isStanding } from "../books/entries";
import { LoanAccount } from "./account";

export interface Split {
    interest: Paise;
    principal: Paise;
}

export interface LoanReplay {
    loan: Loan;
    account: LoanAccount;
    /** The standing repayments, in the order in which they count. */
    splits: Map<Repayment, Split>;
    /** The day of the repayment that left nothing outstanding. */
    closedOn?: IsoDate;
    /** The first repayment that is more than the loan needs. The replay stops there. */
    overpaidBy?: Repayment;
}

/** Within a day, whatever ends the loan comes last, whichever reached the books first. */
function rankOf({ method, closeEarly }: Repayment): number {
    if (method === "writeOff") return 3;
    return closeEarly ? 2 : method === "setOff" ? 1 : 0;
}

function inRepaymentOrder(first: Repayment, second: Repayment): number {
    return compareText(first.date, second.date) || rankOf(first) - rankOf(second) || byCreation(first, second);
}

/** Allocation is derived afresh from the standing entries, so a void or a back-dated repayment needs no repair. */
export function replayLoan(loan: Loan, entries: readonly (Repayment | InterestAdjustment)[]): LoanReplay {
    const repayments: Repayment[] = [];
    const adjustments = new Map<number, InterestAdjustment>();
    for (const entry of entries) {
        if (!isStanding(entry)) continue;
        if (entry.kind === "repayment") {
            repayments.push(entry);
        } else {
            const rival = adjustments.get(entry.index);
            if (!rival || byCreation(rival, entry) < 0) adjustments.set(entry.index, entry);
        }
    }
    const account = new LoanAccount(loan, adjustments);
    const replay: LoanReplay = { loan, account, splits: new Map(), closedOn: undefined };
    for (const repayment of repayments.sort(inRepaymentOrder)) {
        if (account.isOverpaidBy(repayment)) return { ...replay, overpaidBy: repayment };
        const principal = account.take(repayment);
        replay.splits.set(repayment, { interest: repayment.amount - principal, principal });
        if (account.outstanding === 0) replay.closedOn = repayment.date;
    }
    return replay;
}
