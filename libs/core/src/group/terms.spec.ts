import { describe, expect, it } from "vitest";
import { memberSummaryOf } from "../members/member-summary";
import { rupees, TestGroup } from "../testing";
import { firstMeetingDateOf } from "./terms";

describe("a raised saving, in a group whose formation date was moved earlier", () => {
    const earlier = { formationDate: "2026-01-01", booksStartDate: "2026-01-01" };
    const raised = { monthlySaving: rupees(200), effectiveMonth: "2026-10" };

    it.each([
        ["one after the other", [earlier, raised]],
        ["in one edit", [{ ...earlier, ...raised }]],
    ])("creates no arrears before its month: %s", (_, edits) => {
        const group = new TestGroup({ formationDate: "2026-11-20" });
        for (const edit of edits) group.run("editGroup", edit);
        const member = group.books.members.get(group.addMember())!;

        expect(memberSummaryOf(group.books, member, group.today).arrears).toBe(rupees(9 * 100 + 200));
    });
});

describe("the first meeting after moving in", () => {
    it.each([
        ["2026-10-01", false, "2026-10-10"],
        ["2026-10-10", false, "2026-10-10"],
        ["2026-10-11", false, "2026-11-10"],
        ["2026-10-01", true, "2026-11-10"],
    ])("books from %s, that month already saved: %s, is on %s", (booksStartDate, startMonthSaved, expected) => {
        const { books } = new TestGroup({
            formationDate: "2020-01-01",
            meetingDay: 10,
            booksStartDate,
            startMonthSaved,
        });
        expect(firstMeetingDateOf(books.group)).toBe(expected);
    });
});
