import type { Clock } from "../ports";
import { LONGEST_DELAY_MS } from "./backoff";

/** Runs a task again after the delay that it asks for, or sooner when woken, and never twice at once. */
export class Repeater {
    private cancelTimer: (() => void) | undefined;
    private running: Promise<void> | undefined;
    private next: Promise<void> | undefined;
    private isNudged = false;
    private isStopped = false;

    /** `task` gives the delay in milliseconds, or null to rest until woken. */
    constructor(
        private readonly clock: Clock,
        private readonly task: () => Promise<number | null>
    ) {}

    /** Runs it as soon as possible. Resolves once a run that began after this call has ended. */
    wake(): Promise<void> {
        if (this.isStopped) return Promise.resolve();
        if (!this.running) return (this.running = this.run());
        const again = () => {
            this.next = undefined;
            return this.wake();
        };
        return (this.next ??= this.running.then(again, again));
    }

    /** Runs it after `delayMs`, unless it is already waiting for a turn. */
    nudge(delayMs = 0): void {
        if (this.running) this.isNudged = true;
        else if (this.cancelTimer) return;
        else if (delayMs > 0) this.wakeAfter(delayMs);
        else void this.wake();
    }

    stop(): void {
        this.isStopped = true;
        this.cancelTimer?.();
    }

    private wakeAfter(delayMs: number): void {
        if (!this.isStopped) this.cancelTimer = this.clock.schedule(() => void this.wake(), delayMs);
    }

    private async run(): Promise<void> {
        this.cancelTimer?.();
        this.cancelTimer = undefined;
        // Lets `running` be set before the task can wake or nudge.
        await Promise.resolve();
        this.isNudged = false;
        // If the task throws, the error surfaces and the loop still goes on.
        let delayMs: number | null = LONGEST_DELAY_MS;
        try {
            delayMs = this.isStopped ? null : await this.task();
        } finally {
            this.running = undefined;
            if (delayMs === null && this.isNudged) void this.wake();
            if (delayMs !== null) this.wakeAfter(delayMs);
        }
    }
}
