import { describe, expect, it } from "vitest";
import { isStanding } from "../books/entries";
import { parsePeriod } from "../dates/period";
import { randomBooks, rupees, TestGroup } from "../testing";
import { accountBalancesOf } from "./account-list";
import { batchKindOf, batchOf } from "./batches";
import { isInHistory } from "./day-rows";
import { netOf } from "./entry-facts";
import { ALL_TIME, historyFiguresOf } from "./figures";
import { cashBookOf, type HistoryFilter, historyOf } from "./history";

function november() {
    const group = new TestGroup();
    const [asha, meena] = [group.addMember({ name: "Asha Patil" }), group.addMember({ name: "मीना" })];
    const bank = group.run("addBankAccount", { bankName: "Gramin Bank", openingBalance: rupees(500) });
    const date = "2026-11-10";
    group.deposit(rupees(40), "2026-10-05");
    const rows = [asha, meena].map((memberId) => ({ memberId, amount: rupees(100) }));
    const sheet = group.run("saveSheet", { date, mode: "cash", rows }, { month: "2026-11" });
    const spending = { kind: "withdrawal", from: "cash", to: "external", note: "Two Registers" } as const;
    group.run("addTransaction", { ...spending, amount: rupees(412.5), date });
    group.run("addTransaction", { kind: "transfer", from: bank, to: "cash", amount: rupees(300), date });
    const shown = (filter: HistoryFilter) =>
        historyOf(group.books, filter).days.flatMap((day) =>
            day.rows.map(({ flow, amount, balance }) => [flow, amount / 100, balance && balance / 100])
        );
    return { group, asha, bank, sheet, shown };
}

describe("history", () => {
    it("puts the latest day first and, within it, money in before money out", () => {
        expect(november().shown({ account: "cash" })).toEqual([
            ["in", 200, 1240],
            ["in", 300, 1540],
            ["out", 412.5, 1127.5],
            ["in", 40, 1040],
        ]);
    });

    it("counts a transfer as neither in nor out for the whole group", () => {
        const { group, bank } = november();
        const month = parsePeriod("2026-11");
        const figures = (account?: string) => Object.values(historyFiguresOf(group.books, account, month));
        expect(figures()).toEqual([1540, 200, 412.5, 1327.5].map(rupees));
        expect(figures(bank)).toEqual([500, 0, 300, 200].map(rupees));
    });

    it("keeps the true balance when filtered by month and type", () => {
        const { shown } = november();
        expect(shown({ account: "cash", type: "withdrawal" })).toEqual([["out", 412.5, 1127.5]]);
        expect(shown({ account: "cash", span: parsePeriod("2026-10") })).toEqual([["in", 40, 1040]]);
    });

    it.each([
        ["  PATIL asha", [100]],
        ["मीना", [100]],
        ["asha 100", [100]],
        ["registers", [412.5]],
        ["412", [412.5]],
        ["Rs. ३००", [300]],
        ["₹ 200", [200]],
        ["100", [100, 100]],
        ["asha 300", []],
        [".*", []],
    ])("searching for %j finds %j", (search, amounts) => {
        expect(
            november()
                .shown({ search })
                .map(([, amount]) => amount)
        ).toEqual(amounts);
    });

    it("keeps a sheet one row through a void, and splits off a row corrected to another account", () => {
        const { group, bank, sheet, shown } = november();
        const [first, second] = batchOf(group.books, sheet)!.entries;
        group.void(first.id);
        expect(shown({ type: "contribution" })).toEqual([["in", 100, 1640]]);
        group.run("correctEntry", { reason: "Paid by UPI", bankAccountId: bank }, { id: second.id });
        expect(shown({ type: "contribution" })).toEqual([
            ["in", 100, undefined],
            ["in", 100, 1640],
        ]);
        expect(batchKindOf(group.books, sheet)).toBe("sheet");
    });

    it("lists a saved sheet in the order of the register", () => {
        const group = new TestGroup();
        const ids = ["Sita", "Asha", "Meena"].map((name) => group.addMember({ name }));
        const rows = [...ids].reverse().map((memberId) => ({ memberId, amount: rupees(100) }));
        const sheet = group.run("saveSheet", { date: group.today, mode: "cash", rows }, { month: "2026-11" });
        expect(batchOf(group.books, sheet)!.entries.map(({ memberId }) => memberId)).toEqual(ids);
    });

    it("lists a cash count last in its day, moving no balance", () => {
        const { group, shown } = november();
        group.run("checkBalance", { accountId: "cash", counted: rupees(1000), date: "2026-10-05" });
        expect(shown({ account: "cash", span: parsePeriod("2026-10") })).toEqual([
            ["in", 40, 1040],
            [undefined, 1000, undefined],
        ]);
    });

    it("stops at the day that gives enough rows", () => {
        const { books } = november().group;
        expect(historyOf(books, {}, 1)).toMatchObject({ days: [{ date: "2026-11-10" }], hasMore: true });
        expect(historyOf(books, {}, 4).hasMore).toBe(false);
    });
});

it.each([1, 2, 3, 4, 5, 6])(
    "seed %i: every account's history runs from opening to closing, never below zero",
    (seed) => {
        const { books } = randomBooks(seed, 200);
        for (const account of [undefined, ...accountBalancesOf(books).map(({ id }) => id)]) {
            const { opening, moneyIn, moneyOut, closing } = historyFiguresOf(books, account);
            const rows = cashBookOf(books, account, ALL_TIME).flatMap((day) => day.rows);
            let balance = opening;
            for (const row of rows) {
                balance += netOf(row.entries, account);
                expect(row.balance).toBe(row.flow && row.entries.some(isStanding) ? balance : undefined);
                expect(balance).toBeGreaterThanOrEqual(0);
            }
            expect([balance, opening + moneyIn - moneyOut]).toEqual([closing, closing]);
            const listed = [...books.entries.values()].filter((entry) => isInHistory(entry, account));
            expect(rows.flatMap((row) => row.entries)).toHaveLength(listed.length);
        }
    }
);
