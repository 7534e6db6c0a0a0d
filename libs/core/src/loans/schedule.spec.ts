import { describe, expect, it } from "vitest";
import { rupees } from "../testing";
import type { LoanTerms } from "./schedule";
import { previewLoan } from "./standing";
import { lendingGroup } from "./testing/lending-group";

function scheduleOf(principal: number, annualRatePct: number, instalments: number, more: Partial<LoanTerms> = {}) {
    const terms = { amount: rupees(principal), annualRatePct, instalments, date: "2026-01-10" };
    return previewLoan({ interestBasis: "schedule", ...terms, ...more }, "2026-01-10").schedule;
}

describe("the schedule", () => {
    it.each([
        [1200, 12, 3, [400, 400, 400], [12, 8, 4]],
        [1000, 0, 3, [333.33, 333.33, 333.34], [0, 0, 0]],
        [1000, 12, 6, [166.66, 166.66, 166.66, 166.66, 166.66, 166.7], [10, 8.33, 6.67, 5, 3.33, 1.67]],
        [110, 10.2, 1, [110], [0.94]],
        [100_000_000, 120, 1, [100_000_000], [10_000_000]],
        [0.02, 24, 3, [0, 0, 0.02], [0, 0, 0]],
    ])("of ₹%d at %d per cent over %d months", (principal, rate, months, principals, interests) => {
        const schedule = scheduleOf(principal, rate, months);
        expect(schedule.map((row) => row.principalDue)).toEqual(principals.map(rupees));
        expect(schedule.map((row) => row.interestDue)).toEqual(interests.map(rupees));
    });

    it.each([
        ["2026-01-10", ["2026-02-10", "2026-03-10", "2026-04-10"]],
        ["2026-01-31", ["2026-02-28", "2026-03-31", "2026-04-30"]],
        ["2027-11-30", ["2027-12-30", "2028-01-30", "2028-02-29"]],
    ])("from %s falls due month by month", (date, dueDates) => {
        expect(scheduleOf(1200, 12, 3, { date }).map((row) => row.dueDate)).toEqual(dueDates);
    });

    it("on the actual balance is foreseen as if she pays on time", () => {
        const schedule = scheduleOf(1200, 12, 3, { interestBasis: "balance" });
        expect(schedule.map((row) => [row.interestDue, row.projected])).toEqual([
            [1200, true],
            [800, true],
            [400, true],
        ]);
    });
});

describe("a new loan", () => {
    it.each([
        [{ instalments: 0 }, "invalid_request", "instalments"],
        [{ instalments: 61 }, "invalid_request", "instalments"],
        [{ annualRatePct: -1 }, "invalid_request", "annualRatePct"],
        [{ annualRatePct: 120.01 }, "invalid_request", "annualRatePct"],
        [{ annualRatePct: 12.345 }, "invalid_request", "annualRatePct"],
        [{ principal: 0 }, "invalid_request", "principal"],
        [{ startDate: "2026-01-11" }, "future_date", "startDate"],
        [{ startDate: "2025-12-31" }, "before_start", "startDate"],
        [{ memberId: null }, "invalid_request", "memberId"],
        [{ direction: "received" as const }, "invalid_request", "lenderName"],
        [{ principal: rupees(98_800.01) }, "insufficient_balance", undefined],
    ])("with %o is refused", (change, code, field) => {
        const { group, memberId } = lendingGroup();
        const terms = { memberId, principal: 100, annualRatePct: 12, instalments: 3, startDate: group.today };
        const refusal = group.refusal("addLoan", { direction: "issued", mode: "cash", ...terms, ...change });
        expect([refusal.code, refusal.field]).toEqual([code, field]);
        expect(group.books.loans.size).toBe(1);
    });

    it("is not given to a member who has left", () => {
        const { group } = lendingGroup();
        const id = group.addMember();
        group.run("editMember", { active: false }, { id });
        expect(() => group.lend(id)).toThrow("member_inactive");
    });
});

describe("a loan that was running when the books started", () => {
    const terms = { principal: rupees(6000), annualRatePct: 24, instalments: 6, startDate: "2026-01-01" };
    const opening = { nextDueDate: "2026-01-15", unpaidInterest: rupees(50) };

    it.each(["schedule", "balance"] as const)(
        "moves no cash, and owes its old interest first (%s)",
        (interestBasis) => {
            const { group, standing, payOn, split } = lendingGroup({ ...terms, opening, interestBasis });
            expect(group.summary).toMatchObject({
                cashInHand: rupees(100_000),
                loansIssuedOutstanding: rupees(6000),
                surplus: rupees(98_000),
            });
            expect(standing().nextDue).toEqual({ date: "2026-01-15", amount: rupees(1170) });
            expect(split(payOn("2026-01-15", 1170))).toEqual({ interest: rupees(170), principal: rupees(1000) });
            expect(standing().nextDue).toEqual({ date: "2026-02-15", amount: rupees(1100) });
        }
    );

    it("may be overdue from before the books, but is repaid only within them", () => {
        const late = { startDate: "2025-11-15", opening: { nextDueDate: "2025-11-15", unpaidInterest: 0 } };
        const { group, standing, payOn } = lendingGroup({ ...terms, ...late }, "2026-01-01");
        expect(standing()).toMatchObject({ status: "overdue", overdueAmount: rupees(2220), daysLate: 47 });
        expect(() => payOn("2025-12-31", 100)).toThrow("before_start");
        expect(group.summary.cashInHand).toBe(rupees(100_000));
    });

    it("cannot have started after them", () => {
        expect(() => lendingGroup({ ...terms, opening, startDate: "2026-01-02" })).toThrow("not_opening");
    });
});
