import type { Instalment, IsoDate, LoanFigures } from "@shg/types";
import { daysBetween } from "../dates/days";
import { sumOf } from "../money/sum";
import type { LoanAccount } from "./account";
import { dueDateOf, type LoanTerms, type Row, unpaidOf, unpaidPrincipalOf } from "./schedule";

/** A loan as it looks on one day. */
export interface Outlook {
    today: IsoDate;
    figures: LoanFigures;
    rows: Row[];
    /** From this position on, a row's interest is an estimate. */
    projectedFrom: number;
}

const isUnpaid = (row: Row) => unpaidOf(row) > 0;

/** Works out only the few due dates that it needs, since a list asks this of every open loan. */
export function outlookOf(terms: LoanTerms, replayed: LoanAccount, today: IsoDate): Outlook {
    // Only interest on the balance grows with time, so only it needs an account of its own to carry forward.
    const account = terms.interestBasis === "schedule" ? replayed : replayed.copy();
    const stillPayable = account.mostPayableBy({ date: today, method: "payment", closeEarly: false });
    const { rows, outstanding, chargedRows } = account;
    // Months still to come on the actual balance are shown as they would be if she paid as scheduled.
    let unpaidPrincipal = sumOf(rows.slice(chargedRows), unpaidPrincipalOf);
    for (const row of outstanding > 0 ? rows.slice(chargedRows) : []) {
        account.chargeNextRow(unpaidPrincipal);
        unpaidPrincipal -= unpaidPrincipalOf(row);
    }

    const upToThisMonth = account.rowsUpToMonthOf(today);
    const isThisMonthsAhead = upToThisMonth > 0 && dueDateOf(terms, upToThisMonth) >= today;
    const past = rows.slice(0, isThisMonthsAhead ? upToThisMonth - 1 : upToThisMonth);
    const firstLate = past.findIndex(isUnpaid);
    const next = rows.findIndex((row, position) => position >= past.length && isUnpaid(row));
    const nextRow = rows[next];
    const figures: LoanFigures = {
        status: outstanding === 0 ? "closed" : firstLate >= 0 ? "overdue" : "active",
        outstanding,
        stillPayable,
        overdueAmount: sumOf(past, unpaidOf),
        daysLate: firstLate >= 0 ? daysBetween(dueDateOf(terms, firstLate + 1), today) : 0,
        dueThisMonth: sumOf(rows.slice(0, upToThisMonth), unpaidOf),
        nextDue: nextRow ? { date: dueDateOf(terms, next + 1), amount: unpaidOf(nextRow) } : null,
    };
    return { today, figures, rows, projectedFrom: outstanding > 0 ? chargedRows : rows.length };
}

function statusOf(row: Row, dueDate: IsoDate, today: IsoDate): Instalment["status"] {
    if (!isUnpaid(row)) return "paid";
    if (dueDate < today) return "overdue";
    return row.interestPaid + row.principalPaid > 0 ? "partial" : "due";
}

export function instalmentsOf(terms: LoanTerms, { today, rows, projectedFrom }: Outlook): Instalment[] {
    return rows.map((row, position) => {
        const dueDate = dueDateOf(terms, position + 1);
        return {
            index: position + 1,
            dueDate,
            principalDue: row.principalDue,
            interestDue: row.interestDue,
            paid: row.interestPaid + row.principalPaid,
            principalPaid: row.principalPaid,
            interestPaid: row.interestPaid,
            writtenOff: row.writtenOff,
            status: statusOf(row, dueDate, today),
            change: row.change,
            projected: position >= projectedFrom ? true : undefined,
        };
    });
}
