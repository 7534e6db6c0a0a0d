import type { BookRecord, Command, EditableRecord, Entry, Id } from "@shg/types";
import type { Books } from "../books/books";
import { compareText, isEntry } from "../books/entries";
import { derivedId } from "../commands/draft";
import { creatorIdOf } from "../group/commands";
import { correctionTo } from "../history/corrections";
import { asCreated, creationRequest, editSteps } from "./editable-steps";
import { comesBackInBatch, type Entries, entryRequest } from "./entry-request";
import { isVoidMissing, missingEdits } from "./missing";
import { request, type Step } from "./step";

/** Among writes of one instant, whatever the others may need comes first, and whatever is not named comes last. */
const firstAtOneInstant = [
    "createGroup",
    "addMember",
    "addBankAccount",
    "addActivity",
    "saveSheet",
    "addContribution",
    "addLoan",
    "setOffLoan",
    "addRepayment",
    "writeOffLoan",
    "payOutSavings",
];

const rank = (step: Step) => firstAtOneInstant.indexOf(step.request.name) + 1 || firstAtOneInstant.length + 1;

function inOrderMade(first: Step, second: Step): number {
    return compareText(first.at, second.at) || rank(first) - rank(second);
}

function entrySteps(books: Books, entries: readonly Entry[]): Step[] {
    const reasons = new Map(entries.map((entry) => [entry.id, entry.void?.reason]));
    const writes = new Map<Id, Entries>();
    const voids: Step[] = [];
    for (const entry of entries) {
        if (!books.record(entry.id)) {
            const id = comesBackInBatch(entry) ? entry.batchId : entry.id;
            const rows = writes.get(id);
            if (rows) rows.push(entry);
            else writes.set(id, [entry]);
        }
        if (entry.void && isVoidMissing(books, entry)) {
            const { reason, at } = entry.void;
            voids.push({
                id: derivedId(entry.id, "void"),
                request: request("voidEntry", { reason }, { id: entry.id }),
                at,
                records: [entry],
            });
        }
    }
    const made = [...writes].map(([id, records]): Step => {
        const [entry] = records;
        const { replaces } = entry;
        const again = replaces
            ? request(
                  "correctEntry",
                  { ...correctionTo(entry), reason: reasons.get(replaces) ?? "Correction" },
                  { id: replaces }
              )
            : entryRequest(records);
        return { id, request: again, at: entry.createdAt, records };
    });
    return [...made, ...voids];
}

function editableSteps(books: Books, groupId: Id, records: readonly EditableRecord[]): Step[] {
    // Creating the group makes her record too.
    const creator = records.find((record) => record.id === creatorIdOf(groupId));
    const creatorName = creator?.kind === "member" ? asCreated(creator).name : undefined;
    return records.flatMap((record) => {
        const edits = editSteps(record, missingEdits(books, record));
        if (books.record(record.id) || record === creator) return edits;
        return [
            { id: record.id, request: creationRequest(record, creatorName), at: record.createdAt, records: [record] },
            ...edits,
        ];
    });
}

/**
 * The commands that put lost records back into the books, in the order in which they were first made. They pass the
 * same rules as any others, and are recorded in the name of the officer who sends them.
 */
export function commandsToRestore(
    groupId: Id,
    books: Books,
    lost: readonly BookRecord[]
): { command: Command; records: BookRecord[] }[] {
    const editables = lost.filter((record): record is EditableRecord => !isEntry(record));
    return [...editableSteps(books, groupId, editables), ...entrySteps(books, lost.filter(isEntry))]
        .sort(inOrderMade)
        .map((step) => ({ command: { ...step.request, id: step.id, groupId }, records: step.records }));
}
