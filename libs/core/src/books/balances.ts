import type { Totals } from "./archive";
import type { Head } from "./heads";
import type { Post } from "./postings";
import { Timeline } from "./timeline";

export type ReadonlyTimeline = Readonly<Omit<Timeline, "add">>;

const UNTOUCHED: ReadonlyTimeline = new Timeline();

/** A timeline for every head that has been posted to. */
export class Balances {
    private readonly timelines = new Map<Head, Timeline>();

    constructor(carried: Totals["timelines"]) {
        for (const [head, days, nets] of carried) this.timelines.set(head, new Timeline([...days], [...nets]));
    }

    readonly post: Post = (head, amount, date) => {
        if (amount === 0) return;
        let timeline = this.timelines.get(head);
        if (!timeline) this.timelines.set(head, (timeline = new Timeline()));
        timeline.add(date, amount);
    };

    readonly unpost: Post = (head, amount, date) => this.post(head, -amount, date);

    of(head: Head): ReadonlyTimeline {
        return this.timelines.get(head) ?? UNTOUCHED;
    }

    all(): Totals["timelines"] {
        return [...this.timelines].map(([head, timeline]) => [head, ...timeline.changes()]);
    }
}
