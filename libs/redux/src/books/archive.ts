import { type Archive, type ArchivedEntries, isEntry, sumOf, type Totals } from "@shg/core";
import type { EditableRecord, Entry } from "@shg/types";
import { type Table, unpackRecords } from "./columns";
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

export function archiveOf(tables: readonly Table[], totals: Totals): Archive {
    return {
        editables: unpackRecords(tables.filter(holdsEditables)),
        entries: entriesIn(tables.filter(holdsEntries).map((table) => new PackedEntries(table))),
        totals,
    };
}
