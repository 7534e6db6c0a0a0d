import { FailedItemsBanner } from "./FailedItemsBanner";
import { PendingTotalsNote } from "./PendingTotalsNote";

/** Beside a screen's totals: which unsent entries they leave out, and that they include the others. */
export function UnsentNotes() {
    return (
        <>
            <FailedItemsBanner />
            <PendingTotalsNote />
        </>
    );
}
