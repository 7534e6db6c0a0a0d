import * as z from "zod";
import { limits } from "./limits";

/** Whole paise, never a fraction. */
export type Paise = number;
export type Id = string;
/** A calendar date, `YYYY-MM-DD`. Dates in this form sort as text. */
export type IsoDate = string;
/** `YYYY-MM`. */
export type IsoMonth = string;
/** `"cash"` or a bank account's id. */
export type AccountId = string;

function isInKnownYears(dateOrMonth: string): boolean {
    const year = Number(dateOrMonth.slice(0, 4));
    return year >= limits.earliestYear && year <= limits.latestYear;
}
const knownYears = `The year must be from ${limits.earliestYear} to ${limits.latestYear}`;

export const idSchema = z.uuid().toLowerCase();
export const dateSchema = z.iso.date().refine(isInKnownYears, knownYears);
export const monthSchema = z
    .string()
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/, "Expected a month as YYYY-MM")
    .refine(isInKnownYears, knownYears);
/** `2026-11`, the calendar year `2026` or the financial year `FY2026-27`. */
export const periodSchema = z.string().max(20);

export const amountSchema = z.int().min(1).max(limits.entryPaise);
export const amountOrZeroSchema = z.int().min(0).max(limits.entryPaise);
export const rateSchema = z
    .number()
    .min(0)
    .max(limits.annualRatePct)
    .refine((rate) => Number(rate.toFixed(2)) === rate, "A rate has at most two decimals");

export const textUpTo = (maxLength: number) => z.string().trim().max(maxLength);

/** For text that may be left blank, which many clients say with null. */
export function orBlank(text: z.ZodString) {
    return text.nullable().transform((value) => value ?? "");
}

export const nameSchema = textUpTo(limits.nameLength).min(1);
export const reasonSchema = textUpTo(limits.noteLength).min(1);
export const shortTextSchema = orBlank(textUpTo(limits.nameLength));
export const noteSchema = orBlank(textUpTo(limits.noteLength));
export const minutesSchema = orBlank(textUpTo(limits.minutesLength));
export const timeSchema = orBlank(z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d)?$/, "Expected a time as HH:mm"));
/** As typed; the ledger turns it into E.164. */
export const typedPhoneSchema = z.string().max(40);

export const accountIdSchema = z.union([z.literal("cash"), idSchema]);
export const placeSchema = z.union([z.enum(["cash", "external"]), idSchema]);

export const languages = ["en", "mr", "hi"] as const;
export const languageSchema = z.enum(languages);
export type Language = z.infer<typeof languageSchema>;
