import type { AccountId, Id } from "@shg/types";
import { onDemand } from "../../navigation/on-demand";
import type { ScreenTable } from "../../navigation/types";
import type { Move } from "./moves";

export type AccountsParams = {
    BankAndCash: undefined;
    BankAccountForm: { accountId?: Id } | undefined;
    TransactionForm: { move: Move; account?: AccountId };
    BalanceCheck: { account?: AccountId } | undefined;
};

export const accountsScreens: ScreenTable<AccountsParams> = {
    BankAndCash: onDemand(async () => (await import("../later-screens")).BankAndCash),
    BankAccountForm: onDemand(async () => (await import("../later-screens")).BankAccountForm),
    TransactionForm: onDemand(async () => (await import("../later-screens")).TransactionForm),
    BalanceCheck: onDemand(async () => (await import("../later-screens")).BalanceCheck),
};
