// Measures the figures in docs/usage/scaling.md, on the embedded store or, with TEST_DATABASE_URL, on PostgreSQL.
import { statSync } from "node:fs";
import { join } from "node:path";
import { todayInIndia } from "@shg/core";
import { sql } from "kysely";
import { startSession } from "../apps/server/src/application/sign-in/sessions";
import { userWithPhone } from "../apps/server/src/application/sign-in/users";
import { writeBackup } from "../apps/server/src/backup/write-backup";
import { openDatabase, type Store } from "../apps/server/src/database/open";
import { createDemoGroup } from "../apps/server/src/demo/demo-group";
import { demoPhones } from "../apps/server/src/demo/people";
import { startServerProcess } from "../apps/server/src/testing/server-process";
import { TestClient } from "../apps/server/src/testing/test-client";
import { createTestStore } from "../apps/server/src/testing/test-store";

const GROUPS = 16;
const SECONDS = 8;

async function storedBytes({ db, engine }: Store): Promise<number> {
    const query =
        engine === "sqlite"
            ? sql<{ bytes: number }>`select page_count * page_size as bytes from pragma_page_count, pragma_page_size`
            : sql<{ bytes: number }>`select pg_database_size(current_database()) as bytes`;
    return (await query.execute(db)).rows[0]?.bytes ?? 0;
}

/** One client for each group, each sending its next request as soon as the last is answered. */
async function perSecond(groupIds: string[], request: (groupId: string) => Promise<unknown>): Promise<number> {
    const end = Date.now() + SECONDS * 1000;
    let answered = 0;
    await Promise.all(
        groupIds.map(async (groupId) => {
            for (; Date.now() < end; answered++) await request(groupId);
        })
    );
    return Math.round(answered / SECONDS);
}

async function measureSize(store: Store, backupFile: string): Promise<string[]> {
    const emptyBytes = await storedBytes(store);
    const groupIds = [];
    while (groupIds.length < GROUPS) groupIds.push(await createDemoGroup(store.db, Date.now()));
    const bytes = (await storedBytes(store)) - emptyBytes;
    const records = (await store.db.selectFrom("records").select("id").execute()).length;
    await writeBackup(store.db, backupFile, { now: Date.now() });
    console.log(`${store.engine}: ${Math.round(records / GROUPS)} records in a three-year-old group`);
    console.log(`${Math.round(bytes / records)} bytes a record, with indexes and history`);
    console.log(`${Math.round(statSync(backupFile).size / records)} bytes a record in a backup`);
    return groupIds;
}

async function measureSpeed(officer: TestClient, groupIds: string[]): Promise<void> {
    const deposit = { kind: "deposit", from: "external", to: "cash", amount: 1, date: todayInIndia(Date.now()) };
    const polls = new Map<string, string>();
    for (const id of groupIds) {
        const { revision, mark } = await officer.get(`/groups/${id}/changes`);
        polls.set(id, `/groups/${id}/changes?since=${revision}&mark=${mark}`);
    }
    console.log(`${await perSecond(groupIds, (id) => officer.get(polls.get(id) ?? ""))} idle polls a second`);
    console.log(
        `${await perSecond(groupIds, (id) => officer.post(`/groups/${id}/transactions`, deposit))} writes a second`
    );
}

const location = await createTestStore();
const store = await openDatabase(location);
const server = await startServerProcess(location);
try {
    const groupIds = await measureSize(store, join(location.dataDir, "backup"));
    const { uid } = await userWithPhone(store.db, demoPhones.officer, undefined, Date.now());
    await measureSpeed(new TestClient(server.url, await startSession(store.db, uid, Date.now())), groupIds);
} finally {
    await server.kill();
    await store.close();
    await location.remove();
}
