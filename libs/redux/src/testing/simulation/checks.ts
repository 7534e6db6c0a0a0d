import assert from "node:assert/strict";
import { positionOf, verifyBooks } from "@shg/core";
import type { FakeApi } from "@shg/fake-api";
import type { BookRecord, Id } from "@shg/types";
import type { Officer } from "./officer";

const asStored = (records: Iterable<BookRecord>) =>
    JSON.parse(JSON.stringify([...records].sort((a, b) => a.id.localeCompare(b.id))));

/** At any moment: whatever was called saved is in her books or in her list of unsent items. */
export function checkNothingVanished({ phone, saved, isReady }: Officer): void {
    if (!isReady || phone.status.queueUnreadable) return;
    const listed = new Set(phone.outbox.map((item) => item.id));
    for (const [id, { command, recordId }] of saved) {
        // Who gets a profit share may be settled only on the server.
        const isInBooks = phone.books.record(recordId ?? "") || phone.books.entriesOfBatch(id).length > 0;
        assert(recordId === undefined || listed.has(id) || isInBooks, `A saved ${command.name} vanished from view`);
    }
}

/** Once all is calm again. */
export function checkTheEnd(api: FakeApi, groupId: Id, officers: readonly Officer[], setUpWrites: number): void {
    const { writes, books } = api.ledger.history(groupId);
    const written = writes.slice(setUpWrites).map((write) => write.key);
    assert.equal(new Set(written).size, written.length, "An entry reached the server twice");
    assert.deepEqual(verifyBooks([...books.records()]), [], "The books do not balance");

    for (const { phone, saved, unsaved } of officers) {
        const listed = new Set(phone.outbox.map((item) => item.id));
        for (const [id, { command }] of saved) {
            assert(written.includes(id) || listed.has(id), `A saved ${command.name} was lost`);
        }
        for (const id of unsaved) assert(!written.includes(id), "An entry called unsaved reached the server");
        assert(
            phone.outbox.every((item) => item.state !== "pending" && !item.inTotals),
            "An item is stuck"
        );
        assert.deepEqual(asStored(phone.books.records()), asStored(books.records()), "A phone differs from the server");
        assert.deepEqual(positionOf(phone.books), positionOf(books), "A phone's totals differ from the server's");
    }
    const known = new Set(officers.flatMap((officer) => [...officer.submitted]));
    assert(
        written.every((key) => known.has(key)),
        "An entry reached the server under a second key"
    );
}
