import type { Loan } from "@shg/types";
import { describe, expect, it } from "vitest";
import { rupees } from "../testing";
import { loanAlertsOf } from "./alerts";
import { loansToCollect, readCollection } from "./collection";
import { borrowerFiguresOf, lastLoanOf, usualAccountOf } from "./form-defaults";
import { earliestDatesOf, loanHistoryOf } from "./history";
import { debtsReopenedByVoiding, leaverDebtsOf } from "./leavers";
import { loanListOf } from "./list";
import { dueNowOf, mostSetOffOf, previewRepayment } from "./repayment-preview";
import { lendingGroup } from "./testing/lending-group";

/** On 15 March: Sunita is 33 days late, Asha falls due on the 20th, Meena next month, and one loan is repaid. */
function march() {
    const { group, loanId: late, memberId } = lendingGroup({}, "2026-03-15");
    const due = group.lend(group.addMember({ name: "Asha" }), { startDate: "2026-02-20" });
    const fresh = group.lend(group.addMember({ name: "Meena" }), { annualRatePct: 24 });
    const closed = group.lend(memberId, { startDate: "2026-02-01" });
    group.repay(closed, rupees(1224));
    return { group, books: group.books, late, due, fresh, closed };
}

const idsOf = (lines: { loan: { id: string } }[]) => lines.map(({ loan }) => loan.id);

describe("the list of loans", () => {
    it("puts overdue ones first and closed ones apart, with the totals of its direction", () => {
        const { group, books, late, due, fresh, closed } = march();
        const list = loanListOf(books, "issued", group.today);
        expect(idsOf(list.open)).toEqual([late, fresh, due]);
        expect(list).toMatchObject({ ended: [{ id: closed }], outstanding: rupees(3600), overdueAmount: rupees(820) });
        expect(loanListOf(books, "received", group.today)).toMatchObject({ open: [], ended: [], outstanding: 0 });
    });

    it("is searched by name", () => {
        const { group, books, due } = march();
        expect(loanListOf(books, "issued", group.today, " ASH")).toMatchObject({
            open: [{ loan: { id: due } }],
            ended: [],
        });
    });

    it("gives a new loan the terms of the last one that stands", () => {
        const { group, books, due, fresh } = march();
        expect(lastLoanOf(books, "issued")?.id).toBe(fresh);
        group.void(fresh);
        expect(lastLoanOf(books, "issued")?.id).toBe(due);
        expect(lastLoanOf(books, "received")).toBeUndefined();
    });

    it("to collect holds what is due or overdue this month", () => {
        const { group, books, late, due } = march();
        expect(idsOf(loansToCollect(books, group.today))).toEqual([late, due]);
        group.repay(due, rupees(412));
        expect(idsOf(loansToCollect(books, group.today))).toEqual([late]);
    });
});

const duesOn = (books, date) => loansToCollect(books, date).map(({ standing }) => standing.dueThisMonth);

describe.each(["schedule", "balance"] as const)("catching up, with interest on the %s", (interestBasis) => {
    it("asks for what was due by that month's end, and not for a loan given later", () => {
        const { group, memberId } = lendingGroup({ interestBasis }, "2026-12-15");
        group.lend(memberId, { startDate: "2026-06-01" });
        expect(duesOn(group.books, "2026-01-20")).toEqual([]);
        expect(duesOn(group.books, "2026-02-05")).toEqual([rupees(412)]);
        expect(duesOn(group.books, group.today)).toHaveLength(2);
    });

    it("passes over later repayments, and points out one of the same month", () => {
        const { group, payOn } = lendingGroup({ interestBasis }, "2026-12-15");
        const id = payOn("2026-03-10", 412);
        expect(loansToCollect(group.books, "2026-02-10")).toMatchObject([
            { standing: { dueThisMonth: rupees(412), overdueAmount: 0 }, repaidLater: undefined },
        ]);
        expect(loansToCollect(group.books, "2026-03-05")).toMatchObject([{ repaidLater: { id } }]);
    });

    it("asks no more than the later repayments leave room for", () => {
        const { group, loan, loanId, payOn } = lendingGroup({ interestBasis }, "2026-12-15");
        payOn("2026-04-10", 1100);
        const [most] = duesOn(group.books, "2026-02-10");
        expect(most).toBeLessThan(rupees(412));
        expect(dueNowOf(group.books, loan(), "2026-02-10")).toBe(most);
        expect(() => group.repay(loanId, most + 1, "2026-02-10")).toThrow("overpayment");
        group.repay(loanId, most, "2026-02-10");
        expect(duesOn(group.books, "2026-02-10")).toEqual([]);
    });
});

describe("a collection as typed", () => {
    it("pays for a tick what is due on its date, and keeps a typed amount", () => {
        const { books, late } = march();
        const totalOn = (date, mark) => readCollection(loansToCollect(books, date), { [late]: mark }).total;
        expect([totalOn("2026-03-15", true), totalOn("2026-02-10", true)]).toEqual([rupees(820), rupees(412)]);
        expect(totalOn("2026-02-10", "820")).toBe(rupees(820));
    });

    it("totals what can be read, names what cannot, and passes over a loan that is not due", () => {
        const { group, books, late, due, fresh } = march();
        const typed = { [late]: "₹ ८२०", [due]: "12,50", [fresh]: "100" };
        expect(readCollection(loansToCollect(books, group.today), typed)).toEqual({
            rows: [{ loanId: late, amount: rupees(820) }],
            total: rupees(820),
            problems: new Map([[due, "misplaced_comma"]]),
        });
    });
});

