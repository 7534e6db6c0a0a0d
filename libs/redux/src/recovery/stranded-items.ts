import { Books, commandsToRestore } from "@shg/core";
import type { Command } from "@shg/types";
import { sharedSubjectOf } from "../outbox/subject";
import type { Stranded } from "../state/sync-slice";

export interface StrandedItem {
    command: Command;
    subject: string;
}

/** The stranded records as the commands that would put them back, in the order in which they were first made. */
export function strandedItems(books: Books, { gone, records }: Stranded): StrandedItem[] {
    const lost = new Map(records.map((record) => [record.id, record]));
    const both = { record: (id: string) => lost.get(id) ?? books.record(id) };
    return commandsToRestore(books.group.id, gone ? new Books() : books, records).map((step) => ({
        command: step.command,
        subject: sharedSubjectOf(both, step.records),
    }));
}
