import type { AccountId, Id } from "@shg/types";
import { onDemand } from "../../navigation/on-demand";
import type { ScreenTable } from "../../navigation/types";
import { BankAndCash } from "./BankAndCash";
import type { Move } from "./moves";

export type AccountsParams = {
    BankAndCash: undefined;
    BankAccountForm: { accountId?: Id } | undefined;
    TransactionForm: { move: Move; account?: AccountId };
    BalanceCheck: { account?: AccountId } | undefined;
};

export const accountsScreens: ScreenTable<AccountsParams> = {
    BankAndCash,
    BankAccountForm: onDemand(async () => (await import("../rarer-screens")).BankAccountForm),
    TransactionForm: onDemand(async () => (await import("../rarer-screens")).TransactionForm),
    BalanceCheck: onDemand(async () => (await import("../rarer-screens")).BalanceCheck),
};
