import * as fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import { MINUTE_MS } from "../durations";
import { Shelves } from "./books-shelves";

afterEach(() => void vi.useRealTimers().restoreAllMocks());

function shelvesWith(sizes: Record<string, number>) {
    const shelves = new Shelves(80_000);
    const seen = new Set<string>();
    const put = (id: string, records: number) => {
        seen.add(id);
        shelves.put(id, { records }, records);
    };
    for (const [id, records] of Object.entries(sizes)) put(id, records);
    const crowd = () => Array.from({ length: 200 }, (_, index) => put(`small ${index}`, 970));
    return { shelves, put, crowd, kept: () => [...seen].filter((id) => shelves.peek(id)) };
}

test("a group larger than all the room and an ordinary one do not push each other out", () => {
    const { put, kept } = shelvesWith({ ordinary: 3000, huge: 100_000 });
    put("ordinary", 3001);
    put("huge", 100_001);
    expect(kept()).toEqual(["ordinary", "huge"]);
});

test("a large group gives way to other large ones, the least recently used first", () => {
    const { shelves, put, kept } = shelvesWith({ first: 30_000, second: 30_000, ordinary: 3000 });
    shelves.use("first");
    put("third", 30_000);
    expect(kept()).toEqual(["first", "ordinary", "third"]);
});

test("a large group outlasts a crowd of small ones, until it has been idle for an hour", () => {
    vi.spyOn(performance, "now").mockImplementation(() => Date.now());
    vi.useFakeTimers();
    const { shelves, crowd, kept } = shelvesWith({ large: 29_970 });
    for (let round = 0; round < 2; round++) {
        vi.advanceTimersByTime(50 * MINUTE_MS);
        crowd();
        expect(shelves.use("large")).toBeDefined();
    }
    expect(kept()).toHaveLength(51);

    vi.advanceTimersByTime(61 * MINUTE_MS);
    crowd();
    expect(kept()).toHaveLength(80);
    expect(kept()).not.toContain("large");
});

test("the latest group is always kept, and all together fit the room", () => {
    const size = fc.oneof(fc.nat(12_000), fc.nat(69_000));
    const puts = fc.array(fc.tuple(fc.nat(20).map(String), size), { size: "medium" });
    const property = fc.property(puts, (steps) => {
        const { shelves, put, kept } = shelvesWith({});
        for (const [id, records] of steps) {
            put(id, records);
            expect(shelves.peek(id)).toEqual({ records });
            expect(kept().reduce((sum, each) => sum + shelves.peek(each).records, 0)).toBeLessThanOrEqual(80_000);
        }
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
});
