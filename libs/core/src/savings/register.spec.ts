import { describe, expect, it } from "vitest";
import { parsePeriod } from "../dates/period";
import { rupees, TestGroup } from "../testing";
import { duesListOf } from "./dues-list";
import { registerOf } from "./register";

function groupWithPayments() {
    const group = new TestGroup({ openingCash: rupees(5000) });
    const sita = group.addMember({ name: "Sita", joinDate: "2026-08-01" });
    group.save(sita, rupees(100), "2026-08", "2026-08-10");
    group.save(sita, rupees(40), "2026-09", "2026-09-10");
    group.void(group.save(sita, rupees(100), "2026-10"));
    group.save(sita, rupees(100), "2026-12");
    return { group, sita };
}

describe("the year's register", () => {
    it("marks each month paid, part, unpaid or not due", () => {
        const { group } = groupWithPayments();
        const { rows, paid } = registerOf(group.books, parsePeriod("FY2026-27"), group.today);
        expect(rows.map(({ name }) => name)).toEqual(["Sita"]);
        expect(rows[0]?.cells.map(({ status }) => status).join(" ")).toBe(
            "notDue notDue notDue notDue paid part unpaid unpaid paid notDue notDue notDue"
        );
        expect(paid).toBe(rupees(240));
    });

    it("has no row for a year before she joined", () => {
        const { group } = groupWithPayments();
        expect(registerOf(group.books, parsePeriod("FY2025-26"), group.today).rows).toEqual([]);
    });
});

describe("who owes what", () => {
    it("adds arrears, this month and instalments, keeps penalties apart, and omits who has paid", () => {
        const { group, sita } = groupWithPayments();
        group.lend(sita, { startDate: "2026-10-15" });
        group.save(group.addMember({ joinDate: "2026-11-01" }), rupees(100), "2026-11");
        const owed = {
            arrears: rupees(160),
            thisMonth: rupees(100),
            instalments: rupees(412),
            total: rupees(672),
            penaltiesSuggested: rupees(30),
        };
        expect(duesListOf(group.books, group.today)).toMatchObject({ rows: [{ name: "Sita", ...owed }], totals: owed });
    });
});
