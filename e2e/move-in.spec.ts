import type { Page } from "@playwright/test";
import {
    ApiUser,
    button,
    checkScreen,
    chooseFromMenu,
    chooseMember,
    expect,
    field,
    newPhone,
    openSection,
    rupees,
    save,
    t,
    test,
    text,
} from "./support";

const names = "Asha Meena Rekha Lata Kamal Shobha Nanda Usha Vimal Sarita Jyoti Mangal Pushpa Anita".split(" ");

const exactly = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const next = (page: Page) => exactly(page, t("common.next")).click();

async function fillLoan(page: Page, principal: string): Promise<void> {
    await field(page, t("loans.form.principalLeft")).fill(principal);
    await field(page, t("loans.form.monthlyRate")).fill("1");
    await field(page, t("loans.form.instalmentsLeft")).fill("10");
    await field(page, t("loans.form.nextDueDate")).fill("2026-11-10");
    await save(page);
}

test("a six-year-old group moves in and runs its next month", async ({ phones, server }) => {
    await phones.travelTo("2026-11-05");
    const phone = newPhone();
    const page = await phones.signIn(phone);
    await button(page, t("auth.groups.create")).click();
    await field(page, t("group.fields.name")).fill("Savitri Bachat Gat");
    await field(page, t("group.fields.formationDate")).fill("2020-11-01");
    await expect(text(page, t("group.hints.openingCashLater"))).toBeVisible();
    await field(page, t("group.fields.monthlySaving")).fill("100");
    await field(page, t("group.fields.meetingDay")).fill("10");
    await field(page, t("group.fields.creatorName")).fill("Sunita");
    await save(page);

    await expect(field(page, t("moveIn.start.date"))).toHaveValue("2026-11-01");
    await checkScreen(page, "move-in-start");
    await next(page);

    await field(page, t("common.cashInHand")).fill("2,000");
    await button(page, t("moveIn.money.addAccount")).click();
    await field(page, t("entries.field.bankName")).fill("Gramin Bank");
    await field(page, t("entries.field.openingBalance")).fill("40,000");
    await save(page);
    await expect(button(page, "Gramin Bank")).toContainText("₹40,000");
    await checkScreen(page, "move-in-money");
    await next(page);

    await button(page, t("members.addMyself")).click();
    await field(page, t("moveIn.names.name")).click();
    for (const name of names) {
        await page.keyboard.type(name);
        await page.keyboard.press("Enter");
        await expect(field(page, t("moveIn.names.name"))).toHaveValue("");
    }
    await expect(text(page, t("moveIn.names.count", { number: 15 }))).toBeVisible();
    await checkScreen(page, "move-in-names");
    await next(page);

    // A second sitting carries on from the same step.
    await expect(field(page, t("moveIn.savings.each"))).toBeVisible();
    await page.reload();
    await button(page, t("group.firstStep.moveIn.action")).click();
    await button(page, t("moveIn.savings.suggestion", { amount: "₹7,200", months: 72 })).click();
    await expect(page.getByTestId("opening-savings")).toContainText("₹1,08,000");
    await checkScreen(page, "move-in-savings");
    await next(page);

    const loans = { Asha: "30,000", Meena: "25,000", Rekha: "20,000", Lata: "15,000" };
    for (const [name, principal] of Object.entries(loans)) {
        await button(page, t("moveIn.loans.addIssued")).click();
        await chooseMember(page, name);
        await fillLoan(page, principal);
    }
    await expect(button(page, "Lata")).toContainText("₹15,000");
    await checkScreen(page, "move-in-loans");
    await next(page);

    await expect(page.getByTestId("opening-assets")).toContainText("₹1,32,000");
    await expect(page.getByTestId("opening-surplus")).toContainText("₹24,000");
    await checkScreen(page, "move-in-check");
    await button(page, t("moveIn.check.finish")).click();
    await expect(page.getByTestId("to-bring")).toContainText("₹100");
    await expect(button(page, t("group.firstStep.moveIn.action"))).toBeHidden();

    await phones.travelTo("2026-11-10");
    await openSection(page, "savings");
    await text(page, t("savings.allPaid")).click();
    await save(page);

    const officer = await ApiUser.signIn(server, phone);
    const [{ id }] = (await officer.get("/groups")).items;
    await expect
        .poll(() => officer.get(`/groups/${id}/summary`))
        .toMatchObject({
            memberCount: 15,
            totalSavings: rupees(1_09_500),
            cashInHand: rupees(3500),
            bankBalance: rupees(40_000),
            loansIssuedOutstanding: rupees(90_000),
            surplus: rupees(24_000),
        });
    const { rows } = await officer.get(`/groups/${id}/savings-sheets/2026-11`);
    expect(rows).toMatchObject(Array.from({ length: 15 }, () => ({ paid: rupees(100), arrears: 0 })));
});

