import { describe, expect, it } from "vitest";
import { TestPhone } from "../testing/test-phone";
import { phones, save, signIn, village } from "../testing/village";

describe("another phone", () => {
    it("sees an entry, and then its void, within ten seconds", async () => {
        const { asha, meena, commands, members, clock } = await village();
        const id = await save(asha, commands.extra(members.rani, 50));
        await clock.advance(10_000);
        expect(meena.summary.totalSavings).toBe(5000);

        await save(asha, commands.void(id));
        await clock.advance(10_000);
        expect(meena.summary.totalSavings).toBe(0);
        expect(meena.books.record(id)).toMatchObject({ void: { reason: "Mistake" } });
    });

    it("asks nothing in the background, and catches up on returning", async () => {
        const { asha, meena, commands, members, clock } = await village();
        meena.app.setForeground(false);
        await clock.advance(10_000);
        await save(asha, commands.extra(members.rani, 50));
        await clock.advance(60_000);
        expect(meena.summary.totalSavings).toBe(0);

        meena.app.setForeground(true);
        await clock.advance(0);
        expect(meena.summary.totalSavings).toBe(5000);
    });
});

describe("the first download", () => {
    it("shows progress and no half books, and resumes after a restart", async () => {
        const { api, clock, groupId, serverSummary } = await village({ pageSize: 1 });
        const asked: (string | null)[] = [];
        let pagesLeft = 2;
        const lata = new TestPhone(clock, (url, request) => {
            if (!url.includes("changes")) return api.fetch(url, request);
            if (pagesLeft-- <= 0) return Promise.reject(new Error("No signal"));
            asked.push(new URL(url).searchParams.get("since"));
            return api.fetch(url, request);
        });
        await signIn(api, lata, phones.lata);
        await lata.app.openGroup(groupId);
        await clock.advance(0);
        expect(lata.state.groups).toMatchObject({ openStatus: "downloading", progress: 0.5 });

        pagesLeft = 2;
        await lata.restart();
        await clock.advance(0);
        expect(asked).toEqual(["0", "1", "2", "3"]);
        expect(lata.summary).toEqual(serverSummary());
    });
});

const stores = (phone: TestPhone, text: string) =>
    [...phone.stored.books.values()].some((stored) => stored.includes(text));

describe("a change of access", () => {
    it("takes other members' phones from a demoted officer, and gives them back on promotion", async () => {
        const { asha, meena, commands, members, clock } = await village();
        for (const [role, phone] of [
            ["member", null],
            ["officer", phones.lata],
        ]) {
            await save(asha, commands.editMember(members.meena, { role }));
            await clock.advance(10_000);
            expect(meena.books.members.get(members.lata)?.phone).toBe(phone);
            expect(stores(meena, phones.lata)).toBe(phone !== null);
        }
    });

    it.each(["open", "closed"])(
        "clears a group that is %s from a former member's phone, but not her unsent entries",
        async (state) => {
            const { asha, meena, commands, members, clock } = await village();
            meena.hasSignal = false;
            await save(meena, commands.extra(members.rani, 50));
            if (state === "closed") await meena.app.closeGroup();
            await save(asha, commands.editMember(members.meena, { active: false }));
            await asha.app.refresh();
            meena.hasSignal = true;
            await clock.advance(60_000);

            expect(meena.state.groups).toMatchObject({ list: [], openStatus: "none", lostAccessTo: "Savitri" });
            expect(stores(meena, "Lata")).toBe(false);
            expect(meena.outbox).toMatchObject([{ state: "failed", error: { code: "forbidden" }, subject: "Rani" }]);
        }
    );
});
