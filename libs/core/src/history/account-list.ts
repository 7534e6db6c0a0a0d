import type { AccountId, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { byCreation, CASH } from "../books/entries";

export interface AccountBalance {
    id: AccountId;
    balance: Paise;
    closed: boolean;
}

/** Cash, then the banks in the order in which they were added, with the closed ones last. */
export function accountBalancesOf(books: Books): AccountBalance[] {
    const banks = [...books.bankAccounts.values()].sort(
        (one, other) => Number(one.closed) - Number(other.closed) || byCreation(one, other)
    );
    return [{ id: CASH, closed: false }, ...banks].map(({ id, closed }) => ({
        id,
        closed,
        balance: books.balance(id),
    }));
}
