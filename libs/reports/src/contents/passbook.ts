import { type Books, mustFind, passbookPagesOf, type Period, type PrintedLine } from "@shg/core";
import { describeEntry, type Translate } from "@shg/translations";
import type { Id } from "@shg/types";
import type { Content, Row, Table } from "../document";
import { dateColumn, moneyColumn, textColumn } from "./columns";
import { particularsOf } from "./particulars";

export function passbookContent(t: Translate, books: Books, memberId: Id, period: Period): Content {
    const { opening, lines, closing, interestPaid } = passbookPagesOf(books, memberId, period);
    const ifInterest = <Part>(part: Part) => (interestPaid > 0 ? [part] : []);
    const rowOf = ({ entry, interest, savings, loan }: PrintedLine): Row => {
        const words = [{ date: entry.date }, particularsOf(t, describeEntry(t, books, entry).what, entry)];
        return entry.void
            ? { cells: words, style: "voided" }
            : { cells: [...words, entry.amount || undefined, ...ifInterest(interest || undefined), savings, loan] };
    };
    const balanceRow = (label: string, { savings, loan }: typeof opening): Row => ({
        cells: [undefined, label, undefined, ...ifInterest(undefined), savings, loan],
        style: "total",
    });
    const table = (): Table => ({
        columns: [
            dateColumn(t("common.date")),
            textColumn(t("reports.particulars")),
            moneyColumn(t("common.amount")),
            ...ifInterest(moneyColumn(t("reports.passbook.interest"))),
            moneyColumn(t("reports.passbook.savings")),
            moneyColumn(t("reports.passbook.loan")),
        ],
        rows: [
            balanceRow(t("reports.opening"), opening),
            ...lines.map(rowOf),
            balanceRow(t("reports.closing"), closing),
        ],
    });
    const totals = [
        { label: t("reports.savings.opening"), amount: opening.savings },
        { label: t("reports.savings.closing"), amount: closing.savings, isMain: true },
        { label: t("reports.passbook.loanAtStart"), amount: opening.loan },
        { label: t("reports.passbook.loanAtEnd"), amount: closing.loan, isMain: true },
        ...ifInterest({ label: t("reports.loans.interest"), amount: interestPaid }),
    ];
    return {
        about: mustFind(books, "member", memberId).name,
        isEmpty: lines.length === 0,
        summary: [{ totals }],
        tables: () => (lines.length === 0 ? [] : [table()]),
    };
}
