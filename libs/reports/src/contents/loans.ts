import type { Books } from "@shg/core";
import { describeSetOffs, type Translate } from "@shg/translations";
import type { LoanDirection, LoanReportSide, LoansReport } from "@shg/types";
import type { Cell, Content, Table, TotalsGroup } from "../document";
import { dateColumn, moneyColumn, textColumn } from "./columns";

const FIELDS = ["opening", "lent", "principalRepaid", "writtenOff", "closing", "interest"] as const;

/** A loan from the paper books carries the books' first day, which is not when it was given. */
function dateCellOf(t: Translate, books: Books, { loanId, startDate }: LoanReportSide["rows"][number]): Cell {
    const loan = books.entries.get(loanId);
    return loan?.kind === "loan" && loan.opening ? t("reports.loans.broughtForward") : { date: startDate };
}

export function loansContent(t: Translate, books: Books, report: LoansReport): Content {
    const { issued, received, isEmpty } = report;
    const hasWriteOffs = issued.totals.writtenOff !== 0 || received.totals.writtenOff !== 0;
    const fields = FIELDS.filter((field) => field !== "writtenOff" || hasWriteOffs);
    const directions: LoanDirection[] = received.rows.length > 0 ? ["issued", "received"] : ["issued"];

    const totalsOf = (direction: LoanDirection): TotalsGroup => ({
        title: t(`reports.loans.${direction}`),
        totals: fields.map((field) => ({
            label: t(`reports.loans.${field}`),
            amount: report[direction].totals[field],
            isMain: field === "closing",
        })),
    });
    const tableOf = (direction: LoanDirection): Table => ({
        title: t(`reports.loans.${direction}`),
        columns: [
            textColumn(t(direction === "issued" ? "common.member" : "reports.loans.lender")),
            dateColumn(t("reports.loans.startDate")),
            ...fields.map((field) => moneyColumn(t(`reports.loans.${field}`))),
        ],
        rows: [
            ...report[direction].rows.map((row) => ({
                cells: [row.name, dateCellOf(t, books, row), ...fields.map((field) => row[field])],
            })),
            {
                cells: [t("common.total"), undefined, ...fields.map((field) => report[direction].totals[field])],
                style: "total",
            },
        ],
    });
    return {
        isEmpty,
        summary: directions.map(totalsOf),
        remark: describeSetOffs(t, books, report.period),
        // Listed in a month with no repayment too: that is when the group most needs to see who owes.
        tables: () => directions.filter((direction) => report[direction].rows.length > 0).map(tableOf),
    };
}
