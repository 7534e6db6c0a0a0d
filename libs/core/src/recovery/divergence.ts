import { Refusal } from "../refusal";

// `serverMark` is the server's mark at `since`, or undefined if it has no such revision.

/** Where a copy of the books stands: a revision, and the mark that came with it. */
export interface CopyPosition {
    since: number;
    mark?: string | undefined;
}

function isOtherHistory({ since, mark }: CopyPosition, serverMark: string | undefined): boolean {
    return since > 0 && mark !== undefined && mark !== serverMark;
}

/** Refuses a member's request for changes if the server's history does not pass through her copy. */
export function checkContinues(position: CopyPosition, serverMark: string | undefined): void {
    if (serverMark === undefined || isOtherHistory(position, serverMark)) throw new Refusal("history_diverged");
}

/** A restore can drop her own membership, and her phone must not take that for leaving and clear its copy. */
export function refusalOfOutsider(position: CopyPosition, serverMark: string | undefined): Refusal {
    return new Refusal("forbidden", isOtherHistory(position, serverMark) ? { diverged: true } : {});
}
