import { describe, expect, it } from "vitest";
import { rupees, TestGroup } from "../testing";
import { alreadyRecordedOf, payersOf } from "./already-recorded";

describe("a sheet that another officer has partly entered", () => {
    const group = new TestGroup();
    const [asha, meena] = [group.addMember({ name: "Asha" }), group.addMember({ name: "Meena" })];
    group.save(asha, rupees(100), "2026-10");
    group.void(group.save(asha, rupees(100), "2026-11"));
    const standing = group.save(asha, rupees(60), "2026-11");
    const rows = [asha, meena].map((memberId) => ({ memberId, amount: rupees(100) }));
    const body = { date: group.today, mode: "cash", rows } as const;

    it("runs into that month's standing payments only", () => {
        const refusal = group.refusal("saveSheet", body, { month: "2026-11" });
        expect(alreadyRecordedOf(group.books, refusal).map(({ id }) => id)).toEqual([standing]);
    });

    it("names each payer once, though she pays for two months", () => {
        const withArrears = [...rows, { memberId: meena, month: "2026-10", amount: rupees(100) }];
        const sheet = group.command("saveSheet", { ...body, rows: withArrears }, { month: "2026-11" });
        expect(payersOf(group.books, sheet)).toEqual(["Asha", "Meena"]);
    });
});
