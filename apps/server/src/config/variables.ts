import { isIP } from "node:net";
import * as z from "zod";

function wholeNumber(fallback: number, min = 0, max = 1_000_000_000) {
    const message = `must be a whole number from ${min} to ${max}`;
    return z.coerce.number(message).int(message).min(min, message).max(max, message).default(fallback);
}

const commaList = z.string().transform((text) => text.split(",").map((item) => item.trim()));

function isAddressOrRange(text: string): boolean {
    const [, address = "", bits = "1"] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
    const family = isIP(address);
    return text === "loopback" || (family !== 0 && Number(bits) >= 1 && Number(bits) <= (family === 4 ? 32 : 128));
}

const headersMessage = 'must be a JSON object of texts, like {"Authorization": "Basic …"}';
const headers = z.string().transform((text, context) => {
    try {
        return Object.fromEntries(new Headers(z.record(z.string(), z.string()).parse(JSON.parse(text))));
    } catch {
        context.addIssue(headersMessage);
        return z.NEVER;
    }
});

const smsText = z.string().includes("{code}", "must contain {code}").optional();
const text = z.string().optional();

/** Every environment variable that the server reads. docs/usage/configuration.md explains them. */
export const variablesSchema = z.object({
    HOST: z.string().default("127.0.0.1"),
    PORT: wholeNumber(8080, 0, 65_535),
    DATABASE_URL: z
        .string()
        .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
        .optional(),
    SHG_DATA_DIR: text,
    SHG_BACKUPS_KEPT: wholeNumber(14, 1, 10_000),
    SHG_WEB_DIR: text,
    SHG_LOG_LEVEL: z.enum(["silent", "error", "warn", "info"], "must be silent, error, warn or info").default("warn"),

    SHG_TLS_CERT: text,
    SHG_TLS_KEY: text,
    SHG_TRUSTED_PROXY: commaList
        .refine((items) => items.every(isAddressOrRange), "must list IP addresses, ranges like 10.0.0.0/8, or loopback")
        .optional(),
    SHG_DEV_PLAIN_HTTP: z.stringbool("must be 1 or 0").default(false),

    SHG_RATE_LIMIT: wholeNumber(1200),
    SHG_SIGN_IN_LIMIT: wholeNumber(500),
    SHG_SMS_DAILY_BUDGET: wholeNumber(5000),
    SHG_SMS_COUNTRIES: commaList
        .refine((items) => items.every((item) => /^\+\d{1,4}$/.test(item)), "must list dialling codes like +91,+977")
        .default(["+91"]),

    SHG_SMS_URL: z.url({ protocol: /^https?$/, error: "must be an http:// or https:// address" }).optional(),
    SHG_SMS_METHOD: z
        .string()
        .toUpperCase()
        .pipe(z.enum(["GET", "POST", "PUT"], "must be GET, POST or PUT"))
        .default("POST"),
    SHG_SMS_HEADERS: headers.default({}),
    SHG_SMS_BODY: text,
    SHG_SMS_ACCEPTED: text,
    SHG_SMS_TEXT: smsText,
    SHG_SMS_TEXT_MR: smsText,
    SHG_SMS_TEXT_HI: smsText,
    SHG_SMS_TEMPLATE_ID: text,
    SHG_SMS_TEMPLATE_ID_MR: text,
    SHG_SMS_TEMPLATE_ID_HI: text,
});

export type Variables = z.infer<typeof variablesSchema>;
