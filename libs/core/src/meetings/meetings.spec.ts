import { expect, it } from "vitest";
import { TestGroup } from "../testing";

it("keeps a held meeting's 2 of 3 when members join and leave", () => {
    const group = new TestGroup();
    const [asha, meena, rekha] = [group.addMember(), group.addMember(), group.addMember()];
    const id = group.run("addMeeting", { date: group.today, time: "10:00" });
    group.run("editMeeting", { status: "held", attendeeIds: [asha, meena, asha] }, { id });
    group.addMember();
    group.run("editMember", { active: false }, { id: rekha });
    group.run("editMeeting", { notes: "Added later" }, { id });
    expect(group.books.record(id)).toMatchObject({
        status: "held",
        attendeeIds: [asha, meena],
        rosterIds: [asha, meena, rekha],
    });
});

it("schedules up to a year ahead, and holds none in the future", () => {
    const group = new TestGroup();
    const id = group.run("addMeeting", { date: "2027-11-20" });
    expect(group.refusal("addMeeting", { date: "2027-11-21" }).code).toBe("too_far_ahead");
    expect(group.refusal("editMeeting", { status: "held" }, { id }).code).toBe("future_date");
});

it("gives the next meeting that is neither past nor cancelled", () => {
    const group = new TestGroup();
    const [, cancelled, next] = ["2026-11-19", "2026-11-20", "2026-12-10", "2027-01-10"].map((date) =>
        group.run("addMeeting", { date })
    );
    group.run("editMeeting", { status: "cancelled" }, { id: cancelled });
    expect(group.summary.nextMeeting?.id).toBe(next);
});
