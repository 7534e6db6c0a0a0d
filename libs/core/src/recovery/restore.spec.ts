import type { BookRecord } from "@shg/types";
import { describe, expect, it } from "vitest";
import { Books } from "../books/books";
import { judge } from "../commands/judge";
import { creatorIdOf } from "../group/commands";
import { randomBooks, TestGroup } from "../testing";
import { recordsMissingFrom } from "./missing";
import { commandsToRestore } from "./restore";

/** Resends what `backup` lacks, and gives the refusals. */
function restore(group: TestGroup, backup: Books): string[] {
    const lost = recordsMissingFrom(backup, [...group.books.records()]);
    return commandsToRestore(group.id, backup, lost).flatMap(({ command }) => {
        const verdict = judge(backup, command, { ...group.context, now: "2030-01-01T00:00:00.000Z" });
        if (verdict.ok) backup.apply(verdict.records);
        return verdict.ok ? [] : [`${command.name}: ${verdict.error.message}`];
    });
}

const unkept = new Set(["createdAt", "at", "audit", "batchId", "expected", "movedIn"]);

function facts(group: TestGroup, books: Books) {
    const records = [...books.records()].filter(({ id }) => id !== creatorIdOf(group.id));
    const byId = Object.fromEntries(records.map((record) => [record.id, record]));
    return JSON.parse(JSON.stringify(byId, (field, value) => (unkept.has(field) ? undefined : value)));
}

describe("putting lost records back", () => {
    it.each(Array.from({ length: 30 }, (_, seed) => seed))(
        "gives the same books, from any backup or none (seed %i)",
        (seed) => {
            let backup: BookRecord[] = [];
            let step = 0;
            const group = randomBooks(seed, 200, ({ books }) => {
                if (++step === (seed % 6) * 30) backup = [...books.records()];
            });
            const books = new Books(backup);
            expect(restore(group, books)).toEqual([]);
            expect(facts(group, books)).toEqual(facts(group, group.books));
            expect(recordsMissingFrom(books, [...group.books.records()])).toEqual([]);
        }
    );

    it("does not undo an edit that was made after the restore", () => {
        const group = new TestGroup();
        const id = group.addMember();
        const backup = new Books(group.books.records());
        group.run("editMember", { address: "Lost", education: "Class 7" }, { id });
        const later = judge(backup, group.command("editMember", { address: "Newer" }, { id }), group.context);
        if (later.ok) backup.apply(later.records);

        restore(group, backup);
        expect(backup.members.get(id)).toMatchObject({ address: "Newer", education: "Class 7" });
    });
});
