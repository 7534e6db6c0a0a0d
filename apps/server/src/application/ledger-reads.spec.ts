import { randomUUID } from "node:crypto";
import { Books, summaryOf, verifyBooks } from "@shg/core";
import { randomCommand, seededRandom } from "@shg/core/testing";
import { writeRoutes } from "@shg/types";
import { expect, onTestFinished, test } from "vitest";
import { createGroup, today } from "../testing/sample-group";
import { startTestServer } from "../testing/test-server";
import { createTestStore } from "../testing/test-store";

const SEED = 7;

test(`after random writes, a synced copy and a restarted server agree with the running one (seed ${SEED})`, async () => {
    const location = await createTestStore();
    const [running, restarted] = [await startTestServer({ location }), await startTestServer({ location })];
    onTestFinished(() => Promise.all([running.stop(), restarted.stop()]).then(() => location.remove()));
    const officer = await running.signIn();
    const group = await createGroup(officer);
    const [copy, random, statuses] = [new Books(), seededRandom(SEED), new Set<number>()];

    let since = 0;
    async function sync() {
        const { records, revision } = await officer.get(`${group}/changes?since=${since}`);
        copy.apply(records);
        since = revision;
    }
    for (let step = 0; step < 200; step++) {
        await sync();
        const { name, groupId, params, body } = randomCommand(copy, random, today);
        const { method, path } = writeRoutes[name];
        const url = path.replaceAll(/:(\w+)/g, (_, parameter) => ({ groupId, ...params })[parameter]);
        statuses.add((await officer.send(method, url, body, randomUUID())).status);
    }
    await sync();

    expect([...statuses].filter((status) => status >= 500)).toEqual([]);
    expect(since).toBeGreaterThan(50);
    expect(verifyBooks([...copy.records()])).toEqual([]);
    expect(await officer.get(`${group}/summary`)).toEqual(summaryOf(copy, today));
    expect((await officer.get("/groups")).items).toEqual([await officer.get(group)]);
    for (const list of ["summary", "members", "entries", "loans", "bank-accounts"]) {
        expect(await officer.at(restarted.url).get(`${group}/${list}`)).toEqual(await officer.get(`${group}/${list}`));
    }
});
