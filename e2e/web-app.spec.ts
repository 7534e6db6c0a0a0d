import { translatorFor } from "@shg/translations";
import { button, checkScreen, expect, field, goBack, goOffline, newPhone, rupees, t, test, text } from "./support";

test("a second tab waits until the first is closed", async ({ phones }) => {
    const first = await phones.signIn(newPhone());
    const second = await first.context().newPage();
    await second.goto("/");
    await expect(text(second, t("auth.otherTab.title"))).toBeVisible();
    await checkScreen(second, "other-tab");
    await first.close();
    await expect(text(second, t("auth.groups.empty"))).toBeVisible();
});

test("it starts offline in the open group, with a language that was never loaded", async ({ phones, seed }) => {
    const group = await seed();
    const page = await phones.openGroup(group, { language: "en" });
    const [english, hindi] = [await translatorFor("en"), await translatorFor("hi")];
    await goOffline(page);
    await page.reload();
    await expect(page.getByRole("heading", { name: group.name })).toBeVisible();

    await button(page, english("common.menu")).click();
    await page.getByRole("menuitem", { name: english("settings.title") }).click();
    await page.getByRole("radio", { name: "हिन्दी" }).click();
    await expect(page.getByRole("heading", { name: hindi("settings.title") })).toBeVisible();
});

test("stored books that will not open are fetched again", async ({ phones, seed }) => {
    const group = await seed({ openingCash: rupees(4321) });
    const page = await phones.openGroup(group);
    // Garbles the stored books the first time that they are read.
    await page.addInitScript(() => {
        const { parse } = JSON;
        JSON.parse = (json) => {
            const value = parse(json);
            if (!value?.totals) return value;
            JSON.parse = parse;
            return { ...value, totals: { ...value.totals, timelines: null } };
        };
    });
    await Promise.all([page.waitForRequest(/[?&]since=0(&|$)/), page.reload()]);
    await expect(text(page, "₹4,321").first()).toBeVisible();
});

test("a start that fails says so, and can be tried again", async ({ phones, seed }) => {
    const group = await seed();
    const page = await phones.openGroup(group);
    await goOffline(page);
    // Fails once, as her list of groups is read.
    await page.addInitScript(() => {
        const { stringify } = JSON;
        JSON.stringify = (value, ...rest) => {
            if (!value?.openId) return stringify(value, ...rest);
            JSON.stringify = stringify;
            throw new Error("Out of memory");
        };
    });
    await page.reload();
    await expect(text(page, t("errors.crash.title"))).toBeVisible();
    await checkScreen(page, "failed-start");
    await button(page, t("common.retry")).click();
    await expect(page.getByRole("heading", { name: group.name })).toBeVisible();
});

test("a screen that is slow to load, one that fails to, and a crash each say so and recover", async ({ phones }) => {
    const page = await phones.signIn(newPhone());
    // Holds back the next script, whether the network or the service worker would give it.
    const held = await page.evaluateHandle(() => {
        const scripts: Node[] = [];
        document.head.appendChild = (script) => {
            Reflect.deleteProperty(document.head, "appendChild");
            scripts.push(script);
            return script;
        };
        return scripts;
    });
    await button(page, t("auth.groups.create")).click();
    await expect(page.getByRole("progressbar")).toBeVisible();
    await checkScreen(page, "screen-loading");
    await held.evaluate(([script]) => script?.dispatchEvent(new Event("error")));
    await expect(text(page, t("errors.code.unreachable"))).toBeVisible();
    await checkScreen(page, "screen-not-loaded");
    await button(page, t("common.retry")).click();
    await field(page, t("group.fields.name")).waitFor();
    await goBack(page);

    // The next screen's first text field cannot be made.
    await page.evaluate(() => {
        const create = document.createElement.bind(document);
        document.createElement = (tag: string) => create(tag === "input" ? "" : tag);
    });
    await button(page, t("auth.groups.create")).click();
    await expect(text(page, t("errors.crash.title"))).toBeVisible();
    await checkScreen(page, "crash");
    expect(phones.consoleProblems.splice(0)).toEqual([expect.stringContaining("createElement")]);
    await button(page, t("common.retry")).click();
    await expect(text(page, t("auth.groups.empty"))).toBeVisible();
});
