import type { Page } from "@playwright/test";
import { button, chooseMember, expect, field } from "../support";
import { opening, openingSurplus } from "./figures";
import { asha, BANK, GROUP, lata, meena, others, rekha, treasurer } from "./people";
import { expectFigures, save, saveForm, scrollTo, t, tap, tapExactly, type } from "./screen";

const next = (page: Page) => tapExactly(page, t("common.next"));

export async function createGroup(page: Page): Promise<void> {
    await tap(page, t("auth.groups.create"));
    await type(page, t("group.fields.name"), GROUP);
    await type(page, t("group.fields.formationDate"), "2020-04-01");
    await type(page, t("group.fields.village"), "वडगाव");
    await type(page, t("group.fields.monthlySaving"), "१००");
    await type(page, t("group.fields.penaltyAmount"), "10");
    await type(page, t("group.fields.meetingDay"), "10");
    await type(page, t("group.fields.creatorName"), treasurer);
    await save(page);
}

async function enterMoney(page: Page): Promise<void> {
    await type(page, t("common.cashInHand"), "2,000");
    await tap(page, t("moveIn.money.addAccount"));
    await type(page, t("entries.field.bankName"), BANK);
    await type(page, t("entries.field.accountLast4"), "4821");
    await type(page, t("entries.field.openingBalance"), "40,000");
    await saveForm(page);
}

async function enterNames(page: Page): Promise<void> {
    await tap(page, t("members.addMyself"));
    for (const name of others) {
        await type(page, t("moveIn.names.name"), name);
        await page.keyboard.press("Enter");
        await expect(field(page, t("moveIn.names.name"))).toHaveValue("");
    }
}

async function enterSavings(page: Page): Promise<void> {
    await tap(page, t("moveIn.savings.suggestion", { amount: "₹7,200", months: 72 }));
    await expectFigures(page, { "opening-savings": 15 * 7200 });
    await (await scrollTo(page, button(page, meena))).click();
    await type(page, t("moveIn.figures.months"), 2);
    await tap(page, "₹7,000");
    await saveForm(page);
}

async function enterLoans(page: Page): Promise<void> {
    const running = [
        [asha, "24,000", 24],
        [rekha, "30,000", 15],
        [lata, "36,000", 12],
    ] as const;
    for (const [name, principal, instalments] of running) {
        await tap(page, t("moveIn.loans.addIssued"));
        await chooseMember(page, name, t("common.member"));
        await type(page, t("loans.form.principalLeft"), principal);
        await type(page, t("loans.form.monthlyRate"), 2);
        await type(page, t("loans.form.instalmentsLeft"), instalments);
        await saveForm(page);
    }
}

/** Six years of paper books, as they stood on 1 April 2026. */
export async function moveIn(page: Page): Promise<void> {
    await expect(field(page, t("moveIn.start.date"))).toHaveValue("2026-04-01");
    await next(page);
    for (const enter of [enterMoney, enterNames, enterSavings, enterLoans]) {
        await enter(page);
        await next(page);
    }
    const assets = opening.cash + opening.bank + opening.loans;
    await expectFigures(page, { "opening-assets": assets, "opening-surplus": openingSurplus });
    await tap(page, t("moveIn.check.finish"));
}
