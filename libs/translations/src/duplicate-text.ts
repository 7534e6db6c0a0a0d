import { formatRupees } from "@shg/core";
import type { ErrorBody } from "@shg/types";
import { formatDate } from "./dates";
import type { Translate } from "./translator";

type Duplicate = NonNullable<ErrorBody["duplicates"]>[number];

/** Who has already recorded what. */
export function duplicateText(t: Translate, { authorName: name, date, amount }: Duplicate): string {
    const facts = { name, date: formatDate(t, date) };
    if (amount === undefined) return t("common.duplicate.record", facts);
    return t("common.duplicate.payment", { ...facts, amount: formatRupees(amount) });
}

/** The answer that drops her own copy. */
export function sameAgainText(t: Translate, { duplicates = [] }: ErrorBody): string {
    const isPayment = duplicates.some(({ amount }) => amount !== undefined);
    return t(isPayment ? "common.duplicate.samePayment" : "common.duplicate.sameRecord");
}
