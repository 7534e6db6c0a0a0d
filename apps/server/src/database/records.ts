import type { BookRecord, Id } from "@shg/types";
import { compiledOnce } from "./compiled-once";
import { type Authorship, recordOf, rowOf } from "./record-rows";
import type { Database, RecordsTable } from "./schema";

/** Keeps a statement well under both engines' limits on bound values. */
const ROWS_PER_STATEMENT = 500;
const RECORDS_PER_PAGE = 2000;

function upsert(db: Database, rows: RecordsTable | RecordsTable[]) {
    return db
        .insertInto("records")
        .values(rows)
        .onConflict((conflict) =>
            conflict.columns(["group_id", "id"]).doUpdateSet((row) => ({
                kind: row.ref("excluded.kind"),
                revision: row.ref("excluded.revision"),
                written_by: row.ref("excluded.written_by"),
                void: row.ref("excluded.void"),
                replaced_by: row.ref("excluded.replaced_by"),
                role: row.ref("excluded.role"),
                active: row.ref("excluded.active"),
                phone: row.ref("excluded.phone"),
                data: row.ref("excluded.data"),
            }))
        );
}

const upsertOne = compiledOnce((db, row: RecordsTable) => upsert(db, row));

/** Adds or replaces the records, in the order given. */
export async function saveRecords(db: Database, records: BookRecord[], authorship: Authorship): Promise<void> {
    for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
        const rows = records.slice(start, start + ROWS_PER_STATEMENT).map((record) => rowOf(record, authorship));
        await (rows[0] && rows.length === 1 ? upsertOne(db, rows[0]) : upsert(db, rows).execute());
    }
}

interface RecordPage {
    records: BookRecord[];
    /** The page holds every record last changed up to this revision. */
    revision: number;
    more: boolean;
}

/** The records last changed after `since`. A page never ends inside a write, however large the write. */
export async function recordsAfter(db: Database, groupId: Id, since: number): Promise<RecordPage> {
    const inGroup = db
        .selectFrom("records")
        .select(["revision", "data", "void", "replaced_by"])
        .where("group_id", "=", groupId);
    const rows = await inGroup
        .where("revision", ">", since)
        .orderBy("revision")
        .limit(RECORDS_PER_PAGE + 1)
        .execute();

    const cut = rows[RECORDS_PER_PAGE]?.revision;
    if (cut === undefined)
        return { records: rows.map(recordOf), revision: rows.at(-1)?.revision ?? since, more: false };

    const whole = rows.filter(({ revision }) => revision < cut);
    if (whole.length > 0) return { records: whole.map(recordOf), revision: cut - 1, more: true };
    return { records: (await inGroup.where("revision", "=", cut).execute()).map(recordOf), revision: cut, more: true };
}
