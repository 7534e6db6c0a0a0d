import type { CommandBody } from "@shg/types";
import { rupees, TestGroup } from "../../testing";
import { splitOf } from "../standing";

/** A group with money to lend and one loan: ₹1,200 at 12% over 3 months from 10 January 2026, unless `terms` differ. */
export function lendingGroup(terms: Partial<CommandBody<"addLoan">> = {}, today = terms.startDate ?? "2026-01-10") {
    const group = new TestGroup({ openingCash: rupees(100_000) }, today);
    const memberId = group.addMember({ name: "Sunita", openingSavings: rupees(8000) });
    const party = terms.direction === "received" ? { memberId: null, lenderName: "Gram Sangh" } : {};
    const loanId = group.lend(memberId, { startDate: "2026-01-10", ...party, ...terms });
    return {
        group,
        memberId,
        loanId,
        onLoan: { id: loanId },
        loan: () => group.books.loans.get(loanId)!,
        standing: () => group.standing(group.books.loans.get(loanId)!.id),
        split: (id: string) => splitOf(group.books, group.books.find("repayment", id)!),
        /** Moves today to the date, and pays that many rupees. */
        payOn: (date: string, amount: number, closeEarly = false) => {
            if (date > group.today) group.today = date;
            return group.repay(loanId, rupees(amount), date, closeEarly);
        },
    };
}

export const cashPayment = (amount: number, date: string) => ({ amount: rupees(amount), date, mode: "cash" }) as const;
