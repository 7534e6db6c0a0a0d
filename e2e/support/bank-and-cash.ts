import { expect, type Page } from "@playwright/test";
import { monthOf } from "@shg/core";
import { button, openSection, t } from "./controls";
import { rupees, type SeededGroup } from "./seed";

export async function openBankAndCash(page: Page): Promise<Page> {
    await openSection(page, "bankAndCash");
    await expect(page.getByRole("heading", { name: t("accounts.history.title") })).toBeVisible();
    return page;
}

export async function addEntry(page: Page, name: string): Promise<void> {
    await button(page, t("accounts.addEntry")).click();
    await button(page.getByRole("dialog"), name).click();
}

export function saveSheet(group: SeededGroup, date: string) {
    const rows = group.members.map(({ id }) => ({ memberId: id, amount: rupees(100) }));
    return group.write("saveSheet", { month: monthOf(date) }, { date, mode: "cash", rows });
}
