import type { Language } from "@shg/types";
import { unknownPlaceholders } from "../sms/template";
import { OperatorError } from "./operator-error";
import type { Variables } from "./variables";

export interface SmsWording {
    text: string;
    /** The id under which this text is registered with India's DLT. */
    templateId: string;
}

export interface SmsGatewayConfig {
    url: string;
    method: Variables["SHG_SMS_METHOD"];
    headers: Record<string, string>;
    body: string | undefined;
    /** For a gateway that answers 200 even when it refuses: what its reply holds when it accepts. */
    accepted: string | undefined;
    wording: Record<Language, SmsWording>;
}

// Each fits one SMS, which holds 70 characters of Devanagari.
const standardTexts: Record<Language, string> = {
    en: "{code} is your self-help group sign-in code. Do not share it.",
    mr: "{code} हा तुमचा बचत गट कोड आहे. तो कोणालाही सांगू नका.",
    hi: "{code} आपका स्वयं सहायता समूह कोड है। इसे किसी को न बताएँ।",
};

function wordingOf(variables: Variables): Record<Language, SmsWording> {
    // Once the operator sets a text, ours are never sent: a network drops any text that is not registered.
    const wording = (language: Language, text?: string, templateId?: string): SmsWording => ({
        text: text ?? variables.SHG_SMS_TEXT ?? standardTexts[language],
        templateId: templateId ?? variables.SHG_SMS_TEMPLATE_ID ?? "",
    });
    return {
        en: wording("en"),
        mr: wording("mr", variables.SHG_SMS_TEXT_MR, variables.SHG_SMS_TEMPLATE_ID_MR),
        hi: wording("hi", variables.SHG_SMS_TEXT_HI, variables.SHG_SMS_TEMPLATE_ID_HI),
    };
}

export function smsGatewayConfig(variables: Variables): SmsGatewayConfig | undefined {
    const { SHG_SMS_URL: url, SHG_SMS_METHOD: method, SHG_SMS_HEADERS: headers } = variables;
    if (url === undefined) return undefined;
    if (method === "GET" && variables.SHG_SMS_BODY !== undefined) {
        throw new OperatorError("SHG_SMS_BODY cannot be sent with SHG_SMS_METHOD=GET; put its fields in SHG_SMS_URL.");
    }
    const body = method === "GET" ? undefined : (variables.SHG_SMS_BODY ?? '{"to":"{to}","text":"{text}"}');
    const templates = [url, body, ...Object.values(headers)].join(" ");
    const [unknown] = unknownPlaceholders(templates);
    if (unknown) throw new OperatorError(`The SMS settings use {${unknown}}, which is not a known placeholder.`);
    if (!/\{(text|code)\}/.test(templates)) {
        throw new OperatorError("SHG_SMS_URL or SHG_SMS_BODY must contain {text} or {code}.");
    }
    return {
        url,
        method,
        headers: body === undefined ? headers : { "content-type": "application/json", ...headers },
        body,
        accepted: variables.SHG_SMS_ACCEPTED,
        wording: wordingOf(variables),
    };
}
