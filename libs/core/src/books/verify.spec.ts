import { expect, it } from "vitest";
import { rupees, TestGroup } from "../testing";
import { verifyBooks } from "./verify";

it.each([
    ["an inflated saving", "saving", { amount: rupees(101) }, "has overpaid 2026-11"],
    ["an inflated loan", "loan", { amount: rupees(9000) }, "The balance of cash ends 2026-11-20"],
    ["an inflated repayment", "repayment", { amount: rupees(2000) }, "is overpaid"],
    ["money that went nowhere", "saving", { to: "external" }, "differ by -₹100"],
    ["a missing member", "saving", { memberId: "gone" }, "names gone, which is missing"],
])("finds %s", (_, target, damage, finding) => {
    const group = new TestGroup({ openingCash: rupees(2000) });
    const member = group.addMember();
    const loan = group.lend(member);
    const ids = { loan, saving: group.save(member, rupees(100), "2026-11"), repayment: group.repay(loan, rupees(412)) };
    expect(verifyBooks(group.books.records())).toEqual([]);
    const damaged = [...group.books.records()].map((record) =>
        record.id === ids[target] ? { ...record, ...damage } : record
    );
    expect(verifyBooks(damaged).join("\n")).toContain(finding);
});
