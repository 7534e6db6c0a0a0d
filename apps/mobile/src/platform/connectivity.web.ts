export function watchConnectivity(_serverAddress: string, report: (isOnline: boolean) => void): () => void {
    const watch = new AbortController();
    const update = () => report(navigator.onLine);
    window.addEventListener("online", update, { signal: watch.signal });
    window.addEventListener("offline", update, { signal: watch.signal });
    update();
    return () => watch.abort();
}
