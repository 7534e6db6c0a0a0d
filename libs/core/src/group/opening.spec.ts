import { expect, it } from "vitest";
import { sheetRowsOf } from "../savings/sheet";
import { rupees, TestGroup } from "../testing";

const movedIn = (fields = {}) =>
    new TestGroup({ formationDate: "2020-11-01", booksStartDate: "2026-11-01", openingCash: rupees(2000), ...fields });
const running = { startDate: "2026-11-01", opening: { nextDueDate: "2026-11-10", unpaidInterest: 0 } };

it("shows a six-year-old group with 1,08,000 saved, 24,000 surplus and no arrears", () => {
    const group = movedIn();
    const ids = Array.from({ length: 15 }, () => group.addMember({ openingSavings: rupees(7200) }));
    group.run("addBankAccount", { bankName: "Gramin Bank", openingBalance: rupees(40_000) });
    for (const id of ids.slice(0, 3)) group.lend(id, { principal: rupees(30_000), ...running });
    expect(group.summary).toMatchObject({
        cashInHand: rupees(2000),
        totalSavings: rupees(108_000),
        loansIssuedOutstanding: rupees(90_000),
        surplus: rupees(24_000),
    });
    expect(group.summary.savingsByMonth.every(({ amount }) => amount === 0)).toBe(true);
    expect(sheetRowsOf(group.books, "2026-11", group.today).map(({ arrears }) => arrears)).toEqual(ids.map(() => 0));
});

it("takes opening grants and debts out of the opening surplus", () => {
    const group = movedIn({ openingCash: rupees(50_000), openingGrants: rupees(15_000) });
    const terms = { principal: rupees(30_000), annualRatePct: 12, instalments: 10 };
    group.run("addLoan", { direction: "received", lenderName: "Gram Sangh", ...terms, ...running });
    expect(group.summary).toMatchObject({
        cashInHand: rupees(50_000),
        loansReceivedOutstanding: rupees(30_000),
        surplus: rupees(5000),
    });
});

it("treats opening arrears as the due of the month before the start, with no penalty", () => {
    const group = movedIn();
    const id = group.addMember({ openingArrears: rupees(300) });
    expect(sheetRowsOf(group.books, "2026-10", group.today)).toMatchObject([{ due: rupees(300), penaltySuggested: 0 }]);
    group.save(id, rupees(250), "2026-10");
    expect(sheetRowsOf(group.books, "2026-11", group.today)).toMatchObject([{ arrears: rupees(50) }]);
    expect(group.refusal("editMember", { openingArrears: rupees(200) }, { id }).code).toBe("exceeds_due");
});

it("begins dues a month later when the start month's saving is in the opening figures", () => {
    const group = movedIn({ startMonthSaved: true });
    group.addMember();
    expect(["2026-11", "2026-12"].map((month) => sheetRowsOf(group.books, month, group.today)[0]?.due)).toEqual([
        0,
        rupees(100),
    ]);
});

it("refuses opening figures for what came later", () => {
    const group = movedIn();
    const later = { name: "Gita", joinDate: "2026-11-02" };
    expect(group.refusal("addMember", { ...later, openingSavings: 1 }).code).toBe("not_opening");
    expect(group.refusal("addBankAccount", { bankName: "New", openedLater: true, openingBalance: 1 }).code).toBe(
        "not_opening"
    );
    const loan = { direction: "issued", principal: 100, annualRatePct: 0, instalments: 1, ...running } as const;
    expect(group.refusal("addLoan", { ...loan, memberId: group.run("addMember", later) }).code).toBe("not_opening");
});

it("corrects opening figures with audit, and never moves the start past an entry", () => {
    const group = movedIn();
    group.run("editGroup", { openingCash: rupees(2500) });
    expect(group.books.group.audit).toMatchObject([{ field: "openingCash", earlier: rupees(2000) }]);
    group.deposit(1, "2026-11-05");
    expect(group.refusal("editGroup", { booksStartDate: "2026-11-06" }).code).toBe("before_start");
});

it("moves the books' start while an opening loan is dated on it", () => {
    const group = movedIn();
    group.lend(group.addMember(), running);
    group.run("editGroup", { booksStartDate: "2026-10-01" });
    expect(group.summary.loansIssuedOutstanding).toBe(rupees(1200));
});
