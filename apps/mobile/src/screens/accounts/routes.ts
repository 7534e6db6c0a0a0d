import type { Id } from "@shg/types";
import type { ScreenTable } from "../../navigation/types";

export type AccountsParams = {
    BankAndCash: undefined;
    BankAccountForm: { accountId?: Id } | undefined;
};

export const accountsScreens: ScreenTable<AccountsParams> = {};
