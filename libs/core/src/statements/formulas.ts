import type { IsoDate, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { expenseHeads, type Head, incomeHeads, PROFIT, SURPLUS, weighing } from "../books/heads";
import { accountBalancesOf } from "../history/account-list";
import { type DateSpan, dayBefore } from "../history/figures";
import { sumOf } from "../money/sum";

/** Receipts and payments are left out: they go by the way the money moved, which no balance keeps. */
export type BalanceSection = "opening" | "closing" | "income" | "expenses" | "surplus" | "assets" | "funds";

/** How a figure is made from the balances, so that it and the entries behind it come from one definition. */
export interface Formula {
    weights: ReadonlyMap<Head, number>;
    /** The figure is the change after this day; without one, it is the balance. */
    after?: IsoDate;
    upTo: IsoDate;
}

type Days = Omit<Formula, "weights">;

const line = (head: Head, days: Days, weights = weighing([head])): [Head, Formula] => [
    head,
    { weights: new Map(weights), ...days },
];
const lines = (heads: readonly Head[], days: Days) => heads.map((head) => line(head, days));

/** A section's lines in order, each under its head. */
export function formulasOf(books: Books, section: BalanceSection, span: DateSpan): Map<Head, Formula> {
    const before = { upTo: dayBefore(span) };
    const during = { after: before.upTo, upTo: span.to };
    const atEnd = { upTo: span.to };
    const accounts = () => accountBalancesOf(books).map(({ id }) => id);
    switch (section) {
        case "opening":
            return new Map(lines(accounts(), before));
        case "closing":
            return new Map(lines(accounts(), atEnd));
        case "income":
            return new Map(lines(incomeHeads, during));
        case "expenses":
            return new Map(lines(expenseHeads, during));
        case "surplus":
            return new Map([
                line("earlierSurplus", before, SURPLUS),
                line("profit", during, PROFIT),
                line("profitShared", during, weighing(["profitShared"], -1)),
            ]);
        case "assets":
            return new Map(lines([...accounts(), "loansIssued"], atEnd));
        case "funds":
            return new Map([...lines(["savings", "loansReceived", "grants"], atEnd), line("surplus", atEnd, SURPLUS)]);
    }
}

/** The formula of a section's total. */
export function totalFormulaOf(books: Books, section: BalanceSection, span: DateSpan): Formula {
    if (section === "surplus") return { weights: new Map(SURPLUS), upTo: span.to };
    const formulas = [...formulasOf(books, section, span).values()];
    return { upTo: span.to, ...formulas[0], weights: new Map(formulas.flatMap(({ weights }) => [...weights])) };
}

export function valueOf(books: Books, { weights, after, upTo }: Formula): Paise {
    return sumOf(weights, ([head, weight]) => {
        const timeline = books.timeline(head);
        return weight * (after === undefined ? timeline.atEndOf(upTo) : timeline.changeBetween(after, upTo));
    });
}
