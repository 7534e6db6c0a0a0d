import { describe, expect, it } from "vitest";
import { phones, save, signIn, village } from "../testing/village";

/** The server goes back to a backup from before Asha recorded a loan and its repayment. */
async function restored() {
    const world = await village();
    const { api, asha, commands, members, clock } = world;
    const backup = api.ledger.backup();
    const loan = await save(asha, commands.loan(members.rani, 600));
    const repayment = await save(asha, commands.repayment(loan, 100));
    await clock.advance(10_000);
    api.ledger.restore(backup);
    const strandedIds = (phone = asha) => phone.state.sync.stranded?.records.map((record) => record.id).sort();
    return { ...world, strandedIds, lostIds: [loan, repayment].sort() };
}

describe("a server restored from an older backup", () => {
    it("is noticed; the phone follows it, and keeps what only it has through a restart and a sign-out", async () => {
        const { api, asha, clock, groupId, strandedIds, lostIds, serverSummary } = await restored();
        await clock.advance(10_000);
        expect([asha.summary, strandedIds()]).toEqual([serverSummary(), lostIds]);

        await asha.app.signOut();
        await asha.restart();
        await signIn(api, asha, phones.asha);
        await asha.app.openGroup(groupId);
        await clock.advance(10_000);
        expect(strandedIds()).toEqual(lostIds);
    });

    it("is noticed even when it has since passed the phone's revision", async () => {
        const { asha, meena, commands, members, clock, strandedIds, lostIds } = await restored();
        asha.hasSignal = false;
        for (const rupees of [1, 2, 3]) await save(meena, commands.extra(members.lata, rupees));
        await meena.app.refresh();
        asha.hasSignal = true;
        await clock.advance(60_000);
        expect([strandedIds(), asha.summary.totalSavings]).toEqual([lostIds, 600]);
    });

    it("gets the records back once, though both officers resend them", async () => {
        const { asha, meena, clock, serverSummary } = await restored();
        await clock.advance(10_000);
        const results = await Promise.all([asha, meena].map((phone) => phone.app.resendStranded(false)));
        await clock.advance(10_000);
        expect(results).toEqual([asha, meena].map(() => ({ ok: true, refusals: new Map() })));
        expect(serverSummary()).toMatchObject({ cashInHand: 50_000, loansIssuedOutstanding: 50_000 });
        expect([asha.status.serverRestored, meena.status.serverRestored]).toEqual([false, false]);
    });

    it("leaves what it refuses in the list, with the reason, until she dismisses it", async () => {
        const { asha, meena, commands, clock, strandedIds, lostIds } = await restored();
        await clock.advance(10_000);
        await save(meena, commands.withdrawal(900));
        await meena.app.refresh();
        const resent = await asha.app.resendStranded(false);
        expect(resent.ok && [...resent.refusals.values()].map((error) => error.code)).toEqual([
            "insufficient_balance",
            "not_found",
        ]);
        expect(strandedIds()).toEqual(lostIds);

        await asha.app.dismissStranded();
        await asha.restart();
        expect(asha.status.serverRestored).toBe(false);
    });

    it("fails, in view, an entry that it acknowledged and lost before the phone synced", async () => {
        const { api, asha, meena, commands, members, clock, serverSummary } = await village();
        const backup = api.ledger.backup();
        api.faultFor = ({ method }) => (method === "GET" ? { is: "droppedRequest" } : undefined);
        const id = await save(asha, commands.extra(members.rani, 50));
        await clock.advance(500);
        api.ledger.restore(backup);
        await save(meena, commands.extra(members.lata, 1));
        api.faultFor = () => undefined;
        await clock.advance(60_000);
        expect(asha.outbox).toMatchObject([{ state: "failed", error: { code: "lost_by_server" } }]);

        await asha.app.resend(id);
        await clock.advance(500);
        expect(serverSummary().totalSavings).toBe(5100);
    });

    it("that lacks the whole group gets it back from the phone, even after a sign-out", async () => {
        const { api, asha, clock, groupId, serverSummary } = await restored();
        const before = asha.summary;
        api.ledger.restore(new Map());
        await asha.app.refresh();
        await asha.app.signOut();
        await signIn(api, asha, phones.asha);
        await asha.app.openGroup(groupId);
        await asha.app.refresh();
        expect(asha.state).toMatchObject({
            sync: { stranded: { gone: true } },
            groups: { openStatus: "ready", list: [{ name: "Savitri" }] },
        });

        expect(await asha.app.resendStranded(false)).toEqual({ ok: true, refusals: new Map() });
        await clock.advance(10_000);
        expect([serverSummary(), asha.summary, asha.status.serverRestored]).toEqual([before, before, false]);
    });

    it("that is older than her own membership does not cost her the entries that only she has", async () => {
        const { api, asha, commands, members, clock, phoneOf } = await village();
        const backup = api.ledger.backup();
        await save(asha, commands.member("Gita", { phone: "+919000000077", role: "officer" }));
        await asha.app.refresh();
        asha.hasSignal = false;
        const newcomer = await phoneOf("+919000000077");
        const saving = await save(newcomer, commands.extra(members.lata, 70));
        await newcomer.app.refresh();
        const strandedIds = () => newcomer.state.sync.stranded?.records.map((record) => record.id);

        api.ledger.restore(backup);
        await newcomer.restart();
        await newcomer.app.refresh();
        await clock.advance(10_000);
        expect(strandedIds()).toContain(saving);

        asha.hasSignal = true;
        await clock.advance(60_000);
        await asha.app.resendStranded(false);
        await clock.advance(60_000);
        expect(strandedIds()).toEqual([saving]);
    });

    it("that lacks the whole group can be let go of, knowingly", async () => {
        const { api, asha, clock } = await restored();
        api.ledger.restore(new Map());
        await asha.app.refresh();
        await asha.app.dismissStranded();
        await clock.advance(10_000);
        expect(asha.state.groups).toMatchObject({ list: [], openStatus: "none", lostAccessTo: null });
        expect([...asha.stored.books.keys()].filter((name) => !name.startsWith("queue."))).toEqual([]);
    });
});
