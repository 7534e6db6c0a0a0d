import { dateSchema, type IsoDate } from "@shg/types";
import { notUnderstood, type Parsed, understood } from "./parsed";
import { foldText } from "./text";

/** How each month's name begins in English, Marathi and Hindi. */
const MONTH_NAMES = [
    /^(jan|जाने|जन)/,
    /^(feb|फेब|फ़?र)/,
    /^(mar|मार्च)/,
    /^(apr|एप्रि|अप्रै)/,
    /^(may|मे|मई)/,
    /^(jun|जून|जुन)/,
    /^(jul|जुल)/,
    /^(aug|ऑग|अग)/,
    /^(sep|सप्टे|सित)/,
    /^(oct|ऑक्टो|अक्[टत])/,
    /^(nov|नोव्हे|नव)/,
    /^(dec|डिसे|दिस)/,
];

const monthNumberOf = (name: string) => MONTH_NAMES.findIndex((pattern) => pattern.test(name)) + 1;

/** The day comes first, as it does in India, unless the text begins with a four-digit year or a month's name. */
function inIsoOrder([first = "", second = "", third = ""]: string[]): [string, string, string] {
    if (/^\d{4}$/.test(first)) return [first, second, third];
    return monthNumberOf(first) ? [third, first, second] : [third, second, first];
}

export function parseDate(text: string): Parsed<IsoDate> {
    const parts = foldText(text)
        .replace(/(\d)(st|nd|rd|th)\b/, "$1")
        .split(/[ ,./-]+/)
        .filter(Boolean);
    if (parts.length === 0) return notUnderstood("empty");
    if (parts.length !== 3) return notUnderstood("not_a_date");
    const [year, month, day] = inIsoOrder(parts);
    const fullYear = year.length === 2 ? `${Number(year) < 70 ? 20 : 19}${year}` : year;
    const date = `${fullYear}-${String(monthNumberOf(month) || month).padStart(2, "0")}-${day.padStart(2, "0")}`;
    return dateSchema.safeParse(date).success ? understood(date) : notUnderstood("not_a_date");
}
