import { type RowDraft, sheetLineOf } from "@shg/core";
import type { IsoMonth, Member } from "@shg/types";
import { useSheetDraft, useSheetEditor } from "./sheet-drafts";

/** A member's row with her marks on it, and the way to change them. */
export function useSheetLine(member: Member, month: IsoMonth) {
    const { markRows } = useSheetEditor(month);
    const marked = useSheetDraft(
        month,
        (sheet) => ({ date: sheet.date, draft: sheet.rows[member.id] ?? {} }),
        ({ date, draft }, books, today) => ({
            draft,
            line: sheetLineOf(books, member, { month, date, today }, draft),
            entries: [...books.entriesCovering(member.id, month)],
        }),
        [member]
    );
    const mark = (fields: RowDraft) => markRows([member.id], (row) => ({ ...row, ...fields }));
    // From the sheet as it stands: a row that has just scrolled into view may not show "All paid" yet.
    const toggle = () => markRows([member.id], (row) => ({ ...row, saving: row.saving ? undefined : "ticked" }));
    return { ...marked, mark, toggle };
}
