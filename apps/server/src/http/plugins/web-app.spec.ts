import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, it } from "vitest";
import { configuredApp } from "../../testing/configured-app";

const folder = mkdtempSync(join(tmpdir(), "shg-web-"));
const webDir = join(folder, "web");
const bundle = "static/main-0123456789abcdef0123456789abcdef.js";
mkdirSync(join(webDir, "static"), { recursive: true });
for (const file of ["index.html", "sw.js", bundle, `${bundle}.br`, ".built-from", "../outside.txt"]) {
    writeFileSync(join(webDir, file), file);
}
afterAll(() => rmSync(folder, { recursive: true }));

const forEver = "public, max-age=31536000, immutable";

it.each([
    ["/", "index.html", "no-cache"],
    ["/app", "index.html", "no-cache"],
    ["/app/groups/1/members?sort=name", "index.html", "no-cache"],
    ["/sw.js", "sw.js", "no-cache"],
    [`/${bundle}`, `${bundle}.br`, forEver],
])("serves %s", async (url, file, caching) => {
    const { app } = await configuredApp({ SHG_WEB_DIR: webDir });
    const { body, headers } = await app.inject({ url, headers: { "accept-encoding": "gzip, br" } });
    expect([body, headers["cache-control"]]).toEqual([file, caching]);
    expect(headers["content-security-policy"]).toContain("script-src 'self';");
    expect(headers["strict-transport-security"]).toBe("max-age=31536000");
});

it("serves nothing else", async () => {
    const { app } = await configuredApp({ SHG_WEB_DIR: webDir });
    for (const url of ["/nothing", "/static", "/static/old.js", "/.built-from", "/..%2foutside.txt", "/a%00.js"]) {
        expect([url, (await app.inject({ url })).json().code]).toEqual([url, "not_found"]);
    }
});

it("keeps an API reply's headers few, and out of caches", async () => {
    const { app } = await configuredApp();
    const { headers } = await app.inject({ url: "/health" });
    expect(headers).toMatchObject({ "cache-control": "no-store", "x-content-type-options": "nosniff" });
    expect(JSON.stringify(headers).length).toBeLessThan(400);
});
