import { CASH, formatRupees, type HistoryRow } from "@shg/core";
import { useBooks } from "@shg/redux";
import { formatDate, placeName } from "@shg/translations";
import type { AccountId } from "@shg/types";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Subheading } from "../../components/Subheading";
import { accountBehind } from "../entries/account-behind";
import { BatchRow } from "../entries/BatchRow";
import { EntryRow } from "../entries/EntryRow";

interface Props {
    row: HistoryRow;
    /** The one whose history this is, which rows need not name. */
    account: AccountId | undefined;
    startsDay: boolean;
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
});
