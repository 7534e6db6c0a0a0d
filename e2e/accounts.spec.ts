import type { Page } from "@playwright/test";
import { addDays, monthOf } from "@shg/core";
import { formatDate } from "@shg/translations";
import {
    button,
    checkScreen,
    chooseFromMenu,
    expect,
    field,
    goBack,
    goOffline,
    goOnline,
    rupees,
    type SeededGroup,
    t,
    test,
    text,
} from "./support";

const BANK = "Bank of Maharashtra ••4821";
const shown = (page: Page, testId: string | RegExp) => page.getByTestId(testId).filter({ visible: true });
const save = (page: Page) => button(page, t("common.save")).click();

async function openBankAndCash(page: Page): Promise<Page> {
    await page
        .getByRole("navigation")
        .getByRole("button", { name: t("group.sections.bankAndCash") })
        .click();
    await expect(page.getByRole("heading", { name: t("accounts.history.title") })).toBeVisible();
    return page;
}

async function addEntry(page: Page, name: string): Promise<void> {
    await button(page, t("accounts.addEntry")).click();
    await button(page.getByRole("dialog"), name).click();
}

function saveSheet(group: SeededGroup, date: string) {
    const rows = group.members.map(({ id }) => ({ memberId: id, amount: rupees(100) }));
    return group.write("saveSheet", { month: monthOf(date) }, { date, mode: "cash", rows });
}

test("check 6: a withdrawal larger than cash in hand is blocked, and nothing is saved", async ({ seed, phones }) => {
    const group = await seed();
    const page = await openBankAndCash(await phones.openGroup(group));
    await checkScreen(page, "bank-empty");
    await addEntry(page, t("accounts.move.moneyOut"));
    await field(page, t("common.amount")).fill("0");
    await save(page);
    await expect(text(page, t("errors.input.zero"))).toBeVisible();
    await field(page, t("common.amount")).fill("1,000.01");
    await save(page);
    const refusal = { account: t("common.cashInHand"), available: "₹1,000", date: formatDate(t, phones.today()) };
    await expect(text(page, t("errors.detail.balance", refusal))).toBeVisible();
    await checkScreen(page, "money-out-refused");
    expect((await group.get("/transactions")).items).toEqual([]);

    await field(page, t("common.amount")).fill("₹ २५०");
    await page.getByRole("radio", { name: t("entries.category.stationery") }).click();
    await save(page);
    await expect(shown(page, "entry-row")).toContainText([t("entries.category.stationery")]);
    await expect(shown(page, "account-cash")).toContainText("₹750");
    await expect.poll(async () => (await group.get("/summary")).cashInHand).toBe(rupees(750));
});

test("check 12: a voided contribution leaves the totals and stays visible, struck through", async ({
    seed,
    phones,
}) => {
    const group = await seed();
    await saveSheet(group, phones.today());
    const page = await openBankAndCash(await phones.openGroup(group));
    await expect(shown(page, "batch-row")).toContainText("+₹300");
    await shown(page, "batch-row").click();
    await button(page, "Meena").click();
    await checkScreen(page, "entry");
    await button(page, t("entries.void.action")).click();
    const confirm = button(page.getByRole("dialog"), t("entries.void.confirm"));
    await confirm.click();
    await expect(text(page, t("errors.input.empty"))).toBeVisible();
    await field(page, t("common.reason")).fill("She did not pay");
    await checkScreen(page, "void");
    await confirm.click();
    await expect(text(page, t("entries.detail.voided", { name: "Sunita" }))).toBeVisible();
    await checkScreen(page, "entry-voided");

    await goBack(page);
    await expect(text(page, "Meena")).toHaveCSS("text-decoration-line", "line-through");
    await expect(button(page, "Meena")).toContainText("She did not pay");
    await expect(shown(page, "batch-total")).toContainText("+₹200");
    await checkScreen(page, "batch");
    await expect
        .poll(() => group.get("/summary"))
        .toMatchObject({ totalSavings: rupees(200), cashInHand: rupees(1200) });

    await button(page, t("entries.void.all")).click();
    await field(page, t("common.reason")).fill("Wrong month");
    await button(page.getByRole("dialog"), t("entries.void.all")).click();
    await expect(shown(page, "batch-total")).toContainText("₹0");
    await goBack(page);
    await expect(shown(page, "account-cash")).toContainText("₹1,000");
    await expect(text(page, t("entries.batch.sheet"))).toHaveCSS("text-decoration-line", "line-through");
});

