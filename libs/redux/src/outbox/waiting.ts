import { EXTERNAL, isEntry, isStanding, movesMoney, newIdOf } from "@shg/core";
import type { BookRecord, Id } from "@shg/types";
import type { Verdict } from "./overlay";
import { isAcknowledged, type QueuedItem } from "./queued-item";

/** Refusals that an earlier entry's money may cure, as when a loan is paid out of the same meeting's savings. */
const shortfalls = new Set(["insufficient_balance", "exceeds_savings", "exceeds_surplus", "has_outstanding_loan"]);

const uuids = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

function idsCreatedBy({ command, createdId, records = [] }: QueuedItem): Id[] {
    const newId = newIdOf(command);
    const rows = records.filter((record) => "batchId" in record && record.batchId === newId);
    return [newId, createdId ?? newId, ...rows.map((row) => row.id)];
}

const spends = (record: BookRecord) =>
    isEntry(record) && isStanding(record) && movesMoney(record) && record.to === EXTERNAL;

/** False only if it is known to do nothing but spend. */
function mayBringMoney({ records = [] }: QueuedItem): boolean {
    return records.length === 0 || !records.every(spends);
}

/** The items held back because they name a record of a failed or waiting item before them, or need its money. */
export function waitingIds(items: readonly QueuedItem[], verdictOn: (id: Id) => Verdict | undefined): Set<Id> {
    const waiting = new Set<Id>();
    if (!items.some((item) => item.failure)) return waiting;
    const missingIds = new Set<Id>();
    const troubledGroups = new Set<Id>();
    const shortGroups = new Set<Id>();

    function dependsOnTrouble({ command }: QueuedItem): boolean {
        const verdict = verdictOn(command.id);
        if (verdict?.is === "arrived") return false;
        const isShort = verdict?.is === "refused" && shortfalls.has(verdict.error.code);
        if (isShort && shortGroups.has(command.groupId)) return true;
        return (JSON.stringify(command).match(uuids) ?? []).some((id) => missingIds.has(id));
    }

    for (const item of items) {
        const { id, groupId } = item.command;
        if (!item.failure) {
            if (isAcknowledged(item) || !troubledGroups.has(groupId) || !dependsOnTrouble(item)) continue;
            waiting.add(id);
        }
        troubledGroups.add(groupId);
        if (mayBringMoney(item)) shortGroups.add(groupId);
        for (const created of idsCreatedBy(item)) missingIds.add(created);
    }
    return waiting;
}
