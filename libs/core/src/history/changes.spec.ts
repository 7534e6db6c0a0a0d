import { readRoutes } from "@shg/types";
import { describe, expect, it } from "vitest";
import { isStanding } from "../books/entries";
import { judge } from "../commands/judge";
import { readReply } from "../replies/read-reply";
import { randomBooks, rupees, TestGroup } from "../testing";
import { changesOf } from "./changes";
import { correctionFrom, differencesBetween, fieldsOfEntry } from "./corrections";

const trailOf = (group: TestGroup, phone = group.actor.phone, cursor?: string) =>
    readReply(group.books, "auditTrail", {}, { cursor }, { uid: "reader", phone, today: group.today });

describe("the list of changes", () => {
    it("has every void, correction, back-dated entry and edit, the latest first, with why and the earlier value", () => {
        const group = new TestGroup();
        const asha = group.addMember({ name: "Asha" });
        group.deposit(rupees(5));
        const late = group.deposit(rupees(1000), "2026-11-19");
        const fixed = group.run("correctEntry", { amount: rupees(100), reason: "One zero too many" }, { id: late });
        group.run("editMember", { name: "Asha Patil", address: "Wadgaon" }, { id: asha });
        group.void(fixed);
        const trail = trailOf(group);
        expect(readRoutes.auditTrail.reply.parse(trail).items).toMatchObject([
            { type: "void", recordIds: [fixed], reason: "Entered by mistake" },
            { type: "edit", recordIds: [asha], fields: [{ earlier: "", value: "Wadgaon" }, { earlier: "Asha" }] },
            {
                type: "correction",
                recordIds: [late, fixed],
                reason: "One zero too many",
                fields: [{ field: "amount", earlier: rupees(1000), value: rupees(100) }],
            },
            { type: "backDated", recordIds: [late] },
        ]);
    });

    it.each([
        ["2026-11-19T18:29:59.999Z", 0],
        ["2026-11-19T18:30:00.000Z", 1],
    ])("goes by India's day: an entry of 19 November written at %s makes %i", (createdAt, count) => {
        const group = new TestGroup();
        const entry = group.books.entries.get(group.deposit(rupees(5), "2026-11-19"))!;
        group.books.put({ ...entry, createdAt });
        expect(changesOf(group.books, "backDated")).toHaveLength(count);
    });

    it("shows a sheet that was voided whole as one change", () => {
        const group = new TestGroup();
        const rows = [group.addMember(), group.addMember()].map((memberId) => ({ memberId, amount: rupees(100) }));
        const batchId = group.run("saveSheet", { date: group.today, mode: "cash", rows }, { month: "2026-11" });
        group.run("voidBatch", { reason: "Wrong month" }, { batchId });
        expect(changesOf(group.books)).toMatchObject([{ type: "void", amount: rupees(200), entries: [{}, {}] }]);
    });

    it("gives a member nobody's earlier or present phone number", () => {
        const group = new TestGroup();
        group.addMember({ phone: "9822000001" });
        group.run("editMember", { phone: "9822000003" }, { id: group.addMember({ phone: "9822000002" }) });
        expect(JSON.stringify(trailOf(group))).toContain("9822000002");
        expect(trailOf(group, "+919822000001").items).toMatchObject([{ fields: [{ earlier: null, value: null }] }]);
    });

    it("comes in pages that repeat and miss nothing", () => {
        const group = new TestGroup();
        const ids = Array.from({ length: 501 }, () => group.deposit(1, "2026-11-19"));
        const first = trailOf(group);
        const second = trailOf(group, undefined, first.next!);
        expect([...first.items, ...second.items].flatMap((item) => item.recordIds)).toEqual(ids.reverse());
        expect(second.next).toBeNull();
        expect(() => trailOf(group, undefined, "nonsense")).toThrow("cursor");
    });
});

describe("a correction", () => {
    it("holds only the fields that differ, with an account as its mode", () => {
        const group = new TestGroup();
        const bank = group.run("addBankAccount", { bankName: "Gramin Bank" });
        const entry = group.books.entries.get(group.deposit(rupees(50)))!;
        expect(correctionFrom(entry, { ...fieldsOfEntry(entry), month: "2026-01" })).toEqual({});
        const correction = correctionFrom(entry, { ...fieldsOfEntry(entry), account: bank });
        expect(correction).toEqual({ mode: "bank", bankAccountId: bank });
        const later = group.books.entries.get(
            group.run("correctEntry", { ...correction, reason: "UPI" }, { id: entry.id })
        )!;
        expect(differencesBetween(entry, later)).toEqual([{ field: "account", earlier: "cash", value: bank }]);
    });

    it.each([1, 2, 3])("seed %i: offers no field that the entry's kind refuses", (seed) => {
        const group = randomBooks(seed, 200);
        for (const entry of [...group.books.entries.values()].filter(isStanding)) {
            const { account: _account, ...fields } = fieldsOfEntry(entry);
            const command = group.command("correctEntry", { ...fields, reason: "Checking" }, { id: entry.id });
            expect(JSON.stringify(judge(group.books, command, group.context))).not.toContain("no such field");
        }
    });
});
