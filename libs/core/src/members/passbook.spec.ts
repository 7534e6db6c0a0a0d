import { limits } from "@shg/types";
import { describe, expect, it } from "vitest";
import { readReply } from "../replies/read-reply";
import { rupees, TestGroup } from "../testing";
import { planLeaving } from "./leaving";
import { passbookOf } from "./passbook";
import { settlementsOf } from "./settlement";

const rowsOf = (group: TestGroup, memberId: string) =>
    passbookOf(group.books, memberId).lines.map(({ entry, savings, loan }) => [entry.kind, savings / 100, loan / 100]);

describe("the passbook", () => {
    it("runs both balances from the opening figures, and a voided entry changes neither", () => {
        const group = new TestGroup({ openingCash: rupees(5000) });
        const her = group.addMember({ openingSavings: rupees(500) });
        const loan = group.lend(her, { startDate: "2026-03-01" });
        group.repay(loan, rupees(412), "2026-04-01");
        group.save(her, rupees(100), "2026-02", "2026-02-10");
        group.void(group.save(her, rupees(100), "2026-05", "2026-05-10"));
        group.run("setOffLoan", { amount: rupees(108), date: "2026-05-01" }, { id: loan });
        group.save(group.addMember(), rupees(100), "2026-05");

        expect(passbookOf(group.books, her).opening).toEqual({ date: "2026-01-01", savings: rupees(500), arrears: 0 });
        expect(rowsOf(group, her)).toEqual([
            ["contribution", 600, 0],
            ["loan", 600, 1200],
            ["repayment", 600, 800],
            ["repayment", 492, 700],
            ["contribution", 492, 700],
        ]);
    });

    it("keeps a corrected loan before its repayments, and gives them to the new borrower", () => {
        const group = new TestGroup({ openingCash: rupees(5000) });
        const [wrong, right] = [group.addMember(), group.addMember()];
        const loan = group.lend(wrong);
        group.repay(loan, rupees(412));
        group.run("correctEntry", { memberId: right, reason: "Wrong name" }, { id: loan });

        expect(rowsOf(group, wrong)).toEqual([["loan", 0, 0]]);
        expect(rowsOf(group, right)).toEqual([
            ["loan", 0, 1200],
            ["repayment", 0, 800],
        ]);
    });

    it.each(["repay", "writeOff"] as const)("shows leaving step by step, down to zero: %s", (rest) => {
        const group = new TestGroup({ openingCash: rupees(20_000) });
        const her = group.addMember({ openingSavings: rupees(8000) });
        group.lend(her, { principal: rupees(10_000), annualRatePct: 24, instalments: 10 });
        const settlements = settlementsOf(planLeaving(group.books, her, group.today), rest);
        group.run(
            "leaveGroup",
            { date: group.today, mode: "cash", settlements, payout: 0, note: "Moved" },
            { id: her }
        );

        expect(rowsOf(group, her)).toEqual([
            ["loan", 8000, 10_000],
            ["repayment", 0, 2200],
            ["repayment", 0, 0],
        ]);
    });

    it("is served in pages whose balances carry on", () => {
        const group = new TestGroup();
        const id = group.addMember();
        const extra = {
            memberId: id,
            type: "extra",
            month: "2026-11",
            amount: 1,
            date: group.today,
            mode: "cash",
        } as const;
        for (let count = 0; count <= limits.pageSize; count++) group.run("addContribution", extra);
        const page = (cursor?: string) =>
            readReply(group.books, "passbook", { id }, { cursor }, { ...group.actor, today: group.today });

        expect(page(page().next!)).toMatchObject({ items: [{ savings: limits.pageSize + 1 }], next: null });
        expect(() => page("nonsense")).toThrow(/cursor/);
    });
});
