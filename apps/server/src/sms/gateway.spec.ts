import { readFileSync } from "node:fs";
import type { ServerResponse } from "node:http";
import { parseEnv } from "node:util";
import { languages } from "@shg/types";
import { describe, expect, it } from "vitest";
import { loadConfig } from "../config/config";
import type { CodeMessage } from "./code-sender";
import { gatewaySender } from "./gateway";
import { startMockGateway } from "./testing/mock-gateway";

const message: CodeMessage = { phone: "+919876543210", code: "042917", language: "mr" };
const marathi = "042917 हा तुमचा बचत गट कोड आहे. तो कोणालाही सांगू नका.";

function senderWith(environment: Record<string, string | undefined>, timeoutMs?: number) {
    return gatewaySender(loadConfig(environment).smsGateway!, timeoutMs);
}

/** Sends one message with these settings, aimed at a mock, and gives what arrived. */
async function sentWith(environment: Record<string, string | undefined>, sent = message) {
    const { host, requests } = await startMockGateway();
    const url = (environment.SHG_SMS_URL ?? "http://127.0.0.1:1/").replace(/[\d.]+:\d+\//, `${host}/`);
    await senderWith({ ...environment, SHG_SMS_URL: url })(sent);
    return requests[0];
}

const documented = (gateway: string) => parseEnv(readFileSync(`config/sms-${gateway}.env`, "utf8"));

describe("the request", () => {
    it("is a JSON POST of `to` and `text` by default", async () => {
        const { method, headers, body } = await sentWith({});
        expect([method, headers["content-type"]]).toEqual(["POST", "application/json"]);
        expect(JSON.parse(body)).toEqual({ to: "+919876543210", text: marathi });
    });

    it.each(languages)("has a text in %s that fits one SMS", async (language) => {
        const { text } = JSON.parse((await sentWith({}, { ...message, language })).body);
        expect(text).toMatch(language === "en" ? /^042917 [a-z]/ : /^042917 \p{Script=Devanagari}/u);
        expect(text.length).toBeLessThanOrEqual(70);
    });

    it("is Kannel's sendsms call with the documented settings", async () => {
        const { method, url } = await sentWith(documented("kannel"));
        expect([method, url.pathname]).toEqual(["GET", "/cgi-bin/sendsms"]);
        expect(Object.fromEntries(url.searchParams)).toEqual({
            username: "shg",
            password: "PASSWORD",
            from: "SENDER",
            to: "+919876543210",
            text: marathi,
            coding: "2",
            charset: "UTF-8",
            "meta-data": "?smpp?PE_ID=YOUR_ENTITY_ID&TEMPLATE_ID=YOUR_MARATHI_TEMPLATE_ID",
        });
    });

    it("uses the registered text and id for a language that has none of its own", async () => {
        const { searchParams } = (await sentWith(documented("kannel"), { ...message, language: "hi" })).url;
        expect(searchParams.get("text")).toBe("042917 is your self-help group sign-in code. Do not share it.");
        expect(searchParams.get("meta-data")).toContain("YOUR_ENGLISH_TEMPLATE_ID");
    });

    it("is android-sms-gateway's message call with the documented settings", async () => {
        const { method, url, headers, body } = await sentWith(documented("android"));
        expect([method, url.pathname, headers.authorization]).toEqual([
            "POST",
            "/message",
            `Basic ${btoa("sms:PASSWORD")}`,
        ]);
        expect(JSON.parse(body)).toEqual({ textMessage: { text: marathi }, phoneNumbers: ["+919876543210"], ttl: 300 });
    });

    it.each([
        ["application/json", '{"m":"{text}"}', '{"m":"\\"A&B\\" <042917> {to}"}'],
        [
            "application/x-www-form-urlencoded",
            "n={digits}&m={text}",
            "n=919876543210&m=%22A%26B%22%20%3C042917%3E%20%7Bto%7D",
        ],
        ["text/xml", "<m>{text}</m>", "<m>&#34;A&#38;B&#34; &#60;042917&#62; {to}</m>"],
    ])("escapes the text for %s", async (contentType, template, expected) => {
        const { body } = await sentWith({
            SHG_SMS_HEADERS: JSON.stringify({ "Content-Type": contentType }),
            SHG_SMS_BODY: template,
            SHG_SMS_TEXT: '"A&B" <{code}> {to}',
        });
        expect(body).toBe(expected);
    });
});

describe("a failure", () => {
    it.each<[string, (response: ServerResponse) => unknown, string, boolean]>([
        ["a refusal", (response) => response.writeHead(403).end(message.phone), "answered 403", false],
        ["a redirect", (response) => response.writeHead(307, { location: "/other" }).end(), "answered 307", false],
        ["a 200 that is not an acceptance", (response) => response.end("No credit"), "SHG_SMS_ACCEPTED", true],
    ])("is reported for %s", async (_, answer, reason, mayHaveBeenSent) => {
        const { host, requests } = await startMockGateway(answer);
        const send = senderWith({ SHG_SMS_URL: `http://${host}/`, SHG_SMS_ACCEPTED: "Queued" });
        await expect(send(message)).rejects.toMatchObject({
            message: expect.stringContaining(reason),
            mayHaveBeenSent,
        });
        expect(requests).toHaveLength(1);
    });

    it("is reported for a gateway that never answers", async () => {
        const { host } = await startMockGateway(() => undefined);
        await expect(senderWith({ SHG_SMS_URL: `http://${host}/` }, 50)(message)).rejects.toThrow("did not answer");
    });

    it("is reported for a gateway that is down, without the address", async () => {
        const { host, stop } = await startMockGateway();
        stop();
        await expect(senderWith({ SHG_SMS_URL: `http://${host}/?to={to}` })(message)).rejects.toThrow(
            /^The SMS gateway could not be reached \(ECONNREFUSED\)$/
        );
    });
});
