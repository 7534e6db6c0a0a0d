import { addMonths } from "@shg/core";
import { headerNames } from "@shg/types";
import {
    button,
    checkScreen,
    chooseFromMenu,
    expect,
    field,
    goBack,
    goOffline,
    newPhone,
    openSection,
    rupees,
    save,
    t,
    test,
    text,
} from "./support";

test("a first download waits for signal, and a member who is removed loses the books", async ({ phones, seed }) => {
    const group = await seed();
    const [asha] = group.members;
    const page = await phones.signIn(asha.phone ?? "");
    await button(page, group.name).waitFor();
    await checkScreen(page, "group-picker");

    await page.context().setOffline(true);
    await button(page, group.name).click();
    await expect(text(page, t("auth.download.waiting"))).toBeVisible();
    await checkScreen(page, "download-waiting");
    await page.context().setOffline(false);
    await expect(page.getByRole("heading", { name: group.name })).toBeVisible();

    await group.write("editMember", { id: asha.id }, { phone: newPhone() });
    await expect(text(page, t("auth.accessLost", { name: group.name }))).toBeVisible();
    await expect(text(page, t("auth.groups.empty"))).toBeVisible();
    await checkScreen(page, "access-lost");
});

test("she switches between two groups with no signal, and each keeps its own books", async ({ phones, seed }) => {
    const first = await seed();
    const second = await seed({ name: "Jijau Bachat Gat", openingCash: rupees(2000) });
    const joinDate = phones.today();
    await second.write("addMember", {}, { name: "Sunita Tai", phone: first.officer.phone, joinDate });
    const page = await phones.openGroup(first);
    async function switchTo({ name }: { name: string }, cashInHand: string) {
        await chooseFromMenu(page, t("group.switch"));
        await button(page, name).click();
        await expect(page.getByRole("heading", { name })).toBeVisible();
        await expect(page.getByTestId("cash-in-hand")).toContainText(cashInHand);
    }
    await switchTo(second, "₹2,000");
    await switchTo(first, "₹1,000");

    await goOffline(page);
    await openSection(page, "savings");
    await button(page, t("savings.allPaid")).click();
    await save(page);
    await goBack(page);
    await switchTo(second, "₹2,000");
    await switchTo(first, "₹1,300");
});

test("an app that is too old says so and keeps the entry, which signing out warns of", async ({ phones, seed }) => {
    const group = await seed();
    const page = await phones.openGroup(group);
    await page.route("**/groups**", (route) =>
        route.continue({ headers: { ...route.request().headers(), [headerNames.apiVersion]: "0" } })
    );
    await page.evaluate(() => dispatchEvent(new Event("online")));
    await expect(text(page, t("auth.update.body"))).toBeVisible();
    await checkScreen(page, "update-required");
    await button(page, t("auth.update.later")).click();

    await chooseFromMenu(page, t("group.edit"));
    await field(page, t("group.fields.village")).fill("Shirur");
    // At this height one of Group home's sections lies beneath Save, and the second tap must not open it.
    await page.setViewportSize({ width: 320, height: 400 });
    await button(page, t("common.save")).dblclick();
    await chooseFromMenu(page, t("settings.title"));
    await button(page, t("settings.signOut")).click();
    await expect(text(page, t("settings.unsent", { total: 1 }))).toBeVisible();

    await page.unrouteAll();
    await page.reload();
    await expect.poll(async () => (await group.get("")).village).toBe("Shirur");
});

test("after years unused, she signs in again in place", async ({ phones, seed, server }) => {
    const group = await seed();
    const page = await phones.openGroup(group);
    await phones.travelTo(addMonths(phones.today(), 36));
    await page
        .getByTestId("sync-status")
        .filter({ hasText: t("sync.status.expired") })
        .click();
    await button(page, t("auth.signIn")).click();
    await checkScreen(page, "sign-in-again");
    await button(page, t("auth.sendCode")).click();
    await field(page, t("auth.code")).waitFor();
    await field(page, t("auth.code")).fill(server.sms.codeFor(group.officer.phone));
    await expect(page.getByRole("heading", { name: t("sync.title") })).toBeVisible();
    await expect(button(page, t("auth.signIn"))).toBeHidden();
});
