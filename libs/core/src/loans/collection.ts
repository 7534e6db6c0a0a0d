import type { Id, IsoDate, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { byDate, originOf } from "../books/entries";
import { parseAmount } from "../input/numbers";
import type { InputProblem } from "../input/parsed";
import { membersInOrder } from "../members/savers";
import { sumOf } from "../money/sum";
import { type OpenLoan, openLoansIn } from "./list";

/** Members' loans with an instalment due or overdue this month, in the order of the Savings sheet. */
export function loansToCollect(books: Books, today: IsoDate): OpenLoan[] {
    const places = new Map(membersInOrder(books).map(({ id }, place) => [id, place]));
    const placeOf = ({ loan }: OpenLoan) => places.get(loan.memberId ?? "") ?? 0;
    return openLoansIn(books, "issued", today)
        .filter(({ standing }) => standing.dueThisMonth > 0)
        .sort((first, second) => placeOf(first) - placeOf(second) || byDate(first.loan, second.loan));
}

export interface TypedCollection {
    rows: { loanId: Id; amount: Paise }[];
    total: Paise;
    /** By loan: the amounts that cannot be read. */
    problems: Map<Id, InputProblem>;
}

/** Reads the amounts typed against each loan's origin id. One that is no longer due, blank or zero is passed over. */
export function readCollection(due: readonly OpenLoan[], typed: Partial<Record<Id, string>>): TypedCollection {
    const rows: TypedCollection["rows"] = [];
    const problems = new Map<Id, InputProblem>();
    for (const { loan } of due) {
        const loanId = originOf(loan);
        const text = typed[loanId]?.trim();
        if (!text) continue;
        const amount = parseAmount(text);
        if (!amount.ok) problems.set(loanId, amount.problem);
        else if (amount.value > 0) rows.push({ loanId, amount: amount.value });
    }
    return { rows, total: sumOf(rows, ({ amount }) => amount), problems };
}
