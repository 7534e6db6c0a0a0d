import { batchKindOf, type Books, type Change, differencesBetween } from "@shg/core";
import { describeEntry, describeFieldChange, formatDate, recordName, type Translate } from "@shg/translations";
import type { Entry, Paise } from "@shg/types";

export const reasonLine = (t: Translate, struck: Entry) =>
    t("entries.detail.why", { reason: struck.void?.reason ?? "" });

/** What a correction changed, and why. */
export function correctionLines(t: Translate, books: Books, earlier: Entry, later: Entry): string[] {
    const lines = differencesBetween(earlier, later).map((field) => describeFieldChange(t, books, field));
    return [...lines, reasonLine(t, earlier)];
}

/** Given where the change is to several entries of a batch at once. */
export const batchIdOf = (change: Change) =>
    "entries" in change && change.entries.length > 1 ? change.entry.batchId : undefined;

export function changeWords(
    t: Translate,
    books: Books,
    change: Change
): { title: string; amount?: Paise; lines: string[] } {
    if (change.type === "edit") {
        const lines = change.fields.map((field) => describeFieldChange(t, books, field));
        return { title: recordName(t, books, change.record), lines };
    }
    const { entry } = change;
    const batchId = batchIdOf(change);
    const title = batchId ? t(`entries.batch.${batchKindOf(books, batchId)}`) : describeEntry(t, books, entry).text;
    if (change.type === "correction") return { title, lines: correctionLines(t, books, change.earlier, entry) };
    const line =
        change.type === "void"
            ? reasonLine(t, entry)
            : t("entries.changes.datedEarlier", { date: formatDate(t, entry.date) });
    return { title, amount: change.amount || undefined, lines: [line] };
}
