import { reportTypes } from "@shg/types";
import { describe, expect, it } from "vitest";
import { positionOf, surplusOf } from "../books/position";
import { addDays } from "../dates/days";
import { parsePeriod } from "../dates/period";
import { randomBooks, rupees, TestGroup } from "../testing";
import { incomeReportOf } from "./income-report";
import { loansReportOf } from "./loans-report";
import { reportOf } from "./report";
import { savingsReportOf } from "./savings-report";

const october = parsePeriod("2026-10");

describe("reports", () => {
    it("counts savings by the day the money moved, and never a voided one", () => {
        const group = new TestGroup();
        const sita = group.addMember({ name: "Sita", openingSavings: rupees(500) });
        group.save(sita, rupees(100), "2026-09", "2026-10-01");
        group.save(sita, rupees(100), "2026-10", "2026-11-01");
        group.void(group.save(sita, rupees(100), "2026-08", "2026-10-05"));
        group.run("payOutSavings", { memberId: sita, amount: rupees(30), date: "2026-10-31", mode: "cash" });
        expect(savingsReportOf(group.books, october).rows).toMatchObject([
            { name: "Sita", opening: rupees(500), monthly: rupees(100), paidOut: rupees(30), closing: rupees(570) },
        ]);
    });

    it("splits a repayment into principal and interest, and counts only the interest as income", () => {
        const group = new TestGroup({ openingCash: rupees(2000) });
        group.repay(group.lend(group.addMember(), { startDate: "2026-09-10" }), rupees(412), "2026-10-10");
        expect(loansReportOf(group.books, october).issued.totals).toEqual({
            opening: rupees(1200),
            lent: 0,
            principalRepaid: rupees(400),
            writtenOff: 0,
            closing: rupees(800),
            interest: rupees(12),
        });
        expect(incomeReportOf(group.books, october).income).toEqual([{ head: "interestReceived", amount: rupees(12) }]);
    });

    it.each(reportTypes)("says that the %s report of a quiet month is empty", (type) => {
        const group = new TestGroup();
        group.addMember({ openingSavings: rupees(500) });
        group.void(group.deposit(rupees(50), "2026-10-05"));
        expect(reportOf(group.books, type, october).isEmpty).toBe(true);
    });

    it("shows no opening figures for a period before the books started", () => {
        const group = new TestGroup();
        group.addMember({ openingSavings: rupees(500) });
        expect(savingsReportOf(group.books, parsePeriod("2025")).totals.closing).toBe(0);
    });

    it.each([1, 2, 3, 4, 5, 6])("agrees with the balance sheet at both ends of every period (seed %i)", (seed) => {
        const { books } = randomBooks(seed);
        for (const period of ["2025-12", "2026-03", "2026-07", "2026", "FY2025-26", "FY2026-27"].map(parsePeriod)) {
            const eve = addDays(period.from, -1);
            const [before, after] = [positionOf(books, eve), positionOf(books, period.to)];
            const savings = savingsReportOf(books, period).totals;
            const { issued, received } = loansReportOf(books, period);
            const flows = savings.monthly + savings.extra + savings.profitCredited - savings.paidOut;
            const shared = books.timeline("profitShared").changeBetween(eve, period.to);
            expect([savings.opening, savings.closing, savings.opening + flows]).toEqual([
                before.totalSavings,
                after.totalSavings,
                after.totalSavings,
            ]);
            expect([issued.totals.opening, issued.totals.closing]).toEqual([
                before.loansIssuedOutstanding,
                after.loansIssuedOutstanding,
            ]);
            expect([received.totals.opening, received.totals.closing]).toEqual([
                before.loansReceivedOutstanding,
                after.loansReceivedOutstanding,
            ]);
            expect(incomeReportOf(books, period).totals.net).toBe(
                surplusOf(books, period.to) - surplusOf(books, eve) + shared
            );
        }
    });
});
