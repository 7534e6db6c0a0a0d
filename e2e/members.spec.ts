import type { Page } from "@playwright/test";
import {
    button,
    checkScreen,
    chooseFromMenu,
    expect,
    field,
    goBack,
    newPhone,
    openSection,
    rupees,
    save,
    t,
    test,
    text,
} from "./support";

const oldGroup = { formationDate: "2020-11-01", booksStartDate: "2026-11-01", meetingDay: 10 };
const loanTerms = { direction: "issued", annualRatePct: 24, instalments: 10, mode: "cash" } as const;

const openDetails = (page: Page) => page.getByRole("tab", { name: t("members.profile.details") }).click();

test("an officer adds members and herself, and an edit keeps another officer's change", async ({ seed, phones }) => {
    const group = await seed({ members: [] });
    const page = await phones.openGroup(group);
    await openSection(page, "members");
    await expect(text(page, t("members.empty"))).toBeVisible();
    await checkScreen(page, "members-empty");

    const phone = newPhone();
    await button(page, t("members.add")).click();
    await field(page, t("members.fields.name")).fill("आशा जाधव");
    await page.getByRole("radio", { name: t("members.titles.president") }).click();
    await page.getByRole("radio", { name: t("members.roles.officer") }).click();
    await field(page, t("members.fields.dependents")).fill("३");
    await field(page, t("members.fields.education")).fill("7th standard");
    await save(page);
    await expect(text(page, t("members.form.officerNeedsPhone"))).toBeVisible();
    await checkScreen(page, "member-form");
    await field(page, t("members.fields.phone")).fill(phone);
    await save(page);

    await button(page, t("members.add")).click();
    await field(page, t("members.fields.name")).fill("Sunita Pawar");
    await field(page, t("members.fields.phone")).fill(phone);
    await save(page);
    await expect(text(page, t("errors.code.phone_taken"))).toBeVisible();
    await field(page, t("members.fields.phone")).fill(group.officer.phone);
    await expect(text(page, t("members.form.ownNumber"))).toBeVisible();
    await save(page);
    const members = async () => (await group.get("/members")).items;
    await expect.poll(members).toMatchObject([
        { name: "Sunita Pawar", role: "officer", saves: true },
        { name: "आशा जाधव", role: "officer", title: "president", dependents: 3, phone },
    ]);
    await expect(button(page, t("members.addMyself"))).toBeHidden();

    await button(page, t("common.search")).click();
    await page.getByRole("searchbox").fill("जाध");
    await expect(button(page, "Sunita")).toBeHidden();
    await button(page, "आशा").click();
    await page.getByRole("button", { name: t("common.edit"), exact: true }).click();
    await field(page, t("members.fields.address")).fill("Near the school");
    await group.write("editMember", { id: (await members())[1].id }, { role: "member" });
    await save(page);
    await expect.poll(async () => (await members())[1]).toMatchObject({ address: "Near the school", role: "member" });
    await openDetails(page);
    await expect(text(page, "7th standard")).toBeVisible();
    await checkScreen(page, "member-details");
});

test("opening figures are only for someone who was there when the books started", async ({ seed, phones }) => {
    await phones.travelTo("2026-11-05");
    const group = await seed({ ...oldGroup, members: [] });
    const page = await phones.openGroup(group);
    await openSection(page, "members");
    await button(page, t("members.addMyself")).click();
    await expect(field(page, t("members.fields.joinDate"))).toHaveValue("2026-11-05");
    await expect(field(page, t("members.fields.openingSavings"))).toBeHidden();
    await checkScreen(page, "member-form-later");

    await field(page, t("members.fields.joinDate")).fill("2020-11-01");
    await field(page, t("members.fields.openingSavings")).fill("₹ 7,200");
    await field(page, t("members.fields.joinDate")).fill("2026-11-02");
    await save(page);
    await expect(text(page, t("errors.code.not_opening"))).toBeVisible();
    await field(page, t("members.fields.joinDate")).fill("2020-11-01");
    await save(page);
    await expect(button(page, "Sunita")).toContainText("₹7,200");
    await expect
        .poll(() => group.get("/summary"))
        .toMatchObject({ memberCount: 1, totalSavings: rupees(7200), cashInHand: rupees(1000) });
});

