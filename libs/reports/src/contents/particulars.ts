import { formatRupees } from "@shg/core";
import type { Translate } from "@shg/translations";
import type { Entry, Paise } from "@shg/types";

/** A voided amount is given in words, outside the columns, so that no sum of a column can take it in. */
export function particularsOf(t: Translate, what: string, entry: Entry, amount: Paise = entry.amount): string {
    const voided = entry.void ? [formatRupees(amount), t("common.voided", { reason: entry.void.reason })] : [];
    return [what, entry.note, ...voided].filter(Boolean).join(" · ");
}
