import { type Browser, type BrowserContext, expect, type Page } from "@playwright/test";
import { todayInIndia } from "@shg/core";
import { translatorFor } from "@shg/translations";
import type { IsoDate, Language } from "@shg/types";
import { display } from "./display";
import type { SeededGroup } from "./seed";
import type { Server } from "./server";

/** The browser itself logs these for a request that got no answer or was refused, which tests bring about. */
const networkNoise = /^Failed to load resource: (net::|.* status of (401|403|409|422|426|429|502|503) )/;

/** A test's phones, each a browser context with its own storage, and the calendar that they share with the server. */
export class Phones {
    readonly consoleProblems: string[] = [];
    private readonly contexts: BrowserContext[] = [];

    constructor(
        private readonly browser: Browser,
        private readonly server: Server
    ) {}

    /** A new phone, at Sign-in. */
    async open(language: Language = display.language): Promise<Page> {
        const { viewport, colorScheme } = display;
        const context = await this.browser.newContext({
            baseURL: this.server.url,
            locale: `${language}-IN`,
            timezoneId: "Asia/Kolkata",
            viewport,
            colorScheme,
        });
        this.contexts.push(context);
        context.on("weberror", (error) => this.consoleProblems.push(String(error.error().stack)));
        context.on("console", (message) => {
            const isProblem = ["error", "warning"].includes(message.type()) && !networkNoise.test(message.text());
            if (isProblem) this.consoleProblems.push(`${message.text()} ${message.location().url}`);
        });
        if (this.server.clock.aheadMs !== 0) await context.clock.setSystemTime(this.server.clock.now());

        const page = await context.newPage();
        if (display.textScale !== 1) {
            const devTools = await context.newCDPSession(page);
            await devTools.send("Page.setFontSizes", { fontSizes: { standard: 16 * display.textScale } });
        }
        await page.goto("/");
        await page.getByRole("heading").waitFor();
        return page;
    }

    /** A new phone, signed in through the screens, at Group picker. */
    async signIn(phone: string, language: Language = display.language): Promise<Page> {
        const t = await translatorFor(language);
        const page = await this.open(language);
        await page.getByRole("textbox", { name: t("auth.phone") }).fill(phone);
        await page.getByRole("button", { name: t("auth.sendCode") }).click();
        const codeField = page.getByRole("textbox", { name: t("auth.code") });
        await codeField.waitFor();
        await codeField.fill(this.server.sms.codeFor(phone));
        await expect(page.getByRole("heading", { name: t("auth.groups.title") })).toBeVisible();
        return page;
    }

    /** A new phone at Group home: the officer's, or that of the member given as `as`. */
    async openGroup(
        group: SeededGroup,
        options: { as?: { phone: string | null }; language?: Language } = {}
    ): Promise<Page> {
        const page = await this.signIn((options.as ?? group.officer).phone ?? "", options.language);
        await page.getByRole("button", { name: group.name }).click();
        await expect(page.getByRole("heading", { name: group.name })).toBeVisible();
        return page;
    }

    today(): IsoDate {
        return todayInIndia(this.server.clock.now());
    }

    /** Moves the server and every phone, open or not yet, to 11 in the morning of that day. */
    async travelTo(date: IsoDate): Promise<void> {
        this.server.clock.aheadMs = Date.parse(`${date}T11:00:00+05:30`) - Date.now();
        for (const context of this.contexts) {
            await context.clock.setSystemTime(this.server.clock.now());
            // As when she takes the phone out again.
            for (const page of context.pages())
                await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
        }
    }

    async close(): Promise<void> {
        await Promise.all(this.contexts.map((context) => context.close()));
    }
}

/** Airplane mode, once the app has stored itself for opening offline. */
export async function goOffline(page: Page): Promise<void> {
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await page.context().setOffline(true);
}

export function goOnline(page: Page): Promise<void> {
    return page.context().setOffline(false);
}
