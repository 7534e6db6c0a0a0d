import { describe, expect, it } from "vitest";
import { judge } from "../commands/judge";
import { rupees, TestGroup } from "../testing";
import { withoutCollisions } from "./collisions";

const reason = "Typing mistake";

describe("void", () => {
    it("keeps the record with who, when and why, and changes nothing the second time", () => {
        const group = new TestGroup();
        const id = group.save(group.addMember(), rupees(100), "2026-11");
        expect(group.refusal("voidEntry", { reason: " " }, { id }).field).toBe("reason");
        group.run("voidEntry", { reason }, { id });
        const voided = group.books.record(id);
        expect(voided).toMatchObject({
            amount: rupees(100),
            void: { reason, by: "treasurer", at: expect.any(String) },
        });
        expect(group.summary).toMatchObject({ totalSavings: 0, cashInHand: rupees(1000) });
        group.run("voidEntry", { reason: "Again" }, { id });
        expect(group.books.record(id)).toBe(voided);
    });

    it("is refused for a loan with standing repayments", () => {
        const group = new TestGroup({ openingCash: rupees(2000) });
        const id = group.lend(group.addMember());
        const repayment = group.repay(id, rupees(412));
        expect(group.refusal("voidLoan", { reason }, { id }).code).toBe("has_repayments");
        group.void(repayment);
        group.void(id);
        expect(group.summary).toMatchObject({ cashInHand: rupees(2000), loansIssuedOutstanding: 0 });
    });

    it("never leaves a member's savings below zero", () => {
        const group = new TestGroup();
        const memberId = group.addMember();
        const id = group.save(memberId, rupees(100), "2026-11");
        group.run("payOutSavings", { memberId, amount: rupees(60), date: group.today, mode: "cash" });
        expect(group.refusal("voidEntry", { reason }, { id }).code).toBe("exceeds_savings");
        expect(group.refusal("correctEntry", { reason, amount: rupees(59) }, { id }).code).toBe("exceeds_savings");
        expect(group.refusal("correctEntry", { reason, memberId: group.addMember() }, { id }).code).toBe(
            "exceeds_savings"
        );
    });
});

describe("correct", () => {
    it("is checked on the net result", () => {
        const group = new TestGroup({ openingCash: 0 });
        const id = group.deposit(rupees(1000), "2026-06-01");
        group.run("addTransaction", {
            kind: "withdrawal",
            from: "cash",
            to: "external",
            amount: rupees(50),
            date: "2026-07-01",
        });
        expect(group.refusal("voidEntry", { reason }, { id }).code).toBe("insufficient_balance");
        group.run("correctTransaction", { reason, amount: rupees(100) }, { id });
        expect(group.summary.cashInHand).toBe(rupees(50));
    });

    it("lets the later of two officers stand, with both earlier values visible", () => {
        const group = new TestGroup({ openingCash: 0 });
        const id = group.deposit(rupees(1000));
        const first = group.run("correctEntry", { reason, amount: rupees(100) }, { id });
        group.actor = group.addOfficer();
        const second = group.run("correctEntry", { reason, amount: rupees(110) }, { id });
        expect(group.summary.cashInHand).toBe(rupees(110));
        expect(group.books.record(id)).toMatchObject({ amount: rupees(1000), replacedBy: first });
        expect(group.books.record(first)).toMatchObject({ amount: rupees(100), replacedBy: second });
        expect(group.void(id)).toBe(second);
        expect(group.refusal("correctEntry", { reason, amount: 5 }, { id }).code).toBe("already_voided");
    });

    it("keeps a loan's repayments", () => {
        const group = new TestGroup({ openingCash: rupees(2000) });
        const id = group.lend(group.addMember());
        group.repay(id, rupees(412));
        const corrected = group.run("correctLoan", { reason, principal: rupees(1500) }, { id });
        expect(group.standing(corrected).outstanding).toBe(rupees(1103));
        expect(group.refusal("correctLoan", { reason, principal: rupees(300) }, { id }).code).toBe("overpayment");
    });

    it("refuses a field that the entry does not have, rather than ignoring it", () => {
        const group = new TestGroup();
        const id = group.deposit(rupees(5));
        expect(group.refusal("correctEntry", { reason, principal: 7 }, { id }).field).toBe("principal");
    });
});

it("lets the last edit win field by field, so a stale address cannot bring back a role", () => {
    const group = new TestGroup();
    const id = group.addMember({ role: "officer", phone: "9876543210", address: "Ward 1" });
    group.run("editMember", { role: "member" }, { id });
    group.run("editMember", { address: "Ward 2" }, { id });
    expect(group.books.record(id)).toMatchObject({
        role: "member",
        address: "Ward 2",
        audit: [
            { field: "role", earlier: "officer", by: "treasurer" },
            { field: "address", earlier: "Ward 1", value: "Ward 2" },
        ],
    });
});

function withExtraSaved() {
    const group = new TestGroup();
    const extra = {
        memberId: group.addMember(),
        type: "extra",
        month: "2026-11",
        amount: rupees(50),
        date: "2026-11-10",
        mode: "cash",
    } as const;
    return { group, extra, existingId: group.run("addContribution", extra) };
}

