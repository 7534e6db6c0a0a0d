import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { keys, ownerOf } from "../storage/names";
import { SERVER, type StorageCall, type StorageFault } from "../testing/test-phone";
import { phones, save, village } from "../testing/village";

const queueKey = `persist:${keys.queue(ownerOf(SERVER, phones.asha))}`;

const on = (operation: StorageCall["operation"], fault: StorageFault) => (call: StorageCall) =>
    call.name === queueKey && call.operation === operation ? fault : undefined;

async function withOneUnsent() {
    const world = await village();
    world.asha.hasSignal = false;
    await save(world.asha, world.commands.extra(world.members.rani, 50));
    await world.clock.advance(0);
    const setAside = () =>
        [...world.asha.stored.books].filter(([name]) => name.includes("damaged")).map(([, text]) => text);
    return { ...world, setAside, another: world.commands.extra(world.members.lata, 20) };
}

describe("the stored queue", () => {
    it("survives a slow first read, and so does an entry made before that read ends", async () => {
        const { asha, clock, another } = await withOneUnsent();
        asha.storageFault = on("read", { delayMs: 60_000 });
        void asha.restart();
        const saved = asha.app.submit(another);
        await clock.advance(61_000);
        expect(await saved).toMatchObject({ ok: true });

        asha.storageFault = () => undefined;
        await asha.restart();
        expect(asha.summary.totalSavings).toBe(7000);
    });

    it("is left untouched while it cannot be read, and she is told that nothing can be saved", async () => {
        const { asha, clock, another } = await withOneUnsent();
        const before = asha.stored.storage.get(queueKey);
        asha.storageFault = on("read", "fail");
        await asha.restart();
        expect(await asha.app.submit(another)).toMatchObject({ error: { code: "storage_failed" } });
        expect([asha.status.queueUnreadable, asha.stored.storage.get(queueKey)]).toEqual([true, before]);

        asha.storageFault = () => undefined;
        await clock.advance(60_000);
        expect(asha.status).toMatchObject({ queueUnreadable: false, pending: 1 });
    });

    it.each<[string, (text: string) => string]>([
        ["cut short", (text) => text.slice(0, -40)],
        ["empty", () => ""],
        ["of an unknown version", (text) => text.replace('version\\":1', 'version\\":2')],
    ])("is set aside when %s, and its spare copy takes over", async (_, damage) => {
        const { asha, setAside } = await withOneUnsent();
        const damaged = damage(asha.stored.storage.get(queueKey) ?? "");
        asha.stored.storage.set(queueKey, damaged);
        await asha.restart();
        expect(asha.status).toMatchObject({ pending: 1, queueDamaged: false });
        expect(setAside()).toEqual([damaged]);
    });

    it("is set aside, and she is told, when the spare is gone too", async () => {
        const { asha, setAside } = await withOneUnsent();
        asha.stored.storage.set(queueKey, "{");
        for (const name of asha.stored.books.keys()) if (name.endsWith("spare")) asha.stored.books.delete(name);
        await asha.restart();
        expect([asha.status.queueDamaged, setAside()]).toEqual([true, ["{"]]);
    });

    it("does not call an entry saved, show it or send it when the write fails", async () => {
        const { asha, clock, another, serverSummary } = await withOneUnsent();
        asha.storageFault = on("write", "fail");
        expect(await asha.app.submit(another)).toMatchObject({ ok: false, error: { code: "storage_failed" } });
        expect(asha.summary.totalSavings).toBe(5000);
        asha.hasSignal = true;
        await clock.advance(60_000);
        expect(serverSummary().totalSavings).toBe(5000);

        asha.storageFault = () => undefined;
        expect(await asha.app.submit(another)).toMatchObject({ ok: true });
    });

    it("calls an entry saved when the write reported a failure but took effect", async () => {
        const { asha, another } = await withOneUnsent();
        asha.storageFault = on("write", "failAfter");
        expect(await asha.app.submit(another)).toMatchObject({ ok: true });
    });

    it("refuses more before it grows past what Android can read back", async () => {
        const { asha, commands } = await withOneUnsent();
        const agenda = Array.from({ length: 50 }, () => ({ item: "क".repeat(500), decision: "ख".repeat(500) }));
        let result;
        do result = await asha.app.submit(commands.make("addMeeting", { date: asha.state.session.today, agenda }));
        while (result.ok);
        expect(result.error.code).toBe("queue_full");
        expect(Buffer.byteLength(asha.stored.storage.get(queueKey) ?? "")).toBeLessThan(2_000_000);
    });

    it("opens as version 1 stored it", async () => {
        const { asha } = await withOneUnsent();
        asha.stored.storage.set(queueKey, readFileSync(new URL("../testing/queue-v1.txt", import.meta.url), "utf8"));
        await asha.restart();
        expect(asha.outbox.map((item) => [item.command.name, item.state, item.subject])).toEqual([
            ["addLoan", "failed", "Rani"],
            ["addRepayment", "waiting", "Rani"],
            ["saveSheet", "pending", ""],
        ]);
    });
});
