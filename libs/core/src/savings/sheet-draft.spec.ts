import { describe, expect, it } from "vitest";
import { rupees, TestGroup } from "../testing";
import { splitSaving } from "./lump-sum";
import { monthProgressOf, penaltiesToSettle, planRow, planSheet } from "./sheet-draft";

const today = "2026-11-20";
const day = { month: "2026-11", date: today, today };

/** She has paid nothing for September, October and November. */
function threeMonthsUnpaid() {
    const group = new TestGroup();
    const id = group.addMember({ joinDate: "2026-09-01" });
    return { group, books: group.books, id, member: group.books.members.get(id)! };
}

describe("splitting a saving", () => {
    it.each([
        ["a part payment is the month's", 60, false, { "2026-11": 60 }, 0],
        ["the month's due is the month's", 100, false, { "2026-11": 100 }, 0],
        ["more pays the oldest first", 250, false, { "2026-09": 100, "2026-10": 100, "2026-11": 50 }, 0],
        ["the rest is extra", 450, false, { "2026-09": 100, "2026-10": 100, "2026-11": 100 }, 150],
        [
            "or pays ahead",
            450,
            true,
            { "2026-09": 100, "2026-10": 100, "2026-11": 100, "2026-12": 100, "2027-01": 50 },
            0,
        ],
    ])("%s", (_, amount, payAhead, months, extra) => {
        const { books, member } = threeMonthsUnpaid();
        const split = splitSaving(books, member, { amount: rupees(amount), month: "2026-11", payAhead }, today);
        expect(Object.fromEntries(split.months.map((part) => [part.month, part.amount / 100]))).toEqual(months);
        expect(split.extra).toBe(rupees(extra));
    });

    it("pays at most twelve months ahead, and the books accept all of it", () => {
        const { group, books, id, member } = threeMonthsUnpaid();
        const { split, payments } = planRow(books, member, day, { saving: rupees(2000), payAhead: true });
        expect([split.months.at(-1)?.month, split.extra]).toEqual(["2027-11", rupees(500)]);
        group.run("saveSheet", { date: today, mode: "cash", rows: payments }, { month: day.month });
        expect(books.balance(id)).toBe(rupees(2000));
    });
});

describe("a sheet's draft", () => {
    it("ticks what remains of the month, never arrears or a penalty", () => {
        const { group, books, id } = threeMonthsUnpaid();
        group.save(id, rupees(30), "2026-11");
        expect(planSheet(books, day, { [id]: { saving: "ticked" } })).toMatchObject({
            payments: [{ memberId: id, month: "2026-11", amount: rupees(70) }],
            penalty: 0,
            total: rupees(70),
        });
    });

    it("adds confirmed penalties to the cash and records waived ones", () => {
        const { group, books, id, member } = threeMonthsUnpaid();
        const penalties = { "2026-09": "received", "2026-10": "waived" } as const;
        const plan = planSheet(books, day, { [id]: { saving: "ticked", penalties } });
        expect(plan).toMatchObject({ payerCount: 1, saving: rupees(100), penalty: rupees(10), total: rupees(110) });

        group.run("saveSheet", { date: today, mode: "cash", rows: plan.payments }, { month: day.month });
        expect(group.summary.cashInHand).toBe(rupees(1110));
        const left = penaltiesToSettle(books, member, day, planRow(books, member, day).split);
        expect(left).toEqual([{ month: "2026-11", amount: rupees(10) }]);
        expect(planSheet(books, day, { [id]: { saving: "ticked", penalties } }).payments).toEqual([]);
    });

    it("drops the month's penalty when the payment is dated by the meeting day", () => {
        const { books, member } = threeMonthsUnpaid();
        const onTime = { ...day, date: "2026-11-10" };
        const plan = planRow(books, member, onTime, { saving: "ticked", penalties: { "2026-11": "received" } });
        expect(plan.total).toBe(rupees(100));
        expect(penaltiesToSettle(books, member, onTime, plan.split).map(({ month }) => month)).toEqual([
            "2026-09",
            "2026-10",
        ]);
    });

    it("leaves out a member who has left since her row was marked", () => {
        const { group, books, id } = threeMonthsUnpaid();
        group.run("editMember", { active: false }, { id });
        expect(planSheet(books, day, { [id]: { saving: rupees(50) } }).payments).toEqual([]);
    });

    it("counts who has paid the month in full", () => {
        const { group, books, id } = threeMonthsUnpaid();
        group.save(id, rupees(40), "2026-11");
        group.save(group.addMember(), rupees(100), "2026-11");
        expect(monthProgressOf(books, "2026-11")).toEqual({
            due: rupees(200),
            paid: rupees(140),
            dueCount: 2,
            paidCount: 1,
            unpaidIds: [id],
        });
    });
});
