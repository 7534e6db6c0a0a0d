import { describe, expect, it } from "vitest";
import { save, village } from "../testing/village";

/** Asha is offline while Meena's entries reach the server. */
async function apart() {
    const world = await village();
    world.asha.hasSignal = false;
    async function reconnect() {
        await world.meena.app.refresh();
        world.asha.hasSignal = true;
        await world.asha.app.refresh();
        await world.clock.advance(0);
    }
    const states = () => world.asha.outbox.map((item) => `${item.state} ${item.error?.code}`);
    return { ...world, reconnect, states };
}

async function refusedLoan() {
    const world = await apart();
    const { asha, meena, commands, members } = world;
    const loan = await save(asha, commands.loan(members.rani, 800));
    await save(asha, commands.repayment(loan, 100));
    await save(asha, commands.extra(members.lata, 5));
    await save(meena, commands.withdrawal(700));
    await world.reconnect();
    return { ...world, loan };
}

describe("a refused item", () => {
    it("stays visible outside the totals; what depends on it waits, and the rest goes on", async () => {
        const { asha, states, serverSummary } = await refusedLoan();
        await asha.restart();
        expect(states()).toEqual(["failed insufficient_balance", "waiting not_found"]);
        expect(asha.outbox[0]).toMatchObject({
            inTotals: false,
            subject: "Rani",
            records: [{ kind: "loan", amount: 80_000 }],
        });
        expect(asha.summary).toEqual(serverSummary());
        expect(asha.summary).toMatchObject({ cashInHand: 30_500, loansIssuedOutstanding: 0 });
    });

    it("can be fixed and resent, and then what waited follows", async () => {
        const { asha, loan, clock, serverSummary } = await refusedLoan();
        expect(await asha.app.resend(loan, { principal: 50_000 })).toMatchObject({
            error: { code: "insufficient_balance" },
        });
        expect(await asha.app.resend(loan, { principal: 30_000 })).toEqual({ ok: true });
        await clock.advance(500);
        expect(asha.outbox).toEqual([]);
        expect(serverSummary().loansIssuedOutstanding).toBe(20_000);
    });

    it("can be discarded, and then what waited fails in view", async () => {
        const { asha, loan, clock, states } = await refusedLoan();
        await asha.app.discard(loan);
        await clock.advance(500);
        expect(states()).toEqual(["failed not_found"]);
    });

    it("is the only kind that can be changed or discarded", async () => {
        const { asha, commands, members } = await apart();
        const id = await save(asha, commands.extra(members.rani, 5));
        expect([(await asha.app.discard(id)).ok, (await asha.app.resend(id, { amount: 1 })).ok]).toEqual([
            false,
            false,
        ]);
    });

    it("is still sent, and still listed, while only this phone refuses it", async () => {
        const { asha, meena, api, commands, clock, states, reconnect, serverSummary } = await apart();
        await save(asha, commands.withdrawal(900));
        const rival = await save(meena, commands.withdrawal(700));
        await meena.app.refresh();
        api.faultFor = ({ method }) => (method === "POST" ? { is: "droppedRequest" } : undefined);
        await reconnect();
        expect(states()).toEqual(["pending insufficient_balance"]);

        asha.hasSignal = false;
        api.faultFor = () => undefined;
        await save(meena, commands.void(rival));
        await reconnect();
        await clock.advance(0);
        expect([states(), serverSummary().cashInHand]).toEqual([[], 10_000]);
    });
});

describe("two officers", () => {
    it.each([
        ["same payment", "keepStanding", 5000],
        ["record it too", "resend", 10_000],
    ] as const)("record one payment, and she answers %s", async (_, action, total) => {
        const { asha, meena, commands, members, reconnect, clock, serverSummary } = await apart();
        const id = await save(asha, commands.extra(members.rani, 50));
        await save(meena, commands.extra(members.rani, 50));
        await reconnect();
        expect(asha.outbox[0]?.error?.duplicates).toMatchObject([{ authorName: "Meena", amount: 5000 }]);

        await asha.app[action](id, { confirmDuplicate: true });
        await clock.advance(500);
        expect([asha.outbox, serverSummary().totalSavings]).toEqual([[], total]);
    });

    it("add one member, and her queued payment goes to the standing record", async () => {
        const { asha, meena, commands, reconnect, clock, serverBooks } = await apart();
        const copy = await save(asha, commands.member("Usha"));
        const payment = await save(asha, commands.extra(copy, 50));
        const standing = await save(meena, commands.member("Usha"));
        await reconnect();
        await asha.app.keepStanding(copy);
        await clock.advance(500);
        expect(asha.outbox).toEqual([]);
        expect(serverBooks().record(payment)).toMatchObject({ memberId: standing });
    });

    it("save one sheet; she saves the rest, and the loan that needed its money follows", async () => {
        const { asha, meena, commands, members, reconnect, clock, states, serverSummary } = await apart();
        const sheet = await save(asha, commands.sheet([members.meena, members.lata, members.rani]));
        await save(asha, commands.loan(members.rani, 1300));
        await save(meena, commands.sheet([members.meena]));
        await reconnect();
        expect(states()).toEqual(["failed exceeds_due", "waiting insufficient_balance"]);
        expect(asha.outbox[0]?.error?.rows).toMatchObject([{ memberId: members.meena }]);

        await asha.app.saveTheRest(sheet);
        await clock.advance(500);
        expect(asha.outbox).toEqual([]);
        expect(serverSummary()).toMatchObject({ totalSavings: 30_000, cashInHand: 0 });
    });

    it("edit one field: the last to arrive wins, and the audit keeps the other", async () => {
        const { asha, meena, commands, members, reconnect, clock } = await apart();
        await save(asha, commands.editMember(members.rani, { address: "Lane 1" }));
        await save(meena, commands.editMember(members.rani, { address: "Lane 2" }));
        await reconnect();
        await clock.advance(10_000);
        for (const phone of [asha, meena]) {
            expect(phone.books.record(members.rani)).toMatchObject({
                address: "Lane 1",
                audit: [{ value: "Lane 2" }, { earlier: "Lane 2" }],
            });
        }
    });
});

describe("a penalty that both officers waived", () => {
    it("leaves nothing to repair", async () => {
        const { asha, meena, commands, members, reconnect, serverBooks } = await apart();
        const sheet = commands.sheet([]);
        const body = { ...sheet.body, rows: [{ memberId: members.rani, amount: 0, waivePenalty: true }] };
        await save(asha, commands.make("saveSheet", body, sheet.params));
        await save(meena, commands.make("saveSheet", body, sheet.params));
        await reconnect();
        expect(asha.outbox).toEqual([]);
        expect(serverBooks().entriesOfMember(members.rani)).toMatchObject([{ kind: "penaltyWaiver" }]);
    });
});
