import {
    button,
    checkScreen,
    chooseFromMenu,
    expect,
    field,
    goBack,
    rupees,
    save,
    shown,
    t,
    test,
    text,
} from "./support";
import { instalment, lend, openLoan, openLoans, refusal } from "./support/loans";

const oldGroup = { formationDate: "2026-01-01", openingCash: rupees(50_000) };

test.beforeEach(({ phones }) => phones.travelTo("2027-03-15"));

test("a bank's loan is recorded, matched to its passbook and closed early", async ({ seed, phones }) => {
    const group = await seed(oldGroup);
    await group.write("addBankAccount", {}, { bankName: "Gramin Bank", accountLast4: "4821" });
    const page = await phones.openGroup(group);
    await openLoans(page);
    await button(page, t("loans.list.add")).click();
    await page.getByRole("radio", { name: t("loans.form.to.received") }).click();
    await field(page, t("loans.form.lender")).fill("Maharashtra Gramin Bank");
    await field(page, t("loans.form.principal")).fill("10,00,000");
    await field(page, t("loans.form.annualRate")).fill("12");
    await field(page, t("loans.form.instalments")).fill("50");
    await save(page);

    await expect(shown(page, "outstanding")).toContainText("₹10,00,000");
    await chooseFromMenu(page, t("loans.adjust.action"));
    await field(page, t("loans.adjust.interest")).fill("10,019");
    await field(page, t("common.reason")).fill("Passbook");
    await checkScreen(page, "adjust-interest");
    await save(page);
    const why = t("loans.schedule.change.adjusted", { reason: "Passbook" });
    const was = t("loans.schedule.interestWas", { amount: "₹10,000" });
    await expect(instalment(page, 1).last()).toHaveText(`${was} ${why}`);
    await checkScreen(page, "loan-detail-received");

    await chooseFromMenu(page, t("loans.close.action"));
    await expect(text(page, t("loans.close.tick", { amount: "₹10,10,019" }))).toBeVisible();
    await save(page);
    await expect(refusal(page)).toContainText(t("errors.code.insufficient_balance"));
    await checkScreen(page, "close-early");
    const [{ id: bank }] = (await group.get("/bank-accounts")).items;
    const transfer = {
        kind: "transfer",
        from: "cash",
        to: bank,
        amount: rupees(10_019),
        date: phones.today(),
    } as const;
    await group.write("addTransaction", {}, transfer);
    await expect(page.getByRole("radio", { name: "₹10,10,019" })).toBeVisible();
    await save(page);

    await expect(text(page, t("loans.detail.closed"))).toBeVisible();
    await expect(instalment(page, 2).last()).toHaveText(t("loans.schedule.change.closedEarly"));
    await checkScreen(page, "loan-detail-closed");
    await button(page, t("loans.schedule.showAll", { number: 50 })).click();
    await expect(instalment(page, 50).first()).toHaveText("50. 15/05/31");
    await expect(text(page, t("loans.schedule.change.closedEarly"))).toHaveCount(1);
    await expect.poll(() => group.get("/summary")).toMatchObject({ loansReceivedOutstanding: 0, bankBalance: 0 });
});