describe("two officers, one payment", () => {
    it("holds the second officer's entry, says who recorded what, and saves it when confirmed", () => {
        const { group, extra, existingId } = withExtraSaved();
        group.actor = group.addOfficer();
        expect(group.refusal("addContribution", { ...extra, date: "2026-11-13" })).toMatchObject({
            code: "possible_duplicate",
            duplicates: [{ existingId, authorName: "Treasurer", date: "2026-11-10", amount: rupees(50) }],
        });
        group.run("addContribution", { ...extra, confirmDuplicate: true });
        expect(group.summary.totalSavings).toBe(rupees(100));
    });

    it.each([[{ date: "2026-11-14" }], [{ amount: rupees(51) }], [{ month: "2026-10" }]])(
        "passes with %j",
        (changes) => {
            const { group, extra } = withExtraSaved();
            group.actor = group.addOfficer();
            expect(group.submit(group.command("addContribution", { ...extra, ...changes })).ok).toBe(true);
        }
    );

    it("passes the same officer's second entry", () => {
        const { group, extra } = withExtraSaved();
        expect(group.submit(group.command("addContribution", extra)).ok).toBe(true);
    });

    it("follows the first officer's correction and void, on a day when both have written", () => {
        const { group, extra, existingId } = withExtraSaved();
        const [first, second] = [group.actor, group.addOfficer()];
        const isHeld = (amount: number) => {
            const command = group.command("addContribution", { ...extra, amount: rupees(amount) });
            const verdict = judge(group.books, command, { ...group.context, actor: second });
            return !verdict.ok && verdict.error.code === "possible_duplicate";
        };
        group.actor = second;
        group.run("addContribution", { ...extra, amount: rupees(70) });
        expect([50, 60, 70].map(isHeld)).toEqual([true, false, false]);

        group.actor = first;
        const id = group.run("correctEntry", { amount: rupees(60), reason: "Misread" }, { id: existingId });
        expect([50, 60, 70].map(isHeld)).toEqual([false, true, false]);
        group.run("voidEntry", { reason: "Not hers" }, { id });
        expect([50, 60, 70].map(isHeld)).toEqual([false, false, false]);
    });

    it("holds a member whom another officer added in the last three days", () => {
        const group = new TestGroup();
        const existingId = group.addMember({ name: "Sita Pawar" });
        group.actor = group.addOfficer();
        const again = { name: "sita  pawar", joinDate: "2026-11-01" };
        group.today = "2026-11-23";
        expect(group.refusal("addMember", again).duplicates).toMatchObject([{ existingId }]);
        group.today = "2026-11-24";
        expect(group.submit(group.command("addMember", again)).ok).toBe(true);
    });

    it.each([
        [416.66, 417, "possible_duplicate"],
        [416.66, 416, "possible_duplicate"],
        [417, 416.66, "possible_duplicate"],
        [416.66, 418, "saved"],
        [416, 417, "saved"],
    ])("takes a repayment of %d, then another officer's %d, as %s", (first, second, outcome) => {
        const group = new TestGroup({ openingCash: rupees(5000) });
        const id = group.lend(group.addMember());
        group.repay(id, rupees(first));
        group.actor = group.addOfficer();
        const again = { amount: rupees(second), date: group.today, mode: "cash" } as const;
        const verdict = group.submit(group.command("addRepayment", again, { id }));
        expect(verdict.ok ? "saved" : verdict.error.code).toBe(outcome);
    });

    it("holds a member added with the same name and phone as a duplicate, not as a taken phone", () => {
        const group = new TestGroup();
        const sita = { name: "Sita", phone: "9876543210", joinDate: "2026-11-01" };
        group.run("addMember", sita);
        group.actor = group.addOfficer();
        expect(group.refusal("addMember", sita).code).toBe("possible_duplicate");
        expect(group.refusal("addMember", { ...sita, confirmDuplicate: true }).code).toBe("phone_taken");
    });

    it("refuses a second copy of a sheet, names the rows, and can save the rest", () => {
        const group = new TestGroup();
        const [asha, meena] = [group.addMember(), group.addMember()];
        const paid = { date: group.today, mode: "cash" } as const;
        const late = { memberId: asha, amount: rupees(100), penalty: rupees(10) };
        group.run("saveSheet", { ...paid, rows: [late] }, { month: "2026-11" });
        group.actor = group.addOfficer();
        const rows = [
            { ...late, extra: rupees(20) },
            { memberId: meena, amount: rupees(100) },
        ];
        const copy = group.command("saveSheet", { ...paid, rows }, { month: "2026-11" });
        expect(group.submit(copy)).toMatchObject({
            error: { code: "exceeds_due", rows: [{ memberId: asha, paid: rupees(100) }] },
        });
        expect(group.submit(withoutCollisions(group.books, copy, group.context)!).ok).toBe(true);
        expect(group.summary).toMatchObject({ totalSavings: rupees(220), cashInHand: rupees(1230) });
    });
});

describe("a correction that names a kind", () => {
    it("may restate it, and is refused for another", () => {
        const group = new TestGroup();
        const id = group.deposit(rupees(100));
        expect(group.refusal("correctTransaction", { reason: "Paid out", kind: "withdrawal" }, { id })).toMatchObject({
            code: "invalid_request",
            field: "kind",
        });
        group.run("correctTransaction", { reason: "Typo", kind: "deposit", amount: rupees(10) }, { id });
        expect(group.summary.cashInHand).toBe(rupees(1010));
    });
});
