import type { AuditItem, ChangeType, EditableRecord, Entry, Id, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { compareText, isBackDated } from "../books/entries";
import { mustFindEntry } from "../books/lookup";

export type FieldChange = Pick<AuditItem, "field" | "earlier" | "value" | "effectiveMonth">;

interface Stamp {
    /** Unique, and sorts by time. */
    key: string;
    at: string;
    authorId: Id;
}

interface BatchChange {
    type: "void" | "backDated";
    entry: Entry;
    /** With the rest of its batch, where they were written or voided together. */
    entries: Entry[];
    amount: Paise;
}

export type Change = Stamp &
    (
        | BatchChange
        | { type: "correction"; entry: Entry; earlier: Entry }
        | { type: "edit"; record: EditableRecord; fields: FieldChange[] }
    );

function entryChanges(books: Books): Change[] {
    const changes: Change[] = [];
    const ofBatches = new Map<Id, (Stamp & BatchChange)[]>();
    const note = (type: BatchChange["type"], entry: Entry, at: string, authorId: Id) => {
        // A count and its booked difference are not amounts to add up.
        const batchId = entry.kind === "balanceCheck" ? undefined : entry.batchId;
        const ofBatch = (batchId && ofBatches.get(batchId)) || [];
        const shared = ofBatch.find((change) => change.type === type && change.at === at);
        if (shared) {
            shared.entries.push(entry);
            shared.amount += entry.amount;
        } else {
            const key = `${at}_${type}_${batchId ? `batch_${batchId}` : entry.id}`;
            const change = { type, key, at, authorId, entry, entries: [entry], amount: entry.amount };
            if (batchId) ofBatches.set(batchId, [...ofBatch, change]);
            changes.push(change);
        }
    };
    for (const entry of books.irregularEntries()) {
        const { createdAt: at, authorId } = entry;
        if (entry.void && !entry.replacedBy) note("void", entry, entry.void.at, entry.void.authorId);
        if (isBackDated(entry)) note("backDated", entry, at, authorId);
        if (entry.replaces) {
            const earlier = mustFindEntry(books, entry.replaces);
            changes.push({ type: "correction", key: `${at}_correction_${entry.id}`, at, authorId, entry, earlier });
        }
    }
    return changes;
}

/** One for each save, with all the fields that it changed. */
function editsOf(record: EditableRecord): Change[] {
    const edits = new Map<string, Change & { type: "edit" }>();
    for (const item of record.audit) {
        const { at, authorId } = item;
        const key = `${at}_edit_${record.id}_${authorId}`;
        const edit = edits.get(key);
        if (edit) edit.fields.push(item);
        else edits.set(key, { type: "edit", key, at, authorId, record, fields: [item] });
    }
    return [...edits.values()];
}

/** Every void, correction, back-dated entry and edit, the latest first. */
export function changesOf(books: Books, type?: ChangeType): Change[] {
    const { group, members, bankAccounts, meetings, activities } = books;
    const edited = [group, ...members.values(), ...bankAccounts.values(), ...meetings.values(), ...activities.values()];
    return [...entryChanges(books), ...edited.flatMap(editsOf)]
        .filter((change) => type === undefined || change.type === type)
        .sort((one, other) => compareText(other.key, one.key));
}
