import type { IsoDate } from "@shg/types";
import type { Books } from "../books/books";
import { byDate } from "../books/entries";
import { membersInOrder } from "../members/savers";
import { type OpenLoan, openLoansIn } from "./list";

/** Members' loans with an instalment due or overdue this month, in the order of the Savings sheet. */
export function loansToCollect(books: Books, today: IsoDate): OpenLoan[] {
    const places = new Map(membersInOrder(books).map(({ id }, place) => [id, place]));
    const placeOf = ({ loan }: OpenLoan) => places.get(loan.memberId ?? "") ?? 0;
    return openLoansIn(books, "issued", today)
        .filter(({ standing }) => standing.dueThisMonth > 0)
        .sort((first, second) => placeOf(first) - placeOf(second) || byDate(first.loan, second.loan));
}
