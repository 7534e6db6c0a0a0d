/** After a reload, the old page can hold the lock a moment longer. */
const PATIENCE_MS = 400;

let isHeld = false;

/** Two tabs would overwrite each other's queue. The lock is held until the page goes. */
export function becomeOnlyTab(onWait: () => void): Promise<void> {
    // Locks exist only on HTTPS and localhost, which is everywhere but a development server on a LAN.
    if (isHeld || !isSecureContext) return Promise.resolve();
    return new Promise((resolve) => {
        const timer = setTimeout(onWait, PATIENCE_MS);
        void navigator.locks.request("shg-app", () => {
            isHeld = true;
            clearTimeout(timer);
            resolve();
            return new Promise<never>(() => undefined);
        });
    });
}
