import type { Language } from "@shg/types";

/** Tells a browser's screen reader which language to speak. A phone's detects it. */
export function announceLanguage(_language: Language): void {}

/** Asks before a browser tab with typed work is closed or reloaded. Gives the way to stop asking. */
export function guardUnload(): () => void {
    return () => undefined;
}
