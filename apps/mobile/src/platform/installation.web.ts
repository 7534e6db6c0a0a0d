const canInstall = isSecureContext && "serviceWorker" in navigator && !__DEV__;

/** Offline, or refused by the browser: the app works all the same, and the next start asks again. */
const ignore = () => undefined;

export function keepStorage(): void {
    if (isSecureContext) navigator.storage.persist().catch(ignore);
}

function restartInto(worker: ServiceWorker): void {
    navigator.serviceWorker.addEventListener("controllerchange", () => location.reload(), { once: true });
    worker.postMessage({ type: "SKIP_WAITING" }, []);
}

async function install(isIdle: () => boolean): Promise<void> {
    const registration = await navigator.serviceWorker.register("/service-worker.js");
    // A new version waits until nothing typed can be lost: the app has just started, or is put away while idle.
    const restartIfIdle = () =>
        registration.waiting && registration.active && isIdle() && restartInto(registration.waiting);
    restartIfIdle();
    document.addEventListener("visibilitychange", () => {
        if (document.hidden) restartIfIdle();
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
    if (worker.state === "installed") return restartInto(worker);
    worker.addEventListener("statechange", () => worker.state === "installed" && restartInto(worker));
}