describe("alerts", () => {
    it("count members' overdue loans", () => {
        const { group, books } = march();
        expect(loanAlertsOf(books, group.today)).toEqual({ overdue: { count: 1, amount: rupees(820) }, toPay: [] });
    });

    it.each([
        ["2026-02-02", []],
        ["2026-02-03", [{ dueDate: "2026-02-10", amount: rupees(412), isOverdue: false }]],
        ["2026-03-03", [{ dueDate: "2026-02-10", amount: rupees(820), isOverdue: true }]],
    ])("on %s warn of the lender's instalment of 10 February, or not", (today, toPay) => {
        const { group } = lendingGroup({ direction: "received" });
        expect(loanAlertsOf(group.books, today)).toMatchObject({ overdue: { count: 0 }, toPay });
    });
});

describe("a loan's form", () => {
    it("shows the borrower's savings and her other loans", () => {
        const { group, memberId, loan } = lendingGroup({}, "2026-02-11");
        const figuresOf = (except?: Loan) => borrowerFiguresOf(group.books, memberId, group.today, except);
        expect(figuresOf()).toEqual({ savings: rupees(8000), outstanding: rupees(1200), overdueAmount: rupees(412) });
        expect(figuresOf(loan())).toMatchObject({ outstanding: 0, overdueAmount: 0 });
    });

    it("offers cash for a member, and for a lender the account last used, or else the bank", () => {
        const { group, loan } = lendingGroup({ direction: "received" });
        const bank = group.run("addBankAccount", { bankName: "Gramin Bank", accountLast4: "1234" });
        expect(usualAccountOf(group.books, "issued")).toBe("cash");
        expect(usualAccountOf(group.books, "received")).toBe(bank);
        expect(usualAccountOf(group.books, "received", loan())).toBe("cash");
    });
});

describe("a repayment's form", () => {
    it.each([
        ["schedule", "2026-01-10", 412],
        ["schedule", "2026-02-01", 412],
        ["schedule", "2026-03-01", 820],
        ["balance", "2026-01-10", 400],
        ["balance", "2026-03-01", 824],
    ] as const)("with interest on the %s, on %s offers ₹%d", (interestBasis, today, amount) => {
        const { group, loan } = lendingGroup({ interestBasis });
        expect(dueNowOf(group.books, loan(), today)).toBe(rupees(amount));
    });

    it.each([
        [412, false, { fits: true, interest: 1200, principal: 40_000, outstandingAfter: 80_000, droppedInterest: 0 }],
        [1212, true, { fits: true, interest: 1200, principal: 120_000, outstandingAfter: 0, droppedInterest: 1200 }],
        [1300, false, { fits: false, max: rupees(1224) }],
    ])("shows what ₹%d would do (closing early: %s)", (amount, closeEarly, preview) => {
        const { group, loan } = lendingGroup();
        const payment = { amount: rupees(amount), date: group.today, method: "payment", closeEarly } as const;
        expect(previewRepayment(group.books, loan(), payment)).toEqual(preview);
    });

    it.each([
        [1200, 1212],
        [10_000, 8000],
    ])("offers to set against ₹%d at most ₹%d of savings", (principal, most) => {
        const { group, loan } = lendingGroup({ principal: rupees(principal) });
        expect(mostSetOffOf(group.books, loan(), group.today)).toBe(rupees(most));
    });
});

describe("a loan's history", () => {
    it("holds every version and repayment, and ending it must come after them", () => {
        const { group, loan, loanId, payOn, onLoan } = lendingGroup();
        const repayment = payOn("2026-02-10", 412);
        const corrected = group.run("correctLoan", { reason: "Typo", instalments: 4 }, onLoan);
        expect(loanHistoryOf(group.books, loan()).map(({ id }) => id)).toEqual([repayment, corrected, loanId]);
        expect(earliestDatesOf(group.books, loan())).toEqual({ repay: "2026-01-10", end: "2026-02-10" });
    });
});

describe("the loan of a member who has left", () => {
    it("is named before a void reopens it, and stays in the list and the totals afterwards", () => {
        const { group, memberId, loanId, payOn } = lendingGroup();
        payOn("2026-02-10", 412);
        const last = group.books.entries.get(payOn("2026-02-10", 812))!;
        expect(debtsReopenedByVoiding(group.books, [last])).toEqual([]);
        group.run("editMember", { active: false }, { id: memberId });
        const debts = [{ borrower: { name: "Sunita" }, outstanding: rupees(800) }];
        expect(debtsReopenedByVoiding(group.books, [last])).toMatchObject(debts);
        expect(leaverDebtsOf(group.books, [last])).toEqual([]);

        group.void(last.id);
        expect(leaverDebtsOf(group.books, [last])).toMatchObject(debts);
        expect(idsOf(loanListOf(group.books, "issued", group.today).open)).toEqual([loanId]);
        expect(group.summary.loansIssuedOutstanding).toBe(rupees(800));
        payOn("2026-02-10", 812);
        expect(leaverDebtsOf(group.books, [last])).toEqual([]);
    });
});
