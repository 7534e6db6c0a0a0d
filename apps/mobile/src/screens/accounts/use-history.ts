import { CASH, historyOf } from "@shg/core";
import { useBooks, useRemembered } from "@shg/redux";
import { useRowsWanted } from "../../components/use-rows-wanted";
import { type HistoryChoice, spanOf } from "./history-choice";

/** The remembered filters, and the rows that they and the search leave. */
export function useHistory(search: string) {
    const [remembered, setChoice] = useRemembered<HistoryChoice>("history", {});
    const { period, type } = remembered;
    // An account that was still pending when she chose it may since have been refused.
    const account = useBooks(
        (books) => [CASH, ...books.bankAccounts.keys()].find((id) => id === remembered.account),
        [remembered.account]
    );
    const choice = { account, period, type };
    const [rowsWanted, wantMore] = useRowsWanted([account, period, type, search].join());
    const { lines, hasMore } = useBooks(
        (books) => {
            const history = historyOf(books, { account, span: spanOf(choice), type, search }, rowsWanted);
            return {
                // Latest first within a day too, so that the top balance is the one that the account shows.
                lines: history.days.flatMap(({ rows }) =>
                    [...rows].reverse().map((row, position) => ({ row, startsDay: position === 0 }))
                ),
                hasMore: history.hasMore,
            };
        },
        [account, period, type, search, rowsWanted]
    );
    return { choice, setChoice, lines, showMore: hasMore ? wantMore : undefined };
}
