import { accountOf } from "@shg/core";
import type { AccountId, Entry } from "@shg/types";

/** The account that an entry moved money in or checked; null where there is none. */
export function accountBehind(entry: Entry): AccountId | null {
    return entry.kind === "balanceCheck" ? entry.accountId : accountOf(entry);
}
