import { addMonths } from "@shg/core";
import { button, checkScreen, expect, field, goBack, openSection, rupees, shown, t, test, text } from "./support";

test("a member reads the three statements and opens the entries behind a figure", async ({ seed, phones }) => {
    const date = phones.today();
    const startDate = addMonths(date, -1);
    const group = await seed({ formationDate: startDate, openingCash: rupees(2000) });
    const memberId = group.members[0].id;
    await group.write(
        "addBankAccount",
        {},
        { bankName: "Bank of Maharashtra", accountLast4: "4821", openingBalance: rupees(1_40_000) }
    );
    const terms = { principal: rupees(1200), annualRatePct: 12, instalments: 3, startDate, mode: "cash" } as const;
    const loan = await group.write("addLoan", {}, { direction: "issued", memberId, ...terms });
    await group.write("addRepayment", { id: loan.id }, { amount: rupees(412), date, mode: "cash" });
    await group.write("addContribution", {}, { memberId, type: "saving", amount: rupees(100), date, mode: "cash" });
    await group.write(
        "addTransaction",
        {},
        { kind: "withdrawal", category: "travel", from: "cash", to: "external", amount: rupees(5), date }
    );

    const page = await phones.openGroup(group, { as: group.members[1] });
    await openSection(page, "statements");
    await expect(shown(page, /-total$/)).toContainText(["₹1,40,800", "₹512", "₹5", "₹1,41,307"]);
    await checkScreen(page, "receipts-and-payments");

    await shown(page, "receipts-interestReceived").click();
    await expect(shown(page, "entry-row")).toContainText([t("statements.outOf", { amount: "₹412" })]);
    await expect(shown(page, "figure-total")).toContainText("₹12");
    await checkScreen(page, "figure");
    await button(page, "Asha").click();
    await expect(text(page, "₹400")).toBeVisible();
    await checkScreen(page, "entry-repayment");
    await goBack(page);
    await goBack(page);

    await page.getByRole("tab", { name: t("statements.incomeAndExpenses") }).click();
    await expect(shown(page, "surplus-profit")).toContainText("₹7");
    await checkScreen(page, "income-and-expenses");

    await page.getByRole("tab", { name: t("statements.balanceSheet") }).click();
    await expect(shown(page, /-total$/)).toContainText(["₹1,42,107", "₹1,42,107"]);
    await checkScreen(page, "balance-sheet");
    await button(page, t("common.previousMonth")).click();
    await expect(shown(page, "assets-loansIssued")).toContainText("₹1,200");
    await expect(button(page, t("common.previousMonth"))).toBeDisabled();
    await page.getByRole("radio", { name: t("statements.period.financialYear") }).click();
    await shown(page, "assets-cash").click();
    await expect(text(page, t("statements.atStart"))).toBeVisible();
    await checkScreen(page, "figure-cash");
});

test("a set-off is explained, and Statements and Reports keep one period", async ({ seed, phones }) => {
    await phones.travelTo("2027-11-20");
    const members = [{ name: "Asha", openingSavings: rupees(1000) }];
    const group = await seed({ formationDate: "2027-09-01", openingCash: rupees(2000), members });
    const terms = { principal: rupees(1200), annualRatePct: 12, instalments: 3, startDate: "2027-09-10" };
    const borrower = { direction: "issued", memberId: group.members[0].id, mode: "cash" } as const;
    const { id } = await group.write("addLoan", {}, { ...borrower, ...terms });
    await group.write("setOffLoan", { id }, { amount: rupees(412), date: "2027-10-10" });

    const page = await phones.openGroup(group);
    const remark = text(page, t("statements.setOffs", { amount: "₹412", principal: "₹400", interest: "₹12" }));
    await openSection(page, "statements");
    await expect(shown(page, "receipts-total")).toBeVisible();
    await expect(remark).toHaveCount(0);
    await button(page, t("common.previousMonth")).click();
    await remark.scrollIntoViewIfNeeded();
    await checkScreen(page, "receipts-set-off");
    await goBack(page);

    await openSection(page, "reports");
    await field(page, t("reports.which")).selectOption("loans");
    await expect(remark).toBeVisible();
    await expect(text(page, t("reports.saveAsPdf"))).toBeVisible();
    await checkScreen(page, "reports-set-off");
    await button(page, t("common.previousMonth")).click();
    await goBack(page);
    await openSection(page, "statements");
    await expect(shown(page, "payments-loansIssued")).toContainText("₹1,200");
});
