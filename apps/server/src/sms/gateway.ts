import type { SmsGatewayConfig } from "../config/sms-config";
import { type CodeMessage, type CodeSender, SmsFailure } from "./code-sender";
import { escapeFor, fillTemplate, type Placeholders } from "./template";

const defaultTimeoutMs = 10_000;

function requestFor(config: SmsGatewayConfig, { phone, code, language }: CodeMessage): Request {
    const { text, templateId } = config.wording[language];
    const values: Placeholders = {
        to: phone,
        digits: phone.slice(1),
        text: text.replaceAll("{code}", code),
        code,
        templateId,
    };
    const url = new URL(fillTemplate(config.url, values, encodeURIComponent));
    const headers = new Headers();
    for (const [name, template] of Object.entries(config.headers)) {
        // A header holds only ASCII.
        headers.set(name, fillTemplate(template, values, encodeURI));
    }
    // fetch refuses an address with a user and password in it.
    if (url.username) {
        const credentials = decodeURIComponent(`${url.username}:${url.password}`);
        headers.set("authorization", `Basic ${Buffer.from(credentials).toString("base64")}`);
        url.username = url.password = "";
    }
    const body = config.body && fillTemplate(config.body, values, escapeFor(headers.get("content-type") ?? ""));
    // A redirect would carry the code and the gateway's password to an address that nobody configured.
    return new Request(url, { method: config.method, headers, body, redirect: "manual" });
}

// Only the error's code is kept: its message may quote the address, which holds the phone and the code.
function failureOf(error: unknown): SmsFailure {
    if (error instanceof Error && error.name === "TimeoutError") {
        return new SmsFailure("The SMS gateway did not answer in time", true);
    }
    const cause = error instanceof Error ? error.cause : undefined;
    const code = cause instanceof Error && "code" in cause ? String(cause.code) : "no connection";
    return new SmsFailure(`The SMS gateway could not be reached (${code})`);
}

export function gatewaySender(config: SmsGatewayConfig, timeoutMs = defaultTimeoutMs): CodeSender {
    async function exchange(message: CodeMessage) {
        const reply = await fetch(requestFor(config, message), { signal: AbortSignal.timeout(timeoutMs) });
        return { ok: reply.ok, status: reply.status, text: await reply.text() };
    }
    return async (message) => {
        const reply = await exchange(message).catch((error: unknown) => {
            throw failureOf(error);
        });
        if (!reply.ok) throw new SmsFailure(`The SMS gateway answered ${reply.status}`);
        if (config.accepted && !reply.text.includes(config.accepted)) {
            throw new SmsFailure("The SMS gateway's reply lacks the text of SHG_SMS_ACCEPTED", true);
        }
    };
}
