import type { Books, SectionName } from "@shg/core";
import { figureName, type Translate } from "@shg/translations";
import type { StatementSection } from "@shg/types";
import type { Table } from "../document";
import { moneyColumn, textColumn } from "./columns";

export function sectionTable(
    t: Translate,
    books: Books,
    section: SectionName,
    { lines, total }: StatementSection
): Table {
    return {
        columns: [textColumn(t(`statements.section.${section}`)), moneyColumn(t("common.amount"))],
        rows: [
            ...lines.map(({ head, amount }) => ({ cells: [figureName(t, books, { section, head }), amount] })),
            { cells: [figureName(t, books, { section }), total], style: "total" },
        ],
    };
}
