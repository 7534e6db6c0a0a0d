import { limits, type Paise } from "@shg/types";
import { notUnderstood, type Parsed, understood } from "./parsed";
import { tidyTyped } from "./text";

const CURRENCY = "(?:₹|rs\\.?|inr|rupees?|रुपये|रुपए|र[ुू][.॰]?)";
const AMOUNT_DECORATION = new RegExp(`^${CURRENCY} ?| ?(?:/ ?[-=])? ?${CURRENCY}?$`, "gi");
/** Indian or Western groups of digits. `12,50` is neither, and may have meant 12.50. */
const GROUPED_DIGITS = /^(?:\d{1,2}(?:[, ]\d\d)*|\d{1,3}(?:[, ]\d{3})*)[, ]\d{3}$/;

/** Reads a decimal as whole hundredths, without passing through a float. */
function parseHundredths(text: string, max: number): Parsed<number> {
    if (text === "") return notUnderstood("empty");
    if (/^[-−]/.test(text)) return notUnderstood("negative");
    const match = /^([\d, ]*)(?:\.(\d*))?$/.exec(text.replace(/, /g, ","));
    if (!match || !/\d/.test(text)) return notUnderstood("not_a_number");
    const [, whole = "", fraction = ""] = match;
    if (/[, ]/.test(whole) && !GROUPED_DIGITS.test(whole)) return notUnderstood("misplaced_comma");
    if (fraction.length > 2) return notUnderstood("too_many_decimals");
    const hundredths = Number(whole.replace(/[, ]/g, "") + fraction.padEnd(2, "0"));
    return hundredths > max ? notUnderstood("too_large") : understood(hundredths);
}

/** Zero is understood; a field that needs more than zero says so itself. */
export function parseAmount(text: string): Parsed<Paise> {
    return parseHundredths(tidyTyped(text).replace(AMOUNT_DECORATION, ""), limits.entryPaise);
}

export function parseRate(text: string, maxPct: number = limits.annualRatePct): Parsed<number> {
    const hundredths = parseHundredths(tidyTyped(text).replace(/ ?%$/, ""), maxPct * 100);
    return hundredths.ok ? understood(hundredths.value / 100) : hundredths;
}

export function parseCount(text: string): Parsed<number> {
    const hundredths = parseHundredths(tidyTyped(text), limits.entryPaise);
    if (!hundredths.ok) return hundredths;
    return hundredths.value % 100 === 0 ? understood(hundredths.value / 100) : notUnderstood("not_a_number");
}
