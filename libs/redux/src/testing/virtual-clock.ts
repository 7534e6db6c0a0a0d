import type { Clock } from "../ports";

/** Lets every promise that can settle do so. */
const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Time that passes only when a test says so. */
export class VirtualClock implements Clock {
    private time = Date.parse("2026-11-10T06:00:00Z");
    private readonly timers = new Set<{ at: number; task: () => void }>();

    constructor(readonly random: () => number = () => 0.5) {}

    readonly now = () => this.time;

    readonly schedule = (task: () => void, delayMs: number) => {
        const timer = { at: this.time + delayMs, task };
        this.timers.add(timer);
        return () => void this.timers.delete(timer);
    };

    readonly pause = (delayMs: number) => new Promise<void>((resolve) => void this.schedule(resolve, delayMs));

    async advance(ms: number): Promise<void> {
        const end = this.time + ms;
        for (;;) {
            await settle();
            const [next] = [...this.timers].filter((timer) => timer.at <= end).sort((a, b) => a.at - b.at);
            if (!next) break;
            this.timers.delete(next);
            this.time = next.at;
            next.task();
        }
        this.time = end;
    }
}
