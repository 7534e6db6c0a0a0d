import type { Id, IsoDate, IsoMonth, Member, Paise, SheetPayment } from "@shg/types";
import type { Books } from "../books/books";
import { meetingDateIn } from "../group/terms";
import { saversOf } from "../members/savers";
import { sumOf } from "../money/sum";
import { duesOf, paidFor, remainingFor } from "./dues";
import { type SavingSplit, splitSaving } from "./lump-sum";
import { type OpenPenalty, openPenaltiesOf, suggestedPenalty } from "./penalties";

export type PenaltyChoice = "received" | "waived";

/** What an officer has marked on one row and not saved yet. */
export interface RowDraft {
    /** A tick pays whatever remains of the month when the sheet is saved, so it cannot repeat another officer's entry. */
    saving?: "ticked" | Paise;
    payAhead?: boolean;
    penalties?: Partial<Record<IsoMonth, PenaltyChoice>>;
}

export type RowDrafts = Partial<Record<Id, RowDraft>>;

export interface SheetDay {
    month: IsoMonth;
    /** When the money moved. */
    date: IsoDate;
    today: IsoDate;
}

export interface RowPlan {
    split: SavingSplit;
    saving: Paise;
    penalty: Paise;
    total: Paise;
    payments: SheetPayment[];
}

/** A payment entered late but dated by the meeting day was on time. */
function isPaidInTime(books: Books, member: Member, month: IsoMonth, split: SavingSplit, date: IsoDate): boolean {
    const meetingDate = meetingDateIn(books.group, month);
    const part = split.months.find((candidate) => candidate.month === month);
    if (!part || date > meetingDate) return false;
    return part.amount + paidFor(books, member.id, month, "saving", meetingDate) >= duesOf(books.group, member)(month);
}

/** The suggestions that an officer can still confirm or waive, given what the row is about to pay. */
export function penaltiesToSettle(books: Books, member: Member, day: SheetDay, split: SavingSplit): OpenPenalty[] {
    return openPenaltiesOf(books, member, day.month, day.today).filter(
        ({ month }) => !isPaidInTime(books, member, month, split, day.date)
    );
}

export function planRow(books: Books, member: Member, day: SheetDay, draft: RowDraft = {}): RowPlan {
    const { month, date, today } = day;
    const saving = draft.saving === "ticked" ? remainingFor(books, member, month) : (draft.saving ?? 0);
    const split = splitSaving(books, member, { amount: saving, month, payAhead: draft.payAhead }, today);

    const byMonth = new Map<IsoMonth, SheetPayment>();
    const add = (covered: IsoMonth, fields: Partial<SheetPayment>) =>
        byMonth.set(covered, { memberId: member.id, month: covered, amount: 0, ...byMonth.get(covered), ...fields });
    for (const part of split.months) add(part.month, { amount: part.amount });
    if (split.extra > 0) add(month, { extra: split.extra });
    for (const [covered, choice] of Object.entries(draft.penalties ?? {})) {
        const amount = suggestedPenalty(books, member, covered, today);
        if (!choice || amount === 0 || isPaidInTime(books, member, covered, split, date)) continue;
        add(covered, choice === "received" ? { penalty: amount } : { waivePenalty: true });
    }

    const payments = [...byMonth.values()];
    const penalty = sumOf(payments, (payment) => payment.penalty ?? 0);
    return { split, saving, penalty, total: saving + penalty, payments };
}

export interface SheetPlan {
    /** The rows of `saveSheet`. Empty when there is nothing to save. */
    payments: SheetPayment[];
    payerCount: number;
    saving: Paise;
    penalty: Paise;
    /** The money that she should be holding. */
    total: Paise;
}

export function planSheet(books: Books, day: SheetDay, drafts: RowDrafts): SheetPlan {
    const plans = saversOf(books)
        .filter(({ id }) => drafts[id])
        .map((member) => planRow(books, member, day, drafts[member.id]));
    return {
        payments: plans.flatMap(({ payments }) => payments),
        payerCount: plans.filter(({ total }) => total > 0).length,
        saving: sumOf(plans, ({ saving }) => saving),
        penalty: sumOf(plans, ({ penalty }) => penalty),
        total: sumOf(plans, ({ total }) => total),
    };
}

export interface MonthProgress {
    due: Paise;
    paid: Paise;
    /** Members with a due for the month, and those of them who have paid it in full. */
    dueCount: number;
    paidCount: number;
    unpaidIds: Id[];
}

export function monthProgressOf(books: Books, month: IsoMonth): MonthProgress {
    const rows = saversOf(books)
        .map((member) => ({
            id: member.id,
            due: duesOf(books.group, member)(month),
            paid: paidFor(books, member.id, month),
        }))
        .filter(({ due }) => due > 0);
    const unpaidIds = rows.filter(({ due, paid }) => paid < due).map(({ id }) => id);
    return {
        due: sumOf(rows, ({ due }) => due),
        paid: sumOf(rows, ({ paid }) => paid),
        dueCount: rows.length,
        paidCount: rows.length - unpaidIds.length,
        unpaidIds,
    };
}
