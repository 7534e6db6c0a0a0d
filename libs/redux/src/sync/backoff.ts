import type { Clock } from "../ports";

const FIRST_DELAY_MS = 2000;
export const LONGEST_DELAY_MS = 30_000;
const LONGEST_REQUESTED_DELAY_MS = 15 * 60_000;

/** Doubles with each failure. The jitter keeps a village's phones from all returning at the same instant. */
export function retryDelayMs(failures: number, clock: Clock, retryAfterSeconds = 0): number {
    const ceiling = Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS);
    const requested = Math.min(retryAfterSeconds * 1000, LONGEST_REQUESTED_DELAY_MS);
    return requested + Math.round((ceiling * (1 + clock.random())) / 2);
}
