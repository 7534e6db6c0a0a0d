import type { Books, IncomeReport } from "@shg/core";
import type { Translate } from "@shg/translations";
import type { Content } from "../document";
import { sectionTable } from "./section-table";

export function incomeContent(t: Translate, books: Books, report: IncomeReport): Content {
    const { isEmpty, totals } = report;
    const sections = ["income", "expenses"] as const;
    const result = {
        label: t(totals.net < 0 ? "reports.income.loss" : "reports.income.profit"),
        amount: totals.net,
        isMain: true,
    };
    return {
        isEmpty,
        summary: [
            {
                totals: [
                    ...sections.map((section) => ({
                        label: t(`statements.total.${section}`),
                        amount: totals[section],
                    })),
                    result,
                ],
            },
        ],
        tables: () =>
            isEmpty
                ? []
                : sections.map((section) =>
                      sectionTable(t, books, section, { lines: report[section], total: totals[section] })
                  ),
    };
}
