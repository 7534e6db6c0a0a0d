import { accountBalancesOf, CASH } from "@shg/core";
import { isSameItems, useBooks } from "@shg/redux";
import type { Id } from "@shg/types";

export function useOpenBanks(): Id[] {
    return useBooks(
        (books) => accountBalancesOf(books).flatMap(({ id, closed }) => (id === CASH || closed ? [] : [id])),
        [],
        isSameItems
    );
}
