import { useEffect, useEffectEvent } from "react";

// The browser's Back works as Android's does. Its history holds one entry for each thing that Back can close (a
// screen, a dialog, a search field) and no addresses, so a reload always returns to the open group.

const handlers: (() => void)[] = [];
let screens = { count: 0, closeTop: (): void => undefined };

function depthOf(state: unknown): number {
    return typeof state === "number" ? state : 0;
}

let depth = depthOf(history.state);
/** The deepest entry that Forward can reach. */
let deepest = depth;
let isTravelling = false;

function matchHistory(): void {
    if (isTravelling) return;
    const wanted = screens.count + handlers.length;
    // Chrome's Back skips entries that were added without a tap, so those that exist are used again.
    const reachable = Math.min(wanted, deepest);
    if (reachable !== depth) {
        isTravelling = true;
        history.go(reachable - depth);
        return;
    }
    while (depth < wanted) {
        deepest = ++depth;
        history.pushState(depth, "");
    }
}

let timer: ReturnType<typeof setTimeout> | undefined;

/** After React has settled: closing a menu and opening a screen is then no change at all. */
function matchHistorySoon(): void {
    clearTimeout(timer);
    timer = setTimeout(matchHistory);
}

window.addEventListener("popstate", (event) => {
    const wentBack = !isTravelling && depthOf(event.state) < depth;
    depth = depthOf(event.state);
    deepest = Math.max(deepest, depth);
    isTravelling = false;
    if (wentBack) (handlers.at(-1) ?? screens.closeTop)();
    matchHistorySoon();
});

export function useBackButton(isActive: boolean, onBack: () => void): void {
    const handle = useEffectEvent(onBack);
    useEffect(() => {
        if (!isActive) return undefined;
        const handler = () => handle();
        handlers.push(handler);
        matchHistorySoon();
        return () => {
            handlers.splice(handlers.indexOf(handler), 1);
            matchHistorySoon();
        };
    }, [isActive]);
}

export function reportOpenScreens(count: number, closeTop: () => void): void {
    screens = { count, closeTop };
    matchHistorySoon();
}
