import { readFileSync } from "node:fs";
import { expect, it } from "vitest";
import { loadConfig } from "./config";
import { variablesSchema } from "./variables";

const gateway = { SHG_SMS_URL: "http://127.0.0.1:1/" };

it("is safe with nothing set", () => {
    const config = loadConfig({});
    expect(config).toMatchObject({
        host: "127.0.0.1",
        port: 8080,
        databaseUrl: undefined,
        smsGateway: undefined,
        requestsPerUserMinute: 1200,
        transport: { tls: undefined, trustedProxies: [], devPlainHttp: false },
    });
    expect(config.dataDir.startsWith(process.cwd())).toBe(false);
    expect(config.signIn.codesPerAddressHour).toBeGreaterThanOrEqual(100);
});

it("takes an empty variable as unset, and ignores spaces around a value", () => {
    expect(loadConfig({ PORT: "", DATABASE_URL: " ", SHG_RATE_LIMIT: " 1200 " })).toEqual(loadConfig({}));
});

it.each([
    [{ PORT: "eighty" }, "PORT must be a whole number from 0 to 65535"],
    [{ SHG_RATE_LIMIT: "-1" }, "SHG_RATE_LIMIT must be a whole number"],
    [{ SHG_BACKUPS_KEPT: "0" }, "SHG_BACKUPS_KEPT must be a whole number from 1"],
    [{ DATABASE_URL: "mysql://shg:secret@db/shg" }, /^DATABASE_URL must start with postgres:\/\/\.$/],
    [{ SHG_TLS_CERT: "cert.pem" }, "both SHG_TLS_CERT and SHG_TLS_KEY"],
    [{ SHG_TRUSTED_PROXY: "true" }, "SHG_TRUSTED_PROXY must list IP addresses"],
    [{ SHG_TRUSTED_PROXY: "0.0.0.0/0" }, "SHG_TRUSTED_PROXY must list IP addresses"],
    [{ SHG_DEV_PLAIN_HTTP: "maybe" }, "SHG_DEV_PLAIN_HTTP must be 1 or 0"],
    [{ SHG_SMS_COUNTRIES: "India" }, "dialling codes like +91"],
    [{ SHG_SMS_URL: "gateway.example" }, "SHG_SMS_URL must be an http"],
    [{ ...gateway, SHG_SMS_HEADERS: "Authorization: x" }, "SHG_SMS_HEADERS must be a JSON object"],
    [{ ...gateway, SHG_SMS_TEXT: "Your code is {#var#}" }, "SHG_SMS_TEXT must contain {code}"],
    [{ ...gateway, SHG_SMS_BODY: "{phone} {text}" }, "{phone}, which is not a known placeholder"],
    [{ ...gateway, SHG_SMS_METHOD: "get" }, "must contain {text} or {code}"],
    [{ ...gateway, SHG_SMS_METHOD: "GET", SHG_SMS_BODY: "{text}" }, "SHG_SMS_BODY cannot be sent"],
])("refuses %o by name", (environment, reason) => {
    expect(() => loadConfig(environment)).toThrow(reason);
});

it("has every variable in the manual", () => {
    const manual = readFileSync("docs/usage/configuration.md", "utf8");
    expect(Object.keys(variablesSchema.shape).filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});
