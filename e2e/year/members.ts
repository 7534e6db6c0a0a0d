import type { Page } from "@playwright/test";
import { button, expect, shown } from "../support";
import {
    back,
    choose,
    expectFigures,
    fromMenu,
    inRupees,
    saveForm,
    scrollTo,
    t,
    tap,
    tapExactly,
    type,
    within,
} from "./screen";

function onProfile(page: Page, name: string, job: () => Promise<void>): Promise<void> {
    return within(page, "members", async () => {
        await (await scrollTo(page, button(page, name))).click();
        await job();
        await back(page);
    });
}

export function setPhone(page: Page, name: string, phone: string, title?: "secretary"): Promise<void> {
    return onProfile(page, name, async () => {
        await tapExactly(page, t("common.edit"));
        await type(page, t("members.fields.phone"), phone);
        if (title) {
            await choose(page, t(`members.titles.${title}`));
            await choose(page, t("members.roles.officer"));
        }
        await saveForm(page);
    });
}

/** Her savings go against her loan, and the group bears the rest. */
export function leaveInDebt(page: Page, name: string, writtenOff: number): Promise<void> {
    return onProfile(page, name, async () => {
        await fromMenu(page, t("members.leaving.title"));
        await choose(page, t("members.leaving.writeOff", { amount: inRupees(writtenOff) }));
        await type(page, t("common.reason"), "गाव सोडून गेली");
        await tapExactly(page, t("members.leaving.title"));
        await tap(page.getByRole("dialog"), t("members.leaving.confirm"));
        await expectFigures(page, { "member-saved": 0, "member-owes": 0 });
    });
}

export function expectPassbook(page: Page, name: string, saved: number, owes: number): Promise<void> {
    return onProfile(page, name, async () => {
        await expectFigures(page, { "member-saved": saved, "member-owes": owes });
        const newestLine = shown(page, "entry-row").first();
        await expect(newestLine).toContainText(t("members.passbook.savings", { amount: inRupees(saved) }));
    });
}
