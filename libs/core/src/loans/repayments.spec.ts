import { describe, expect, it } from "vitest";
import { memberSummaryOf } from "../members/member-summary";
import { rupees } from "../testing";
import { cashPayment, lendingGroup } from "./testing/lending-group";

describe("repaying ₹1,200 at 12% over 3 months", () => {
    it.each([
        [5, 5, 1200, 1219, ["partial", "due", "due"]],
        [412, 12, 800, 812, ["paid", "due", "due"]],
        [415, 15, 800, 809, ["paid", "partial", "due"]],
        [1224, 24, 0, 0, ["paid", "paid", "paid"]],
    ])("with ₹%d pays ₹%d of interest and leaves ₹%d", (amount, interest, outstanding, stillPayable, statuses) => {
        const { standing, payOn, split } = lendingGroup();
        const id = payOn("2026-01-10", amount);
        expect(split(id)).toEqual({ interest: rupees(interest), principal: rupees(amount - interest) });
        expect(standing()).toMatchObject({ outstanding: rupees(outstanding), stillPayable: rupees(stillPayable) });
        expect(standing().status).toBe(outstanding === 0 ? "closed" : "active");
        expect(standing().schedule.map((row) => row.status)).toEqual(statuses);
    });

    it.each([
        [[], 1224.01, 1224],
        [[412], 812.01, 812],
        [[1224], 0.01, 0],
    ])("after %j, ₹%d is refused with the most payable", (earlier, amount, max) => {
        const { group, payOn, onLoan } = lendingGroup();
        for (const paid of earlier) payOn("2026-01-10", paid);
        const refusal = group.refusal("addRepayment", cashPayment(amount, group.today), onLoan);
        expect(refusal).toMatchObject({ code: "overpayment", max: rupees(max) });
    });

    it("is overdue from the day after the due date until she catches up", () => {
        const { group, standing, payOn } = lendingGroup();
        group.today = "2026-02-10";
        expect(standing()).toMatchObject({ status: "active", overdueAmount: 0, daysLate: 0 });
        group.today = "2026-02-11";
        expect(standing()).toMatchObject({ status: "overdue", overdueAmount: rupees(412), daysLate: 1 });
        payOn("2026-02-12", 411.99);
        expect(standing()).toMatchObject({ status: "overdue", overdueAmount: 1, daysLate: 2 });
        payOn("2026-02-12", 0.01);
        expect(standing()).toMatchObject({ status: "active", nextDue: { date: "2026-03-10", amount: rupees(408) } });
    });

    it("cannot be dated before the loan", () => {
        const { group, onLoan } = lendingGroup();
        expect(group.refusal("addRepayment", cashPayment(1, "2026-01-09"), onLoan).code).toBe("before_start");
    });

    it("gives a back-dated repayment its place, if it leaves room for the later ones", () => {
        const { group, payOn, split, onLoan } = lendingGroup();
        const later = payOn("2026-03-10", 800);
        const refusal = group.refusal("addRepayment", cashPayment(425, "2026-02-10"), onLoan);
        expect(refusal).toMatchObject({ code: "overpayment", max: rupees(424) });
        expect(split(payOn("2026-02-10", 412)).interest).toBe(rupees(12));
        expect(split(later)).toEqual({ interest: rupees(12), principal: rupees(788) });
    });
});

