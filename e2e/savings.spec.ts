import type { Page } from "@playwright/test";
import { formatDay, formatMonth } from "@shg/translations";
import {
    ApiUser,
    button,
    checkScreen,
    chooseFromMenu,
    chooseMember,
    expect,
    field,
    goBack,
    openSection,
    rupees,
    save,
    t,
    test,
    text,
} from "./support";
import { redrawsDuring, watchRedraws } from "./support/redraws";

const tick = (page: Page, name: string) => page.getByRole("checkbox", { name });
const rowOf = (page: Page, name: string) => page.getByTestId("sheet-row").filter({ hasText: name });
const openRow = (page: Page, name: string) => button(page, t("savings.row.change", { name })).click();
const done = (page: Page) => button(page.getByRole("dialog"), t("common.done")).click();
const penaltyOf = (page: Page, month: string) =>
    field(page, t("savings.penalty.for", { amount: "₹10", month: formatMonth(t, month) }));

/** Seen on 20 November, with September, October and November unpaid and past their meeting day. */
const threeMonthsOld = { formationDate: "2027-09-01", meetingDay: 10 };
const today = "2027-11-20";

test("check 3: three taps record a month that everyone paid", async ({ seed, phones }) => {
    const group = await seed();
    const page = await phones.openGroup(group);
    await openSection(page, "savings");
    await button(page, t("savings.allPaid")).click();
    await expect(page.getByTestId("sheet-total")).toHaveText("₹300");
    await checkScreen(page, "sheet-all-paid");
    await page.getByRole("button", { name: t("common.save"), exact: true }).dblclick();

    await expect(text(page, t("savings.savedAmount", { amount: "₹300" }))).toBeVisible();
    await expect(page.getByRole("checkbox")).toHaveCount(0);
    await checkScreen(page, "sheet-saved");
    await goBack(page);
    await expect(page.getByTestId("total-savings")).toContainText("₹300");
    await expect(page.getByTestId("cash-in-hand")).toContainText("₹1,300");
    await expect
        .poll(() => group.get("/summary"))
        .toMatchObject({ totalSavings: rupees(300), cashInHand: rupees(1300) });
});

test("check 7: a member sees the sheet, the register and the dues, and can change nothing", async ({
    seed,
    phones,
    server,
}) => {
    await phones.travelTo(today);
    const group = await seed(threeMonthsOld);
    const [asha, meena] = group.members;
    const rows = [
        { memberId: asha.id, amount: rupees(100), month: "2027-09" },
        { memberId: asha.id, amount: rupees(100), month: "2027-10" },
        { memberId: asha.id, amount: rupees(100) },
        { memberId: meena.id, amount: rupees(40) },
    ];
    await group.write("saveSheet", { month: "2027-11" }, { date: "2027-11-10", mode: "cash", rows });
    const page = await phones.openGroup(group, { as: meena });
    await openSection(page, "savings");
    await expect(rowOf(page, "Meena")).toContainText(t("savings.paid", { amount: "₹40" }));
    await expect(page.getByRole("checkbox").or(page.getByRole("textbox"))).toHaveCount(0);
    for (const name of [
        t("common.save"),
        t("savings.allPaid"),
        t("savings.instalments"),
        t("savings.row.change", { name: "Meena" }),
    ]) {
        await expect(button(page, name)).toHaveCount(0);
    }
    await checkScreen(page, "sheet-member");

    await button(page, t("common.menu")).click();
    await expect(page.getByRole("menuitem")).toHaveCount(2);
    await page.getByRole("menuitem", { name: t("savings.register.title") }).click();
    await expect(button(page, "Meena ₹40")).toHaveAccessibleName(
        new RegExp(`${t("savings.register.status.unpaid")}, .*${t("savings.register.status.part")}$`)
    );
    await checkScreen(page, "register");
    await goBack(page);
    await chooseFromMenu(page, t("savings.dues.title"));
    await expect(page.getByTestId("dues-total")).toContainText("₹560");
    await expect(button(page, "Asha")).toHaveCount(0);
    await checkScreen(page, "dues");

    const member = await ApiUser.signIn(server, meena.phone);
    const body = { memberId: meena.id, type: "extra", amount: rupees(5), date: today, mode: "cash" };
    expect((await member.request("POST", `/groups/${group.id}/contributions`, body)).status).toBe(403);
});

test("lump sums, part payments and penalties survive a restart and are saved once", async ({ seed, phones }) => {
    await phones.travelTo(today);
    const group = await seed(threeMonthsOld);
    const page = await phones.openGroup(group);
    await openSection(page, "savings");
    await expect(rowOf(page, "Asha")).toContainText(t("savings.arrears", { amount: "₹200" }));

    await openRow(page, "Asha");
    await field(page, t("savings.row.amount")).fill("12,50");
    await done(page);
    await expect(text(page, t("errors.input.misplaced_comma"))).toBeVisible();
    await field(page, t("savings.row.amount")).fill("२५०");
    await expect(page.getByTestId("split")).toContainText(/₹100.*₹100.*₹50/);
    await checkScreen(page, "sheet-lump-sum");
    await penaltyOf(page, "2027-11")
        .getByRole("radio", { name: t("savings.penalty.received") })
        .click();
    await button(page, t("savings.penalty.waiveAll")).click();
    await checkScreen(page, "sheet-penalties");
    await done(page);
    await openRow(page, "Meena");
    await field(page, t("savings.row.amount")).fill("40");
    await done(page);
    await button(page, t("savings.allPaid")).click();
    await expect(page.getByTestId("sheet-total")).toHaveText("₹400");
    await checkScreen(page, "sheet-mixed");

    await page.reload();
    await openSection(page, "savings");
    await expect(page.getByTestId("sheet-total")).toHaveText("₹400");
    await save(page);
    await expect
        .poll(async () => (await group.get("/savings-sheets/2027-11")).rows)
        .toMatchObject([
            { paid: rupees(50), arrears: 0, penaltyPaid: rupees(10), penaltySuggested: 0 },
            { paid: rupees(40), arrears: rupees(200), penaltyPaid: 0, penaltySuggested: rupees(10) },
            { paid: rupees(100), arrears: rupees(200), penaltyPaid: 0, penaltySuggested: rupees(10) },
        ]);
    await page.reload();
    await openSection(page, "savings");
    await expect(page.getByTestId("sheet-total")).toHaveText("₹0");
    await expect(rowOf(page, "Asha")).not.toContainText(t("savings.penalty.earlier", { amount: "₹20" }));
});

