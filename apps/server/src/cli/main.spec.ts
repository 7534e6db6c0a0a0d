import { once } from "node:events";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { sql } from "kysely";
import { expect, it, vi } from "vitest";
import { backupFolder } from "../backup/backup-folder";
import { migrateOnce, scratchEmbeddedStore, scratchFolder } from "../backup/testing/scratch-store";
import { openDatabase, sqlitePath } from "../database/open";
import { startMockGateway } from "../sms/testing/mock-gateway";
import { signInAt } from "../testing/test-client";
import { runCli } from "./testing/run-cli";

it("serves, says where codes go, and finishes a request under way when told to stop", async () => {
    const dataDir = scratchFolder();
    const server = runCli(["serve"], { SHG_DATA_DIR: dataDir });
    const url = await server.printed(/running at (\S+)\n[^]*sign-in codes are printed here/);
    expect(statSync(sqlitePath(dataDir)).mode & 0o777).toBe(0o600);

    const headers = { "content-type": "application/json", expect: "100-continue" };
    const underWay = request(`${url}/auth/otp/request`, { method: "POST", headers });
    await once(underWay, "continue");
    server.child.kill("SIGTERM");
    await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow("fetch failed"), 5000);
    const [reply] = await once(underWay.end('{"phone":"9876543210"}'), "response");
    expect(reply.resume().statusCode).toBe(200);
    expect(await server.ended).toEqual({ exitCode: 0, output: expect.stringMatching(/\+919876543210: \d{6}\n/) });
});

it("serves the demo apart from the real store and gateway; then backs it up, restores and verifies it", async () => {
    const [dataDir, otherDir, gateway] = [scratchFolder(), scratchFolder(), await startMockGateway()];
    const demo = runCli(["demo"], { SHG_DATA_DIR: dataDir, SHG_SMS_URL: `http://${gateway.host}/` });
    const url = await demo.printed(/running at (\S+)\n/);
    for (const role of ["officer", "member"]) {
        const phone = await demo.printed(new RegExp(`${role}\\)?: +(\\+\\d+)\n`));
        const client = await signInAt(url, phone, () => demo.printed(new RegExp(`\\${phone}: (\\d{6})`)));
        const { items } = await client.get("/groups");
        expect((await client.get(`/groups/${items[0].id}/changes`)).role).toBe(role);
    }
    expect([gateway.requests, existsSync(sqlitePath(dataDir))]).toEqual([[], false]);

    const file = join(dataDir, "books.jsonl.gz");
    const inOther = (...args: string[]) => runCli(args, { SHG_DATA_DIR: otherDir }).ended;
    await runCli(["backup", file], { SHG_DATA_DIR: join(dataDir, "demo-store") }).ended;
    expect((await inOther("restore", file)).exitCode).toBe(0);
    expect(await inOther("restore", file)).toEqual({ exitCode: 1, output: expect.stringContaining("--replace") });
    expect((await inOther("restore", file, "--replace")).output).toContain("before-restore-");
    expect(await inOther("verify")).toEqual({ exitCode: 0, output: "Groups checked: 1. With differences: 0.\n" });
});

it("backs the embedded store up before migrating it", async () => {
    const store = scratchEmbeddedStore();
    await migrateOnce(store);
    expect((await runCli(["migrate"], { SHG_DATA_DIR: store.dataDir }).ended).output).toContain("is up to date");
    expect(readdirSync(backupFolder(store.dataDir))).toEqual([expect.stringMatching(/^before-migration-/)]);
});

it("refuses a store from a newer version untouched", async () => {
    const dataDir = scratchFolder();
    const store = await openDatabase({ dataDir });
    await sql`insert into kysely_migration values ('9999-new', '2099-01-01')`.execute(store.db);
    await store.close();
    const before = readFileSync(sqlitePath(dataDir));
    const { exitCode, output } = await runCli(["serve"], { SHG_DATA_DIR: dataDir }).ended;
    expect([exitCode, output]).toEqual([
        1,
        expect.stringMatching(/^This store was written by a newer version[^\n]*\n$/),
    ]);
    expect(readFileSync(sqlitePath(dataDir)).equals(before)).toBe(true);
});