test("an account is added, filled from cash, emptied, closed and reopened", async ({ seed, phones }) => {
    const group = await seed();
    await group.write("addBankAccount", {}, { bankName: "Post office" });
    const page = await openBankAndCash(await phones.openGroup(group));
    await chooseFromMenu(page, t("accounts.form.add"));
    await field(page, t("entries.field.bankName")).fill("Bank of Maharashtra");
    await field(page, t("entries.field.accountLast4")).fill("४८ 21");
    await field(page, t("entries.field.openingBalance")).fill("9,999");
    await page.getByRole("radio", { name: t("accounts.form.existedNo") }).click();
    await expect(text(page, t("accounts.form.startsAtZero"))).toBeVisible();
    await checkScreen(page, "account-form");
    await save(page);

    const tile = button(page, BANK).first();
    await expect(tile).toContainText("₹0");
    await tile.click();
    await addEntry(page, t("accounts.move.cashToBank"));
    await field(page, t("common.amount")).fill("600");
    await checkScreen(page, "cash-to-bank");
    await save(page);
    await expect(shown(page, "entry-row")).toContainText(["+₹600"]);
    await expect(shown(page, "account-cash")).toContainText("₹400");
    await checkScreen(page, "bank-chosen");

    await addEntry(page, t("accounts.move.bankToBank"));
    await field(page, t("common.amount")).fill("600");
    await field(page, t("entries.field.to")).getByRole("radio", { name: BANK }).click();
    await save(page);
    await expect(text(page, t("accounts.sameAccount"))).toBeVisible();
    await field(page, t("entries.field.to")).getByRole("radio", { name: "Post office" }).click();
    await save(page);

    await button(page, t("accounts.form.edit")).click();
    await button(page, t("accounts.form.close")).click();
    await button(page.getByRole("dialog"), t("accounts.form.close")).click();
    await expect(tile).toContainText(t("accounts.closed"));
    await button(page, t("accounts.form.edit")).click();
    await button(page, t("accounts.form.reopen")).click();
    await expect(tile).not.toContainText(t("accounts.closed"));
    await expect
        .poll(async () => (await group.get("/bank-accounts")).items)
        .toMatchObject([{ balance: rupees(600) }, { balance: 0, openedLater: true, closed: false, audit: [{}, {}] }]);
});

test("offline, a count shows its difference, which is booked only with a reason", async ({ seed, phones }) => {
    const group = await seed();
    const page = await openBankAndCash(await phones.openGroup(group));
    await goOffline(page);
    await addEntry(page, t("accounts.check.title"));
    await field(page, t("accounts.check.counted")).fill("960");
    await expect(text(page, t("entries.short", { amount: "₹40" }))).toBeVisible();
    await save(page);
    await expect(shown(page, "entry-row")).toContainText([t("common.pending")]);
    await expect(shown(page, "account-cash")).toContainText("₹1,000");

    await addEntry(page, t("accounts.check.title"));
    await field(page, t("accounts.check.counted")).fill("960");
    await page.getByRole("checkbox", { name: t("accounts.check.book") }).click();
    await save(page);
    await expect(text(page, t("accounts.check.needsReason"))).toBeVisible();
    await checkScreen(page, "count");
    await field(page, t("common.reason")).fill("Bus fare, no ticket");
    await save(page);
    await expect(shown(page, "account-cash")).toContainText("₹960");
    await expect(text(page, t("sync.totalsIncludePending"))).toBeVisible();
    await checkScreen(page, "bank-pending");
    await goOnline(page);
    await expect(text(page, t("sync.totalsIncludePending"))).toBeHidden();
    expect((await group.get("/summary")).cashInHand).toBe(rupees(960));
});

