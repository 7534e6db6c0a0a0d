import type { IsoDate, IsoMonth, Paise, Register, RegisterCell, RegisterRow } from "@shg/types";
import type { Books } from "../books/books";
import { monthOf, monthsFromTo } from "../dates/months";
import type { Period } from "../dates/period";
import { membersInOrder } from "../members/savers";
import { sumOf } from "../money/sum";
import { duesOf, paidFor } from "./dues";

export function registerCellOf(month: IsoMonth, due: Paise, paid: Paise, today: IsoDate): RegisterCell {
    if (paid > 0) return { month, due, paid, status: paid >= due ? "paid" : "part" };
    return { month, due, paid, status: due > 0 && month <= monthOf(today) ? "unpaid" : "notDue" };
}

/** Monthly savings by the month that they cover, for everyone who owed or paid any in the period. */
export function registerOf(books: Books, period: Period, today: IsoDate): Register {
    const months = monthsFromTo(period.from, period.to);
    const rows = membersInOrder(books)
        .map((member): RegisterRow => {
            const dueIn = duesOf(books.group, member);
            const cells = months.map((month) =>
                registerCellOf(month, dueIn(month), paidFor(books, member.id, month), today)
            );
            return { memberId: member.id, name: member.name, cells, paid: sumOf(cells, ({ paid }) => paid) };
        })
        .filter(({ cells }) => cells.some(({ due, paid }) => due > 0 || paid > 0));
    return { months, rows, paid: sumOf(rows, ({ paid }) => paid) };
}
