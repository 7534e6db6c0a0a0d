const canInstall = isSecureContext && "serviceWorker" in navigator && !__DEV__;

/** Offline, or refused by the browser: the app works all the same, and the next start asks again. */
const ignore = () => undefined;

export function keepStorage(): void {
    if (isSecureContext) navigator.storage.persist().catch(ignore);
}

function activate(worker: ServiceWorker): void {
    worker.postMessage({ type: "SKIP_WAITING" }, []);
}

/** A new version waits until nothing typed can be lost: the app has just started, or is put away while idle. */
async function install(isIdle: () => boolean): Promise<void> {
    let hasVersion = navigator.serviceWorker.controller !== null;
    let isOutdated = false;
    // The browser may take minutes to switch, by when she could be typing again.
    navigator.serviceWorker.addEventListener("controllerchange", () => {
        isOutdated = hasVersion;
        hasVersion = true;
        if (isOutdated && isIdle()) location.reload();
    });

    const registration = await navigator.serviceWorker.register("/service-worker.js");
    function moveOnIfIdle() {
        if (!isIdle()) return;
        if (isOutdated) location.reload();
        else if (registration.waiting) activate(registration.waiting);
    }
    moveOnIfIdle();
    document.addEventListener("visibilitychange", () => {
        if (document.hidden) moveOnIfIdle();
        else registration.update().catch(ignore);
    });
}

export function stayUpToDate(isIdle: () => boolean): void {
    if (canInstall) install(isIdle).catch(ignore);
}

export async function updateNow(): Promise<void> {
    const registration = canInstall ? await navigator.serviceWorker.getRegistration() : undefined;
    await registration?.update().catch(ignore);
    const worker = registration?.installing ?? registration?.waiting;
    if (!worker) return location.reload();
    const advance = () => {
        if (worker.state === "installed") activate(worker);
        if (worker.state === "activated") location.reload();
    };
    worker.addEventListener("statechange", advance);
    advance();
}
