import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Client } from "pg";
import type { StoreLocation } from "../database/open";

export const testDatabaseUrl = process.env.TEST_DATABASE_URL || undefined;

export interface TestStore extends StoreLocation {
    remove(): Promise<void>;
}

async function administer(statement: string): Promise<void> {
    const client = new Client({ connectionString: testDatabaseUrl });
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

/** An empty store: a database of its own where TEST_DATABASE_URL is set, and otherwise a temporary folder. */
export async function createTestStore(): Promise<TestStore> {
    const dataDir = mkdtempSync(join(tmpdir(), "shg-test-"));
    const name = `shg_test_${randomUUID().replaceAll("-", "")}`;
    if (testDatabaseUrl) await administer(`create database ${name}`);
    return {
        dataDir,
        databaseUrl: testDatabaseUrl && Object.assign(new URL(testDatabaseUrl), { pathname: name }).href,
        async remove() {
            rmSync(dataDir, { recursive: true, force: true });
            if (testDatabaseUrl) await administer(`drop database ${name} with (force)`);
        },
    };
}
