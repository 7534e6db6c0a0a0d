import type { Page } from "@playwright/test";
import { button, chooseMember, expect, shown, text } from "../support";
import { BANK, DAIRY } from "./people";
import { back, choose, fromMenu, inRupees, saveForm, t, tap, type, within } from "./screen";

interface Movement {
    move: "moneyIn" | "moneyOut" | "cashToBank";
    amount: string;
    category?: "grant" | "bankInterest" | "bankCharge" | "stationery";
    inBank?: boolean;
}

export function enterMoney(page: Page, ...movements: Movement[]): Promise<void> {
    return within(page, "bankAndCash", async () => {
        for (const { move, amount, category, inBank } of movements) {
            await tap(page, t("accounts.addEntry"));
            await tap(page.getByRole("dialog"), t(`accounts.move.${move}`));
            await type(page, t("common.amount"), amount);
            if (category) await choose(page, t(`entries.category.${category}`));
            if (inBank) await choose(page, BANK);
            await saveForm(page);
        }
    });
}

export function correctAmount(page: Page, searchFor: string, amount: string, reason: string): Promise<void> {
    return within(page, "bankAndCash", async () => {
        await tap(page, t("common.search"));
        await page.getByRole("searchbox").fill(searchFor);
        await expect(shown(page, "entry-row")).toHaveCount(1);
        await shown(page, "entry-row").click();
        await tap(page, t("entries.correct.action"));
        await type(page, t("entries.field.amount"), amount);
        await type(page, t("entries.correct.reason"), reason);
        await saveForm(page);
        await back(page);
        await tap(page, t("common.closeSearch"));
    });
}

async function enterTerms(page: Page, principal: string, monthlyRate: number): Promise<void> {
    await type(page, t("loans.form.principal"), principal);
    await type(page, t("loans.form.monthlyRate"), monthlyRate);
    await type(page, t("loans.form.instalments"), 20);
    await choose(page, BANK);
    await saveForm(page);
    await back(page);
}

/** Twenty months each way: from the bank at 1% a month, and to the members at 2%. */
export function borrowAndLendOn(page: Page, principal: string, shares: Record<string, string>): Promise<void> {
    return within(page, "loans", async () => {
        await tap(page, t("loans.list.add"));
        await choose(page, t("loans.form.to.received"));
        await type(page, t("loans.form.lender"), BANK);
        await enterTerms(page, principal, 1);
        for (const [name, share] of Object.entries(shares)) {
            await tap(page, t("loans.list.add"));
            await chooseMember(page, name, t("common.member"));
            await enterTerms(page, share, 2);
        }
    });
}

export function closeEarly(page: Page, name: string, amount: number): Promise<void> {
    return within(page, "loans", async () => {
        await tap(page, name);
        await expect(text(page, t("loans.detail.closeToday", { amount: inRupees(amount) }))).toBeVisible();
        await tap(page, t("loans.repay.action"));
        await page.getByRole("checkbox", { name: t("loans.close.tick", { amount: inRupees(amount) }) }).click();
        await saveForm(page);
        await back(page);
    });
}

export function startDairy(page: Page, names: string[]): Promise<void> {
    return within(page, "activities", async () => {
        await tap(page, t("activities.add"));
        await type(page, t("common.name"), DAIRY);
        for (const name of names) await page.getByRole("checkbox", { name }).click();
        await saveForm(page);
        await back(page);
    });
}

export function enterForDairy(page: Page, kind: "income" | "expense", amount: string): Promise<void> {
    return within(page, "activities", async () => {
        await tap(page, DAIRY);
        await tap(page, t("activities.addEntry"));
        await button(page.getByRole("dialog"), t(`activities.${kind}`)).click();
        await type(page, t("common.amount"), amount);
        await saveForm(page);
        await back(page);
    });
}

/** From next month. */
export async function raiseSaving(page: Page, amount: number): Promise<void> {
    await fromMenu(page, t("group.edit"));
    await type(page, t("group.fields.monthlySaving"), amount);
    await saveForm(page);
}

/** In proportion to savings, and credited to them. */
export function shareProfit(page: Page, amount: number): Promise<void> {
    return within(page, "statements", async () => {
        await page.getByRole("tab", { name: t("statements.incomeAndExpenses") }).click();
        await tap(page, t("savings.share.title"));
        await type(page, t("savings.share.amount"), amount);
        await tap(page, t("savings.share.title"));
        await tap(page.getByRole("dialog"), t("savings.share.confirm"));
        await expect(page.getByRole("heading", { name: t("statements.title") })).toBeVisible();
    });
}
