import { expect, it } from "vitest";
import { loadConfig } from "../../config/config";
import { configuredApp } from "../../testing/configured-app";
import { serverOptionsOf } from "../server-options";

const proxy = { SHG_TRUSTED_PROXY: "192.0.2.1" };

it.each(["0.0.0.0", "::", "192.0.2.7", "shg.example.org"])("refuses to serve plain HTTP on %s", (HOST) => {
    expect(() => serverOptionsOf(loadConfig({ HOST }))).toThrow("Refusing to serve plain HTTP");
    expect(() => serverOptionsOf(loadConfig({ HOST, ...proxy }))).not.toThrow();
    expect(() => serverOptionsOf(loadConfig({ HOST, SHG_DEV_PLAIN_HTTP: "1" }))).not.toThrow();
});

it("names a certificate that cannot be used", () => {
    const config = loadConfig({ SHG_TLS_CERT: "LICENSE", SHG_TLS_KEY: "LICENSE" });
    expect(() => serverOptionsOf(config)).toThrow("SHG_TLS_CERT and SHG_TLS_KEY must name a PEM certificate");
});

it.each([
    ["this machine", {}, "127.0.0.1", undefined, true],
    ["this machine, over IPv6", {}, "::ffff:127.0.0.1", undefined, true],
    ["a local proxy that took plain HTTP", {}, "127.0.0.1", "http", false],
    ["the proxy, over HTTPS", proxy, "192.0.2.1", "https", true],
    ["the proxy, over plain HTTP", proxy, "192.0.2.1", "http", false],
    ["someone who goes round the proxy", proxy, "192.0.2.9", undefined, false],
    ["someone who claims to be the proxy", proxy, "192.0.2.9", "https", false],
    ["a phone on the developer's Wi-Fi", { SHG_DEV_PLAIN_HTTP: "1" }, "192.0.2.9", undefined, true],
])("answers or refuses %s", async (_, env, remoteAddress, protocol, isAnswered) => {
    const { app } = await configuredApp(env);
    const from = { remoteAddress, headers: protocol ? { "x-forwarded-proto": protocol } : {} };
    const { message } = (await app.inject({ url: "/me", ...from })).json();
    expect(message).toBe(isAnswered ? "Sign in again" : "This server answers only over HTTPS");
    expect((await app.inject({ url: "/health", ...from })).statusCode).toBe(200);
});

it("counts sign-ins by the address that the proxy reports, and an IPv6 network as one", async () => {
    const { app } = await configuredApp({ ...proxy, SHG_SIGN_IN_LIMIT: "1" });
    const statuses = [];
    for (const address of ["2001:db8::1", "2001:db8::2", "2001:db8::3", "2001:db8::4", "198.51.100.1"]) {
        const headers = { "x-forwarded-proto": "https", "x-forwarded-for": address };
        const body = { phone: "9876543210", code: "123456" };
        statuses.push(
            (await app.inject({ method: "POST", url: "/auth/otp/verify", remoteAddress: "192.0.2.1", headers, body }))
                .statusCode
        );
    }
    expect(statuses).toEqual([401, 401, 401, 429, 401]);
});
