import { type Books, instalmentsOf, originOf, outlookOf, replayLoan } from "@shg/core";
import type { Instalment, IsoDate, Loan } from "@shg/types";

/**
 * The books count what is written off as paid, and mark every instalment that lost interest by it. Here `paid` is what
 * was really paid, and the mark stays only where principal was written off.
 */
export function scheduleAsPaid(books: Books, loan: Loan, schedule: Instalment[], today: IsoDate): Instalment[] {
    if (!schedule.some(({ change }) => change?.cause === "writtenOff")) return schedule;
    const rest = books
        .entriesOfLoan(originOf(loan))
        .filter((entry) => entry.kind !== "repayment" || entry.method !== "writeOff");
    const without = instalmentsOf(loan, outlookOf(loan, replayLoan(loan, rest).account, today));
    return schedule.map((row, position) => {
        const { paid, principalPaid, change } = without[position] ?? row;
        return { ...row, paid, change: principalPaid < row.principalDue ? row.change : change };
    });
}