test("exceptions, the group's own loan and a grant go in, and are corrected later", async ({ seed, phones }) => {
    await phones.travelTo("2026-11-05");
    const group = await seed({ formationDate: "2020-11-01", booksStartDate: "2026-11-01", movedIn: false });
    const page = await phones.openGroup(group);
    await button(page, t("group.firstStep.moveIn.action")).click();
    await chooseFromMenu(page, t("moveIn.skip"));
    await checkScreen(page, "move-in-skip");
    await button(page.getByRole("dialog"), t("common.cancel")).click();
    await page.getByRole("radio", { name: t("moveIn.start.yes") }).click();
    await next(page);
    await expect(field(page, t("common.cashInHand"))).toHaveValue("1000");
    await next(page);
    await field(page, t("moveIn.names.name")).fill(" asha ");
    await next(page);
    await expect(text(page, t("moveIn.names.taken"))).toBeVisible();
    await field(page, t("moveIn.names.name")).fill("Asha Patil");
    await next(page);

    await field(page, t("moveIn.savings.each")).fill("७३००");
    await button(page, t("moveIn.savings.apply")).click();
    await expect(page.getByTestId("opening-savings")).toContainText("₹29,200");
    await button(page, "Meena").click();
    await field(page, t("moveIn.figures.months")).fill("2");
    await checkScreen(page, "move-in-exception");
    await button(page, "₹7,100").click();
    await save(page);
    await expect(button(page, "Meena")).toContainText(t("moveIn.savings.unpaid", { amount: "₹200" }));
    await next(page);

    await field(page, t("moveIn.loans.grants")).fill("15,000");
    await button(page, t("moveIn.loans.addReceived")).click();
    await field(page, t("loans.form.lender")).fill("Gram Sangh");
    await field(page, t("loans.form.nextDueDate")).fill("2026-11-25");
    await fillLoan(page, "10,000");
    await next(page);
    await expect(text(page, t("moveIn.check.shortfall"))).toBeVisible();
    await button(page, t("moveIn.check.finish")).click();

    await chooseFromMenu(page, t("moveIn.title"));
    await button(page, t("common.cashInHand")).click();
    await field(page, t("common.cashInHand")).fill("60,000");
    await exactly(page, t("common.done")).click();
    await button(page, t("moveIn.savings.total")).click();
    await field(page, t("moveIn.savings.each")).fill("7,400");
    await exactly(page, t("common.done")).click();

    // 60,000 − (3 × 7,400 + 7,100) − 10,000 − 15,000: Meena has kept her own figure.
    await expect(page.getByTestId("opening-surplus")).toContainText("₹5,700");
    await expect.poll(() => group.get("/summary")).toMatchObject({ surplus: rupees(5700) });
    expect((await group.get("")).audit).toContainEqual(
        expect.objectContaining({ field: "openingCash", earlier: rupees(1000), value: rupees(60_000) })
    );
    const { rows } = await group.get("/savings-sheets/2026-11");
    expect(rows[1]).toMatchObject({ due: 0, arrears: rupees(200) });

    // Rekha has drawn more than the new figure, so it fails for her alone, until that is voided.
    const drawn = { memberId: group.members[2].id, amount: rupees(7400), date: "2026-11-05", mode: "cash" } as const;
    const { id } = await group.write("payOutSavings", {}, drawn);
    await page.reload();
    await chooseFromMenu(page, t("moveIn.title"));
    await button(page, t("moveIn.savings.total")).click();
    await field(page, t("moveIn.savings.each")).fill("7,000");
    await exactly(page, t("common.done")).click();
    await expect(page.getByRole("main").getByRole("alert")).toContainText("Rekha");
    await expect(page.getByTestId("opening-savings")).toContainText("₹28,500");
    await checkScreen(page, "move-in-savings-missed");
    await group.write("voidEntry", { id }, { reason: "Never paid" });
    // The new name shows that the phone has heard of the void.
    await group.write("editMember", { id: drawn.memberId }, { name: "Rekha More" });
    await page.evaluate(() => dispatchEvent(new Event("online")));
    await expect(button(page, "Rekha More")).toBeAttached();
    await button(page, t("moveIn.savings.apply")).click();
    await expect(page.getByTestId("opening-savings")).toContainText("₹28,100");
    await expect(page.getByRole("main").getByRole("alert")).toBeHidden();
});
