import { type Books, isStanding, type Period, sectionsOf, statementKinds } from "@shg/core";
import type { Translate } from "@shg/translations";
import type { Content } from "../document";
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
            totals: sections.map(([name, { total }]) => ({ label: t(`statements.total.${name}`), amount: total })),
        })),
        tables: () =>
            statements.flatMap(({ title, sections }) =>
                sections.map(([name, section], position) => ({
                    ...sectionTable(t, books, name, section),
                    title: position === 0 ? title : undefined,
                }))
            ),
    };
}
