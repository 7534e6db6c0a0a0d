import type { AccountId, EntryOf } from "@shg/types";
import type { Books } from "../books/books";
import { CASH, EXTERNAL, type Movement } from "../books/entries";
import { mustFind } from "../books/lookup";
import { invalidField, Refusal } from "../refusal";

export function checkAccountOpen(books: Books, accountId: AccountId): void {
    if (accountId === CASH) return;
    if (mustFind(books, "bankAccount", accountId, "bankAccountId").closed) {
        throw new Refusal("account_closed", { accountId });
    }
}

export function checkAccountsOpen(books: Books, { from, to }: Movement): void {
    for (const place of [from, to]) if (place !== EXTERNAL) checkAccountOpen(books, place);
}

export function checkTransaction({ kind, from, to }: EntryOf<"deposit" | "withdrawal" | "transfer">): void {
    if ((from === EXTERNAL) !== (kind === "deposit")) {
        throw invalidField("from", kind === "deposit" ? "a deposit comes from external" : "expected an account");
    }
    if ((to === EXTERNAL) !== (kind === "withdrawal")) {
        throw invalidField("to", kind === "withdrawal" ? "a withdrawal goes to external" : "expected an account");
    }
    if (from === to) throw invalidField("to", "a transfer needs two different accounts");
}
