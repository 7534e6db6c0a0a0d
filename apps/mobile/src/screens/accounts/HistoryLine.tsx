import { accountBehind, CASH, formatRupees, type HistoryRow } from "@shg/core";
import { isSameItems, useBooks } from "@shg/redux";
import { formatDate, placeName } from "@shg/translations";
import type { AccountId } from "@shg/types";
import { memo } from "react";
import { Subheading } from "../../components/Subheading";
import { useTranslation } from "../../i18n";
import { BatchRow } from "../entries/BatchRow";
import { EntryRow } from "../entries/EntryRow";

interface Props {
    row: HistoryRow;
    /** The one whose history this is, which rows need not name. */
    account: AccountId | undefined;
    startsDay: boolean;
}

/** Rows are worked out afresh after every save, and most come out as they were. */
function isSameLine(earlier: Props, later: Props): boolean {
    return isSameItems(partsOf(earlier), partsOf(later));
}

function partsOf({ row, account, startsDay }: Props) {
    return [account, startsDay, row.flow, row.balance, ...row.entries];
}

/** A row of history, under its day's heading if it is the day's first. */
export const HistoryLine = memo(function HistoryLine({ row, account, startsDay }: Props) {
    const { t } = useTranslation();
    const { entry, entries, flow, balance } = row;
    const detail = useBooks(
        (books) => {
            if (entry.kind === "transfer") {
                return [entry.from, entry.to]
                    .filter((id) => id !== CASH && id !== account)
                    .map((id) => placeName(t, books, id))
                    .join(" › ");
            }
            const id = accountBehind(entry);
            if (!id || account || books.bankAccounts.size === 0) return undefined;
            return placeName(t, books, id);
        },
        [t, entry, account]
    );
    const amountNote =
        balance === undefined ? undefined : t("accounts.history.balance", { amount: formatRupees(balance) });
    return (
        <>
            {startsDay && <Subheading>{formatDate(t, entry.date)}</Subheading>}
            {entry.batchId && entries.length > 1 ? (
                <BatchRow
                    batchId={entry.batchId}
                    entries={entries}
                    flow={flow}
                    detail={detail}
                    amountNote={amountNote}
                />
            ) : (
                <EntryRow entry={entry} flow={flow ?? "none"} detail={detail} amountNote={amountNote} hideDate />
            )}
        </>
    );
}, isSameLine);
