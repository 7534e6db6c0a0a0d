import type { Failure, Outcome } from "@shg/api";
import type { Id } from "@shg/types";
import { joinSegments, type Segment } from "../books/segment";
import type { Link } from "./link";

export interface Page {
    segment: Segment;
    /** How much of the group's history the phone has with this page, from 0 to 1. */
    progress: number;
}

export async function pageAfter(
    link: Link,
    groupId: Id,
    tip: Segment | undefined,
    patient: boolean
): Promise<Outcome<Page>> {
    const since = tip?.revision ?? 0;
    const query = { since, mark: tip?.mark };
    const outcome = await link.ask((client) => client.changes(groupId, query, patient || !tip?.whole));
    if (!outcome.ok) return outcome;
    const { revision, mark, role, more, records, latestRevision } = outcome.value;
    const segment = { since, revision, mark, role, whole: !more, records };
    return { ok: true, value: { segment, progress: revision / Math.max(latestRevision, revision, 1) } };
}

/** Whether the server's history no longer continues from what the phone holds. */
export function hasDiverged(page: Outcome<Page>, tip: Segment | undefined): boolean {
    if (!page.ok) return page.error.code === "history_diverged";
    const { revision, mark } = page.value.segment;
    return tip !== undefined && (revision < tip.revision || (revision === tip.revision && mark !== tip.mark));
}

/** The whole books afresh, as one segment. The copy in use is not touched meanwhile. */
export async function downloadWhole(link: Link, groupId: Id): Promise<{ ok: true; value: Segment } | Failure> {
    let pages: Segment[] = [];
    for (;;) {
        const page = await pageAfter(link, groupId, pages.at(-1), true);
        if (!page.ok) return page;
        const { segment } = page.value;
        const [first = segment] = pages;
        if (first.role !== segment.role) {
            pages = [];
            continue;
        }
        pages.push(segment);
        if (segment.whole) return { ok: true, value: joinSegments([first, ...pages.slice(1)]) };
    }
}
