import { translatorFor } from "@shg/translations";
import { button, checkScreen, expect, goOffline, newPhone, t, test, text } from "./support";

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
