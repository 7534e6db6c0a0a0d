import type { IsoDate, IsoMonth, SheetRow } from "@shg/types";
import type { Books } from "../books/books";
import { shiftMonth } from "../dates/months";
import { saversOf } from "../members/savers";
import { arrearsBefore, duesOf, paidFor } from "./dues";
import { suggestedPenalty } from "./penalties";

export function sheetRowsOf(books: Books, month: IsoMonth, today: IsoDate): SheetRow[] {
    // On a sheet far ahead, the months that have not come yet are not arrears.
    const nextMonth = shiftMonth(today, 1);
    return saversOf(books).map((member) => ({
        memberId: member.id,
        due: duesOf(books.group, member)(month),
        paid: paidFor(books, member.id, month),
        arrears: arrearsBefore(books, member, month < nextMonth ? month : nextMonth),
        penaltyPaid: paidFor(books, member.id, month, "penalty"),
        penaltySuggested: suggestedPenalty(books, member, month, today),
    }));
}
