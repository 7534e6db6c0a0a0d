import { randomUUID } from "node:crypto";
import { summaryOf } from "@shg/core";
import { afterAll, expect, test } from "vitest";
import { findMembership } from "../database/memberships";
import { openDatabase } from "../database/open";
import type { Database } from "../database/schema";
import { deposit, groupForm, today } from "../testing/sample-group";
import { createTestStore } from "../testing/test-store";
import { BooksCache } from "./books-cache";
import { readBooks } from "./ledger-reads";
import { writeBooks } from "./ledger-writes";

const caller = { uid: randomUUID(), phone: "+919876500001" };

async function storeWithCaller(): Promise<Database> {
    const location = await createTestStore();
    const store = await openDatabase(location);
    afterAll(() => store.close().then(() => location.remove()));
    await store.db
        .insertInto("users")
        .values({ ...caller, display_name: '""', language: "en", created_at: today })
        .execute();
    return store.db;
}
const [db, restoredDb] = [await storeWithCaller(), await storeWithCaller()];

function ledgerOn(database: Database, cache = new BooksCache()) {
    const context = { db: database, cache, clock: Date.now };
    return {
        create: (groupId: string) =>
            writeBooks(context, caller, { name: "createGroup", key: groupId, path: {}, body: groupForm }),
        deposit: (groupId: string, amount: number) =>
            writeBooks(context, caller, {
                name: "addTransaction",
                key: randomUUID(),
                path: { groupId },
                body: deposit(amount),
            }),
        summary: (groupId: string, asker = caller) =>
            readBooks(context, asker, { name: "summary", path: { groupId }, query: {} }),
    };
}

test("a process sees what another wrote, when it reads and when it writes", async () => {
    const [first, second, groupId] = [ledgerOn(db), ledgerOn(db), randomUUID()];
    await first.create(groupId);
    await second.deposit(groupId, 1);
    await first.deposit(groupId, 20);
    expect(await second.summary(groupId)).toMatchObject({ cashInHand: 1000_21 });
    expect(await first.summary(groupId)).toMatchObject({ cashInHand: 1000_21 });
});

test.each([0, 1, 2])("a store restored under the cache, with %i other writes since, is read afresh", async (writes) => {
    const [cache, groupId, restored] = [new BooksCache(), randomUUID(), ledgerOn(restoredDb)];
    await ledgerOn(db, cache).create(groupId);
    await ledgerOn(db, cache).deposit(groupId, 500_00);
    await restored.create(groupId);
    for (let count = 0; count < writes; count++) await restored.deposit(groupId, 1);
    expect(await ledgerOn(restoredDb, cache).summary(groupId)).toMatchObject({ cashInHand: 1000_00 + writes });
});

test("a write that lands after the head was read is caught up with once, not lost or doubled", async () => {
    const [cache, other, groupId] = [new BooksCache(), ledgerOn(db), randomUUID()];
    await other.create(groupId);
    const { head } = await findMembership(db, groupId, caller.phone);
    await other.deposit(groupId, 7);
    expect(summaryOf(await cache.booksAt(db, groupId, head), today).cashInHand).toBe(1000_07);
    expect(await ledgerOn(db, cache).summary(groupId)).toMatchObject({ cashInHand: 1000_07 });
});

test("a full cache drops the least used group, and an outsider does not bring it back", async () => {
    const cache = new BooksCache(10);
    const [ledger, older, newer] = [ledgerOn(db, cache), randomUUID(), randomUUID()];
    const kept = () => [older, newer].filter((groupId) => cache.seemsOfficer(groupId, caller.phone));
    await ledger.create(older);
    await ledger.create(newer);
    await expect(ledger.summary(older, { ...caller, phone: "+919876500002" })).rejects.toMatchObject({ status: 403 });
    expect(kept()).toEqual([newer]);
    await ledger.deposit(older, 1);
    expect(kept()).toEqual([older]);
});
