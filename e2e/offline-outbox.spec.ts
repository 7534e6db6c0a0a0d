import { expect, type Page } from "@playwright/test";
import {
    ApiUser,
    button,
    checkScreen,
    field,
    goBack,
    goOffline,
    goOnline,
    newPhone,
    openSection,
    rupees,
    save,
    type SeededGroup,
    shown,
    t,
    test,
    text,
} from "./support";

const status = (page: Page) => shown(page, "sync-status");

async function addDairy(group: SeededGroup, startDate: string): Promise<string> {
    return (await group.write("addActivity", {}, { name: "Milk", category: "dairy", startDate })).id;
}

async function openDairy(page: Page) {
    await openSection(page, "activities");
    await button(page, "Milk").click();
}

async function saveExpense(page: Page, amount: string) {
    await button(page, t("activities.addEntry")).click();
    await page.getByRole("dialog").getByText(t("activities.expense"), { exact: true }).click();
    await field(page, t("common.amount")).fill(amount);
    await save(page);
}

/** From Group home and back. */
async function enterExpenses(page: Page, amounts: string[]) {
    await openDairy(page);
    for (const amount of amounts) {
        await saveExpense(page, amount);
        await expect(page.getByTestId("profit")).toBeVisible();
    }
    await goBack(page);
    await goBack(page);
}

test("a refused entry stays in view until she fixes or discards it", async ({ phones, seed }) => {
    const group = await seed();
    const date = phones.today();
    await addDairy(group, date);
    const page = await phones.openGroup(group);
    await goOffline(page);
    await enterExpenses(page, ["600", "350"]);
    await expect(status(page)).toContainText(t("sync.status.pending", { total: 2 }));
    await expect(text(page, t("sync.totalsIncludePending"))).toBeVisible();
    await checkScreen(page, "home-offline");
    await status(page).click();
    await checkScreen(page, "outbox-pending");
    await goBack(page);
    await openDairy(page);
    await button(page, "₹350").click();

    await group.write(
        "addTransaction",
        {},
        { kind: "withdrawal", from: "cash", to: "external", amount: rupees(700), date }
    );
    await goOnline(page);
    await expect(text(page, t("common.notFound"))).toBeVisible();
    await expect(button(page, t("sync.banner.open"))).toBeVisible();
    await expect(text(page, t("common.saved"))).toBeHidden();
    await checkScreen(page, "missing-record");
    await goBack(page);
    await goBack(page);
    await expect(text(page, t("sync.banner.text", { total: 2 }))).toBeVisible();
    await button(page, t("sync.banner.open")).click();
    const failed = page.getByTestId("failed-item");
    await expect(failed).toHaveCount(2);
    await checkScreen(page, "outbox-failed");

    await button(failed.first(), t("sync.fix")).click();
    // A busy phone can take her first digit before any timer that the tap has set.
    await field(page, t("common.amount")).evaluate(async (input) => {
        input.focus();
        document.execCommand("insertText", false, "3");
        await new Promise((resolve) => setTimeout(resolve, 20));
    });
    await page.keyboard.type("01");
    await expect(field(page, t("common.amount"))).toHaveValue("301");
    await button(page, t("sync.sendAgain")).click();
    await expect(page.getByRole("main").getByRole("alert")).toContainText("₹300");
    await checkScreen(page, "outbox-fix");
    await field(page, t("common.amount")).fill("250");
    await button(page, t("sync.sendAgain")).click();

    await expect(failed).toHaveText([/₹350/]);
    await goBack(page);
    await goBack(page);
    await expect(page.getByTestId("cash-in-hand")).toContainText("₹50");
    await checkScreen(page, "home-failed");
    await status(page).click();
    await button(failed, t("sync.discard.action")).click();
    await checkScreen(page, "outbox-discard");
    await button(page.getByRole("dialog"), t("sync.discard.action")).click();
    await expect(text(page, t("sync.emptyHint"))).toBeVisible();
    await checkScreen(page, "outbox-empty");
    expect((await group.get("/summary")).cashInHand).toBe(rupees(50));
});

test("she sees who else recorded a payment, and says whether it is the same", async ({ phones, seed, server }) => {
    const phone = newPhone();
    const group = await seed({ members: [{ name: "Meena", phone, role: "officer" }] });
    const date = phones.today();
    const id = await addDairy(group, date);
    const page = await phones.openGroup(group);
    await goOffline(page);
    await enterExpenses(page, ["100", "30"]);
    const meena = await ApiUser.signIn(server, phone);
    for (const amount of [100, 30, 7]) {
        await meena.write("addActivityEntry", { id }, { type: "expense", amount: rupees(amount), date, mode: "cash" });
    }
    await goOnline(page);

    await status(page).click();
    const failed = page.getByTestId("failed-item");
    await expect(failed).toHaveText([/Meena/, /Meena/]);
    await checkScreen(page, "outbox-duplicate");
    await button(failed.first(), t("common.duplicate.samePayment")).click();
    await expect(failed).toHaveCount(1);
    await button(failed, t("common.duplicate.recordToo")).click();
    await expect(text(page, t("sync.emptyHint"))).toBeVisible();

    // With Meena's entry already on the phone, the form itself asks.
    await goBack(page);
    await openDairy(page);
    await saveExpense(page, "7");
    await expect(page.getByRole("dialog")).toContainText("Meena");
    await checkScreen(page, "duplicate-dialog");
    await button(page, t("common.duplicate.samePayment")).click();
    await expect(text(page, t("common.duplicate.notRecorded"))).toBeVisible();
    expect((await group.get("/summary")).cashInHand).toBe(rupees(833));
});

test("a server that went back to a backup is noticed, and gets the missing entry again", async ({ phones, seed }) => {
    const group = await seed();
    await addDairy(group, phones.today());
    const backup = await group.get("/changes?since=0");
    const page = await phones.openGroup(group);
    await enterExpenses(page, ["400"]);
    await expect(status(page)).toContainText(t("sync.status.allSent"));
    // It leaves the stored queue once the stored books hold it.
    await page.waitForFunction(() => !Object.values(localStorage).join().includes("addActivityEntry"));
    await page.reload();
    await expect(page.getByTestId("cash-in-hand")).toContainText("₹600");

    // Answers as the restored server would, until the entry is sent again.
    let isRestored = true;
    page.on("request", (request) => (isRestored &&= request.method() !== "POST"));
    await page.route("**/changes?*", (route) => {
        const since = Number(new URL(route.request().url()).searchParams.get("since"));
        if (!isRestored) return route.continue();
        if (since > backup.revision)
            return route.fulfill({ status: 409, json: { code: "history_diverged", message: "" } });
        return route.fulfill({ json: { ...backup, records: since === 0 ? backup.records : [] } });
    });
    await page.reload();
    await expect(page.getByTestId("cash-in-hand")).toContainText("₹1,000");
    await checkScreen(page, "home-restored");

    await status(page).click();
    await checkScreen(page, "outbox-restored");
    await button(page, t("sync.banner.open")).click();
    await expect(text(page, "₹400")).toBeVisible();
    await checkScreen(page, "stranded-records");
    await button(page, t("sync.restored.resend")).click();
    await button(page, t("sync.understood")).click();
    await expect(text(page, t("sync.emptyHint"))).toBeVisible();
    await goBack(page);
    await expect(page.getByTestId("cash-in-hand")).toContainText("₹600");
    await expect(status(page)).toContainText(t("sync.status.allSent"));
});
