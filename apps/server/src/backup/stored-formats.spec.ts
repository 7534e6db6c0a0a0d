import { readFileSync, writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { gunzipSync } from "node:zlib";
import { expect, it, onTestFinished } from "vitest";
import { verifyGroup } from "../application/verify-group";
import { sqlitePath, type StoreLocation } from "../database/open";
import { deposit } from "../testing/sample-group";
import { startTestServer } from "../testing/test-server";
import { restoreBackup } from "./restore";
import { scratchFolder, scratchStore } from "./testing/scratch-store";

// Both files hold one group as version 0.1 wrote it. They stand for people's data: add a migration, never a new file
// in their place.
const fixture = (name: string) => fileURLToPath(new URL(`testing/fixtures/${name}`, import.meta.url));
const afterTheyWereWritten = Date.parse("2027-02-01T06:00:00Z");

function unpackedStore(): Promise<StoreLocation> {
    const dataDir = scratchFolder();
    writeFileSync(sqlitePath(dataDir), gunzipSync(readFileSync(fixture("store-0.1.sqlite.gz"))));
    return Promise.resolve({ dataDir });
}

async function restoredBackup(): Promise<StoreLocation> {
    const store = await scratchStore();
    await restoreBackup(store, fixture("backup-0.1.jsonl.gz"));
    return store.location;
}

it.each([
    ["store", unpackedStore],
    ["backup", restoredBackup],
])("opens a %s of version 0.1 and carries on with its books", async (_, locate) => {
    const server = await startTestServer({ location: await locate(), clock: () => afterTheyWereWritten });
    onTestFinished(() => server.stop());
    const officer = await server.signIn("+919000000001");
    const [group] = (await officer.get("/groups")).items;

    await officer.post(`/groups/${group.id}/transactions`, { ...deposit(45_00), date: "2027-02-01" });
    expect(await officer.get(`/groups/${group.id}/summary`)).toMatchObject({
        memberCount: 2,
        cashInHand: 1000_00,
        bankBalance: 500_00,
        totalSavings: 595_00,
        loansIssuedOutstanding: 170_60,
    });
    expect(await verifyGroup(server.db, group.id)).toEqual([]);
});
