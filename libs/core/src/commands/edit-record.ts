import type { AuditItem, EditableRecord, Id } from "@shg/types";
import type { Draft } from "./draft";
import { isSameJson } from "../same-json";

export function auditOf(draft: Draft, earlier: object, changes: object): AuditItem[] {
    const earlierValues = new Map(Object.entries(earlier));
    return Object.entries(changes)
        .filter(([field, value]) => value !== undefined && !isSameJson(value, earlierValues.get(field)))
        .map(([field, value]: [string, unknown]) => ({
            field,
            earlier: earlierValues.get(field) as unknown,
            value,
            ...draft.changeStamp,
        }));
}

/**
 * Last write wins, field by field, and `audit` keeps each earlier value. `derived` holds what follows from the
 * changes and needs no audit of its own.
 */
export function editRecord<Edited extends EditableRecord>(
    draft: Draft,
    record: Edited,
    changes: Partial<Edited>,
    derived: Partial<Edited> = {}
): Id {
    const items = auditOf(draft, record, changes);
    const changed = Object.fromEntries(items.map(({ field, value }) => [field, value]));
    const edited = { ...record, ...changed, ...derived, audit: [...(derived.audit ?? record.audit), ...items] };
    return isSameJson(edited, record) ? record.id : draft.put(edited);
}
