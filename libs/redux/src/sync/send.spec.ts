import { REQUEST_TIMEOUT_MS } from "@shg/api";
import type { Fault } from "@shg/fake-api";
import { describe, expect, it } from "vitest";
import { phones, save, signIn, village } from "../testing/village";
import { VirtualClock } from "../testing/virtual-clock";
import { retryDelayMs } from "./backoff";

const delays = (random: number) =>
    [1, 2, 3, 9].map((failures) => retryDelayMs(failures, new VirtualClock(() => random)));

describe("sending", () => {
    it.each<[string, Fault]>([
        ["a 500", { is: "refusal", code: "internal" }],
        ["a proxy's 502", { is: "webPage", status: 502 }],
        ["a 408", { is: "webPage", status: 408 }],
        ["a 429", { is: "refusal", code: "too_many_requests" }],
        ["a timeout", { is: "slowRequest", delayMs: 2 * REQUEST_TIMEOUT_MS }],
        ["a captive portal's 200", { is: "webPage", status: 200 }],
        ["a captive portal's 403", { is: "webPage", status: 403 }],
        ["a lost reply", { is: "droppedReply" }],
        ["a server that is too new", { is: "refusal", code: "update_required" }],
    ])("keeps an item through %s, and records it once", async (_, fault) => {
        const { asha, api, commands, members, clock, serverSummary } = await village();
        api.faultFor = () => fault;
        await save(asha, commands.extra(members.rani, 50));
        await clock.advance(120_000);
        expect(asha.outbox).toMatchObject([{ state: "pending", inTotals: true }]);

        api.faultFor = () => undefined;
        await clock.advance(120_000);
        expect(asha.outbox).toEqual([]);
        expect([serverSummary().totalSavings, asha.summary.totalSavings]).toEqual([5000, 5000]);
    });

    it("waits longer after each failure, with jitter, and as long as the server asks", () => {
        expect(delays(0)).toEqual([1000, 2000, 4000, 15_000]);
        expect(delays(1)).toEqual([2000, 4000, 8000, 30_000]);
        expect(retryDelayMs(1, new VirtualClock(), 60)).toBe(61_500);
    });

    it("does not try again sooner because more is saved", async () => {
        const { asha, api, commands, members, clock } = await village();
        let sends = 0;
        api.faultFor = ({ method }) =>
            method === "POST" && ++sends
                ? { is: "refusal", code: "too_many_requests", retryAfterSeconds: 60 }
                : undefined;
        for (const rupees of [1, 2, 3]) {
            await save(asha, commands.extra(members.rani, rupees));
            await clock.advance(15_000);
        }
        expect(sends).toBe(1);
    });

    it("takes a final repayment resent after its reply was lost as a success, and never counts it twice", async () => {
        const { asha, api, commands, members, clock, serverSummary } = await village();
        const loan = await save(asha, commands.loan(members.rani, 600));
        await asha.app.refresh();
        api.faultFor = ({ method }) => (method === "POST" ? { is: "droppedReply" } : undefined);
        await save(asha, commands.repayment(loan, 600));
        await clock.advance(20_000);
        expect(asha.summary.cashInHand).toBe(100_000);
        expect(asha.outbox).toMatchObject([{ state: "pending", inTotals: true }]);

        api.faultFor = () => undefined;
        await clock.advance(60_000);
        expect(asha.outbox).toEqual([]);
        expect(serverSummary()).toMatchObject({ cashInHand: 100_000, loansIssuedOutstanding: 0 });
    });

    it("keeps an acknowledged entry in view until the next sync, through a restart too", async () => {
        const { asha, api, commands, members, clock } = await village();
        api.faultFor = ({ method }) => (method === "GET" ? { is: "droppedRequest" } : undefined);
        await save(asha, commands.extra(members.rani, 50));
        await clock.advance(1000);
        await asha.restart();
        expect(asha.status.pending).toBe(0);
        expect(asha.summary.totalSavings).toBe(5000);
    });

    it("pauses on 401 until the same user signs in again", async () => {
        const { asha, api, commands, members, clock, serverSummary } = await village();
        api.accounts.endSessionsOf(phones.asha);
        await save(asha, commands.extra(members.rani, 50));
        await clock.advance(60_000);
        await save(asha, commands.extra(members.rani, 20));
        expect(asha.status).toMatchObject({ expired: true, pending: 2, failed: 0 });

        await signIn(api, asha, phones.asha);
        await clock.advance(0);
        expect(asha.status).toMatchObject({ expired: false, pending: 0 });
        expect(serverSummary().totalSavings).toBe(7000);
    });
});
