import { describe, expect, it } from "vitest";
import { SERVER, TestPhone } from "../testing/test-phone";
import { phones, save, signIn, village } from "../testing/village";

describe("signing out", () => {
    it("keeps her unsent entries for her alone, and shows the next user nothing of hers", async () => {
        const { asha: phone, api, commands, members, clock, groupId, serverSummary } = await village();
        phone.hasSignal = false;
        await save(phone, commands.extra(members.rani, 50));
        phone.app.remember("draft", "half a sheet");
        await phone.app.signOut();
        expect([...phone.stored.books.keys()].filter((name) => !name.startsWith("queue."))).toEqual([]);
        expect(phone.stored.tokens.size).toBe(0);

        phone.hasSignal = true;
        await signIn(api, phone, phones.meena);
        await phone.app.openGroup(groupId);
        await clock.advance(60_000);
        expect([phone.outbox, phone.state.remembered, phone.summary.totalSavings]).toEqual([[], {}, 0]);

        await phone.app.signOut();
        await signIn(api, phone, phones.asha);
        await clock.advance(500);
        expect(serverSummary().totalSavings).toBe(5000);
    });

    it("does not let a late answer overwrite what she saves after signing in again", async () => {
        const { asha, api, commands, members, clock, groupId } = await village();
        asha.hasSignal = false;
        for (const rupees of [1, 2]) await save(asha, commands.extra(members.rani, rupees));
        let posts = 0;
        api.faultFor = ({ method }) =>
            method === "POST" && ++posts === 2 ? { is: "slowReply", delayMs: 15_000 } : undefined;
        asha.hasSignal = true;
        asha.app.cameOnline();
        await clock.advance(1000);

        await asha.app.signOut();
        await signIn(api, asha, phones.asha);
        await asha.app.openGroup(groupId);
        await asha.app.refresh();
        asha.hasSignal = false;
        await save(asha, commands.extra(members.rani, 40));
        await clock.advance(20_000);
        await asha.restart();
        expect(asha.summary.totalSavings).toBe(4300);
    });

    it("never leaves part of the books, to open later as those of an earlier day", async () => {
        const { asha, api, commands, members, groupId } = await village();
        await save(asha, commands.extra(members.rani, 50));
        await asha.app.refresh();
        asha.storageFault = ({ operation, name }) =>
            operation === "remove" && /\.0-\d+$/.test(name) ? "fail" : undefined;
        await asha.app.signOut();
        await signIn(api, asha, phones.asha);
        asha.hasSignal = false;
        await asha.app.openGroup(groupId);
        expect(asha.summary.totalSavings).toBe(5000);
    });

    it("ends the token on the server", async () => {
        const { asha, api, clock } = await village();
        const { token } = JSON.parse(asha.stored.tokens.get("token") ?? "");
        await asha.app.signOut();
        await clock.advance(0);
        expect(() => api.accounts.userWith(token)).toThrow("Sign in again");
    });
});

describe("the session", () => {
    it("opens offline with its group and remembered values, even when the token is lost", async () => {
        const { asha, clock } = await village();
        asha.app.remember("filter", { month: "2026-11" });
        await clock.advance(0);
        asha.hasSignal = false;
        asha.stored.tokens.clear();
        await asha.restart();
        expect(asha.state).toMatchObject({
            session: { phase: "signedIn", expired: true },
            groups: { openStatus: "ready" },
            remembered: { filter: '{"month":"2026-11"}' },
        });
    });

    it("keeps the language on her record, for her next phone", async () => {
        const { asha, phoneOf, clock } = await village();
        asha.hasSignal = false;
        await asha.app.setLanguage("mr");
        await asha.restart();
        asha.hasSignal = true;
        await clock.advance(60_000);
        expect((await phoneOf(phones.asha)).state.session.language).toBe("mr");
    });

    it("keeps the phone's own language for a user who has never signed in", async () => {
        const { api, clock } = await village();
        const phone = new TestPhone(clock, api.fetch);
        phone.deviceLanguage = "hi";
        await phone.restart();
        await signIn(api, phone, phones.lata);
        expect(phone.state.session.language).toBe("hi");
    });

    it("sends another server neither the token nor the queue of the first", async () => {
        const { api, clock, groupId, commands, members } = await village();
        const elsewhere: string[] = [];
        const phone = new TestPhone(clock, (url, request) => {
            if (!url.startsWith(SERVER)) elsewhere.push(`${url} ${request.headers.authorization}`);
            return api.fetch(url, request);
        });
        await signIn(api, phone, phones.asha);
        await phone.app.openGroup(groupId);
        await phone.app.refresh();
        const { token } = JSON.parse(phone.stored.tokens.get("token") ?? "");
        phone.hasSignal = false;
        await save(phone, commands.extra(members.rani, 50));

        expect(await phone.app.setServerAddress("http://other.test")).toMatchObject({
            error: { code: "insecure_address" },
        });
        await phone.app.setServerAddress("Other.test/");
        phone.hasSignal = true;
        await signIn(api, phone, phones.asha);
        await clock.advance(10_000);
        expect(elsewhere).toContain("https://other.test/auth/otp/verify undefined");
        expect(elsewhere.filter((line) => line.endsWith(token) || line.includes("contributions"))).toEqual([]);
    });
});
