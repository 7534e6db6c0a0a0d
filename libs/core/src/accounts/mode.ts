import type { AccountId, Id } from "@shg/types";
import { CASH } from "../books/entries";
import { invalidField } from "../refusal";

export type PaymentMode = { mode: "cash" } | { mode: "bank"; bankAccountId: Id };

export function modeOfAccount(account: AccountId): PaymentMode {
    return account === CASH ? { mode: "cash" } : { mode: "bank", bankAccountId: account };
}

export function accountFromMode({ mode, bankAccountId }: { mode?: string; bankAccountId?: Id | null }): AccountId {
    if (mode === "cash") {
        if (bankAccountId) throw invalidField("bankAccountId", "a cash payment names no bank account");
        return CASH;
    }
    if (mode !== "bank") throw invalidField("mode", "expected cash or bank");
    if (!bankAccountId) throw invalidField("bankAccountId", "a bank payment needs its account");
    return bankAccountId;
}
