import type { Books } from "@shg/core";
import type { AccountId } from "@shg/types";
import type { Translate } from "./translator";

/** "Cash in hand", or "Bank of Maharashtra ••4821". */
export function accountName(t: Translate, accountId: AccountId, books?: Books): string {
    if (accountId === "cash") return t("common.cashInHand");
    const account = books?.bankAccounts.get(accountId);
    if (!account) return t("common.bank");
    return account.accountLast4 ? `${account.bankName} ••${account.accountLast4}` : account.bankName;
}
