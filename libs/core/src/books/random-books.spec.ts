import { type BookRecord, bookRecordSchema, writeRoutes } from "@shg/types";
import { describe, expect, it } from "vitest";
import { judge } from "../commands/judge";
import { summaryOf } from "../group/summary";
import { writeReply } from "../replies/write-reply";
import { randomBooks, seededRandom } from "../testing";
import { Books } from "./books";
import { isStanding } from "./entries";
import { positionOf, totalAssetsOf, totalFundsOf } from "./position";
import { verifyBooks } from "./verify";

const seeds = Array.from({ length: 25 }, (_, seed) => seed);

/** From the raw entries, without the timelines that the rules use. */
function lowestEndOfDay(books: Books, account: string, opening: number): number {
    const moves = [...books.entries.values()].filter(isStanding);
    const endOf = (day: string) =>
        moves
            .filter(({ date }) => date <= day)
            .reduce(
                (sum, { from, to, amount }) => sum + (to === account ? amount : 0) - (from === account ? amount : 0),
                opening
            );
    return Math.min(opening, ...[...new Set(moves.map(({ date }) => date))].map(endOf));
}

describe("random back-dated entries, voids and corrections", () => {
    it.each(seeds)("keep the identity and every day's balance (seed %i)", (seed) => {
        randomBooks(seed, 130, ({ books }, command) => {
            const position = positionOf(books);
            expect(totalAssetsOf(position), `after ${command.name}`).toBe(totalFundsOf(position));
            expect(lowestEndOfDay(books, "cash", books.group.openingCash)).toBeGreaterThanOrEqual(0);
            for (const { id, openingBalance } of books.bankAccounts.values()) {
                expect(lowestEndOfDay(books, id, openingBalance)).toBeGreaterThanOrEqual(0);
            }
            expect(verifyBooks(books.records())).toEqual([]);
        });
    });

    it.each(seeds)("give the same books whatever order the records arrive in (seed %i)", (seed) => {
        const group = randomBooks(seed);
        const random = seededRandom(seed);
        const records: BookRecord[] = JSON.parse(JSON.stringify([...group.books.records()]));
        const shuffled = records
            .map((record) => ({ record, rank: random() }))
            .sort((first, second) => first.rank - second.rank);
        const rebuilt = new Books(shuffled.map(({ record }) => bookRecordSchema.parse(record)));
        expect({ ...summaryOf(rebuilt, group.today), nextMeeting: null }).toEqual({
            ...group.summary,
            nextMeeting: null,
        });
        for (const record of records) expect(rebuilt.record(record.id)).toEqual(record);
    });

    it.each(seeds)("never count twice when a command is judged again (seed %i)", (seed) => {
        randomBooks(seed, 80, ({ books, context }, command, verdict) => {
            const before = { version: books.version, size: books.size, position: positionOf(books) };
            const again = judge(books, command, context);
            expect(again.ok ? again.records : [], `${command.name}, first ${verdict.ok}`).toEqual([]);
            expect({ version: books.version, size: books.size, position: positionOf(books) }).toEqual(before);
        });
    });

    it("reach every kind of entry, and answer each write in its documented shape", () => {
        const kinds = new Set<string>();
        for (const seed of seeds) {
            randomBooks(seed, 120, ({ books, actor, today }, { name }, verdict) => {
                if (!verdict.ok) return;
                for (const record of verdict.records) kinds.add("method" in record ? record.method : record.kind);
                const reply = writeReply(books, name, verdict.resultId, { ...actor, today });
                expect(writeRoutes[name].reply.safeParse(reply).error).toBeUndefined();
            });
        }
        expect([...kinds].sort().join(" ")).toBe(
            "activity activityEntry balanceCheck bankAccount contribution deposit group interestAdjustment loan meeting " +
                "member payment payout penaltyWaiver profitShare setOff transfer withdrawal writeOff"
        );
    });
});
