import { historyOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import type { ReactElement } from "react";
import { List } from "../../components/List";
import { useRowsWanted } from "../../components/use-rows-wanted";
import { useTranslation } from "../../i18n";
import { type HistoryChoice, isFiltered, spanOf } from "./history-choice";
import { HistoryLine } from "./HistoryLine";

interface Props {
    choice: HistoryChoice;
    search: string;
    header: ReactElement;
}

/** The rows that the filters and the search leave. */
export function HistoryList({ choice, search, header }: Props) {
    const { t } = useTranslation();
    const { account, period, type } = choice;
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
    return (
        <List
            // Results start at their top, wherever the history was scrolled to.
            key={search ? "results" : "history"}
            testID="history"
            items={lines}
            rowsInView={5}
            keyOf={({ row }) => row.entry.id}
            renderItem={(line) => <HistoryLine {...line} account={account} />}
            onEndReached={hasMore ? wantMore : undefined}
            header={header}
            query={search}
            empty={{
                icon: "book-open-outline",
                title: t("accounts.history.empty"),
                hint: t(isFiltered(choice) ? "accounts.history.emptyFiltered" : "accounts.history.emptyHint"),
            }}
        />
    );
}
