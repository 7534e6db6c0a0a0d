import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { button, expect, field, goBack, newPhone, t, test } from "./support";
import { Phones } from "./support/phones";
import { startServer } from "./support/server";

async function replaceIn(file: string, pattern: string | RegExp, replacement: string): Promise<void> {
    await writeFile(file, (await readFile(file, "utf8")).replace(pattern, replacement));
}

function setHidden(page: Page, isHidden: boolean): Promise<void> {
    return page.evaluate((value) => {
        Object.defineProperty(document, "hidden", { value, configurable: true });
        Object.defineProperty(document, "visibilityState", { value: value ? "hidden" : "visible", configurable: true });
        document.dispatchEvent(new Event("visibilitychange"));
    }, isHidden);
}

test("a new version takes over when the app is put away, but not over typed work", async ({ browser }) => {
    const webDir = await mkdtemp(join(tmpdir(), "shg-web-"));
    await cp("apps/mobile/dist/web", webDir, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
    const server = await startServer({ SHG_WEB_DIR: webDir });
    const phones = new Phones(browser, server);
    try {
        const page = await phones.signIn(newPhone());
        await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
        await button(page, t("auth.groups.create")).click();
        await field(page, t("group.fields.name")).fill("Jijau");

        await replaceIn(join(webDir, "index.html"), "<title>", "<title>Newer ");
        await replaceIn(join(webDir, "service-worker.js"), /(?<="index.html",revision:")/, "newer");
        const isWaiting = () => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
        await setHidden(page, false);
        await expect.poll(isWaiting).toBe(true);
        await setHidden(page, true);
        await goBack(page);
        await button(page.getByRole("dialog"), t("common.leave.discard")).click();
        await expect(page.getByRole("heading", { name: t("auth.groups.title") })).toBeVisible();
        expect(await isWaiting()).toBe(true);

        await setHidden(page, true);
        await expect(page).toHaveTitle(/^Newer/);
        await expect(page.getByRole("heading", { name: t("auth.groups.title") })).toBeVisible();
    } finally {
        await phones.close();
        await server.stop();
        await rm(webDir, { recursive: true });
    }
});
