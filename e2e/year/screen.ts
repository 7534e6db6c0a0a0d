import { expect, type Locator, type Page } from "@playwright/test";
import { translatorFor } from "@shg/translations";
import { button, chooseFromMenu, field, goBack, openSection, type Section, shown } from "../support";

/** The year is always lived in Marathi. */
export const t = await translatorFor("mr");

export const tap = (page: Page | Locator, name: string) => button(page, name).click();
export const tapExactly = (page: Page | Locator, name: string) =>
    page.getByRole("button", { name, exact: true }).click();
export const choose = (page: Page | Locator, name: string) => page.getByRole("radio", { name }).click();
export const type = (page: Page, label: string, words: string | number) => field(page, label).fill(String(words));
export const save = (page: Page) => tapExactly(page, t("common.save"));
export const back = (page: Page) => goBack(page, t("common.back"));
export const fromMenu = (page: Page, name: string) => chooseFromMenu(page, name, t("common.menu"));

/** Saves a form and waits for it to close. */
export async function saveForm(page: Page): Promise<void> {
    await save(page);
    await expect(page.getByRole("button", { name: t("common.save"), exact: true })).toBeHidden();
}

/** Goes from Group home into a section, does the job and comes back. */
export async function within(page: Page, section: Section, job: () => Promise<void>): Promise<void> {
    await openSection(page, section, t);
    await job();
    await back(page);
    await expect(page.getByRole("navigation")).toBeVisible();
}

/** A long list draws its rows only as they come near. */
export async function scrollTo(page: Page, row: Locator): Promise<Locator> {
    await expect(async () => {
        if ((await row.count()) === 0) {
            await page.mouse.move(180, 320);
            await page.mouse.wheel(0, 400);
        }
        await expect(row).toBeVisible({ timeout: 150 });
    }).toPass({ intervals: [0], timeout: 20_000 });
    return row;
}

export const inRupees = (amount: number) => `₹${amount.toLocaleString("en-IN")}`;

const wholly = (amount: number) => new RegExp(`^\\+?${inRupees(amount)}$`);

/** Holds each figure on screen, by its test id, to the whole of an amount. */
export async function expectFigures(page: Page, figures: Record<string, number>): Promise<void> {
    for (const [testId, amount] of Object.entries(figures))
        await expect(shown(page, testId).getByText("₹").first(), testId).toHaveText(wholly(amount));
}
