import type { Page } from "@playwright/test";
import { button, expect, shown } from "../support";
import { BANK } from "./people";
import { back, choose, save, saveForm, scrollTo, t, tap, tapExactly, type, within } from "./screen";

/** How this month differs from everyone paying what is due. */
interface Exceptions {
    absent?: string[];
    pays?: { name: string; amount: number; penalty?: "received" | "waived" }[];
    /** What a borrower pays in place of her instalment. */
    repays?: Record<string, number | "">;
}

async function collectSavings(page: Page, { absent = [], pays = [] }: Exceptions = {}): Promise<void> {
    await tapExactly(page, t("savings.allPaid"));
    for (const name of absent) await (await scrollTo(page, page.getByRole("checkbox", { name }))).click();
    for (const { name, amount, penalty } of pays) {
        await (await scrollTo(page, button(page, t("savings.row.change", { name })))).click();
        await type(page, t("savings.row.amount"), amount);
        if (penalty) await choose(page, t(`savings.penalty.${penalty}`));
        await tapExactly(page, t("common.done"));
    }
    await save(page);
    await expect(shown(page, "sheet-total")).toContainText("₹0");
}

async function collectInstalments(page: Page, { repays = {} }: Exceptions = {}): Promise<void> {
    await tapExactly(page, t("savings.instalments"));
    await expect(shown(page, "collection-total")).toBeVisible();
    await tapExactly(page, t("loans.collection.tickAll"));
    for (const [name, amount] of Object.entries(repays))
        await type(page, t("loans.collection.amountOf", { name }), amount);
    await save(page);
    await expect(shown(page, "sheet-total")).toBeVisible();
}

export function collect(page: Page, exceptions: Exceptions = {}): Promise<void> {
    return within(page, "savings", async () => {
        await collectSavings(page, exceptions);
        await collectInstalments(page, exceptions);
    });
}

/** From the reminder on Group home. */
export async function payBankInstalment(page: Page): Promise<void> {
    await tap(page, t("group.alerts.payLender", { lender: BANK }));
    await tap(page, t("loans.repay.action"));
    await saveForm(page);
    await back(page);
}

export function recordMeeting(page: Page, { absent, item, decision }: Record<string, string>): Promise<void> {
    return within(page, "meetings", async () => {
        await tap(page, t("meetings.schedule"));
        await type(page, t("meetings.place"), "अंगणवाडी");
        await type(page, t("meetings.item", { number: 1 }), item);
        await saveForm(page);
        await tap(page, "अंगणवाडी");
        await tap(page, t("meetings.record"));
        await page.getByRole("checkbox", { name: t("common.all") }).click();
        await page.getByRole("checkbox", { name: absent }).click();
        await type(page, t("meetings.decision", { number: 1 }), decision);
        await saveForm(page);
        await expect(shown(page, "attendance")).toContainText("14/15");
        await back(page);
    });
}
