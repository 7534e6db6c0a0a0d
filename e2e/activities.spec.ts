import { expect, type Page } from "@playwright/test";
import { button, checkScreen, field, goBack, openSection, save, t, test, text } from "./support";

async function enter(page: Page, type: "income" | "expense", amount: string) {
    await button(page, t("activities.addEntry")).click();
    await page
        .getByRole("dialog")
        .getByText(t(`activities.${type}`), { exact: true })
        .click();
    await field(page, t("common.amount")).fill(amount);
    await save(page);
}

test("check 9: a dairy's income of 500 and expense of 200 is a profit of 300", async ({ phones, seed }) => {
    const page = await phones.openGroup(await seed());
    await openSection(page, "activities");
    await expect(text(page, t("activities.empty"))).toBeVisible();
    await checkScreen(page, "activities-empty");
    await button(page, t("activities.add")).click();
    await field(page, t("common.name")).fill("Milk");
    await page.getByRole("checkbox", { name: "Asha" }).click();
    await checkScreen(page, "activity-form");
    await save(page);

    await enter(page, "income", "500");
    await enter(page, "expense", "1,500.01");
    await expect(text(page, "₹1,500").last()).toBeVisible();
    await expect(field(page, t("common.amount"))).toHaveAttribute("aria-invalid", "true");
    await checkScreen(page, "activity-entry-refused");
    await field(page, t("common.amount")).fill("200");
    await save(page);
    await expect(page.getByTestId("profit")).toContainText("₹300");
    await checkScreen(page, "activity-detail");

    await goBack(page);
    await expect(button(page, "Milk")).toContainText("Asha");
    await checkScreen(page, "activities");
    await goBack(page);
    await expect(page.getByTestId("cash-in-hand")).toContainText("₹1,300");
});
