import { formatDate, formatDay, formatMonth, formatMonthName } from "@shg/translations";
import {
    button,
    checkScreen,
    chooseMember,
    expect,
    field,
    goBack,
    goOffline,
    goOnline,
    openSection,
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

test("acceptance 4 and 5: a loan's schedule, and a repayment that pays its first instalment", async ({
    seed,
    phones,
}) => {
    const group = await seed({ openingCash: rupees(2000) });
    const page = await phones.openGroup(group);
    await openLoans(page);
    await expect(text(page, t("loans.list.empty.issued"))).toBeVisible();
    await checkScreen(page, "loans-empty");
    await button(page, t("loans.list.add")).click();
    await chooseMember(page, "Asha");

    await field(page, t("loans.form.principal")).fill("2,001");
    await field(page, t("loans.form.monthlyRate")).fill("-1");
    await field(page, t("loans.form.instalments")).fill("61");
    await save(page);
    await expect(refusal(page)).toHaveText([t("errors.input.negative"), t("errors.field.range", { min: 1, max: 60 })]);
    await field(page, t("loans.form.monthlyRate")).fill("२");
    await expect(field(page, t("loans.form.annualRate"))).toHaveValue("24");
    await field(page, t("loans.form.annualRate")).fill("12");
    await expect(field(page, t("loans.form.monthlyRate"))).toHaveValue("1");
    await field(page, t("loans.form.instalments")).fill("3");
    await save(page);
    await expect(refusal(page)).toContainText(t("errors.code.insufficient_balance"));

    await field(page, t("loans.form.principal")).fill("1,200");
    await expect(shown(page, "loan-summary")).toHaveText(/₹412\D+₹24$/);
    await checkScreen(page, "loan-form");
    await expect(instalment(page, 1)).toHaveText(["1. 15/04/27", "400.00", "12.00", "412.00"]);
    await expect(instalment(page, 2)).toHaveText(["2. 15/05/27", "400.00", "8.00", "408.00"]);
    await expect(instalment(page, 3)).toHaveText(["3. 15/06/27", "400.00", "4.00", "404.00"]);
    await instalment(page, 3).first().scrollIntoViewIfNeeded();
    await checkScreen(page, "loan-form-schedule");
    await save(page);

    await button(page, t("loans.repay.action")).click();
    await expect(field(page, t("common.amount"))).toHaveValue("412");
    await field(page, t("common.amount")).fill("1224.01");
    await save(page);
    await expect(refusal(page)).toContainText(t("errors.detail.mostPayable", { amount: "₹1,224" }));
    await field(page, t("common.amount")).fill("412");
    const split = t("loans.detail.split", { interest: "₹12", principal: "₹400" });
    await expect(shown(page, "split")).toContainText(split);
    await checkScreen(page, "repayment");
    await save(page);

    await expect(shown(page, "outstanding")).toContainText("₹800");
    await expect(shown(page, "still-payable")).toContainText("₹812");
    const paid = t("loans.schedule.state.paid");
    await expect(instalment(page, 1)).toHaveText(["1. 15/04/27", "400.00", "12.00", "412.00", paid]);
    await checkScreen(page, "loan-detail");
    await expect(shown(page, "entry-row").first()).toContainText(split);
    await expect
        .poll(() => group.get("/summary"))
        .toMatchObject({ loansIssuedOutstanding: rupees(800), cashInHand: rupees(1212) });

    await goBack(page);
    await button(page, t("loans.list.add")).click();
    await expect(field(page, t("loans.form.annualRate"))).toHaveValue("12");
    await expect(field(page, t("loans.form.instalments"))).toHaveValue("3");
});

test("instalments are collected together, offline, and the ticks survive leaving", async ({ seed, phones }) => {
    const group = await seed({ ...oldGroup, members: ["Asha", "सुनंदा बाळासाहेब देशमुख", "Rekha"] });
    const [, second, third] = group.members;
    await lend(group, { memberId: second.id });
    await lend(group, { startDate: "2027-02-20" });
    const closed = await lend(group, { memberId: third.id });
    await group.write("addRepayment", { id: closed.id }, { amount: rupees(1224), date: "2027-02-10", mode: "cash" });
    const page = await phones.openGroup(group);
    await goOffline(page);
    await openLoans(page);
    await expect(shown(page, "loan-row")).toContainText([t("loans.daysLate", { days: 33 }), "Asha"]);
    await expect(shown(page, "loan-row")).toHaveCount(2);
    await button(page, t("loans.list.showClosed", { number: 1 })).click();
    await expect(shown(page, "loan-row").last()).toContainText(t("loans.status.closed"));
    await checkScreen(page, "loans");

    await button(page, t("loans.collection.title")).click();
    await save(page);
    await expect(refusal(page)).toContainText(t("loans.collection.nothingTicked"));
    await button(page, t("loans.collection.tickAll")).click();
    await expect(shown(page, "collection-total")).toContainText("₹1,232");
    const amended = field(page, t("loans.collection.amountOf", { name: second.name }));
    await amended.fill("5000");
    await save(page);
    await expect(refusal(page)).toContainText(t("loans.collection.check", { name: second.name }));
    const most = t("errors.detail.mostPayable", { amount: "₹1,224" });
    await expect(shown(page, "collection-row").last()).toContainText(most);
    await checkScreen(page, "collection-refused");
    await amended.fill("500");
    await goBack(page);
    await button(page, t("loans.collection.title")).click();
    await expect(shown(page, "collection-total")).toContainText("₹912");
    await checkScreen(page, "collection");
    await save(page);

    await expect(shown(page, "loan-row").first()).toContainText(t("common.pending"));
    await goOnline(page);
    await expect.poll(() => group.get("/summary")).toMatchObject({ loansIssuedOutstanding: rupees(1520) });
    await button(page, t("loans.collection.title")).click();
    await expect(shown(page, "collection-row")).toHaveCount(1);
    await expect(amended).toHaveValue("");
});

test("a meeting of a year ago is caught up with what was due on its day", async ({ seed, phones }) => {
    const group = await seed({ ...oldGroup, meetingDay: 10 });
    const [asha, meena, rekha] = group.members;
    await lend(group, { startDate: "2026-01-10" });
    const early = await lend(group, { memberId: meena.id, startDate: "2026-01-10" });
    await group.write("addRepayment", { id: early.id }, { amount: rupees(100), date: "2026-02-20", mode: "cash" });
    await lend(group, { memberId: rekha.id });
    const page = await phones.openGroup(group);
    const dialog = page.getByRole("dialog");
    await openSection(page, "savings");
    await page.getByRole("button", { name: formatMonth(t, "2027-03"), exact: true }).click();
    await button(dialog, t("common.previousYear")).click();
    await checkScreen(page, "month-dialog");
    await button(dialog, formatMonthName(t, "2026-02")).click();
    await checkScreen(page, "sheet-past-month");
    await button(page, t("savings.when.atMeeting", { date: formatDay(t, "2026-02-10") })).click();
    await button(page, t("savings.allPaid")).click();
    await save(page);
    await expect(shown(page, "sheet-total")).toHaveText("₹0");
    await expect(shown(page, "sheet-details")).toContainText(formatDate(t, "2026-02-10"));

    await button(page, t("savings.instalments")).click();
    await button(page, t("loans.collection.tickAll")).click();
    await expect(shown(page, "collection-total")).toContainText("₹824");
    const later = t("loans.collection.repaidLater", { amount: "₹100", date: formatDay(t, "2026-02-20") });
    await expect(shown(page, "collection-row")).toContainText([asha.name, later]);
    await checkScreen(page, "collection-past-month");
    await field(page, t("loans.collection.amountOf", { name: meena.name })).fill("300");
    await button(page, formatDate(t, "2026-02-10")).click();
    await field(dialog, t("common.date")).fill("2026-03-10");
    await button(dialog, t("common.done")).click();
    await expect(page.getByRole("banner")).toContainText(formatMonth(t, "2026-03"));
    await expect(shown(page, "collection-total")).toContainText("₹1,120");
    await save(page);
    await expect
        .poll(() => group.officer.get(`/loans/${early.id}`))
        .toMatchObject({ repayments: expect.arrayContaining([expect.objectContaining({ date: "2026-03-10" })]) });

    // The date does not outlast the visit.
    await button(page, t("common.nextMonth")).click();
    await button(page, t("common.previousMonth")).click();
    await expect(shown(page, "sheet-details")).toContainText(t("common.today"));
    await goBack(page);
    await openLoans(page);
    await openLoan(page, rekha.name);
    await button(page, t("loans.repay.action")).click();
    const [amount, date] = [field(page, t("common.amount")), field(page, t("common.date"))];
    await expect(amount).toHaveValue("820");
    await date.fill("2027-02-10");
    await expect(amount).toHaveValue("412");
    await checkScreen(page, "repayment-past-date");
    await amount.fill("400");
    await date.fill("2027-03-10");
    await expect(
        text(page, t("loans.repay.dueOn", { date: formatDate(t, "2027-03-10"), amount: "₹820" }))
    ).toBeVisible();
    await expect(amount).toHaveValue("400");
});

test("a member finds a loan and sees it, with nothing that writes", async ({ seed, phones }) => {
    const group = await seed(oldGroup);
    await lend(group);
    await lend(group, { memberId: group.members[1].id });
    const page = await phones.openGroup(group, { as: group.members[2] });
    await openLoans(page);
    await expect(button(page, t("loans.list.add"))).toHaveCount(0);
    await button(page, t("loans.collection.viewTitle")).click();
    await expect(text(page, t("loans.collection.allOverdue", { amount: "₹820" }))).toHaveCount(2);
    await expect(page.getByRole("checkbox")).toHaveCount(0);
    await goBack(page);

    await button(page, t("common.search")).click();
    await page.getByRole("searchbox").fill("mee");
    await expect(shown(page, "loan-row")).toHaveCount(1);
    await openLoan(page, "Meena");
    await expect(shown(page, "overdue")).toContainText("₹820");
    await expect(button(page, t("loans.repay.action"))).toHaveCount(0);
    await button(page, t("common.menu")).click();
    await expect(page.getByRole("menuitem")).toContainText([t("loans.detail.openMember")]);
    await expect(page.getByRole("menuitem")).toHaveCount(1);
});
