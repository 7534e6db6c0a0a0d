import type { IsoDate, IsoMonth, Member, SheetPayment, SheetRow } from "@shg/types";
import type { Books } from "../books/books";
import { saversOf } from "../members/savers";
import { arrearsBefore, arrearsEndOn, duesOf, paidFor } from "./dues";
import { suggestedPenalty } from "./penalties";

export function recordsSomething(row: Pick<SheetPayment, "amount" | "extra" | "penalty" | "waivePenalty">): boolean {
    return Boolean(row.amount || row.extra || row.penalty || row.waivePenalty);
}

export function sheetRowOf(books: Books, member: Member, month: IsoMonth, today: IsoDate): SheetRow {
    return {
        memberId: member.id,
        due: duesOf(books.group, member)(month),
        paid: paidFor(books, member.id, month),
        arrears: arrearsBefore(books, member, arrearsEndOn(month, today)),
        penaltyPaid: paidFor(books, member.id, month, "penalty"),
        penaltySuggested: suggestedPenalty(books, member, month, today),
    };
}

export function sheetRowsOf(books: Books, month: IsoMonth, today: IsoDate): SheetRow[] {
    return saversOf(books).map((member) => sheetRowOf(books, member, month, today));
}
