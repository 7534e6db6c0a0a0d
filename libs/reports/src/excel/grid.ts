import { formatRupees } from "@shg/core";
import type { Cell, ReportDocument } from "../document";
import type { Look } from "./styles";

export interface GridRow {
    cells: Cell[];
    look: Look;
}

/** In characters. */
const WIDTH = { least: 14, most: 48, margin: 3 };

const line = (text: string | undefined, look: Look): GridRow[] => (text ? [{ cells: [text], look }] : []);
const GAP: GridRow = { cells: [], look: "line" };

/** One sheet from top to bottom, since a phone's viewer hides a second one. */
export function gridOf(report: ReportDocument): GridRow[] {
    // Totals stand under the tables' wide column of words, which in a cash book is the second.
    const indent = report.tables[0]?.columns[0]?.kind === "date" ? [undefined] : [];
    return [
        ...line(report.groupName, "title"),
        ...line(report.title, "heading"),
        ...line(report.period, "line"),
        ...line(report.emptyText, "heading"),
        ...report.summary.flatMap(({ title, totals }): GridRow[] => [
            GAP,
            ...line(title, "heading"),
            ...totals.map(({ label, amount, isMain }): GridRow => ({
                cells: [...indent, label, amount],
                look: isMain ? "total" : "plain",
            })),
        ]),
        ...line(report.remark, "line"),
        ...report.tables.flatMap(({ title, columns, rows }): GridRow[] => [
            GAP,
            ...line(title, "heading"),
            { cells: columns.map((column) => column.title), look: "head" },
            ...rows.map(({ cells, style }): GridRow => ({ cells, look: style ?? "plain" })),
        ]),
        GAP,
        ...report.notes.flatMap((note) => line(note, "line")),
    ];
}

function lengthOf(cell: Cell): number {
    if (typeof cell === "number") return formatRupees(cell, { alwaysPaise: true }).length;
    return typeof cell === "string" ? cell.length : 0;
}

/** Wide enough for every figure, which would otherwise show as ####. Long words wrap, and headings run across. */
export function widthsOf(grid: GridRow[]): number[] {
    const widths: number[] = [];
    for (const { cells, look } of grid) {
        const counts = look === "plain" || look === "total" || look === "voided";
        for (const [position, cell] of cells.entries()) {
            const needed = counts ? Math.min(WIDTH.most, lengthOf(cell) + WIDTH.margin) : 0;
            widths[position] = Math.max(widths[position] ?? WIDTH.least, needed);
        }
    }
    return widths;
}
