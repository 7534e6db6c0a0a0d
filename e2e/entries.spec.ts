import { addDays } from "@shg/core";
import { formatDate } from "@shg/translations";
import { button, checkScreen, expect, field, goBack, rupees, save, shown, t, test, text } from "./support";
import { openBankAndCash, saveSheet } from "./support/bank-and-cash";
import { lend } from "./support/loans";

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
    await button(page, t("common.leave.stay")).click();
    await expect(field(page, t("common.reason"))).toHaveValue("Typed wrongly");
    await button(page.getByRole("dialog"), t("common.cancel")).first().click();

    await button(page, t("entries.correct.action")).click();
    await field(page, t("entries.correct.reason")).fill("One zero too many");
    await save(page);
    await expect(text(page, t("entries.correct.unchanged"))).toBeVisible();
    await field(page, t("entries.field.amount")).fill("100");
    await expect(text(page, t("entries.correct.unchanged"))).toBeHidden();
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

test("Correct has the fields of each kind of entry", async ({ seed, phones }) => {
    const date = addDays(phones.today(), -1);
    const group = await seed({ formationDate: date, openingCash: rupees(5000) });
    const memberId = group.members[0].id;
    const cash = { date, mode: "cash", amount: rupees(50) } as const;
    const bank = await group.write("addBankAccount", {}, { bankName: "Post office" });
    const dairy = await group.write("addActivity", {}, { name: "Milk", category: "dairy", startDate: date });
    const terms = {
        principal: rupees(1200),
        annualRatePct: 12,
        instalments: 3,
        startDate: date,
        mode: "cash",
    } as const;
    const loan = await group.write("addLoan", {}, { direction: "issued", memberId, ...terms });
    await group.write("addContribution", {}, { ...cash, memberId, type: "extra" });
    await group.write("addRepayment", { id: loan.id }, cash);
    await group.write("adjustInterest", { id: loan.id }, { date, index: 2, interest: rupees(5), reason: "Illness" });
    await group.write("addActivityEntry", { id: dairy.id }, { ...cash, type: "income" });
    await group.write("shareProfit", {}, { ...cash, basis: "equal", shares: [{ memberId, amount: rupees(50) }] });
    await group.write("addTransaction", {}, { kind: "transfer", from: "cash", to: bank.id, amount: rupees(50), date });

    // They are all back-dated, so Changes leads to each, whether or not it moves money.
    const page = await openBankAndCash(await phones.openGroup(group));
    await button(page, t("entries.changes.title")).click();
    await page.getByRole("radio", { name: t("entries.changes.backDated") }).click();
    const choose = (name: string) => page.getByRole("radio", { name }).click();
    const pickRekha = async () => {
        await button(page, t("entries.field.memberId")).click();
        await checkScreen(page, "correct-member");
        await choose("Rekha");
    };
    const cases: [string, () => Promise<void>, object][] = [
        [t("entries.what.cashToBank"), () => field(page, t("entries.field.amount")).fill("5"), { amount: rupees(5) }],
        [t("entries.what.profitPaid"), () => choose(t("entries.correct.toSavings")), { mode: "savings" }],
        [t("entries.what.activityIncome"), () => choose(t("entries.choice.expense")), { type: "expense" }],
        [
            t("entries.what.interestAdjustment", { index: 2 }),
            () => field(page, t("entries.detail.interest")).fill("0"),
            { amount: 0 },
        ],
        [t("entries.what.repaymentIn"), () => choose("Post office"), { mode: "bank", bankAccountId: bank.id }],
        [t("entries.what.extra"), pickRekha, { memberId: group.members[2].id }],
    ];
    for (const [what, change, body] of cases) {
        await button(page, what).click();
        await button(page, t("entries.correct.action")).click();
        await field(page, t("entries.correct.reason")).fill("Misread");
        await change();
        const answered = page.waitForResponse(/\/correct$/);
        await save(page);
        const response = await answered;
        expect([response.ok(), response.request().postDataJSON()]).toEqual([true, { ...body, reason: "Misread" }]);
        await expect(text(page, t("entries.detail.corrected", { name: "Sunita" }))).toBeVisible();
        await goBack(page);
    }
    await page.getByRole("radio", { name: t("entries.changes.correction") }).click();
    await checkScreen(page, "changes-corrections");
});

test("voiding a write-off, a set-off, a closure or an adjustment puts the loan back", async ({ seed, phones }) => {
    await phones.travelTo("2027-01-20");
    const members = [{ name: "Asha", openingSavings: rupees(500) }, "Meena"];
    const group = await seed({ formationDate: "2027-01-01", openingCash: rupees(5000), members });
    const date = "2027-01-15";
    const ashas = await lend(group);
    const meenas = await lend(group, { memberId: group.members[1].id });
    await group.write("adjustInterest", meenas, { date, index: 1, interest: 0, reason: "Illness" });
    await group.write("addRepayment", meenas, { date, amount: rupees(1200), mode: "cash", closeEarly: true });
    await group.write("setOffLoan", ashas, { date, amount: rupees(500) });
    await group.write("writeOffLoan", ashas, { date, reason: "Moved away" });

    const page = await openBankAndCash(await phones.openGroup(group));
    await button(page, t("entries.changes.title")).click();
    await page.getByRole("radio", { name: t("entries.changes.backDated") }).click();
    const cases: [string, object][] = [
        [t("entries.what.writeOff"), { loansIssuedOutstanding: rupees(712), totalSavings: 0 }],
        [t("entries.what.setOff"), { loansIssuedOutstanding: rupees(1200), totalSavings: rupees(500) }],
        [t("entries.what.repaymentIn"), { loansIssuedOutstanding: rupees(2400), cashInHand: rupees(2600) }],
        [t("entries.what.interestAdjustment", { index: 1 }), { surplus: rupees(4500) }],
    ];
    for (const [what, summary] of cases) {
        await button(page, what).click();
        await button(page, t("entries.void.action")).click();
        await field(page, t("common.reason")).fill("Not agreed");
        await button(page.getByRole("dialog"), t("entries.void.confirm")).click();
        await expect(text(page, t("entries.detail.isVoided"))).toBeVisible();
        await expect.poll(() => group.get("/summary")).toMatchObject(summary);
        await goBack(page);
    }
    await expect
        .poll(() => group.get("/loans"))
        .toMatchObject({ items: [{ stillPayable: rupees(1224) }, { stillPayable: rupees(1224) }] });
});
