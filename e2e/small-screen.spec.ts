import type { Page } from "@playwright/test";
import { button, checkScreen, expect, field, goBack, rupees, t, test } from "./support";
import { addEntry, openBankAndCash } from "./support/bank-and-cash";
import { lend, openLoan, openLoans } from "./support/loans";

const longName = "अन्नपूर्णाबाई ज्ञानेश्वर क्षीरसागर";

test("long names and lakhs fit 320 dp", async ({ seed, phones }) => {
    await phones.travelTo("2027-03-15");
    const group = await seed({
        name: "क्रांतिज्योती सावित्रीबाई फुले महिला बचत गट",
        formationDate: "2026-01-01",
        openingCash: rupees(3_456_789.5),
        members: [longName],
    });
    await lend(group, { principal: rupees(1_234_567.5) });
    const page = await phones.openGroup(group);
    await page.setViewportSize({ width: 320, height: 568 });
    await checkScreen(page, "lakhs-home");

    await openLoans(page);
    await checkScreen(page, "lakhs-loans");
    await openLoan(page, longName);
    await checkScreen(page, "lakhs-loan");
    await goBack(page);
    await button(page, t("loans.list.add")).click();
    await button(page.getByRole("main"), t("common.member")).first().click();
    await checkScreen(page, "member-picker");
});

/** A short window stands in for an open keyboard. */
async function expectFieldAndSave(page: Page, label: string): Promise<void> {
    await field(page, label).focus();
    await expect(field(page, label)).toBeInViewport({ ratio: 0.9 });
    await expect(button(page, t("common.save"))).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole("banner")).toBeInViewport({ ratio: 1 });
}

test("the app bar, the focused field and Save all stay above the keyboard", async ({ seed, phones }) => {
    const page = await openBankAndCash(await phones.openGroup(await seed()));
    await button(page, t("accounts.addEntry")).click();
    await checkScreen(page, "add-entry");
    await page.keyboard.press("Escape");
    await addEntry(page, t("accounts.move.moneyOut"));
    await page.setViewportSize({ width: 360, height: 340 });
    await expectFieldAndSave(page, t("common.note"));
    await expectFieldAndSave(page, t("common.amount"));
});
