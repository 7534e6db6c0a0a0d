import { type Books, type DateSpan, formatRupees, setOffsOf } from "@shg/core";
import type { Translate } from "./translator";

/** Why receipts and payments show less interest and principal than the other papers. Undefined where they agree. */
export function describeSetOffs(t: Translate, books: Books, span: DateSpan): string | undefined {
    const { total, principal, interest } = setOffsOf(books, span);
    if (total === 0) return undefined;
    return t("statements.setOffs", {
        amount: formatRupees(total),
        principal: formatRupees(principal),
        interest: formatRupees(interest),
    });
}
