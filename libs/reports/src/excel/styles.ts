import type { Paise } from "@shg/types";
import { escapeMarkup } from "../markup";

const LAKH = String.raw`##\,##\,##0.00`;
const CRORE = String.raw`##\,##\,##\,##0.00`;

/** Excel has no Indian grouping of its own, and a format takes only two conditions: large losses get theirs fixed. */
const formats = {
    text: "@",
    date: String.raw`dd\/mm\/yyyy`,
    money: `[>=10000000]${CRORE};[>=100000]${LAKH};#,##0.00`,
    minusLakhs: LAKH,
    minusCrores: CRORE,
};
type Format = keyof typeof formats;

export function moneyFormatOf(amount: Paise): Format {
    if (amount <= -1_000_000_000) return "minusCrores";
    return amount <= -10_000_000 ? "minusLakhs" : "money";
}

const font = (marks: string, size = 11) => `<font>${marks}<sz val="${size}"/><name val="Calibri"/></font>`;
const looks = {
    plain: { font: font(""), wraps: true },
    line: { font: font(""), wraps: false },
    title: { font: font("<b/>", 14), wraps: false },
    heading: { font: font("<b/>", 12), wraps: false },
    head: { font: font("<b/>"), wraps: true },
    total: { font: font("<b/>"), wraps: true },
    voided: { font: font("<strike/>"), wraps: true },
};
export type Look = keyof typeof looks;

const formatNames = Object.keys(formats);
const lookNames = Object.keys(looks);
/** Lower ids are Excel's own. */
const FIRST_FORMAT_ID = 164;

/** Every look comes in every format, after the default style that Excel expects first. */
export function styleIndexOf(look: Look, format: Format): number {
    return 1 + lookNames.indexOf(look) * formatNames.length + formatNames.indexOf(format);
}

const list = (tag: string, items: string[]) => `<${tag} count="${items.length}">${items.join("")}</${tag}>`;

export function stylesXml(): string {
    const numberFormats = Object.values(formats).map(
        (code, position) => `<numFmt numFmtId="${FIRST_FORMAT_ID + position}" formatCode="${escapeMarkup(code)}"/>`
    );
    const styles = Object.entries(looks).flatMap(([look, { wraps }], fontId) =>
        formatNames.map((format, position) => {
            const [fillId, across] = look === "head" ? [2, "center"] : [0, format === "date" ? "left" : "general"];
            return (
                `<xf numFmtId="${FIRST_FORMAT_ID + position}" fontId="${fontId}" fillId="${fillId}" borderId="0" xfId="0" ` +
                `applyNumberFormat="1" applyFont="1" applyFill="1" applyAlignment="1">` +
                `<alignment horizontal="${across}" vertical="top" wrapText="${Number(wraps)}"/></xf>`
            );
        })
    );
    const bare = `<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>`;
    return [
        list("numFmts", numberFormats),
        list(
            "fonts",
            Object.values(looks).map((look) => look.font)
        ),
        list("fills", [
            `<fill><patternFill patternType="none"/></fill>`,
            `<fill><patternFill patternType="gray125"/></fill>`,
            `<fill><patternFill patternType="solid"><fgColor rgb="FFE7E0EC"/></patternFill></fill>`,
        ]),
        list("borders", ["<border><left/><right/><top/><bottom/><diagonal/></border>"]),
        list("cellStyleXfs", [bare]),
        list("cellXfs", [bare, ...styles]),
    ].join("");
}
