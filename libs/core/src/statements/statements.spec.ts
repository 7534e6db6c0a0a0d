import { readRoutes, type StatementSection } from "@shg/types";
import { describe, expect, it } from "vitest";
import { monthsFromTo } from "../dates/months";
import { parsePeriod, shiftPeriod } from "../dates/period";
import { ALL_TIME, historyFiguresOf } from "../history/figures";
import { sumOf } from "../money/sum";
import { readReply } from "../replies/read-reply";
import { randomBooks, rupees, TestGroup } from "../testing";
import { entriesBehind } from "./entries-behind";
import { balanceSheetOf, incomeAndExpensesOf, receiptsAndPaymentsOf, sectionsOf, statementKinds } from "./statements";

const inRupees = ({ lines }: StatementSection) =>
    Object.fromEntries(lines.map(({ head, amount }) => [head, amount / 100]));

describe("a month with a saving, a grant, a loan, a repayment, a set-off, a transfer and a void", () => {
    const group = new TestGroup();
    const asha = group.addMember();
    const bank = group.run("addBankAccount", { bankName: "Gramin Bank" });
    const date = group.today;
    group.save(asha, rupees(100), "2026-11");
    group.run("addTransaction", {
        kind: "deposit",
        category: "grant",
        from: "external",
        to: "cash",
        amount: rupees(1500),
        date,
    });
    const loan = group.lend(asha);
    const repayment = group.repay(loan, rupees(412));
    group.run("setOffLoan", { amount: rupees(58), date }, { id: loan });
    group.run("addTransaction", { kind: "transfer", from: "cash", to: bank, amount: rupees(500), date });
    group.run("addTransaction", {
        kind: "withdrawal",
        category: "travel",
        from: "cash",
        to: "external",
        amount: rupees(30),
        date,
    });
    group.void(group.deposit(rupees(77)));
    const read = (period: string) =>
        readReply(group.books, "statements", {}, { period }, { ...group.actor, today: date });
    const { receiptsAndPayments, incomeAndExpenses, balanceSheet } = readRoutes.statements.reply.parse(read("2026-11"));

    it("receives and pays only what entered and left the group", () => {
        expect(Object.values(receiptsAndPayments).map(inRupees)).toEqual([
            { cash: 1000 },
            { savings: 100, loansIssued: 400, grants: 1500, interestReceived: 12 },
            { loansIssued: 1200, travel: 30 },
            { cash: 1282, [bank]: 500 },
        ]);
    });

    it("counts interest as income, and neither the grant nor principal", () => {
        const { income, expenses, surplus } = incomeAndExpenses;
        expect([income, expenses, surplus].map(inRupees)).toEqual([
            { interestReceived: 12 },
            { travel: 30 },
            { earlierSurplus: 1000, profit: -18 },
        ]);
    });

    it("balances", () => {
        expect(Object.values(balanceSheet).map(inRupees)).toEqual([
            { cash: 1282, [bank]: 500, loansIssued: 742 },
            { savings: 42, grants: 1500, surplus: 982 },
        ]);
    });

    it("shows only a repayment's interest behind the interest received", () => {
        const behind = entriesBehind(
            group.books,
            { section: "receipts", head: "interestReceived" },
            parsePeriod("2026-11")
        );
        expect(behind.parts).toMatchObject([{ entry: { id: repayment }, amount: rupees(12) }]);
    });

    it("refuses a period that is none", () => {
        expect(() => read("2026-13")).toThrow("period");
    });
});

describe.each([1, 2, 3, 4, 5, 6, 7, 8])("random books of seed %i", (seed) => {
    const group = randomBooks(seed, 200);
    const { books } = group;
    const months = monthsFromTo(books.group.booksStartDate, group.today).map(parsePeriod);
    const years = ["FY2025-26", "FY2026-27", "2026"].map(parsePeriod);

    it("open each month as the month before closed", () => {
        for (const month of months) {
            const next = shiftPeriod(month, 1);
            expect(receiptsAndPaymentsOf(books, next).opening).toEqual(receiptsAndPaymentsOf(books, month).closing);
            expect(
                incomeAndExpensesOf(books, next).surplus.lines.find(({ head }) => head === "earlierSurplus")?.amount ??
                    0
            ).toBe(incomeAndExpensesOf(books, month).surplus.total);
        }
    });

    it("have opening plus receipts equal to payments plus closing, as history has", () => {
        for (const period of [...months, ...years]) {
            const { opening, receipts, payments, closing } = receiptsAndPaymentsOf(books, period);
            expect(opening.total + receipts.total).toBe(payments.total + closing.total);
            expect([opening, receipts, payments, closing].map(({ total }) => total)).toEqual(
                Object.values(historyFiguresOf(books, undefined, period))
            );
        }
    });

    it("balance on every date", () => {
        for (const to of books.daysWithEntries(ALL_TIME.from, ALL_TIME.to)) {
            const { assets, funds } = balanceSheetOf(books, { from: to, to });
            expect({ to, total: assets.total }).toEqual({ to, total: funds.total });
        }
    });

    it("equal Group home", () => {
        const month = months.at(-1)!;
        const { assets, funds } = balanceSheetOf(books, month);
        const amountOf = (isHead: (head: string) => boolean) =>
            sumOf([...assets.lines, ...funds.lines], ({ head, amount }) => (isHead(head) ? amount : 0));
        const line = (name: string) => amountOf((head) => head === name);
        expect(group.summary).toMatchObject({
            cashInHand: line("cash"),
            bankBalance: amountOf((head) => books.bankAccounts.has(head)),
            loansIssuedOutstanding: line("loansIssued"),
            totalSavings: line("savings"),
            loansReceivedOutstanding: line("loansReceived"),
            grants: line("grants"),
            surplus: line("surplus"),
        });
        expect(incomeAndExpensesOf(books, month).surplus.total).toBe(group.summary.surplus);
    });

    it("have entries behind each figure that add up to it", () => {
        for (const period of [months[3], ...years]) {
            for (const [section, { lines, total }] of statementKinds.flatMap((kind) =>
                sectionsOf(books, kind, period)
            )) {
                for (const { head, amount } of [...lines, { head: undefined, amount: total }]) {
                    const behind = entriesBehind(books, { section, head }, period);
                    const sum = behind.atStart + sumOf(behind.parts, (part) => part.amount);
                    expect([sum, behind.total], `${period.key} ${section} ${head}`).toEqual([amount, amount]);
                }
            }
        }
    });
});
