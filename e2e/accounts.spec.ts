import { addDays, monthOf } from "@shg/core";
import { formatDate } from "@shg/translations";
import {
    button,
    checkScreen,
    chooseFromMenu,
    expect,
    field,
    goOffline,
    goOnline,
    rupees,
    save,
    shown,
    t,
    test,
    text,
} from "./support";
import { addEntry, openBankAndCash, saveSheet } from "./support/bank-and-cash";

const BANK = "Bank of Maharashtra ••4821";
const balance = (amount: string) => t("accounts.history.balance", { amount });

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

    // Money coming in must say what it is, so that a grant is never taken for profit.
    await addEntry(page, t("accounts.move.moneyIn"));
    await field(page, t("common.amount")).fill("15,000");
    await save(page);
    await expect(text(page, t("errors.field.choose"))).toBeVisible();
    await page.getByRole("radio", { name: t("entries.category.grant") }).click();
    await save(page);
    await expect.poll(() => group.get("/summary")).toMatchObject({ grants: rupees(15_000), surplus: rupees(750) });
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
    await checkScreen(page, "account-close");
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

    await goOffline(page);
    await addEntry(page, t("accounts.move.moneyOut"));
    await field(page, t("common.amount")).fill("900");
    await save(page);
    await expect(shown(page, "account-cash")).toContainText("₹60");
    await group.write(
        "addTransaction",
        {},
        { kind: "withdrawal", from: "cash", to: "external", amount: rupees(500), date: phones.today() }
    );
    await goOnline(page);
    await expect(text(page, t("sync.banner.text", { total: 1 }))).toBeVisible();
    await expect(shown(page, "account-cash")).toContainText("₹460");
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
    await expect(shown(page, /-row$/)).toContainText([balance("₹400"), balance("₹1,300")]);
    await expect(shown(page, /^history-/)).toContainText(["₹1,000", "+₹300", "-₹900", "₹400"]);

    await button(page, t("accounts.history.filter")).click();
    await field(page, t("accounts.history.type")).selectOption("loanOut");
    await button(page, t("common.done")).click();
    await expect(shown(page, /-row$/)).toHaveCount(1);
    await button(page, t("accounts.history.clear")).click();

    await button(page, t("common.search")).click();
    await page.getByRole("searchbox").fill("ASHA ");
    await expect(shown(page, /-row$/)).toContainText(["-₹900", "+₹100"]);
    await checkScreen(page, "bank-search");
});
