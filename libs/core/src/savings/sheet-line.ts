import type { Member, Paise, RegisterCell, SheetRow } from "@shg/types";
import type { Books } from "../books/books";
import { sumOf } from "../money/sum";
import { remainingFor } from "./dues";
import { isPenaltyWaived, type OpenPenalty } from "./penalties";
import { registerCellOf } from "./register";
import { sheetRowOf } from "./sheet";
import { penaltiesToSettle, planRow, type RowDraft, type RowPlan, type SheetDay } from "./sheet-draft";

/** One member's row as an officer sees it: what the books hold, and what her marks would add. */
export interface SheetLine extends SheetRow {
    status: RegisterCell["status"];
    remaining: Paise;
    /** What clears this month and her arrears. */
    remainingWithArrears: Paise;
    plan: RowPlan;
    penalties: OpenPenalty[];
    /** Suggestions that she has neither confirmed nor waived on the sheet. */
    undecided: { thisMonth: Paise; earlier: Paise };
    /** Paid for this month already, or confirmed on the sheet. */
    penaltyTaken: Paise;
    hasWaiver: boolean;
}

export function sheetLineOf(books: Books, member: Member, day: SheetDay, draft: RowDraft = {}): SheetLine {
    const row = sheetRowOf(books, member, day.month, day.today);
    const remaining = remainingFor(books, member, day.month);
    const plan = planRow(books, member, day, draft);
    const penalties = penaltiesToSettle(books, member, day, plan.split);
    const undecided = penalties.filter(({ month }) => !draft.penalties?.[month]);
    return {
        ...row,
        status: registerCellOf(day.month, row.due, row.paid, day.today).status,
        remaining,
        remainingWithArrears: remaining + row.arrears,
        plan,
        penalties,
        undecided: {
            thisMonth: sumOf(undecided, ({ month, amount }) => (month === day.month ? amount : 0)),
            earlier: sumOf(undecided, ({ month, amount }) => (month === day.month ? 0 : amount)),
        },
        penaltyTaken: row.penaltyPaid + plan.penalty,
        hasWaiver: isPenaltyWaived(books, member, day.month) || plan.payments.some((each) => each.waivePenalty),
    };
}
