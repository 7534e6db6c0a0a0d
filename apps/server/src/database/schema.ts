import type { Id, IsoDate, Language, Paise, RecordKind, Role } from "@shg/types";
import type { Kysely } from "kysely";
import type { SignInTables } from "./sign-in-tables";

/** SQLite cannot bind a boolean. */
export type Flag = 0 | 1;

/** Free text is stored only inside JSON, which escapes the NULs and lone surrogates that a column would not keep. */
export type JsonText = string;

export interface UsersTable {
    uid: Id;
    phone: string;
    display_name: JsonText;
    language: Language;
    created_at: string;
}

/** One row for each group: its lock, and the head of its history. */
export interface GroupsTable {
    id: Id;
    revision: number;
    mark: string;
    previous_mark: string;
}

/** Every record as it now stands. `data` is the record; the other columns are what the database guards or queries. */
export interface RecordsTable {
    group_id: Id;
    id: Id;
    kind: RecordKind;
    /** The write that last changed the record, and its author. */
    revision: number;
    written_by: Id;
    /** Set on entries only. */
    amount: Paise | null;
    date: IsoDate | null;
    /** Kept out of `data`, so that an entry's `data` never changes. */
    void: JsonText | null;
    replaced_by: Id | null;
    /** Set on members only. */
    role: Role | null;
    active: Flag | null;
    phone: string | null;
    data: JsonText;
}

/** One row for each accepted write, under its idempotency key. */
export interface WritesTable {
    group_id: Id;
    key: Id;
    revision: number;
    mark: string;
    written_by: Id;
    request_hash: string;
    result_id: Id;
    /** As the ledger gave it after this write, so that listing groups need not load their books. */
    cash_in_hand: Paise;
}

export interface Tables extends SignInTables {
    users: UsersTable;
    groups: GroupsTable;
    records: RecordsTable;
    writes: WritesTable;
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

export type EngineName = "sqlite" | "postgres";
