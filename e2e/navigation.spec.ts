import { button, checkScreen, chooseFromMenu, expect, field, goBack, newPhone, t, test } from "./support";

test("the browser's Back closes one thing at a time, and asks before it drops typed work", async ({ phones, seed }) => {
    const group = await seed();
    const page = await phones.openGroup(group);
    const home = page.getByRole("heading", { name: group.name });
    const question = page.getByRole("dialog", { name: t("common.leave.title") });
    const village = field(page, t("group.fields.village"));
    /** Waits until the history holds an entry for each open thing, as it does before a hand can move. */
    const pressBack = async (open: number) => {
        await page.waitForFunction((depth) => history.state === depth, open);
        await page.evaluate(() => history.back());
    };

    await button(page, t("common.menu")).click();
    await checkScreen(page, "menu");
    await pressBack(1);
    await expect(page.getByRole("menu")).toBeHidden();

    await chooseFromMenu(page, t("group.edit"));
    await village.fill("Shirur");
    await pressBack(1);
    await expect(question).toBeVisible();
    await checkScreen(page, "leave-question");
    await pressBack(2);
    await expect(question).toBeHidden();
    await expect(village).toHaveValue("Shirur");

    await goBack(page);
    await button(question, t("common.leave.stay")).click();
    await expect(village).toHaveValue("Shirur");
    await pressBack(1);
    await button(question, t("common.leave.discard")).click();
    await expect(home).toBeVisible();

    await chooseFromMenu(page, t("settings.title"));
    await page.waitForFunction(() => history.state === 1);
    await page.reload();
    await expect(home).toBeVisible();
    await chooseFromMenu(page, t("settings.title"));
    await pressBack(1);
    await expect(home).toBeVisible();
});

test("a reload asks first while a form holds typed work", async ({ phones }) => {
    const page = await phones.signIn(newPhone());
    await button(page, t("auth.groups.create")).click();
    await field(page, t("group.fields.name")).fill("Jijau");
    const asked = page.waitForEvent("dialog").then(async (dialog) => {
        await dialog.dismiss();
        return dialog.type();
    });
    await page.evaluate(() => location.reload());
    expect(await asked).toBe("beforeunload");
    await expect(field(page, t("group.fields.name"))).toHaveValue("Jijau");
});

test("the second half of a double tap does not press the Save that has just appeared", async ({ phones }) => {
    const page = await phones.signIn(newPhone());
    await page.clock.install();
    await button(page, t("auth.groups.create")).click({ trial: true });
    await page.clock.pauseAt(Date.now() + 60_000);
    await button(page, t("auth.groups.create")).dblclick();
    await expect(field(page, t("group.fields.name"))).toHaveAttribute("aria-invalid", "false");

    await page.clock.resume();
    await button(page, t("common.save")).click();
    await expect(field(page, t("group.fields.name"))).toHaveAttribute("aria-invalid", "true");
});
