import { expect, it } from "vitest";
import { rupees, TestGroup } from "../testing";
import { memberListOf } from "./member-list";

it("puts away those who have left, unless money is still owed either way", () => {
    const group = new TestGroup({ openingCash: rupees(5000) });
    const settled = group.addMember({ name: "Settled" });
    const unpaid = group.addMember({ name: "Not paid out", openingSavings: rupees(300) });
    const debtor = group.addMember({ name: "Debtor" });
    const repayment = group.repay(group.lend(debtor, { annualRatePct: 0 }), rupees(1200));
    for (const id of [settled, unpaid, debtor]) group.run("editMember", { active: false }, { id });
    group.void(repayment);

    expect(memberListOf(group.books)).toMatchObject({
        current: [{ member: { name: "Treasurer" } }],
        unsettled: [
            { member: { name: "Not paid out" }, saved: rupees(300) },
            { member: { name: "Debtor" }, loanOutstanding: rupees(1200) },
        ],
        left: [{ member: { name: "Settled" } }],
    });
});
