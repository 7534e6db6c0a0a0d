export interface ReportFont {
    family: string;
    /** A TrueType file. Left out where the page that prints the report has loaded the family already. */
    base64?: string;
}

export type ReportFonts = Record<"regular" | "bold", ReportFont>;

function fontFace({ family, base64 }: ReportFont): string {
    return base64 ? `@font-face { font-family: "${family}"; src: url(data:font/ttf;base64,${base64}); }` : "";
}

/** Black on white with ruled lines: it is printed in a copy shop and filed with the paper books. */
export function styleOf({ regular, bold }: ReportFonts): string {
    return `${fontFace(regular)}${fontFace(bold)}
@page { size: A4; margin: 14mm 12mm; @bottom-right { content: counter(page) " / " counter(pages); font: 9pt "${regular.family}"; } }
html { color-scheme: light; }
body { margin: 0; background: #fff; }
.report { color: #000; font: 10pt/1.5 "${regular.family}", sans-serif; overflow-wrap: anywhere; }
h1, h2, h3, th, .total { font-family: "${bold.family}", sans-serif; font-weight: normal; }
h1, h2, h3, p { margin: 0; }
header { text-align: center; border-bottom: 1.5pt solid #000; padding-bottom: 2mm; }
h1 { font-size: 16pt; }
h2 { font-size: 13pt; }
h3 { font-size: 11pt; margin-top: 4mm; break-after: avoid; }
table { width: 100%; border-collapse: collapse; margin-top: 3mm; }
h3 + table { margin-top: 1mm; }
thead { display: table-header-group; }
tr, .summary section { break-inside: avoid; }
th, td { border: 0.5pt solid #777; padding: 0.6mm 1.5mm; text-align: left; vertical-align: top; }
th { background: #eee; vertical-align: bottom; overflow-wrap: normal; print-color-adjust: exact; }
.money, .date { width: 20mm; }
.money { text-align: right; }
td.money, td.date { white-space: nowrap; }
.voided { color: #555; text-decoration: line-through; }
.summary { display: flex; justify-content: center; gap: 6mm; margin-bottom: 4mm; }
.summary section { flex: 0 1 90mm; }
.summary td { border-width: 0 0 0.5pt; border-color: #ccc; }
.empty { margin: 10mm 0; font-size: 13pt; text-align: center; }
footer { margin-top: 4mm; font-size: 9pt; break-before: avoid; }`;
}
