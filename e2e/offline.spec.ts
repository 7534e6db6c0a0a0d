import { expect, type Page } from "@playwright/test";
import {
    ApiUser,
    button,
    checkScreen,
    chooseFromMenu,
    chooseMember,
    field,
    goBack,
    goOffline,
    goOnline,
    openSection,
    rupees,
    shown,
    t,
    test,
    text,
} from "./support";

const status = (page: Page) => shown(page, "sync-status");
const saveButton = (page: Page) => page.getByRole("button", { name: t("common.save"), exact: true });
const pendingBadge = (page: Page) => page.getByText(t("common.pending"), { exact: true }).filter({ visible: true });
const withinTenSeconds = { timeout: 10_000 };

/** From Group home, to the savings sheet. */
async function addContribution(page: Page, name: string) {
    await openSection(page, "savings");
    await chooseFromMenu(page, t("savings.contribution.title"));
    await chooseMember(page, name);
    await saveButton(page).dblclick();
    await expect(page.getByTestId("sheet-footer")).toBeVisible();
}

test("check 11: an entry made in airplane mode is pending, outlives a reload, and reaches a second device", async ({
    phones,
    seed,
}) => {
    const group = await seed();
    const officer = await phones.openGroup(group);
    const member = await phones.openGroup(group, { as: group.members[0] });
    await openSection(member, "bankAndCash");

    await goOffline(officer);
    await addContribution(officer, "Meena");
    await expect(pendingBadge(officer)).toHaveCount(1);
    await officer.reload();
    await expect(officer.getByTestId("total-savings")).toContainText("₹100");
    await expect(status(officer)).toContainText(t("sync.status.pending", { total: 1 }));
    await openSection(officer, "bankAndCash");
    await expect(pendingBadge(officer)).toHaveCount(1);
    await expect(button(member, "Meena")).toHaveCount(0);

    await goOnline(officer);
    await expect(pendingBadge(officer)).toHaveCount(0);
    await expect(button(member, "Meena")).toContainText("₹100", withinTenSeconds);
    expect((await group.get("/contributions")).items).toHaveLength(1);

    // And a void on one phone is struck through on the other.
    await button(officer, "Meena").click();
    await button(officer, t("entries.void.action")).click();
    await field(officer, t("common.reason")).fill("Wrong member");
    await button(officer.getByRole("dialog"), t("entries.void.confirm")).click();
    await expect(button(member, "Meena")).toContainText("Wrong member", withinTenSeconds);
    await expect(button(member, "Meena").getByText("₹100").first()).toHaveCSS("text-decoration-line", "line-through");
});

test("a sheet that collides with another officer's names the rows, and the rest is saved in one tap", async ({
    phones,
    seed,
    server,
}) => {
    const group = await seed({ members: ["Asha", { name: "Meena", role: "officer" }, "Rekha"] });
    const [asha, meena] = group.members;
    const page = await phones.openGroup(group);
    await goOffline(page);
    await openSection(page, "savings");
    await button(page, t("savings.allPaid")).click();
    await saveButton(page).click();
    await expect(pendingBadge(page)).toHaveCount(3);

    const date = phones.today();
    const other = await ApiUser.signIn(server, meena.phone!);
    const rows = [{ memberId: asha.id, amount: rupees(100) }];
    await other.write("saveSheet", { groupId: group.id, month: date.slice(0, 7) }, { date, mode: "cash", rows });
    await goOnline(page);
    await expect(text(page, t("sync.banner.text", { total: 1 }))).toBeVisible();
    await checkScreen(page, "sheet-with-failed");
    await chooseFromMenu(page, t("savings.dues.title"));
    await expect(shown(page, "dues-total")).toBeVisible();
    await expect(button(page, t("sync.banner.open"))).toBeVisible();
    await goBack(page);
    await button(page, t("savings.instalments")).click();
    await expect(text(page, t("loans.collection.empty"))).toBeVisible();
    await expect(button(page, t("sync.banner.open"))).toBeVisible();
    await checkScreen(page, "collection-with-failed");
    await goBack(page);
    await button(page, t("sync.banner.open")).click();

    const failed = page.getByTestId("failed-item");
    await expect(failed).toContainText("Asha ₹100");
    await expect(failed).toContainText(t("sync.collision.missing", { names: "Meena, Rekha" }));
    await checkScreen(page, "outbox-collided");
    await button(failed, t("sync.fix")).click();
    await checkScreen(page, "outbox-fix-sheet");
    await goBack(page);
    await button(failed, t("sync.saveTheRest")).click();
    await expect(text(page, t("sync.emptyHint"))).toBeVisible();
    expect((await group.get("/summary")).totalSavings).toBe(rupees(300));
});

test("a full phone says that the entry is not saved, and signing out warns of what is unsent", async ({
    phones,
    seed,
}) => {
    const page = await phones.openGroup(await seed());
    await goOffline(page);
    await addContribution(page, "Asha");
    await page.evaluate(() => {
        let filler = "";
        for (let size = 2 ** 23; size >= 1; size /= 2) {
            try {
                localStorage.setItem("filler", filler + "x".repeat(size));
                filler += "x".repeat(size);
            } catch {
                continue;
            }
        }
    });
    await page.getByRole("checkbox", { name: "Meena" }).click();
    await saveButton(page).click();
    await expect(page.getByRole("main").getByRole("alert")).toContainText(t("errors.code.storage_failed"));
    await expect(page.getByTestId("sheet-total")).toHaveText("₹100");

    await page.reload();
    await expect(page.getByTestId("total-savings")).toContainText("₹100");
    await chooseFromMenu(page, t("settings.title"));
    await button(page, t("settings.signOut")).click();
    await expect(text(page, t("settings.unsent", { total: 1 }))).toBeVisible();
});
