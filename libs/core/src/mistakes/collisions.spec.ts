import { describe, expect, it } from "vitest";
import { rupees, TestGroup } from "../testing";
import { withoutCollisions } from "./collisions";

describe("the rest of a sheet that another officer saved in part", () => {
    it.each([
        [40, 100, 100],
        [50, 100, 100],
        [100, 100, 100],
        [100, 40, 100],
        [60, 70, 70],
        [60, 60, 60],
        [50, 50, 50],
    ])("with ₹%i recorded and ₹%i on the sheet leaves her with ₹%i", (recorded, onSheet, saved) => {
        const group = new TestGroup();
        const [asha, meena] = [group.addMember(), group.addMember()];
        group.save(asha, rupees(recorded), "2026-11");
        group.actor = group.addOfficer();
        const rows = [
            { memberId: asha, amount: rupees(onSheet) },
            { memberId: meena, amount: rupees(100) },
        ];
        const sheet = group.command("saveSheet", { date: group.today, mode: "cash", rows }, { month: "2026-11" });

        expect(group.submit(sheet).ok).toBe(false);
        expect(group.submit(withoutCollisions(group.books, sheet, group.context)!).ok).toBe(true);
        expect([group.books.balance(asha), group.books.balance(meena)]).toEqual([rupees(saved), rupees(100)]);
    });
});
