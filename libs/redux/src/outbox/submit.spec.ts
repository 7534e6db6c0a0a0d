import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { commandsFor } from "../testing/commands";
import { save, village } from "../testing/village";

describe("saving with no signal", () => {
    it("takes a whole meeting, keeps it through a restart, and sends it in order", async () => {
        const { asha, meena, commands, members, clock, serverSummary } = await village();
        const oldLoan = await save(asha, commands.loan(members.lata, 1000));
        await asha.app.refresh();
        asha.hasSignal = false;

        const newcomer = await save(asha, commands.member("Usha"));
        await save(asha, commands.sheet([members.meena, members.lata, members.rani, newcomer]));
        await save(asha, commands.repayment(oldLoan, 500));
        const loan = await save(asha, commands.loan(newcomer, 900));
        await asha.restart();

        const expected = { cashInHand: 0, totalSavings: 40_000, loansIssuedOutstanding: 140_000, memberCount: 4 };
        expect(asha.summary).toMatchObject(expected);
        expect(asha.status.pending).toBe(4);
        expect([asha.app.isPending(loan), asha.app.isPending(oldLoan)]).toEqual([true, false]);

        asha.hasSignal = true;
        asha.app.cameOnline();
        await clock.advance(10_000);
        expect(asha.status).toMatchObject({ pending: 0, failed: 0, offline: false });
        expect(asha.app.isPending(loan)).toBe(false);
        for (const summary of [serverSummary(), asha.summary, meena.summary]) expect(summary).toMatchObject(expected);
    });

    it("marks each entry pending until the server accepts it, even if it cannot be fetched back yet", async () => {
        const { asha, api, commands, clock } = await village();
        asha.hasSignal = false;
        const ids = [await save(asha, commands.withdrawal(10)), await save(asha, commands.withdrawal(20))];
        expect(ids.map(asha.app.isPending)).toEqual([true, true]);

        api.faultFor = ({ method }) => (method === "GET" ? { is: "droppedRequest" } : undefined);
        asha.hasSignal = true;
        asha.app.cameOnline();
        await clock.advance(10_000);
        asha.hasSignal = false;
        ids.push(await save(asha, commands.withdrawal(30)));
        expect(ids.map(asha.app.isPending)).toEqual([false, false, true]);
    });

    it("says Insufficient balance at once and queues nothing", async () => {
        const { asha, commands } = await village();
        asha.hasSignal = false;
        const results = await Promise.all([800, 800].map((rupees) => asha.app.submit(commands.withdrawal(rupees))));
        expect(results).toMatchObject([{ ok: true }, { ok: false, error: { message: "Insufficient balance" } }]);
        expect(asha.outbox).toHaveLength(1);
    });

    it("shows a transfer once, before and after it is sent", async () => {
        const { asha, commands, clock } = await village();
        asha.hasSignal = false;
        await save(asha, commands.transfer(await save(asha, commands.bankAccount()), 300));
        const seen = new Set<string>();
        asha.app.store.subscribe(() => seen.add(`${asha.summary.cashInHand} ${asha.summary.bankBalance}`));

        asha.hasSignal = true;
        await clock.advance(60_000);
        expect(asha.outbox).toEqual([]);
        expect([...seen]).toEqual(["70000 30000"]);
    });

    it("creates a group, lists it and opens it", async () => {
        const { asha, api, clock } = await village();
        asha.hasSignal = false;
        const id = randomUUID();
        const commands = commandsFor(id, asha.state.session.today);
        await save(asha, commands.group(50));
        await asha.app.openGroup(id);
        await save(asha, commands.member("Usha"));
        await asha.restart();
        expect(asha.state.groups).toMatchObject({
            openStatus: "ready",
            list: [{ pending: false }, { id, pending: true }],
        });

        asha.hasSignal = true;
        await clock.advance(60_000);
        expect(asha.state.groups.list).toMatchObject([{ pending: false }, { id, pending: false }]);
        expect(api.ledger.history(id).books.members.size).toBe(2);
    });

    it("draws the screens again only when something has changed", async () => {
        const { asha, clock } = await village();
        const before = asha.state;
        await clock.advance(30_000);
        expect(asha.state).toBe(before);
    });
});

describe("a double tap on Save", () => {
    it("saves once, whether the taps come together, after the sync or after a restart", async () => {
        const { asha, commands, members, serverSummary } = await village();
        const command = commands.extra(members.rani, 50);
        const results = await Promise.all([asha.app.submit(command), asha.app.submit(command)]);
        await asha.app.refresh();
        results.push(await asha.app.submit(command));
        await asha.restart();
        results.push(await asha.app.submit(command));
        await asha.app.refresh();

        expect(results).toEqual(Array.from({ length: 4 }, () => ({ ok: true, resultId: command.id })));
        expect(serverSummary().totalSavings).toBe(5000);
    });

    it("does not call a different entry saved because its id was used before", async () => {
        const { asha, commands, members } = await village();
        const id = await save(asha, commands.extra(members.rani, 50));
        const other = await asha.app.submit({ ...commands.extra(members.rani, 70), id });
        expect(other).toMatchObject({ ok: false, error: { code: "key_reused" } });
    });
});
