import { type Books, todayInIndia, warmUpSteps } from "@shg/core";
import type { Clock } from "../ports";

/** Lets the first screen be drawn first. */
const WARM_UP_DELAY_MS = 200;
/** Half a frame at a time, so that a tap is never kept waiting. */
const SLICE_MS = 8;

/** Builds the open books' indexes in the background. It rests once they are built, until the books change. */
export function warmingTask(clock: Clock, openBooks: () => Books | undefined): () => Promise<number | null> {
    let warming: { books: Books; version: number; steps: Iterator<unknown> } | undefined;
    function startOver(books: Books): number {
        warming = { books, version: books.version, steps: warmUpSteps(books, todayInIndia(clock.now())) };
        return WARM_UP_DELAY_MS;
    }
    return async () => {
        const books = openBooks();
        if (!books?.hasGroup) {
            warming = undefined;
            return null;
        }
        if (books !== warming?.books) return startOver(books);
        for (const start = clock.now(); Math.abs(clock.now() - start) < SLICE_MS;) {
            // A saved sheet leaves every member's arrears to be worked out again.
            if (warming.steps.next().done) return books.version === warming.version ? null : startOver(books);
        }
        return SLICE_MS;
    };
}
