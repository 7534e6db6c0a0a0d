import type { Id, IsoDate, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { monthOf, shiftMonth } from "../dates/months";
import { sumOf } from "../money/sum";
import { arrearsBefore } from "../savings/dues";
import { openPenaltiesOf } from "../savings/penalties";

/** What she is no longer asked for once she has left: unpaid savings and suggested penalties up to that month. */
export function unpaidOnLeavingOf(
    books: Books,
    memberId: Id,
    date: IsoDate,
    today: IsoDate
): Record<"savings" | "penalties", Paise> {
    const member = books.members.get(memberId);
    if (!member) return { savings: 0, penalties: 0 };
    return {
        savings: arrearsBefore(books, member, shiftMonth(date, 1)),
        penalties: sumOf(openPenaltiesOf(books, member, monthOf(date), today), ({ amount }) => amount),
    };
}
