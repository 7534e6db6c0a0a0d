import { amountAsTyped, type Parsed, parseAmount, parseCount, parseDate, parsePhone, parseRate } from "@shg/core";
import { problemText } from "@shg/translations";
import { limits, type Paise } from "@shg/types";
import * as z from "zod";
import { i18n } from "../i18n";

// Messages are functions, so that they are in the language of the moment and schemas can be module constants.
const required = { error: () => i18n.t("errors.input.empty") };

function parsed<Value, Blank = never>(parse: (input: string) => Parsed<Value>, blank?: { value: Blank }) {
    return z.string().transform((input, context): Value | Blank => {
        if (blank && input.trim() === "") return blank.value;
        const result = parse(input);
        if (result.ok) return result.value;
        context.addIssue(problemText(i18n.t, result.problem));
        return z.NEVER;
    });
}

function text(max: number) {
    return z
        .string()
        .trim()
        .max(max, { error: () => i18n.t("errors.field.tooLong", { max }) });
}

/** Schemas from a field's text, as people type it, to its value. */
export const typed = {
    /** Paise, above zero. */
    amount: () => parsed(parseAmount).refine((paise) => paise > 0, { error: () => i18n.t("errors.input.zero") }),
    /** Paise; zero must be typed. */
    amountFromZero: () => parsed(parseAmount),
    /** Paise; blank is zero. */
    amountOrZero: () => parsed(parseAmount, { value: 0 }),
    rate: () => parsed(parseRate),
    /** Blank is zero where `min` is. */
    count: (min: number, max: number) =>
        parsed(parseCount, min === 0 ? { value: 0 } : undefined).refine((count) => count >= min && count <= max, {
            error: () => i18n.t("errors.field.range", { min, max }),
        }),
    phone: () => parsed(parsePhone),
    phoneOrNull: () => parsed(parsePhone, { value: null }),
    date: () => parsed(parseDate),
    name: () => text(limits.nameLength).min(1, required),
    shortText: () => text(limits.nameLength),
    note: () => text(limits.noteLength),
    reason: () => text(limits.noteLength).min(1, required),
    text,
    /** A member, account, month or time that must be chosen. */
    chosen: () => z.string().min(1, { error: () => i18n.t("errors.field.choose") }),
};

/** A stored amount as an AmountField's text, in which zero is blank. */
export const amountOrBlank = (amount: Paise | undefined): string => (amount ? amountAsTyped(amount) : "");

/** A stored number as people write it, and as a PhoneField's text: "98765 43210". */
export function phoneText(phone: string | null | undefined): string {
    return (phone ?? "").replace(/^\+91(\d{5})(\d{5})$/, "$1 $2");
}