test("a sheet paid into the bank by the meeting day suggests no penalty", async ({ seed, phones }) => {
    await phones.travelTo(today);
    const group = await seed({ formationDate: "2027-11-01", meetingDay: 10 });
    await group.write(
        "addBankAccount",
        {},
        { bankName: "Gramin Bank", branch: "", accountLast4: "4821", openingBalance: 0 }
    );
    const page = await phones.openGroup(group);
    await openSection(page, "savings");
    await tick(page, "Asha").click();
    await page.getByTestId("sheet-details").click();
    await page.getByRole("radio", { name: "Gramin Bank" }).click();
    await checkScreen(page, "sheet-details");
    await button(page, t("savings.when.atMeeting", { date: formatDay(t, "2027-11-10") })).click();
    await done(page);
    const suggestion = t("savings.penalty.suggested", { amount: "₹10" });
    await expect(rowOf(page, "Meena")).toContainText(suggestion);
    await expect(rowOf(page, "Asha")).not.toContainText(suggestion);

    await button(page, t("common.nextMonth")).click();
    await expect(page.getByTestId("sheet-total")).toHaveText("₹0");
    await button(page, t("savings.openIt")).click();
    await save(page);
    await expect
        .poll(() => group.get("/summary"))
        .toMatchObject({ bankBalance: rupees(100), cashInHand: rupees(1000) });
});

test("with 200 members, a tick redraws its row and the total only", async ({ seed, phones }) => {
    const group = await seed({ members: Array.from({ length: 200 }, (_, index) => `Member ${index + 101}`) });
    const page = await phones.openGroup(group);
    await watchRedraws(page);
    await openSection(page, "savings");
    await tick(page, "Member 101").click();

    // Tried again while the list is still filling the space below the window.
    await expect(async () => {
        const redrawn = await redrawsDuring(page, "[data-testid=sheet-row], [data-testid=sheet-footer]", () =>
            tick(page, "Member 102").click()
        );
        expect(redrawn).toEqual([
            expect.stringContaining("Member 102"),
            expect.stringContaining(t("savings.cashToHold")),
        ]);
    }).toPass({ timeout: 15_000 });
    expect(await page.getByTestId("sheet-row").count()).toBeLessThan(100);

    // She unticks an absent member before that row, which is out of view, has shown its tick.
    const absent = await tick(page, "Member 108").elementHandle();
    await button(page, t("savings.allPaid")).evaluate((allPaid: HTMLElement, row) => {
        for (const each of [allPaid, row]) each?.dispatchEvent(new MouseEvent("click", { bubbles: true }));
    }, absent);
    await save(page);
    await expect.poll(() => group.get("/summary")).toMatchObject({ totalSavings: rupees(19_900) });
});

test("one contribution is split and paid ahead, then profit is shared and savings paid out", async ({
    seed,
    phones,
}) => {
    await phones.travelTo(today);
    const group = await seed(threeMonthsOld);
    const page = await phones.openGroup(group);
    await openSection(page, "savings");

    await chooseFromMenu(page, t("savings.contribution.title"));
    await chooseMember(page, "Asha");
    await expect(field(page, t("common.amount"))).toHaveValue("100");
    await field(page, t("common.amount")).fill("₹ 400");
    await expect(page.getByTestId("split")).toContainText(t("savings.types.extra"));
    await page.getByRole("checkbox", { name: t("savings.split.payAhead") }).click();
    await expect(page.getByTestId("split")).toContainText(formatMonth(t, "2027-12"));
    await checkScreen(page, "contribution");
    await save(page);
    await expect
        .poll(async () => (await group.get("/savings-sheets/2027-12")).rows[0])
        .toMatchObject({ paid: rupees(100), arrears: 0 });

    await chooseFromMenu(page, t("savings.share.title"));
    await field(page, t("savings.share.amount")).fill("1000");
    await page.getByRole("radio", { name: t("savings.share.equally") }).click();
    await expect(page.getByTestId("shares")).toContainText(/Asha₹333\.33Meena₹333\.33Rekha₹333\.33.*₹999\.99.*₹0\.01/);
    await checkScreen(page, "profit-share");
    await button(page, t("savings.share.title")).click();
    await expect(page.getByRole("dialog")).toContainText(t("savings.share.confirmTitle", { amount: "₹999.99" }));
    await checkScreen(page, "profit-share-question");
    await button(page, t("savings.share.confirm")).click();

    await chooseFromMenu(page, t("savings.payout.title"));
    await chooseMember(page, "Meena");
    await field(page, t("common.amount")).fill("334");
    await save(page);
    await expect(text(page, t("errors.code.exceeds_savings"))).toBeVisible();
    await checkScreen(page, "payout");
    await button(page, t("savings.payout.all")).click();
    await save(page);
    await expect
        .poll(() => group.get("/summary"))
        .toMatchObject({ totalSavings: rupees(1066.66), cashInHand: rupees(1066.67), surplus: 1 });
});
