import { useNavigation } from "@react-navigation/native";
import { batchKindOf, isStanding, totalOfEntries } from "@shg/core";
import { useBooks, useIsAnyPending } from "@shg/redux";
import type { Entry, Id } from "@shg/types";
import { Badge } from "../../components/Badge";
import { PendingBadge } from "../../components/PendingBadge";
import { ListRow, type ListRowProps } from "../../components/ListRow";
import { useTranslation } from "../../i18n";

interface Props extends Pick<ListRowProps, "flow" | "amountNote" | "children"> {
    batchId: Id;
    /** Those of the batch that this row stands for. */
    entries: readonly Entry[];
    /** More for the second line, such as the account. */
    detail?: string;
}

/** A sheet or other batch as one row, which opens into its members. */
export function BatchRow({ batchId, entries, detail, children, ...row }: Props) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const kind = useBooks((books) => batchKindOf(books, batchId), [batchId]);
    const isPending = useIsAnyPending(entries.map(({ id }) => id));
    const standing = entries.filter(isStanding).length;
    const voided = entries.length - standing;
    const lastStruck = entries.find((entry) => !entry.replacedBy) ?? entries[0];
    return (
        <ListRow
            {...row}
            testID="batch-row"
            icon="account-group-outline"
            title={t(`entries.batch.${kind}`)}
            description={[t("entries.count", { number: standing || voided }), detail].filter(Boolean).join(" · ")}
            amount={totalOfEntries(entries)}
            voidReason={standing === 0 ? lastStruck?.void?.reason : undefined}
            onPress={() => navigation.navigate("BatchDetail", { batchId })}
        >
            {standing > 0 && voided > 0 && (
                <Badge tone="error" icon="cancel" label={t("entries.countVoided", { number: voided })} />
            )}
            {children}
            {isPending && <PendingBadge />}
        </ListRow>
    );
}
