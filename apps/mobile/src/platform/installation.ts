/** Asks that stored entries never be cleared to make room. A phone's are not. */
export function keepStorage(): void {}

/** Makes the app open offline and update itself at a moment when `isIdle`. A phone's app is updated by its store. */
export function stayUpToDate(_isIdle: () => boolean): void {}

/** Fetches the newest version and restarts into it. Only the web build can. */
export const updateNow: (() => Promise<void>) | undefined = undefined;
