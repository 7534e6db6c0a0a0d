import { randomUUID } from "node:crypto";
import { verifyBooks } from "@shg/core";
import { afterAll, expect, test } from "vitest";
import { createGroup, deposit, inCash, lastYear, thisMonth, withdrawal } from "../testing/sample-group";
import { startServerProcess } from "../testing/server-process";
import { newPhone, TestClient } from "../testing/test-client";
import { createTestStore } from "../testing/test-store";

const store = await createTestStore();
// Started together on an empty store, so that their migrations race.
const servers = await Promise.all([startServerProcess(store), startServerProcess(store)]);
afterAll(async () => {
    await Promise.all(servers.map((server) => server.kill()));
    await store.remove();
});
const officer = await servers[0].signIn();
const onBoth = servers.map(({ url }) => officer.at(url));

const cashOnBoth = (group: string) => Promise.all(onBoth.map(async (each) => (await each.get(group)).cashInHand));
const statusesOf = (answers) => answers.map(({ status }) => status).sort((a, b) => a - b);
const times = (count: number, send) =>
    Promise.all(Array.from({ length: count }, (_, index) => send(onBoth[index % 2])));

test("withdrawals racing through two processes never overdraw", async () => {
    const group = await createGroup(officer);
    const answers = await times(16, (client) => client.send("POST", `${group}/transactions`, withdrawal(100_00)));
    expect(statusesOf(answers)).toEqual([...Array(10).fill(200), ...Array(6).fill(422)]);
    expect(await cashOnBoth(group)).toEqual([0, 0]);
});

test("one key sent to both at once has one effect", async () => {
    const [group, key] = [await createGroup(officer), randomUUID()];
    const replies = await times(8, (client) => client.post(`${group}/transactions`, deposit(5_00), key));
    expect(replies.map(({ id }) => id)).toEqual(Array(8).fill(key));
    expect(await cashOnBoth(group)).toEqual([1005_00, 1005_00]);
});

test("an officer demoted through one is refused at once by the other", async () => {
    const [group, second] = [await createGroup(officer), await servers[1].signIn()];
    const fields = { name: "Meena", joinDate: lastYear, phone: second.user.phone, role: "officer" };
    const { id } = await officer.post(`${group}/members`, fields);
    await second.post(`${group}/transactions`, deposit(1));
    await officer.patch(`/members/${id}`, { role: "member" });
    expect((await second.send("POST", `${group}/transactions`, deposit(2))).status).toBe(403);
});

test("the limit on codes holds across both", async () => {
    const phone = newPhone();
    const answers = await times(8, ({ url }) => new TestClient(url).send("POST", "/auth/otp/request", { phone }));
    expect(statusesOf(answers)).toEqual([200, 200, 200, 200, 429, 429, 429, 429]);
});

test("a process killed amid writes loses none that it acknowledged and leaves none half saved", async () => {
    const group = await createGroup(officer);
    const rows = [];
    for (const name of ["Meena", "Rekha", "Sunita"]) {
        rows.push({
            memberId: (await officer.post(`${group}/members`, { name, joinDate: lastYear })).id,
            amount: 0,
            extra: 1,
        });
    }
    const saveSheet = (client: TestClient, key: string) =>
        client.post(`${group}/savings-sheets/${thisMonth}`, { ...inCash, rows }, key);

    const [sent, acknowledged]: string[][] = [[], []];
    async function writeUntilKilled(): Promise<never> {
        for (;;) {
            const key = randomUUID();
            sent.push(key);
            await saveSheet(officer, key);
            if (acknowledged.push(key) === 40) void servers[0].kill();
        }
    }
    await Promise.allSettled(Array.from({ length: 8 }, writeUntilKilled));
    await Promise.all(servers.map((server) => server.kill()));
    servers.push(await startServerProcess(store));
    const afterRestart = officer.at(servers[2].url);

    const { records } = await afterRestart.get(`${group}/changes`);
    const rowsSaved = (key: string) => records.filter(({ batchId }) => batchId === key).length;
    expect(new Set(acknowledged.map(rowsSaved))).toEqual(new Set([3]));
    expect(sent.filter((key) => rowsSaved(key) % 3 !== 0)).toEqual([]);
    expect(verifyBooks(records)).toEqual([]);

    for (const key of sent) await saveSheet(afterRestart, key);
    expect(await afterRestart.get(`${group}/summary`)).toMatchObject({ totalSavings: 3 * sent.length });
});
