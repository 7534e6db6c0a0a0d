import { describe, expect, it } from "vitest";
import { creatorIdOf } from "../group/commands";
import { readReply } from "../replies/read-reply";
import { rupees, TestGroup } from "../testing";
import { planLeaving } from "./leaving";
import { memberSummaryOf } from "./member-summary";

const summaryOfMember = (group: TestGroup, id: string) =>
    memberSummaryOf(group.books, group.books.members.get(id)!, group.today);

describe("the creator", () => {
    it("is an officer who does not save, and her name is never her number", () => {
        const group = new TestGroup({ creatorName: undefined });
        expect([...group.books.members.values()]).toMatchObject([{ role: "officer", saves: false, name: "Officer" }]);
        expect(group.summary).toMatchObject({ memberCount: 0, cashInHand: rupees(1000) });
    });

    it("becomes a saving member through the form with her own number, and stays an officer", () => {
        const group = new TestGroup();
        const id = group.addMember({ name: "Lata", phone: "90000 00001", role: "member" });
        expect([...group.books.members.values()]).toMatchObject([{ id, name: "Lata", role: "officer", saves: true }]);
        expect(summaryOfMember(group, id).arrears).toBe(rupees(1000));
    });

    it("owes nothing for the months in which she only kept the books", () => {
        const group = new TestGroup({}, "2026-02-01");
        group.today = "2026-11-20";
        const id = group.run("editMember", { saves: true }, { id: creatorIdOf(group.id) });
        expect([group.summary.memberCount, summaryOfMember(group, id).arrears]).toEqual([1, 0]);
    });
});

describe("phones and office", () => {
    it("keeps a phone optional, and unique however it is typed", () => {
        const group = new TestGroup();
        group.addMember({ phone: "" });
        group.addMember({ phone: null });
        group.addMember({ phone: "98765 43210" });
        const another = { name: "Gita", joinDate: group.today };
        expect(group.refusal("addMember", { ...another, phone: "०९८७६५-४३२१०" }).code).toBe("phone_taken");
        expect(group.refusal("addMember", { ...another, phone: "98765" }).field).toBe("phone");
        expect(group.refusal("addMember", { ...another, role: "officer" }).field).toBe("phone");
    });

    it.each([[{ role: "member" }], [{ active: false }], [{ phone: null }]] as const)(
        "refuses %j for the last officer",
        (changes) => {
            const group = new TestGroup();
            expect(group.refusal("editMember", changes, { id: creatorIdOf(group.id) }).code).toBe("last_officer");
        }
    );

    it.each([[{ phone: "9876543210" }], [{ active: false }]])("ends a number's access at once after %j", (changes) => {
        const group = new TestGroup();
        const secretary = group.addOfficer();
        group.run("editMember", changes, { id: group.books.activeMemberWithPhone(secretary.phone)!.id });
        group.actor = secretary;
        expect(group.refusal("editGroup", { name: "Mine" }).code).toBe("forbidden");
        expect(() => readReply(group.books, "summary", {}, {}, { ...secretary, today: group.today })).toThrow(
            "officer"
        );
    });

    it("lets a member read, but not write or see another's number, past or present", () => {
        const group = new TestGroup();
        group.run("editMember", { phone: "9811111111" }, { id: group.addMember({ phone: "9822222222" }) });
        group.addMember({ phone: "9833333333" });
        group.actor = { uid: "meena", phone: "+919833333333" };
        const shown = JSON.stringify(readReply(group.books, "members", {}, {}, { ...group.actor, today: group.today }));
        expect(shown.match(/\+91\d{10}/g)).toEqual(["+919833333333"]);
        expect(group.refusal("editGroup", { name: "Mine" }).code).toBe("forbidden");
    });
});

function inDebt() {
    const group = new TestGroup({ openingCash: rupees(20_000) });
    const id = group.addMember({ openingSavings: rupees(8000) });
    const loanId = group.lend(id, { principal: rupees(10_000), annualRatePct: 24, instalments: 10 });
    return { group, id, loanId, day: { date: group.today, mode: "cash", note: "Moved away", payout: 0 } as const };
}

describe("leaving", () => {
    it("is refused with a loan outstanding", () => {
        const { group, id, day } = inDebt();
        expect(group.refusal("editMember", { active: false }, { id }).code).toBe("has_outstanding_loan");
        expect(group.refusal("leaveGroup", { ...day, settlements: [] }, { id }).code).toBe("has_outstanding_loan");
    });

    it.each([
        ["repaid", { repay: rupees(2200), writeOff: 0 }, 12_200, 12_200],
        ["written off", { repay: 0, writeOff: rupees(2200) }, 10_000, 10_000],
    ])("sets savings of 8,000 against a debt of 10,200, and the rest is %s", (_, rest, cash, surplus) => {
        const { group, id, loanId, day } = inDebt();
        const [plan] = planLeaving(group.books, id, group.today).loans;
        expect(plan).toMatchObject({
            debt: rupees(10_200),
            setOff: rupees(8000),
            repay: rupees(2200),
            writeOff: rupees(2200),
        });
        group.run("leaveGroup", { ...day, settlements: [{ loanId, setOff: rupees(8000), ...rest }] }, { id });
        expect(group.summary).toMatchObject({
            memberCount: 0,
            totalSavings: 0,
            loansIssuedOutstanding: 0,
            cashInHand: rupees(cash),
            surplus: rupees(surplus),
        });
    });

    it("keeps savings that were not paid out on the books, to be paid later", () => {
        const group = new TestGroup();
        const memberId = group.addMember({ openingSavings: rupees(500) });
        group.run("editMember", { active: false }, { id: memberId });
        expect(group.summary).toMatchObject({ memberCount: 0, totalSavings: rupees(500) });
        const payout = { memberId, date: group.today, mode: "cash" } as const;
        expect(group.refusal("payOutSavings", { ...payout, amount: rupees(500.01) })).toMatchObject({
            code: "exceeds_savings",
            available: rupees(500),
        });
        group.run("payOutSavings", { ...payout, amount: rupees(500) });
        expect(group.summary.totalSavings).toBe(0);
    });

    it("leaves her owing nothing for the months she was away", () => {
        const group = new TestGroup({}, "2026-02-15");
        const id = group.addMember();
        for (const month of ["2026-01", "2026-02", "2026-05"]) group.save(id, rupees(100), month);
        group.run("editMember", { active: false }, { id });
        group.today = "2026-09-05";
        group.run("editMember", { active: true }, { id });
        expect(summaryOfMember(group, id).arrears).toBe(0);
        group.today = "2026-10-05";
        expect(summaryOfMember(group, id).arrears).toBe(rupees(100));
    });
});
