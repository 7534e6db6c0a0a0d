import { type Archive, type ArchivedEntries, Books, compareText, isEntry, sumOf, type Totals } from "@shg/core";
import type { BookRecord, EditableRecord, Entry } from "@shg/types";
import { packRecords, type Table, unpackRecords } from "./columns";
import { PackedEntries } from "./packed-entries";

const holdsEntries = (table: Table): table is Table<Entry> => isEntry(table.first);
const holdsEditables = (table: Table): table is Table<EditableRecord> => !isEntry(table.first);

function entriesIn(tables: PackedEntries[]): ArchivedEntries {
    return {
        size: sumOf(tables, ({ size }) => size),
        all: () => tables.flatMap((table) => table.all()),
        valuesOf: (field) => tables.flatMap((table) => table.valuesOf(field)),
        where(field, value) {
            const found: Entry[] = [];
            for (const table of tables) table.collect(field, value, found);
            return found;
        },
    };
}

/** What `archiveOf` opens. */
export function packWithTotals(records: readonly BookRecord[]): { tables: Table[]; totals: Totals } {
    const entries = records.filter(isEntry).sort((first, second) => compareText(first.id, second.id));
    const editables = records.filter((record) => !isEntry(record));
    return { tables: packRecords([...editables, ...entries]), totals: new Books(records).totals() };
}

export function archiveOf(tables: readonly Table[], totals: Totals): Archive {
    return {
        editables: unpackRecords(tables.filter(holdsEditables)),
        entries: entriesIn(tables.filter(holdsEntries).map((table) => new PackedEntries(table))),
        totals,
    };
}
