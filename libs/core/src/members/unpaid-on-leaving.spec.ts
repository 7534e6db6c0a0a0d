import { expect, it } from "vitest";
import { rupees, TestGroup } from "../testing";
import { unpaidOnLeavingOf } from "./unpaid-on-leaving";

it.each([
    ["2026-09-20", 0, 0],
    ["2026-10-20", 100, 10],
    ["2026-11-15", 200, 20],
])("leaving on %s drops ₹%d of savings and ₹%d of penalties", (date, savings, penalties) => {
    const group = new TestGroup({ formationDate: "2026-09-01" }, "2026-11-15");
    const id = group.addMember();
    group.save(id, rupees(100), "2026-09", "2026-09-10");
    expect(unpaidOnLeavingOf(group.books, id, date, group.today)).toEqual({
        savings: rupees(savings),
        penalties: rupees(penalties),
    });
});
