import type { BalanceSheet, IncomeAndExpenses, Paise, ReceiptsAndPayments, StatementSection } from "@shg/types";
import type { Books } from "../books/books";
import { CASH } from "../books/entries";
import type { Head } from "../books/heads";
import { flowOf } from "../books/turnover";
import type { DateSpan } from "../history/figures";
import { sumOf } from "../money/sum";
import { type BalanceSection, formulasOf, valueOf } from "./formulas";
import { moneyHeads, moneyLinesOf } from "./money-lines";

/** A reader looks for these even when they are nothing. */
const SHOWN_AT_ZERO = new Set<Head>([CASH, "profit", "surplus"]);

function sectionFrom(amounts: [Head, Paise][]): StatementSection {
    const lines = amounts
        .filter(([head, amount]) => amount !== 0 || SHOWN_AT_ZERO.has(head))
        .map(([head, amount]) => ({ head, amount }));
    return { lines, total: sumOf(lines, ({ amount }) => amount) };
}

function sectionOf(books: Books, section: BalanceSection, span: DateSpan): StatementSection {
    return sectionFrom([...formulasOf(books, section, span)].map(([head, formula]) => [head, valueOf(books, formula)]));
}

/** Opening plus receipts equals payments plus closing. Transfers, set-offs and write-offs are in neither. */
export function receiptsAndPaymentsOf(books: Books, span: DateSpan): ReceiptsAndPayments {
    const moved = { in: new Map<Head, Paise>(), out: new Map<Head, Paise>() };
    for (const entry of books.entriesBetween(span.from, span.to)) {
        const sums = moved[flowOf(entry) ?? "in"];
        for (const { head, amount } of moneyLinesOf(books, entry)) sums.set(head, (sums.get(head) ?? 0) + amount);
    }
    return {
        opening: sectionOf(books, "opening", span),
        receipts: sectionFrom(moneyHeads.map((head) => [head, moved.in.get(head) ?? 0])),
        payments: sectionFrom(moneyHeads.map((head) => [head, moved.out.get(head) ?? 0])),
        closing: sectionOf(books, "closing", span),
    };
}

/** `surplus` leads from the profit kept before the period to the balance sheet's. */
export function incomeAndExpensesOf(books: Books, span: DateSpan): IncomeAndExpenses {
    const income = sectionOf(books, "income", span);
    const expenses = sectionOf(books, "expenses", span);
    return { income, expenses, profit: income.total - expenses.total, surplus: sectionOf(books, "surplus", span) };
}

/** At the end of the span's last day. */
export function balanceSheetOf(books: Books, span: DateSpan): BalanceSheet {
    return { assets: sectionOf(books, "assets", span), funds: sectionOf(books, "funds", span) };
}

export const statementKinds = ["receiptsAndPayments", "incomeAndExpenses", "balanceSheet"] as const;
export type StatementKind = (typeof statementKinds)[number];
export type SectionName = BalanceSection | "receipts" | "payments";

/** Any of the three as its sections in reading order, for a screen or a file to lay out. */
export function sectionsOf(books: Books, kind: StatementKind, span: DateSpan): [SectionName, StatementSection][] {
    if (kind === "balanceSheet") {
        const { assets, funds } = balanceSheetOf(books, span);
        return [
            ["assets", assets],
            ["funds", funds],
        ];
    }
    if (kind === "incomeAndExpenses") {
        const { income, expenses, surplus } = incomeAndExpensesOf(books, span);
        return [
            ["income", income],
            ["expenses", expenses],
            ["surplus", surplus],
        ];
    }
    const { opening, receipts, payments, closing } = receiptsAndPaymentsOf(books, span);
    return [
        ["opening", opening],
        ["receipts", receipts],
        ["payments", payments],
        ["closing", closing],
    ];
}
