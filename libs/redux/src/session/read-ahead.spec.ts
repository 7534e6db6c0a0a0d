import { describe, expect, it } from "vitest";
import { save, village } from "../testing/village";

/** Meena has one unsent entry, and has looked at the picker for a moment. */
async function atThePicker() {
    const world = await village();
    const { meena, commands, members, clock } = world;
    meena.hasSignal = false;
    await save(meena, commands.extra(members.rani, 50));
    await meena.app.closeGroup();
    const letGo = meena.app.readAhead();
    await clock.advance(1000);
    const reads: string[] = [];
    meena.storageFault = ({ operation, name }) => {
        if (operation === "read" && name.includes(".books.")) reads.push(name);
        return undefined;
    };
    return { ...world, letGo, reads };
}

describe("books read while she picks a group", () => {
    it("open without being read again, with her unsent entries in them", async () => {
        const { meena, groupId, reads } = await atThePicker();
        await meena.app.openGroup(groupId);
        expect([meena.summary.totalSavings, reads]).toEqual([5000, []]);
    });

    it("count an entry once that was sent meanwhile", async () => {
        const { meena, groupId, clock } = await atThePicker();
        meena.hasSignal = true;
        await clock.advance(60_000);
        await meena.app.openGroup(groupId);
        expect(meena.summary.totalSavings).toBe(5000);
        await clock.advance(10_000);
        expect([meena.summary.totalSavings, meena.outbox]).toEqual([5000, []]);
    });

    it("are let go when she leaves the picker", async () => {
        const { meena, groupId, letGo, reads } = await atThePicker();
        letGo();
        await meena.app.openGroup(groupId);
        expect(reads).not.toEqual([]);
    });

    it("go with the rest when she is no longer a member", async () => {
        const { asha, meena, groupId, commands, members, clock } = await atThePicker();
        await save(asha, commands.editMember(members.meena, { active: false }));
        await asha.app.refresh();
        meena.hasSignal = true;
        await meena.app.refresh();
        await clock.advance(60_000);
        meena.hasSignal = false;
        await meena.app.openGroup(groupId);
        expect(meena.books.hasGroup).toBe(false);
    });
});
