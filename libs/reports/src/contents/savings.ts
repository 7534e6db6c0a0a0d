import type { Translate } from "@shg/translations";
import type { SavingsFigures, SavingsReport } from "@shg/types";
import type { Content, Table } from "../document";
import { moneyColumn, textColumn } from "./columns";

const FIELDS = ["opening", "monthly", "extra", "profitCredited", "paidOut", "closing", "penalties"] as const;
const RARE = new Set<keyof SavingsFigures>(["extra", "profitCredited", "paidOut"]);

export function savingsContent(t: Translate, { rows, totals, isEmpty }: SavingsReport): Content {
    const fields = FIELDS.filter((field) => !RARE.has(field) || totals[field] !== 0);
    const cellsOf = (name: string, figures: SavingsFigures) => [name, ...fields.map((field) => figures[field])];
    const table = (): Table => ({
        columns: [textColumn(t("common.member")), ...fields.map((field) => moneyColumn(t(`reports.savings.${field}`)))],
        rows: [
            ...rows.map((row) => ({ cells: cellsOf(row.name, row) })),
            { cells: cellsOf(t("common.total"), totals), style: "total" },
        ],
    });
    return {
        isEmpty,
        summary: [
            {
                totals: fields.map((field) => ({
                    label: t(`reports.savings.${field}`),
                    amount: totals[field],
                    isMain: field === "closing",
                })),
            },
        ],
        tables: () => (isEmpty ? [] : [table()]),
    };
}
