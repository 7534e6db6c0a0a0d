import { describe, expect, it } from "vitest";
import { memberSummaryOf } from "../members/member-summary";
import { rupees, TestGroup } from "../testing";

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
