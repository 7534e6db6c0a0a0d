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

/** Eight in the main part, and two in the recent one. */
async function withTenUnsent() {
    const world = await withOneUnsent();
    for (let count = 1; count < 10; count++) await save(world.asha, world.commands.extra(world.members.rani, 50));
    await world.clock.advance(0);
    return world;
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

describe("a long queue", () => {
    const recentKey = `${queueKey}.recent`;

    it("stores no more for its hundredth entry than for its twentieth", async () => {
        const { asha, commands, members, clock } = await withTenUnsent();
        let written = 0;
        asha.storageFault = ({ area, text = "" }) => void (written += area === "storage" ? text.length : 0);
        const sizes = [];
        while (sizes.length < 90) {
            written = 0;
            await save(asha, commands.extra(members.rani, 50));
            sizes.push(written);
            await clock.advance(60_000);
        }
        expect(Math.max(...sizes.slice(-10))).toBeLessThan(1.01 * Math.max(...sizes.slice(0, 10)));
        await asha.restart();
        expect(asha.summary.totalSavings).toBe(500_000);
    });

    it.each<[string, string, StorageFault]>([
        ["before the main part is written", queueKey, "crashBefore"],
        ["before the recent part is emptied", recentKey, "crashBefore"],
        ["after both", recentKey, "crashAfter"],
    ])("keeps its order, each entry once, if the phone dies %s", async (_, key, fault) => {
        const { asha, commands, members, clock } = await withTenUnsent();
        for (let count = 0; count < 7; count++) await save(asha, commands.extra(members.rani, 50));
        const ids = asha.outbox.map(({ id }) => id);
        asha.storageFault = (call) => (call.name === key && call.operation === "write" ? fault : undefined);
        await clock.advance(60_000);
        expect(asha.isOn).toBe(false);

        asha.storageFault = () => undefined;
        await asha.restart();
        expect(asha.outbox.map(({ id }) => id)).toEqual(ids);
    });

    it("does not bring back what has left it, when the recent part could not be emptied", async () => {
        const { asha, clock } = await withTenUnsent();
        asha.storageFault = (call) => (call.name === recentKey && call.operation === "write" ? "fail" : undefined);
        asha.hasSignal = true;
        await clock.advance(60_000);
        expect(asha.stored.storage.get(recentKey)).toContain("addContribution");

        asha.hasSignal = false;
        await asha.restart();
        expect([asha.outbox, asha.summary.totalSavings]).toEqual([[], 50_000]);
    });

    it("keeps what is saved after a rewrite that may or may not have happened", async () => {
        const { asha, commands, members, clock, another } = await withTenUnsent();
        for (let count = 0; count < 7; count++) await save(asha, commands.extra(members.rani, 50));
        asha.storageFault = ({ name, operation }) =>
            name === queueKey ? (operation === "write" ? "failAfter" : "fail") : undefined;
        await clock.advance(60_000);
        asha.storageFault = () => undefined;
        await save(asha, another);
        await asha.restart();
        expect(asha.outbox).toHaveLength(18);
    });

    it.each([queueKey, recentKey])("loses nothing when one part is damaged", async (key) => {
        const { asha, setAside } = await withTenUnsent();
        asha.stored.storage.set(key, "{");
        await asha.restart();
        await asha.restart();
        expect([asha.status.pending, setAside()]).toEqual([10, ["{"]]);
    });

    it("opens as it was first stored in two parts", async () => {
        const { asha } = await withOneUnsent();
        const [main, recent] = readFileSync(new URL("../testing/queue-in-parts.txt", import.meta.url), "utf8").split(
            "\n"
        );
        asha.stored.storage.set(queueKey, main).set(recentKey, recent);
        await asha.restart();
        expect(asha.outbox.map(({ subject }) => subject)).toEqual(Array(10).fill("Rani"));
    });
});