test("a correction passes where a void cannot, and a member sees it in Changes", async ({ seed, phones }) => {
    const date = addDays(phones.today(), -3);
    const group = await seed({ openingCash: rupees(950), formationDate: date });
    await group.write(
        "addTransaction",
        {},
        { kind: "deposit", category: "fee", from: "external", to: "cash", amount: rupees(1000), date }
    );
    await group.write(
        "addTransaction",
        {},
        { kind: "withdrawal", from: "cash", to: "external", amount: rupees(1000), date: phones.today() }
    );
    await group.write("editMember", { id: group.members[1].id }, { address: "Near the temple" });
    const page = await openBankAndCash(await phones.openGroup(group));
    await button(page, t("entries.category.fee")).click();
    await button(page, t("entries.void.action")).click();
    await field(page, t("common.reason")).fill("Typed wrongly");
    await button(page.getByRole("dialog"), t("entries.void.confirm")).click();
    await expect(page.getByRole("dialog").getByRole("alert")).toContainText("₹950");
    await page.keyboard.press("Escape");

    await button(page, t("entries.correct.action")).click();
    await field(page, t("entries.correct.reason")).fill("One zero too many");
    await save(page);
    await expect(text(page, t("entries.correct.unchanged"))).toBeVisible();
    await field(page, t("entries.field.amount")).fill("100");
    await checkScreen(page, "correct");
    const sent = page.waitForRequest(/\/correct$/);
    await save(page);
    expect((await sent).postDataJSON()).toEqual({ amount: rupees(100), reason: "One zero too many" });
    await expect(shown(page, "entry-amount")).toHaveText("+₹100");
    await checkScreen(page, "entry-corrected");
    await expect.poll(async () => (await group.get("/summary")).cashInHand).toBe(rupees(50));

    const member = await openBankAndCash(await phones.openGroup(group, { as: group.members[0] }));
    await expect(button(member, t("accounts.addEntry"))).toBeHidden();
    await button(member, t("entries.changes.title")).click();
    await expect(shown(member, "change-row")).toContainText([
        t("entries.changes.line", { field: t("entries.field.amount"), earlier: "₹1,000", value: "₹100" }),
        "Near the temple",
        t("entries.changes.datedEarlier", { date: formatDate(t, date) }),
    ]);
    await checkScreen(member, "changes");
    await shown(member, "change-row").first().click();
    await button(member, t("entries.detail.entered", { name: "Sunita" })).click();
    await expect(shown(member, "entry-amount")).toHaveCSS("text-decoration-line", "line-through");
    await button(member, t("entries.detail.openLatest")).click();
    await expect(shown(member, "entry-amount")).toHaveText("+₹100");
    await expect(member.getByRole("button", { name: t("entries.correct.action"), exact: true })).toBeHidden();
});

test("history is filtered, searched and scrolled back to its first day", async ({ seed, phones }) => {
    const today = phones.today();
    const start = addDays(today, -70);
    const group = await seed({ formationDate: start });
    const bank = await group.write(
        "addBankAccount",
        {},
        { bankName: "Bank of Maharashtra", accountLast4: "4821", openingBalance: rupees(40_000) }
    );
    for (let day = 0; day < 45; day++) {
        const charge = { kind: "withdrawal", category: "bankCharge", from: bank.id, to: "external" } as const;
        await group.write(
            "addTransaction",
            {},
            { ...charge, amount: rupees(1), date: addDays(start, day), note: `SMS ${day}.` }
        );
    }
    const terms = {
        principal: rupees(900),
        annualRatePct: 24,
        instalments: 3,
        startDate: today,
        mode: "cash",
    } as const;
    await group.write("addLoan", {}, { direction: "issued", memberId: group.members[0].id, ...terms });
    await saveSheet(group, today);
    const page = await openBankAndCash(await phones.openGroup(group));
    await checkScreen(page, "bank");
    await expect(async () => {
        await shown(page, "history").evaluate((list) => list.scrollBy(0, 2000));
        await expect(text(page, "SMS 0.")).toBeVisible({ timeout: 200 });
    }).toPass();
    await shown(page, "history").evaluate((list) => list.scrollBy(0, -list.scrollHeight));

    await button(page, t("accounts.history.filter")).click();
    await field(page, t("accounts.history.account")).selectOption("cash");
    await field(page, t("common.month")).selectOption(monthOf(today));
    await checkScreen(page, "bank-filter");
    await button(page, t("common.done")).click();
    const balance = (amount: string) => t("accounts.history.balance", { amount });
    await expect(shown(page, /-row$/)).toContainText([balance("₹1,300"), balance("₹400")]);
    await expect(shown(page, /^history-/)).toContainText(["₹1,000", "+₹300", "-₹900", "₹400"]);

    await button(page, t("accounts.history.filter")).click();
    await field(page, t("accounts.history.type")).selectOption("loanOut");
    await button(page, t("common.done")).click();
    await expect(shown(page, /-row$/)).toHaveCount(1);
    await button(page, t("accounts.history.clear")).click();

    await button(page, t("common.search")).click();
    await page.getByRole("searchbox").fill("ASHA ");
    await expect(shown(page, /-row$/)).toContainText(["+₹100", "-₹900"]);
    await checkScreen(page, "bank-search");
});
