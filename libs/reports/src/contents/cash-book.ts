import {
    accountOf,
    batchKindOf,
    type Books,
    CASH,
    cashBookOf,
    formatRupees,
    historyFiguresOf,
    type HistoryRow,
    isInHistory,
    isStanding,
    type Period,
} from "@shg/core";
import { accountName, describeCheck, describeEntry, type Translate } from "@shg/translations";
import type { AccountId } from "@shg/types";
import type { Content, Row, Table } from "../document";
import { dateColumn, moneyColumn, textColumn } from "./columns";
import { particularsOf } from "./particulars";

function wordsOf(
    t: Translate,
    books: Books,
    { entry, entries, flow, amount }: HistoryRow,
    account?: AccountId
): string {
    const bank = account ? undefined : accountOf(entry);
    return [
        entry.batchId && entries.length > 1
            ? t(`entries.batch.${batchKindOf(books, entry.batchId)}`)
            : describeEntry(t, books, entry).text,
        flow && bank && bank !== CASH && accountName(t, bank, books),
        // A count, or a transfer within the group, is in neither column.
        !flow && !entry.void && formatRupees(amount),
        entry.kind === "balanceCheck" && describeCheck(t, entry),
    ]
        .filter(Boolean)
        .join(" · ");
}

function rowOf(t: Translate, books: Books, row: HistoryRow, account?: AccountId): Row {
    const { flow, amount, balance } = row;
    const entry = row.entries.find(isStanding) ?? row.entry;
    const words = [{ date: entry.date }, particularsOf(t, wordsOf(t, books, row, account), entry, amount)];
    if (entry.void) return { cells: words, style: "voided" };
    return { cells: [...words, flow === "in" ? amount : undefined, flow === "out" ? amount : undefined, balance] };
}

export function cashBookContent(t: Translate, books: Books, account: AccountId | undefined, period: Period): Content {
    const { opening, moneyIn, moneyOut, closing } = historyFiguresOf(books, account, period);
    const isEmpty = !books.entriesBetween(period.from, period.to).some((entry) => isInHistory(entry, account));
    const table = (): Table => ({
        columns: [
            dateColumn(t("common.date")),
            textColumn(t("reports.particulars")),
            moneyColumn(t("reports.cashBook.moneyIn")),
            moneyColumn(t("reports.cashBook.moneyOut")),
            moneyColumn(t("reports.cashBook.balance")),
        ],
        rows: [
            { cells: [undefined, t("reports.opening"), undefined, undefined, opening], style: "total" },
            ...cashBookOf(books, account, period).flatMap(({ rows }) =>
                rows.map((row) => rowOf(t, books, row, account))
            ),
            { cells: [undefined, t("common.total"), moneyIn, moneyOut, closing], style: "total" },
        ],
    });
    const totals = [
        { label: t("reports.opening"), amount: opening },
        { label: t("reports.cashBook.moneyIn"), amount: moneyIn },
        { label: t("reports.cashBook.moneyOut"), amount: moneyOut },
        { label: t("reports.closing"), amount: closing, isMain: true },
    ];
    return {
        about: account ? accountName(t, account, books) : t("reports.allAccounts"),
        isEmpty,
        summary: [{ totals }],
        tables: () => (isEmpty ? [] : [table()]),
    };
}
