import type { Id, IsoDate, Loan, Paise } from "@shg/types";
import { accountFromMode } from "../accounts/mode";
import type { Books } from "../books/books";
import { byDate, originOf, outOf } from "../books/entries";
import { mustFind } from "../books/lookup";
import type { Handlers } from "../commands/draft";
import { recordBatchEntry } from "../commands/record-entry";
import { standingLoan } from "../loans/checks";
import { paymentFacts, setOffFacts, writeOffFacts } from "../loans/commands";
import { accountOn, openLoansOf } from "../loans/standing";
import { invalidField, Refusal } from "../refusal";
import { changeMember } from "./change-member";

export interface LeavingPlan {
    savings: Paise;
    loans: {
        loan: Loan;
        /** What closes it on the day. */
        debt: Paise;
        setOff: Paise;
        /** What is left after the set-off: `repay` closes it, and so does `writeOff`, which is principal only. */
        repay: Paise;
        writeOff: Paise;
    }[];
    payout: Paise;
}

/** Her savings go against her loans, oldest first, and the rest is hers. */
export function planLeaving(books: Books, memberId: Id, date: IsoDate): LeavingPlan {
    const savings = books.timeline(memberId).lowestFrom(date).balance;
    let payout = savings;
    const loans = openLoansOf(books, memberId)
        .sort(byDate)
        .map((loan) => {
            const account = accountOn(books, loan, date);
            const debt = account.closingAmountOn(date);
            const setOff = Math.min(debt, payout);
            payout -= setOff;
            return { loan, debt, setOff, repay: debt - setOff, writeOff: Math.min(debt - setOff, account.outstanding) };
        });
    return { savings, loans, payout };
}

export const leaveGroup: Handlers["leaveGroup"] = (draft, body, { id: memberId }) => {
    const { books } = draft;
    const { date, note } = body;
    if (!mustFind(books, "member", memberId).active) throw new Refusal("member_inactive", { memberId });
    const account = accountFromMode(body);
    for (const { loanId, setOff, repay, writeOff } of body.settlements) {
        const loan = standingLoan(books, loanId, "settlements");
        const part = originOf(loan);
        if (loan.memberId !== memberId) throw invalidField("settlements", "not this member's loan");
        if (writeOff > 0 && !note) throw invalidField("note", "a write-off needs a reason");
        if (setOff > 0) recordBatchEntry(draft, `${part} setOff`, setOffFacts(loan, { amount: setOff, date, note }));
        if (repay > 0) {
            recordBatchEntry(draft, `${part} repay`, paymentFacts(loan, { amount: repay, date, note }, account, true));
        }
        if (writeOff > 0) {
            recordBatchEntry(draft, `${part} writeOff`, writeOffFacts(loan, { amount: writeOff, date, note }));
        }
        if (books.replayOf(part)?.overpaidBy) throw new Refusal("books_changed", { loanId });
    }
    if (body.payout > 0) {
        recordBatchEntry(draft, "payout", {
            kind: "payout",
            memberId,
            amount: body.payout,
            date,
            note,
            ...outOf(account),
        });
    }
    return changeMember(draft, memberId, { active: false, effectiveDate: date });
};