describe("mistakes on a loan", () => {
    it("voiding the last repayment reopens it, and cash and her summary follow", () => {
        const { group, memberId, standing, payOn } = lendingGroup();
        payOn("2026-02-10", 412);
        group.void(payOn("2026-02-10", 812));
        expect(standing()).toMatchObject({ status: "active", outstanding: rupees(800) });
        expect(group.summary.cashInHand).toBe(rupees(99_212));
        const member = group.books.members.get(memberId)!;
        expect(memberSummaryOf(group.books, member, group.today).loanOutstanding).toBe(rupees(800));
    });

    it("a corrected repayment is checked without the one it replaces", () => {
        const { group, standing, payOn } = lendingGroup();
        const id = payOn("2026-02-10", 1000);
        const refusal = group.refusal("correctEntry", { reason: "Typo", amount: rupees(1300) }, { id });
        expect(refusal).toMatchObject({ code: "overpayment", max: rupees(1224) });
        group.run("correctEntry", { reason: "Typo", amount: rupees(1224) }, { id });
        expect(standing().status).toBe("closed");
    });

    it("the loan can be voided only once its repayments are", () => {
        const { group, loanId, payOn, onLoan } = lendingGroup();
        const repayment = payOn("2026-02-10", 412);
        expect(group.refusal("voidLoan", { reason: "Twice" }, onLoan).code).toBe("has_repayments");
        group.void(repayment);
        group.void(loanId);
        expect(group.summary).toMatchObject({ cashInHand: rupees(100_000), loansIssuedOutstanding: 0 });
        expect(group.refusal("addRepayment", cashPayment(1, group.today), onLoan).code).toBe("already_voided");
    });

    it("corrected, it keeps its repayments, unless they would overpay or come before it", () => {
        const { group, standing, payOn, onLoan } = lendingGroup();
        payOn("2026-02-10", 412);
        group.today = "2026-02-20";
        const refusalOf = (change: object) => group.refusal("correctLoan", { reason: "Typo", ...change }, onLoan).code;
        expect(refusalOf({ principal: rupees(120) })).toBe("overpayment");
        expect(refusalOf({ startDate: "2026-02-11" })).toBe("before_start");
        group.run("correctLoan", { reason: "Typo", annualRatePct: 24 }, onLoan);
        expect(standing().outstanding).toBe(rupees(812));
        expect(group.summary.cashInHand).toBe(rupees(99_212));
    });
});

describe("a received loan", () => {
    it("is a debt of its own, and its interest an expense", () => {
        const { group, memberId, payOn } = lendingGroup({ direction: "received" });
        group.lend(memberId, { principal: rupees(500) });
        payOn("2026-02-10", 412);
        expect(group.summary).toMatchObject({
            loansIssuedOutstanding: rupees(500),
            loansReceivedOutstanding: rupees(800),
            cashInHand: rupees(100_288),
            surplus: rupees(91_988),
        });
    });

    it("is repaid only from money that the account holds", () => {
        const { group, onLoan } = lendingGroup({ direction: "received" });
        const account = { bankName: "Gramin Bank", accountLast4: "1234", openingBalance: rupees(400) };
        const bankAccountId = group.run("addBankAccount", account);
        const payment = { ...cashPayment(412, group.today), mode: "bank", bankAccountId } as const;
        expect(group.refusal("addRepayment", payment, onLoan)).toMatchObject({
            code: "insufficient_balance",
            available: rupees(400),
        });
    });

    it("has no savings to set against it", () => {
        const { group, onLoan } = lendingGroup({ direction: "received" });
        expect(group.refusal("setOffLoan", { amount: 100, date: group.today }, onLoan).code).toBe("invalid_request");
    });
});

describe("collecting at a meeting", () => {
    it("saves every row or none", () => {
        const { group, loanId } = lendingGroup();
        const other = group.lend(group.addMember());
        const collection = (amount: number) => ({
            date: group.today,
            mode: "cash" as const,
            rows: [
                { loanId, amount: rupees(412) },
                { loanId: other, amount: rupees(amount) },
            ],
        });
        const refusal = group.refusal("collectRepayments", collection(1225));
        expect(refusal).toMatchObject({ code: "overpayment", loanId: other, max: rupees(1224) });
        expect(group.summary.loansIssuedOutstanding).toBe(rupees(2400));
        group.run("collectRepayments", collection(112));
        expect(group.summary.loansIssuedOutstanding).toBe(rupees(1900));
    });
});
