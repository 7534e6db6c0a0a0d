import type { Entry, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { byCreation } from "../books/entries";
import type { Head } from "../books/heads";
import { postingsOf } from "../books/lookup";
import { OPENING_DAY } from "../books/timeline";
import { addDays } from "../dates/days";
import { flowOf } from "../books/turnover";
import type { DateSpan } from "../history/figures";
import { sumOf } from "../money/sum";
import { type BalanceSection, formulasOf, totalFormulaOf, valueOf } from "./formulas";
import { moneyLinesOf } from "./money-lines";
import { receiptsAndPaymentsOf, type SectionName } from "./statements";

/** One line of a statement or, without `head`, its section's total. */
export interface Figure {
    section: SectionName;
    head?: Head;
}

export interface EntriesBehind {
    total: Paise;
    /** The part that is opening figures and no entry. */
    atStart: Paise;
    /** The newest first, each with its part in the figure: only the interest of a repayment, for instance. */
    parts: { entry: Entry; amount: Paise }[];
    hasMore: boolean;
}

interface Source extends Pick<EntriesBehind, "total" | "atStart">, DateSpan {
    partOf: (entry: Entry) => Paise;
}

function moneySource(books: Books, section: "receipts" | "payments", head: Head | undefined, span: DateSpan): Source {
    const flow = section === "receipts" ? "in" : "out";
    const counted = (line: { head: Head; amount: Paise }) => ((head ?? line.head) === line.head ? line.amount : 0);
    return {
        ...span,
        total: sumOf(receiptsAndPaymentsOf(books, span)[section].lines, counted),
        atStart: 0,
        partOf: (entry) => (flowOf(entry) === flow ? sumOf(moneyLinesOf(books, entry), counted) : 0),
    };
}

function balanceSource(books: Books, section: BalanceSection, head: Head | undefined, span: DateSpan): Source {
    const formula =
        head === undefined ? totalFormulaOf(books, section, span) : formulasOf(books, section, span).get(head);
    const { weights = new Map<Head, number>(), after, upTo = span.to } = formula ?? {};
    return {
        from: after === undefined || after === OPENING_DAY ? OPENING_DAY : addDays(after, 1),
        to: upTo,
        total: valueOf(books, { weights, after, upTo }),
        atStart: valueOf(books, { weights, after, upTo: OPENING_DAY }),
        partOf: (entry) =>
            sumOf(postingsOf(books, entry), (posting) =>
                posting.date === OPENING_DAY ? 0 : posting.amount * (weights.get(posting.head) ?? 0)
            ),
    };
}

/** Whole days, until there are `wanted` entries. All of them and `atStart` add up to the figure. */
export function entriesBehind(books: Books, figure: Figure, span: DateSpan, wanted = Infinity): EntriesBehind {
    const { section, head } = figure;
    const { from, to, total, atStart, partOf } =
        section === "receipts" || section === "payments"
            ? moneySource(books, section, head, span)
            : balanceSource(books, section, head, span);
    const parts: EntriesBehind["parts"] = [];
    for (const day of books.daysWithEntries(from, to).reverse()) {
        const found = books
            .entriesOn(day)
            .map((entry) => ({ entry, amount: partOf(entry) }))
            .filter(({ amount }) => amount !== 0);
        if (found.length > 0 && parts.length >= wanted) return { total, atStart, parts, hasMore: true };
        for (const part of found.sort((one, other) => byCreation(other.entry, one.entry))) parts.push(part);
    }
    return { total, atStart, parts, hasMore: false };
}
