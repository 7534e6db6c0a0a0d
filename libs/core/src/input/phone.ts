import { notUnderstood, type Parsed, understood } from "./parsed";
import { tidyTyped } from "./text";

const INDIAN_MOBILE = /^(?:(?:\+|00|0)?91)?0?([6-9]\d{9})$/;
const FOREIGN = /^\+(?!91)[1-9]\d{7,14}$/;

/** Gives E.164. A number without a country code is Indian. */
export function parsePhone(text: string): Parsed<string> {
    const digits = tidyTyped(text).replace(/[ ().\u2010-\u2015-]/g, "");
    if (digits === "") return notUnderstood("empty");
    const national = INDIAN_MOBILE.exec(digits)?.[1];
    if (national) return understood(`+91${national}`);
    return FOREIGN.test(digits) ? understood(digits) : notUnderstood("not_a_phone");
}
