import type { BookStorage } from "../ports";
import { succeeds } from "./attempts";

/** Removes as many of the matching texts as it can, and says whether that was all of them. */
export async function removeTexts(storage: BookStorage, matches: (name: string) => boolean): Promise<boolean> {
    const names = await storage.list().catch(() => undefined);
    if (!names) return false;
    const removals = names.filter(matches).map((name) => succeeds(() => storage.remove(name)));
    return (await Promise.all(removals)).every(Boolean);
}