test("a member sees what to bring and her passbook, but no controls or others' phones", async ({ seed, phones }) => {
    await phones.travelTo("2026-12-20");
    const members = [{ name: "Asha Jadhav", openingSavings: rupees(7200) }, "Meena Shinde"];
    const group = await seed({ ...oldGroup, openingCash: rupees(5000), members });
    const memberId = group.members[0].id;
    const paid = { memberId, type: "saving", amount: rupees(100), date: "2026-11-10", mode: "cash" } as const;
    await group.write("addContribution", {}, { ...paid, month: "2026-11" });
    const mistake = await group.write("addContribution", {}, { ...paid, month: "2026-12" });
    await group.write("voidEntry", { id: mistake.id }, { reason: "Wrong member" });
    const lent = { ...loanTerms, memberId, principal: rupees(1000), startDate: "2026-11-10" };
    const { id } = await group.write("addLoan", {}, lent);
    await group.write("addRepayment", { id }, { amount: rupees(120), date: "2026-12-10", mode: "cash" });

    const page = await phones.openGroup(group, { as: group.members[0] });
    // January's saving, December's with its penalty, and an instalment of ₹118.
    await expect(page.getByTestId("my-position")).toContainText(/₹7,300.*₹900.*₹328/);
    await expect(page.getByTestId("my-position")).toContainText(t("savings.dues.thisMonth"));
    await expect(page.getByTestId("my-position")).not.toContainText(t("savings.dues.arrears"));
    await checkScreen(page, "my-position");
    await page.getByTestId("my-position").click();
    await expect(page.getByTestId("entry-row")).toHaveText([
        /₹120.*₹7,300.*₹900/s,
        /₹1,000.*₹7,300.*₹1,000/s,
        /Wrong member/,
        /\+₹100.*₹7,300/s,
    ]);
    await expect(button(page, t("members.profile.newEntry"))).toBeHidden();
    await expect(button(page, t("common.menu"))).toBeHidden();
    await checkScreen(page, "member-profile");
    await text(page, t("members.fields.openingSavings")).scrollIntoViewIfNeeded();
    await checkScreen(page, "passbook");
    await openDetails(page);
    await expect(text(page, t("members.fields.phone"))).toBeVisible();

    await goBack(page);
    await openSection(page, "members");
    await expect(button(page, t("members.add"))).toBeHidden();
    await button(page, "Meena").click();
    await openDetails(page);
    await expect(text(page, t("members.fields.address"))).toBeVisible();
    await expect(text(page, t("members.fields.phone"))).toBeHidden();
});

test("members leave in one step, a reopened debt stays in view, and one comes back", async ({ seed, phones }) => {
    await phones.travelTo("2026-11-05");
    const members = [
        { name: "Asha Jadhav", openingSavings: rupees(8000) },
        { name: "Meena Shinde", openingSavings: rupees(7200), title: "secretary" as const },
        { name: "Rekha More", openingSavings: rupees(7200), title: "president" as const },
    ];
    const group = await seed({ ...oldGroup, openingCash: rupees(30_000), members });
    const lent = { ...loanTerms, memberId: group.members[0].id, principal: rupees(10_000), startDate: "2026-11-02" };
    const loan = await group.write("addLoan", {}, lent);
    const page = await phones.openGroup(group);
    const leave = () => button(page, t("members.leaving.title")).click();
    await openSection(page, "members");

    await button(page, "Asha").click();
    await chooseFromMenu(page, t("members.leaving.title"));
    await expect(page.getByTestId("leaving-result")).toContainText("₹2,200");
    await expect(text(page, t("members.leaving.unpaid.savings", { amount: "₹100" }))).toBeVisible();
    await checkScreen(page, "leaving");
    await page.getByRole("radio", { name: t("members.leaving.writeOffHint") }).click();
    await leave();
    await expect(text(page, t("members.leaving.needsReason"))).toBeVisible();
    await field(page, t("common.reason")).fill("Moved away");
    await leave();
    await checkScreen(page, "leaving-question");
    await button(page, t("members.leaving.confirm")).click();
    await expect(page.getByTestId("member-owes")).toContainText("₹0");
    await checkScreen(page, "member-left");
    await goBack(page);

    await button(page, "Meena").click();
    await chooseFromMenu(page, t("members.leaving.title"));
    await leave();
    await button(page, t("members.leaving.confirm")).click();
    await expect(page.getByTestId("member-saved")).toContainText("₹0");
    await goBack(page);
    await expect
        .poll(() => group.get("/summary"))
        .toMatchObject({ memberCount: 1, cashInHand: rupees(12_800), loansIssuedOutstanding: 0 });

    const { repayments } = await group.officer.get(`/loans/${loan.id}`);
    const writeOff = repayments.find((each: { method: string }) => each.method === "writeOff");
    await group.write("voidEntry", { id: writeOff.id }, { reason: "She will pay" });
    await phones.travelTo("2027-03-05");
    await expect(button(page, "Asha")).toContainText(t("members.stillOwes", { amount: "₹2,200" }));
    await expect(button(page, "Meena")).toBeHidden();
    await checkScreen(page, "members");

    await button(page, t("members.showLeft", { number: 1 })).click();
    await button(page, "Meena").click();
    await button(page, t("members.rejoin.action")).click();
    await checkScreen(page, "rejoin");
    await button(page.getByRole("dialog"), t("members.rejoin.action")).click();
    // Only November, in which she left, is behind: not the months that she was away.
    await expect
        .poll(() => group.officer.get(`/members/${group.members[1].id}`))
        .toMatchObject({ active: true, summary: { arrears: rupees(100) } });
});
