import { loanAlertsOf } from "@shg/core";
import type { Id } from "@shg/types";
import type { GroupCopy } from "../books/group-copy";
import type { Workspace } from "./workspace";

/** Each is held in memory, and a field worker may keep the books of dozens. */
const MOST_GROUPS = 2;

/** The stored books of the groups that she is likeliest to pick, read while she looks at the list. */
export class ReadAhead {
    private readonly copies = new Map<Id, Promise<GroupCopy>>();

    constructor(private readonly workspace: Workspace) {}

    start(): void {
        const { groups, openId } = this.workspace.directory;
        const others = groups.filter(({ id, syncedAt }) => id !== openId && syncedAt !== undefined);
        others.sort((one, other) => (other.syncedAt ?? 0) - (one.syncedAt ?? 0));
        for (const { id } of others.slice(0, MOST_GROUPS)) if (!this.copies.has(id)) this.copies.set(id, this.read(id));
    }

    /** Drops the rest, since a stored copy stays as it was read only for as long as its group is not opened. */
    take(id: Id | null): Promise<GroupCopy> | undefined {
        const copy = id === null ? undefined : this.copies.get(id);
        this.drop();
        return copy;
    }

    drop(): void {
        this.copies.clear();
    }

    private async read(id: Id): Promise<GroupCopy> {
        const copy = await this.workspace.readCopy(id);
        const { group } = copy;
        group.lay(this.workspace.queue.items);
        // Group home shows these, and they replay every open loan.
        if (group.books.hasGroup) loanAlertsOf(group.books, this.workspace.judgeContext().today);
        return copy;
    }
}
