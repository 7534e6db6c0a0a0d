import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { afterAll, expect, test } from "vitest";
import { linkTo } from "../testing/database-link";
import { createGroup, deposit } from "../testing/sample-group";
import { startTestServer } from "../testing/test-server";
import { createTestStore } from "../testing/test-store";

const store = await createTestStore();
const link = store.databaseUrl ? await linkTo(store.databaseUrl) : undefined;
const server = await startTestServer({ location: { ...store, databaseUrl: link?.url } });
afterAll(async () => {
    await server.stop();
    link?.close();
    await store.remove();
});
const officer = await server.signIn();

// SQLite reports its page limit exactly as it does a full disk.
const limitPages = (pages: number) => () => sql.raw(`pragma max_page_count = ${pages}`).execute(server.db);

const outages = link
    ? [
          { name: "a lost connection", begin: link.cut, end: link.mend, readStatus: 503 },
          {
              name: "a connection lost as a write commits",
              begin: link.loseNextCommitAnswer,
              end: link.mend,
              readStatus: 503,
          },
      ]
    : [{ name: "a full disk", begin: limitPages(1), end: limitPages(1e9), readStatus: 200 }];

test.each(outages)("$name gives 503, loses nothing and heals without a restart", async ({ begin, end, readStatus }) => {
    const group = await createGroup(officer);
    const write = (key: string) => officer.send("POST", `${group}/transactions`, deposit(1), key);
    await begin();

    let [key, acknowledged] = [randomUUID(), 0];
    let answer = await write(key);
    for (; answer.status === 200 && acknowledged < 500; acknowledged++) answer = await write((key = randomUUID()));
    expect(answer).toMatchObject({ status: 503, body: { code: "unavailable" } });
    const during = await officer.send("GET", `${group}/summary`);
    expect([during.status, (await officer.send("GET", "/health")).status]).toEqual([readStatus, readStatus]);
    expect(during.body.cashInHand).toBe(readStatus === 200 ? 1000_00 + acknowledged : undefined);

    await end();
    expect((await write(key)).status).toBe(200);
    expect(await officer.get(`${group}/summary`)).toMatchObject({ cashInHand: 1000_00 + acknowledged + 1 });
    expect((await officer.get(`${group}/changes?since=1`)).records).toHaveLength(acknowledged + 1);
});
