import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { verifyBooks } from "@shg/core";
import { systemClock } from "@shg/redux";
import { commandsFor, save, SERVER, TestPhone } from "@shg/redux/testing";
import { expect, it, onTestFinished } from "vitest";
import { createTestStore, newPhone } from "../testing";
import { startServerProcess } from "../testing/server-process";

const ENTRIES = 60;

it("records each queued entry once, though the server is killed in the middle of writes", async () => {
    const store = await createTestStore();
    let server = await startServerProcess(store);
    let writesUntilKill = Infinity;
    let killed: Promise<void> | undefined;
    const phone = new TestPhone(systemClock, (url, request) => {
        if (request.method === "POST" && --writesUntilKill === 0) {
            const victim = server;
            killed = sleep(2).then(() => victim.kill());
        }
        return fetch(url.replace(SERVER, server.url), request);
    });
    onTestFinished(async () => {
        phone.app.stop();
        await server.kill();
        await store.remove();
    });

    const number = newPhone();
    await phone.app.started;
    await phone.app.requestCode(number);
    await phone.app.verifyCode(number, await server.codeSentTo(number));
    phone.hasSignal = false;
    const groupId = randomUUID();
    const commands = commandsFor(groupId, phone.state.session.today);
    await save(phone, commands.group(0));
    await phone.app.openGroup(groupId);
    const memberId = await save(phone, commands.member("Rani"));
    for (let rupees = 1; rupees <= ENTRIES; rupees++) await save(phone, commands.extra(memberId, rupees));

    phone.hasSignal = true;
    for (const writes of [15, 15]) {
        writesUntilKill = writes;
        await phone.app.refresh();
        await killed;
        expect(phone.status).toMatchObject({ failed: 0 });
        // Without signal until the next server is up: the dead one's port is no longer ours to call.
        phone.hasSignal = false;
        server = await startServerProcess(store);
        phone.hasSignal = true;
    }
    await phone.app.refresh();

    // A fresh download shows what the server itself holds.
    expect(phone.outbox).toEqual([]);
    await phone.app.closeGroup();
    phone.stored.books.clear();
    await phone.app.openGroup(groupId);
    await phone.app.refresh();
    expect(phone.books.entries.size).toBe(ENTRIES);
    expect(phone.summary.cashInHand).toBe((100 * ENTRIES * (ENTRIES + 1)) / 2);
    expect(verifyBooks(phone.books.records())).toEqual([]);
});
