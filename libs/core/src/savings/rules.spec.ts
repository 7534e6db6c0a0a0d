import { describe, expect, it } from "vitest";
import { rupees, TestGroup } from "../testing";
import { sheetRowsOf } from "./sheet";

const rowIn = (group: TestGroup, month: string) => sheetRowsOf(group.books, month, group.today)[0];
const inCash = (group: TestGroup) => ({ date: group.today, mode: "cash" }) as const;

describe("dues", () => {
    it("run from the month of joining, and go by the month covered while cash goes by date", () => {
        const group = new TestGroup();
        const id = group.addMember({ joinDate: "2026-08-25" });
        expect([rowIn(group, "2026-07").due, rowIn(group, "2026-08").due]).toEqual([0, rupees(100)]);
        group.save(id, rupees(100), "2026-08");
        expect(rowIn(group, "2026-11")).toMatchObject({ due: rupees(100), paid: 0, arrears: rupees(200) });
        expect(group.summary.savingsByMonth.filter(({ amount }) => amount > 0)).toEqual([
            { month: "2026-11", amount: rupees(100) },
        ]);
    });

    it("change from next month by default, and create no arrears before it", () => {
        const group = new TestGroup();
        group.addMember({ joinDate: "2026-10-01" });
        group.run("editGroup", { monthlySaving: rupees(200) });
        expect(rowIn(group, "2026-11")).toMatchObject({ due: rupees(100), arrears: rupees(100) });
        expect(rowIn(group, "2026-12").due).toBe(rupees(200));
        expect(group.books.group.audit).toMatchObject([
            { field: "monthlySaving", earlier: rupees(100), effectiveMonth: "2026-12" },
        ]);
    });

    it("change from a past month, unless that month's payments would then exceed its due", () => {
        const group = new TestGroup();
        group.save(group.addMember(), rupees(100), "2026-06");
        expect(group.refusal("editGroup", { monthlySaving: rupees(50), effectiveMonth: "2026-06" }).code).toBe(
            "exceeds_due"
        );
        group.run("editGroup", { monthlySaving: rupees(50), effectiveMonth: "2026-07" });
        expect(["2026-06", "2026-07", "2027-01"].map((month) => rowIn(group, month).due)).toEqual([10_000, 5000, 5000]);
    });

    it("cap a month's savings, and reach twelve months ahead", () => {
        const group = new TestGroup();
        const saving = { memberId: group.addMember(), type: "saving", ...inCash(group) } as const;
        group.save(saving.memberId, rupees(60), "2026-11");
        expect(group.refusal("addContribution", { ...saving, month: "2026-11", amount: rupees(40.01) }).code).toBe(
            "exceeds_due"
        );
        group.save(saving.memberId, rupees(100), "2027-11");
        expect(group.refusal("addContribution", { ...saving, month: "2027-12", amount: 1 }).code).toBe("too_far_ahead");
    });
});

describe("a sheet", () => {
    it("of three adds 300 to savings and to cash", () => {
        const group = new TestGroup();
        const rows = [1, 2, 3].map(() => ({ memberId: group.addMember(), amount: rupees(100) }));
        group.run("saveSheet", { ...inCash(group), rows }, { month: "2026-11" });
        expect(group.summary).toMatchObject({ totalSavings: rupees(300), cashInHand: rupees(1300) });
    });

    it("is all or nothing", () => {
        const group = new TestGroup();
        const rows = [100, 101].map((amount) => ({ memberId: group.addMember(), amount: rupees(amount) }));
        expect(group.refusal("saveSheet", { ...inCash(group), rows }, { month: "2026-11" }).code).toBe("exceeds_due");
        expect(
            group.refusal("saveSheet", { ...inCash(group), rows: [rows[0], rows[0]] }, { month: "2026-11" }).field
        ).toBe("rows");
        expect(group.books.entries.size).toBe(0);
    });
});

describe("a penalty", () => {
    it.each([
        ["unpaid on the meeting day itself", "2026-11-10", null, 0],
        ["unpaid the day after", "2026-11-11", null, 10],
        ["paid on the meeting day", "2026-11-20", [100, "2026-11-10"], 0],
        ["paid a day late", "2026-11-20", [100, "2026-11-11"], 10],
        ["part paid in time", "2026-11-20", [99, "2026-11-01"], 10],
    ] as const)("for a month %s", (_, today, payment, suggested) => {
        const group = new TestGroup({}, today);
        const id = group.addMember();
        if (payment) group.save(id, rupees(payment[0]), "2026-11", payment[1]);
        expect(rowIn(group, "2026-11")).toMatchObject({ penaltySuggested: rupees(suggested), penaltyPaid: 0 });
    });

    it.each([
        [{ penalty: rupees(10) }, 1010],
        [{ waivePenalty: true }, 1000],
    ])("is suggested no more after %j", (choice, cash) => {
        const group = new TestGroup();
        group.run(
            "saveSheet",
            { ...inCash(group), rows: [{ memberId: group.addMember(), amount: 0, ...choice }] },
            { month: "2026-11" }
        );
        expect(rowIn(group, "2026-11").penaltySuggested).toBe(0);
        expect(group.summary).toMatchObject({ totalSavings: 0, cashInHand: rupees(cash), surplus: rupees(cash) });
    });

    it("is not suggested where she joined, or the books started, after the meeting day", () => {
        const joined = new TestGroup();
        joined.addMember({ joinDate: "2026-11-11" });
        const started = new TestGroup({ booksStartDate: "2026-11-11" });
        started.addMember();
        for (const group of [joined, started])
            expect(rowIn(group, "2026-11")).toMatchObject({ due: rupees(100), penaltySuggested: 0 });
    });

    it("takes meeting day 31 as the last day of a short month", () => {
        const group = new TestGroup({ meetingDay: 31 }, "2026-02-28");
        group.addMember();
        expect(rowIn(group, "2026-02").penaltySuggested).toBe(0);
        group.today = "2026-03-01";
        expect(rowIn(group, "2026-02").penaltySuggested).toBe(rupees(10));
    });
});

describe("a profit share", () => {
    it("of 12,000 among 15 equal savers is 800 each", () => {
        const group = new TestGroup({ openingCash: rupees(27_000) });
        const ids = Array.from({ length: 15 }, () => group.addMember({ openingSavings: rupees(1000) }));
        const share = { date: group.today, mode: "savings", basis: "savings" } as const;
        expect(group.refusal("shareProfit", { ...share, amount: rupees(12_000.01) })).toMatchObject({
            code: "exceeds_surplus",
            available: rupees(12_000),
        });
        group.run("shareProfit", { ...share, amount: rupees(12_000) });
        expect(ids.map((id) => group.books.balance(id))).toEqual(ids.map(() => rupees(1800)));
        expect(group.summary).toMatchObject({ surplus: 0, cashInHand: rupees(27_000) });
    });

    it.each([
        ["savings", [1666, 3333, 5000]],
        ["equal", [3333, 3333, 3333]],
    ] as const)("by %s rounds down and leaves the paise in the surplus", (basis, shares) => {
        const group = new TestGroup({ openingCash: rupees(700) });
        for (const saved of [100, 200, 300]) group.addMember({ openingSavings: rupees(saved) });
        const batch = group.run("shareProfit", { ...inCash(group), amount: rupees(100), basis });
        expect(group.books.entriesOfBatch(batch).map(({ amount }) => amount)).toEqual(shares);
        expect(group.summary).toMatchObject({ surplus: 1, totalSavings: rupees(600), cashInHand: rupees(600.01) });
    });
});
