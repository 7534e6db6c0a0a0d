import type { Language } from "@shg/types";

export function announceLanguage(language: Language): void {
    document.documentElement.lang = language;
}

export function guardUnload(): () => void {
    const guard = new AbortController();
    window.addEventListener("beforeunload", (event) => event.preventDefault(), { signal: guard.signal });
    return () => guard.abort();
}
