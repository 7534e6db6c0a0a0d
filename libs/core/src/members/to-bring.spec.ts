import { describe, expect, it } from "vitest";
import { rupees, TestGroup } from "../testing";
import { nextGatheringOf, toBringOf } from "./to-bring";

describe("what to bring", () => {
    it.each([
        ["2026-11-09", "2026-11-10"],
        ["2026-11-10", "2026-11-10"],
        ["2026-11-11", "2026-12-10"],
    ])("on %s looks to the meeting day %s", (today, date) => {
        expect(nextGatheringOf(new TestGroup({}, today).books, today)).toBe(date);
    });

    it("looks to a scheduled meeting, and once that is held, to next month", () => {
        const group = new TestGroup({}, "2026-11-05");
        const id = group.run("addMeeting", { date: "2026-11-05", time: "11:00" });
        expect(nextGatheringOf(group.books, group.today)).toBe("2026-11-05");
        group.run("editMeeting", { status: "held" }, { id });
        expect(nextGatheringOf(group.books, group.today)).toBe("2026-12-10");
    });

    it("adds savings, arrears, penalties and instalments, and does not call this month's saving arrears", () => {
        const group = new TestGroup({ formationDate: "2026-09-01", openingCash: rupees(5000) });
        const id = group.addMember();
        group.save(id, rupees(100), "2026-09", "2026-09-10");
        group.save(id, rupees(40), "2026-12");
        group.lend(id, { startDate: "2026-10-15" });

        expect(toBringOf(group.books, group.books.members.get(id)!, group.today)).toEqual({
            saved: rupees(140),
            loanOutstanding: rupees(1200),
            date: "2026-12-10",
            savings: [
                { month: "2026-11", amount: rupees(100) },
                { month: "2026-12", amount: rupees(60) },
            ],
            arrears: rupees(100),
            penalties: rupees(20),
            instalments: rupees(412 + 408),
            total: rupees(1100),
        });
    });

    it("asks nothing of a bookkeeper who does not save", () => {
        const { books, today, actor } = new TestGroup();
        expect(toBringOf(books, books.activeMemberWithPhone(actor.phone)!, today).total).toBe(0);
    });
});