test("a loan is corrected, paid from savings and written off; another is voided", async ({ seed, phones }) => {
    const group = await seed({ ...oldGroup, members: [{ name: "Asha", openingSavings: rupees(8000) }, "Meena"] });
    await lend(group, { principal: rupees(1000), annualRatePct: 24, instalments: 10, startDate: "2027-02-20" });
    await lend(group, { memberId: group.members[1].id, interestBasis: "balance", startDate: "2027-02-10" });
    const page = await phones.openGroup(group);
    await openLoans(page);
    await openLoan(page, "Asha");
    await chooseFromMenu(page, t("loans.correct"));
    await field(page, t("common.reason")).fill("A zero was missed");
    await save(page);
    await expect(refusal(page)).toHaveText(t("loans.form.unchanged"));
    await field(page, t("loans.form.principal")).fill("10000");
    await save(page);
    await expect(shown(page, "outstanding")).toContainText("₹10,000");

    await chooseFromMenu(page, t("loans.setOff.action"));
    await expect(shown(page, "split")).toContainText(t("loans.repay.outstandingAfter", { amount: "₹2,200" }));
    await checkScreen(page, "set-off");
    await save(page);
    await expect(shown(page, "outstanding")).toContainText("₹2,200");
    await expect(text(page, t("loans.detail.closeToday", { amount: "₹2,200" }))).toBeVisible();
    await chooseFromMenu(page, t("loans.writeOff.action"));
    await field(page, t("common.reason")).fill("Moved away");
    await checkScreen(page, "write-off");
    await button(page, t("loans.writeOff.confirm", { amount: "₹2,200" })).click();
    await expect(text(page, t("loans.detail.closed"))).toBeVisible();
    const writtenOff = t("loans.schedule.state.writtenOff");
    const why = t("loans.schedule.change.writtenOff", { amount: "₹2,200", reason: "Moved away" });
    await expect(instalment(page, 7)).toHaveText([
        /^7/,
        "1,000.00",
        "0.00",
        "1,000.00",
        t("loans.schedule.state.paid"),
    ]);
    await expect(instalment(page, 8)).toHaveText([/^8/, "1,000.00", "0.00", "800.00", writtenOff, why]);
    await expect(instalment(page, 9)).toHaveText([/^9/, "1,000.00", "0.00", "0.00", writtenOff]);
    await shown(page, "entry-row").last().scrollIntoViewIfNeeded();
    await checkScreen(page, "loan-history");

    await goBack(page);
    await openLoan(page, "Meena");
    await checkScreen(page, "loan-detail-overdue");
    await chooseFromMenu(page, t("loans.void.action"));
    await field(page, t("common.reason")).fill("Never given");
    await button(page.getByRole("dialog"), t("loans.void.action")).click();
    await expect(shown(page, "entry-row")).toContainText(t("common.voided", { reason: "Never given" }));
    await expect
        .poll(() => group.get("/summary"))
        .toMatchObject({ loansIssuedOutstanding: 0, totalSavings: 0, cashInHand: rupees(40_000) });
});

test("the officer is told when a void or a correction reopens the loan of a member who has left", async ({
    seed,
    phones,
}) => {
    const group = await seed(oldGroup);
    const { id } = await lend(group);
    await group.write("addRepayment", { id }, { amount: rupees(1224), date: "2027-02-10", mode: "cash" });
    await group.write("editMember", { id: group.members[0].id }, { active: false });
    const page = await phones.openGroup(group);
    await openLoans(page);
    await button(page, t("loans.list.showClosed", { number: 1 })).click();
    await openLoan(page, "Asha");
    await shown(page, "entry-row").first().click();

    await button(page, t("entries.void.action")).click();
    await expect(page.getByRole("dialog")).toContainText(t("loans.leaver.willOwe", { amount: "₹1,200" }));
    await checkScreen(page, "void-reopens");
    await button(page.getByRole("dialog"), t("common.cancel")).click();
    await button(page, t("entries.correct.action")).click();
    await field(page, t("entries.field.amount")).fill("412");
    await field(page, t("entries.correct.reason")).fill("Only one instalment");
    await save(page);
    const owes = t("loans.leaver.owes", { amount: "₹800" });
    await expect(text(page, owes)).toBeVisible();

    await page.getByRole("button", { name: t("loans.leaver.open"), exact: true }).click();
    await expect(shown(page, "outstanding")).toContainText("₹800");
    await expect(text(page, owes)).toBeVisible();
    await checkScreen(page, "loan-of-leaver");
    await expect.poll(() => group.get("/summary")).toMatchObject({ loansIssuedOutstanding: rupees(800) });
});
