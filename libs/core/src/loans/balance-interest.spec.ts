import { describe, expect, it } from "vitest";
import { rupees } from "../testing";
import { cashPayment, lendingGroup } from "./testing/lending-group";

const handbookLoan = () =>
    lendingGroup({
        principal: rupees(500),
        annualRatePct: 24,
        instalments: 5,
        startDate: "2026-08-20",
        interestBasis: "balance",
    });

describe("interest on the actual balance: ₹500 lent in August at 2% a month over 5", () => {
    it("comes to ₹34 in the handbook's passbook, and the loan closes", () => {
        const { group, standing, payOn, split } = handbookLoan();
        const passbook = [
            ["2026-09-05", 110, 10, 400],
            ["2026-10-28", 108, 8, 300],
            ["2026-11-20", 6, 6, 300],
            ["2026-12-20", 206, 6, 100],
            ["2027-02-01", 104, 4, 0],
        ] as const;
        for (const [date, amount, interest, outstanding] of passbook) {
            expect(split(payOn(date, amount)).interest).toBe(rupees(interest));
            expect(standing().outstanding).toBe(rupees(outstanding));
        }
        expect(group.books.balance("interestReceived")).toBe(rupees(34));
        group.today = "2028-01-01";
        expect(standing()).toMatchObject({ status: "closed", stillPayable: 0 });
        expect(standing().schedule.map((row) => row.interestDue)).toEqual([10, 8, 6, 6, 2, 2].map(rupees));
    });

    it.each([
        ["2026-08-31", 500],
        ["2026-09-01", 510],
        ["2026-10-31", 520],
        ["2027-08-20", 620],
    ])("left unpaid until %s takes at most ₹%d", (date, max) => {
        const { group, standing, onLoan } = handbookLoan();
        group.today = date;
        expect(standing().stillPayable).toBe(rupees(max));
        const refusal = group.refusal("addRepayment", cashPayment(max + 0.01, date), onLoan);
        expect(refusal).toMatchObject({ code: "overpayment", max: rupees(max) });
    });

    it("charges less after she pays ahead, and is behind only by what has fallen due", () => {
        const { group, standing, payOn } = handbookLoan();
        payOn("2026-09-20", 310);
        group.today = "2026-10-21";
        expect(standing()).toMatchObject({ status: "overdue", overdueAmount: rupees(4), outstanding: rupees(200) });
    });

    it("lets a month's interest be waived, before or after the month has come", () => {
        const { group, standing, onLoan } = handbookLoan();
        group.today = "2026-09-25";
        for (const index of [1, 2]) group.run("adjustInterest", { index, interest: 0, reason: "Flood" }, onLoan);
        group.today = "2026-11-01";
        expect(standing().stillPayable).toBe(rupees(510));
    });

    it("stops when the loan is written off", () => {
        const { group, standing, onLoan } = handbookLoan();
        group.today = "2026-10-25";
        group.run("writeOffLoan", { date: group.today, reason: "Untraceable" }, onLoan);
        group.today = "2027-10-25";
        expect(standing()).toMatchObject({ status: "closed", stillPayable: 0, overdueAmount: 0 });
        expect(group.books.balance("writtenOff")).toBe(rupees(500));
    });
});
