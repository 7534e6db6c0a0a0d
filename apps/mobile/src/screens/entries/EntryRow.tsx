import { useNavigation } from "@react-navigation/native";
import { flowOf } from "@shg/core";
import { isSameItems, useBooks } from "@shg/redux";
import { describeCheck, describeEntry, formatDate } from "@shg/translations";
import type { Entry } from "@shg/types";
import { memo } from "react";
import { ListRow, type ListRowProps } from "../../components/ListRow";
import { useTranslation } from "../../i18n";
import { entryIcon } from "./entry-icon";

interface Props extends Pick<ListRowProps, "amount" | "amountNote" | "children" | "onPress"> {
    entry: Entry;
    /** In place of the way the group's money moved, as in a member's own ledger. */
    flow?: ListRowProps["flow"] | "none";
    /** Where the whole list is about one member, loan or activity. */
    hideWho?: boolean;
    /** Where the list is grouped by day. */
    hideDate?: boolean;
    /** More for the second line, such as the account. */
    detail?: string;
}

/** An entry of any kind in any list. It opens the entry, or the loan that it is. */
export const EntryRow = memo(function EntryRow({ entry, flow, hideWho, hideDate, detail, ...row }: Props) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { who, what } = useBooks((books) => describeEntry(t, books, entry), [t, entry], isSameItems);
    const isNamed = who !== "" && !hideWho;
    const secondLine = [
        isNamed && what,
        !hideDate && formatDate(t, entry.date),
        entry.kind === "balanceCheck" && describeCheck(t, entry),
        detail,
        entry.note,
    ];
    const open = () =>
        entry.kind === "loan" && !entry.replacedBy
            ? navigation.navigate("LoanDetail", { loanId: entry.id })
            : navigation.navigate("EntryDetail", { entryId: entry.id });
    return (
        <ListRow
            {...row}
            testID="entry-row"
            icon={entryIcon(entry)}
            title={isNamed ? who : what}
            description={secondLine.filter(Boolean).join(" · ")}
            amount={row.amount ?? (entry.kind === "penaltyWaiver" ? undefined : entry.amount)}
            flow={flow === "none" ? undefined : (flow ?? flowOf(entry))}
            recordId={entry.id}
            voidReason={entry.void?.reason}
            onPress={row.onPress ?? open}
        />
    );
});
