import { CASH } from "@shg/core";
import { useBooks, useRemembered } from "@shg/redux";
import type { HistoryChoice } from "./history-choice";

/** The remembered filters. */
export function useHistoryChoice() {
    const [remembered, setChoice] = useRemembered<HistoryChoice>("history", {});
    // An account that was still pending when she chose it may since have been refused.
    const account = useBooks(
        (books) => [CASH, ...books.bankAccounts.keys()].find((id) => id === remembered.account),
        [remembered.account]
    );
    return { choice: { ...remembered, account }, setChoice };
}
