import type { Books, IncomeReport } from "@shg/core";
import { describeSetOffs, type Translate } from "@shg/translations";
import type { Content } from "../document";
import { profitTotal } from "./profit";
import { sectionTable } from "./section-table";

export function incomeContent(t: Translate, books: Books, report: IncomeReport): Content {
    const { isEmpty, totals } = report;
    const sections = ["income", "expenses"] as const;
    return {
        isEmpty,
        summary: [
            {
                totals: [
                    ...sections.map((section) => ({
                        label: t(`statements.total.${section}`),
                        amount: totals[section],
                    })),
                    profitTotal(t, totals.net),
                ],
            },
        ],
        remark: describeSetOffs(t, books, report.period),
        tables: () =>
            isEmpty
                ? []
                : sections.map((section) =>
                      sectionTable(t, books, section, { lines: report[section], total: totals[section] })
                  ),
    };
}
