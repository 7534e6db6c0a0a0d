import { expect } from "@playwright/test";
import { addMonths, shiftMonth } from "@shg/core";
import { button, checkScreen, chooseFromMenu, field, newPhone, rupees, save, t, test, text } from "./support";

test("check 2: a new group shows its opening cash and 0 members", async ({ phones }) => {
    const page = await phones.signIn(newPhone());
    await button(page, t("auth.groups.create")).click();
    await field(page, t("group.fields.name")).fill("सावित्री बचत गट");
    await field(page, t("group.fields.openingCash")).fill("₹ 1,000");
    await field(page, t("group.fields.monthlySaving")).fill("१००");
    await field(page, t("group.fields.meetingDay")).fill("32");
    await field(page, t("group.fields.creatorName")).fill("Sunita");
    await save(page);
    await expect(text(page, t("errors.field.range", { min: 1, max: 31 }))).toBeVisible();
    await checkScreen(page, "group-form");

    await field(page, t("group.fields.meetingDay")).fill("10");
    await save(page);
    await expect(page.getByTestId("cash-in-hand")).toContainText("₹1,000");
    await expect(text(page, t("group.memberCount", { number: 0 }))).toBeVisible();
    await checkScreen(page, "group-home-new");
});

test("Group home keeps both sides of the loans apart, and warns of a bank instalment", async ({ phones, seed }) => {
    const today = phones.today();
    const group = await seed({ formationDate: addMonths(today, -8), address: "Ward 2" });
    for (let back = 8; back > 0; back--) {
        const rows = group.members.slice(back % 2).map(({ id }) => ({ memberId: id, amount: rupees(100) }));
        await group.write(
            "saveSheet",
            { month: shiftMonth(today, -back) },
            { date: addMonths(today, -back), mode: "cash", rows }
        );
    }
    const terms = { annualRatePct: 12, instalments: 10, startDate: addMonths(today, -1), mode: "cash" } as const;
    await group.write(
        "addLoan",
        {},
        { direction: "received", lenderName: "Gram Sangh", principal: rupees(50_000), ...terms }
    );
    await group.write(
        "addLoan",
        {},
        { direction: "issued", memberId: group.members[0].id, principal: rupees(20_000), ...terms }
    );

    const page = await phones.openGroup(group);
    await expect(page.getByTestId("total-savings")).toContainText("₹2,000");
    await expect(page.getByTestId("loans-outstanding")).toContainText("₹20,000");
    await expect(page.getByTestId("group-owes")).toContainText("₹50,000");
    await expect(button(page, t("group.alerts.payLender", { lender: "Gram Sangh" }))).toContainText("₹5,500");
    await checkScreen(page, "group-home");
    await page.getByTestId("member-count").scrollIntoViewIfNeeded();
    await checkScreen(page, "group-home-chart");
});

test("a raised saving starts next month, sends only changed fields, and can be postponed", async ({ phones, seed }) => {
    const group = await seed();
    const page = await phones.openGroup(group);
    await chooseFromMenu(page, t("group.edit"));
    await field(page, t("group.fields.monthlySaving")).fill("200");
    await group.write("editGroup", {}, { village: "Khed" });
    await checkScreen(page, "group-edit");
    await save(page);

    await expect
        .poll(() => group.get(""))
        .toMatchObject({
            village: "Khed",
            terms: [
                { monthlySaving: rupees(100) },
                { fromMonth: shiftMonth(phones.today(), 1), monthlySaving: rupees(200) },
            ],
        });

    const later = shiftMonth(phones.today(), 3);
    await chooseFromMenu(page, t("group.edit"));
    for (let month = 0; month < 2; month++) await button(page, t("common.nextMonth")).click();
    await save(page);
    await expect
        .poll(async () => (await group.get("")).terms)
        .toMatchObject([{ monthlySaving: rupees(100) }, { fromMonth: later, monthlySaving: rupees(200) }]);
});
