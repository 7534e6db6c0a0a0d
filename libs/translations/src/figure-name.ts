import type { Books, Figure } from "@shg/core";
import { accountName } from "./account-name";
import { en } from "./en";
import { isKeyOf } from "./is-key-of";
import type { Translate } from "./translator";

/** The words for one line of a statement, or for a section's total. */
export function figureName(t: Translate, books: Books, { section, head }: Figure): string {
    if (head === undefined) return t(`statements.total.${section}`);
    if (section === "receipts" && isKeyOf(en.statements.receipt, head)) return t(`statements.receipt.${head}`);
    if (section === "payments" && isKeyOf(en.statements.payment, head)) return t(`statements.payment.${head}`);
    if (isKeyOf(en.statements.head, head)) return t(`statements.head.${head}`);
    return isKeyOf(en.entries.category, head) ? t(`entries.category.${head}`) : accountName(t, head, books);
}
