import { formatRupees } from "@shg/core";
import type { Cell, ReportDocument, Table, TotalsGroup } from "../document";
import { escapeMarkup, replaceUnwritable } from "../markup";
import { type ReportFonts, styleOf } from "./style";

/** Even if some text escaped its cell, the page could run and fetch nothing. */
const POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

const plain = (text: string) => escapeMarkup(replaceUnwritable(text, () => " "));
const element = (tag: string, text: string | undefined) => (text ? `<${tag}>${plain(text)}</${tag}>` : "");

function cellHtml(cell: Cell): string {
    if (typeof cell === "number")
        return `<td class="money">${formatRupees(cell, { alwaysPaise: true, bare: true })}</td>`;
    if (typeof cell === "object") return `<td class="date">${cell.date.split("-").reverse().join("/")}</td>`;
    return `<td>${plain(cell ?? "")}</td>`;
}

function tableHtml({ title, columns, rows }: Table): string {
    const head = columns.map((column) => `<th class="${column.kind}">${plain(column.title)}</th>`).join("");
    const body = rows.map(
        ({ cells, style }) =>
            `<tr class="${style ?? ""}">${columns.map((_, position) => cellHtml(cells[position])).join("")}</tr>`
    );
    return `${element("h3", title)}<table><thead><tr>${head}</tr></thead><tbody>${body.join("\n")}</tbody></table>`;
}

function totalsHtml({ title, totals }: TotalsGroup): string {
    const rows = totals.map(({ label, amount, isMain }) => {
        const figure = formatRupees(amount, { alwaysPaise: true });
        return `<tr class="${isMain ? "total" : ""}">${cellHtml(label)}<td class="money">${figure}</td></tr>`;
    });
    return `<section>${element("h3", title)}<table>${rows.join("")}</table></section>`;
}

/** A whole A4 page that needs nothing from outside itself. */
export function htmlOf(report: ReportDocument, fonts: ReportFonts): string {
    return `<!doctype html>
<html lang="${report.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
${element("title", report.fileName)}
<style>${styleOf(fonts)}</style>
</head>
<body><div class="report">
<header>${element("h1", report.groupName)}${element("h2", report.title)}${element("p", report.period)}</header>
${report.emptyText ? `<p class="empty">${plain(report.emptyText)}</p>` : ""}
<div class="summary">${report.summary.map(totalsHtml).join("")}</div>
${element("p", report.remark)}
${report.tables.map(tableHtml).join("\n")}
<footer>${report.notes.map((note) => element("p", note)).join("")}</footer>
</div></body>
</html>`;
}
