import { type Books, incomeAndExpensesOf, isStanding, type Period, sectionsOf, statementKinds } from "@shg/core";
import { describeSetOffs, type Translate } from "@shg/translations";
import type { Content } from "../document";
import { profitTotal } from "./profit";
import { sectionTable } from "./section-table";

/** All three in one file, as a bank asks for them. */
export function statementsContent(t: Translate, books: Books, period: Period): Content {
    const statements = statementKinds.map((kind) => ({
        title: t(`statements.${kind}`),
        sections: sectionsOf(books, kind, period),
    }));
    return {
        isEmpty: !books.entriesBetween(period.from, period.to).some(isStanding),
        summary: statements.map(({ title, sections }) => ({
            title,
            totals: sections.map(([name, { total }]) =>
                // Under income and expenses a reader expects their difference, not the profit of all years.
                name === "surplus"
                    ? profitTotal(t, incomeAndExpensesOf(books, period).profit)
                    : { label: t(`statements.total.${name}`), amount: total }
            ),
        })),
        remark: describeSetOffs(t, books, period),
        tables: () =>
            statements.flatMap(({ title, sections }) =>
                sections.map(([name, section], position) => ({
                    ...sectionTable(t, books, name, section),
                    title: position === 0 ? title : undefined,
                }))
            ),
    };
}
