import type { BookRecord, Entry, Id, RecordKind, RecordOf } from "@shg/types";
import type { RecordsTable } from "./schema";

type StoredRecord = Pick<RecordsTable, "data" | "void" | "replaced_by">;

export interface Authorship {
    groupId: Id;
    revision: number;
    uid: Id;
}

export function rowOf(record: BookRecord, { groupId, revision, uid }: Authorship): RecordsTable {
    const member = record.kind === "member" ? record : undefined;
    const entry = "audit" in record ? undefined : record;
    return {
        group_id: groupId,
        id: record.id,
        kind: record.kind,
        revision,
        written_by: uid,
        amount: entry?.amount ?? null,
        date: entry?.date ?? null,
        void: entry?.void ? JSON.stringify(entry.void) : null,
        replaced_by: entry?.replacedBy ?? null,
        role: member?.role ?? null,
        active: member ? (member.active ? 1 : 0) : null,
        phone: member?.phone ?? null,
        data: JSON.stringify(entry?.void ? { ...entry, void: undefined, replacedBy: undefined } : record),
    };
}

/** For a row whose `kind` the query has fixed. */
export function parseRecord<Kind extends RecordKind>(_kind: Kind, data: string): RecordOf<Kind> {
    return JSON.parse(data);
}

export function recordOf(row: StoredRecord): BookRecord {
    if (row.void === null) return JSON.parse(row.data);
    const entry: Entry = { ...JSON.parse(row.data), void: JSON.parse(row.void) };
    if (row.replaced_by !== null) entry.replacedBy = row.replaced_by;
    return entry;
}
