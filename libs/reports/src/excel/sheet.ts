import { amountAsTyped, daysBetween } from "@shg/core";
import type { Cell } from "../document";
import { escapeMarkup, replaceUnwritable } from "../markup";
import { type GridRow, widthsOf } from "./grid";
import { type Look, moneyFormatOf, styleIndexOf } from "./styles";

const EXCEL_DAY_ZERO = "1899-12-30";
const A4 = 9;
/** Devanagari stands taller than the Latin font that a spreadsheet sizes its rows by. */
const HEADING_POINTS = 24;

/** Excel writes a control character as `_x0001_`, so text that looks like that has its underscore written so too. */
function stringXml(text: string): string {
    const written = replaceUnwritable(
        text.replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_"),
        (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`
    );
    return `<si><t xml:space="preserve">${escapeMarkup(written)}</t></si>`;
}

/** The insides of the worksheet and of its table of strings. No cell is ever a formula. */
export function sheetXmlOf(grid: GridRow[]): { sheet: string; strings: string } {
    const strings = new Map<string, number>();

    function cellXml(cell: Cell, place: string, look: Look): string {
        if (cell === undefined) return "";
        if (typeof cell === "number")
            return `<c r="${place}" s="${styleIndexOf(look, moneyFormatOf(cell))}"><v>${amountAsTyped(cell)}</v></c>`;
        if (typeof cell === "object")
            return `<c r="${place}" s="${styleIndexOf(look, "date")}"><v>${daysBetween(EXCEL_DAY_ZERO, cell.date)}</v></c>`;
        if (!strings.has(cell)) strings.set(cell, strings.size);
        return `<c r="${place}" s="${styleIndexOf(look, "text")}" t="s"><v>${strings.get(cell)}</v></c>`;
    }

    const rows = grid.map(({ cells, look }, index) => {
        const written = cells.map((cell, position) =>
            cellXml(cell, `${String.fromCharCode(65 + position)}${index + 1}`, look)
        );
        const height = look === "title" || look === "heading" ? ` ht="${HEADING_POINTS}" customHeight="1"` : "";
        return `<row r="${index + 1}"${height}>${written.join("")}</row>`;
    });
    const columns = widthsOf(grid).map(
        (width, position) => `<col min="${position + 1}" max="${position + 1}" width="${width}" customWidth="1"/>`
    );
    return {
        sheet:
            `<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr><cols>${columns.join("")}</cols>` +
            `<sheetData>${rows.join("")}</sheetData><pageSetup paperSize="${A4}" fitToHeight="0"/>`,
        strings: [...strings.keys()].map(stringXml).join(""),
    };
}
