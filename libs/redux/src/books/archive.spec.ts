import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import {
    Books,
    changesOf,
    duesListOf,
    historyOf,
    judge,
    loanListOf,
    memberListOf,
    passbookOf,
    periodContaining,
    positionOf,
    reportOf,
    summaryOf,
    TOTALS_VERSION,
    warmUpSteps,
} from "@shg/core";
import { randomBooks, randomCommand, seededRandom } from "@shg/core/testing";
import { type BookRecord, reportTypes } from "@shg/types";
import { describe, expect, it } from "vitest";
import { decodeSegment, encodeSegment } from "./segment";

const seeds = Array.from({ length: 20 }, (_, seed) => seed);
const idsOf = (records: Iterable<BookRecord>) => [...records].map(({ id }) => id).sort();
const asJson = (value: unknown) => JSON.parse(JSON.stringify(value));

function textOf(books: Books): string {
    const records = [...books.records()];
    return encodeSegment({ since: 0, revision: 1, mark: "", role: "officer", whole: true, records });
}

function booksStoredIn(fixture: string): Books {
    const { records, archive } = decodeSegment(
        readFileSync(new URL(`../testing/${fixture}`, import.meta.url), "utf8")
    )!;
    return new Books(records, archive);
}

/** Each asks the books another way, so whichever comes first meets them still packed. */
const questions: ((books: Books, today: string) => unknown)[] = [
    summaryOf,
    duesListOf,
    memberListOf,
    (books) => [books.size, idsOf(books.records())],
    (books) => changesOf(books).map(({ key }) => key),
    (books) => historyOf(books).days.map(({ rows }) => rows.map((row) => [row.balance, idsOf(row.entries)])),
    (books) => idsOf(books.members.values()).map((id) => passbookOf(books, id)),
    (books) => idsOf(books.activities.values()).map((id) => idsOf(books.entriesOfActivity(id))),
    (books, today) => [loanListOf(books, "issued", today), loanListOf(books, "received", today)],
    (books, today) => reportTypes.map((type) => reportOf(books, type, periodContaining("month", today))),
];

describe("books opened from stored totals", () => {
    it.each(seeds)("judge and answer as books built from every record do (seed %i)", (seed) => {
        const { books: built, context, today } = randomBooks(seed, 100);
        const { archive } = decodeSegment(textOf(built))!;
        const opened = new Books([], archive);
        const warmUp = warmUpSteps(opened, today);
        const random = seededRandom(seed + 1000);
        expect(archive?.entries.size).toBe(built.entries.size);

        for (let step = 0; step < 40; step++) {
            const command = randomCommand(built, random, today);
            const [verdict, expected] = [judge(opened, command, context), judge(built, command, context)];
            expect(verdict.ok && idsOf(verdict.records)).toEqual(expected.ok && idsOf(expected.records));
            if (verdict.ok && expected.ok) {
                opened.apply(verdict.records);
                built.apply(expected.records);
            }
            if (seed % 2 === 0) warmUp.next();
            if (step % 4 < 3) continue;
            const ask = questions[(seed + (step >> 2)) % questions.length];
            expect(asJson(ask(opened, today))).toEqual(asJson(ask(new Books(built.records()), today)));
        }
    });

    it("are built from the records where the totals are those of other rules", () => {
        const { books, today } = randomBooks(1);
        const totals = { version: TOTALS_VERSION + 1, timelines: [], closedLoans: {} };
        const segment = decodeSegment(JSON.stringify({ ...JSON.parse(textOf(books)), totals }))!;
        expect(summaryOf(new Books(segment.records, segment.archive), today)).toEqual(summaryOf(books, today));
    });

    it("are built from the records of a copy that release 0.1 stored", () => {
        const books = booksStoredIn("books-v1.txt");
        expect(books.size).toBe(33);
        expect(positionOf(books)).toEqual({
            cashInHand: 172470,
            bankBalance: 120710,
            loansIssuedOutstanding: 5560,
            totalSavings: 414482,
            loansReceivedOutstanding: 33446,
            grants: 46075,
            surplus: -195263,
        });
    });

    it("open as they were first stored with totals and packed lists", () => {
        const books = booksStoredIn("books-with-totals.txt");
        expect(books.size).toBe(99);
        expect(positionOf(books)).toEqual({
            cashInHand: 2999800,
            bankBalance: 1514729,
            loansIssuedOutstanding: 727278,
            totalSavings: 2200447,
            loansReceivedOutstanding: 0,
            grants: 0,
            surplus: 3041360,
        });
        const attendees = [...books.meetings.values()].flatMap(({ attendeeIds }) => attendeeIds);
        expect(attendees.filter((id) => books.members.has(id))).toHaveLength(42);
    });

    it("need TOTALS_VERSION raised whenever these sums change", () => {
        const sums = seeds.map((seed) =>
            new Books(randomBooks(seed).books.records())
                .totals()
                .timelines.map(([, days, nets]) => days.map((day, index) => `${day} ${nets[index]}`).join())
                .sort()
        );
        const digest = createHash("sha256").update(JSON.stringify(sums)).digest("hex").slice(0, 12);
        expect({ TOTALS_VERSION, digest }).toMatchInlineSnapshot(`
          {
            "TOTALS_VERSION": 2,
            "digest": "6e005806376d",
          }
        `);
    });
});
