import type { Command } from "@shg/types";
import type { Verdict } from "../commands/judge";
import { addDays } from "../dates/days";
import { seededRandom } from "./random";
import { randomCommand } from "./random-command";
import { TestGroup } from "./test-group";

/** Plays a year or so of random commands of every kind. The seed fixes the figures. */
export function randomBooks(
    seed: number,
    steps = 120,
    afterEach?: (group: TestGroup, command: Command, verdict: Verdict) => void
): TestGroup {
    const random = seededRandom(seed);
    const group = new TestGroup({ formationDate: "2025-01-01", booksStartDate: "2025-12-15" }, "2026-01-31");
    for (let step = 0; step < steps; step++) {
        if (random() < 0.3) group.today = addDays(group.today, Math.floor(random() * 20));
        const command = randomCommand(group.books, random, group.today);
        const verdict = group.submit(command);
        afterEach?.(group, command, verdict);
    }
    return group;
}
