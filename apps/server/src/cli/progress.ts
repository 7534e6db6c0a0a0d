import type { BackupOptions } from "../backup/write-backup";

const QUIET_MS = 2000;

/** Gives a function to call with the count so far. It says nothing on quick work, then a line every two seconds. */
export function progressOf(activity: string, unit: string): (count: number) => void {
    let lastSpokeAt = Date.now();
    return (count) => {
        if (Date.now() - lastSpokeAt < QUIET_MS) return;
        lastSpokeAt = Date.now();
        console.error(`${activity}: ${count} ${unit}…`);
    };
}

export function backingUpNow(): BackupOptions {
    return { now: Date.now(), onProgress: progressOf("Backing up", "rows") };
}
