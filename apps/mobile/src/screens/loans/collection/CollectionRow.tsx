import {
    amountAsTyped,
    type CollectionMark,
    formatRupees,
    type LoanToCollect,
    nameBehind,
    openLoansOf,
    originOf,
} from "@shg/core";
import { useBooks, useIsOfficer } from "@shg/redux";
import { formatDate, formatDay, type Translate } from "@shg/translations";
import type { Id, LoanFigures } from "@shg/types";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { CheckRow } from "../../../components/CheckRow";
import { AmountInput } from "../../../components/fields/Input";
import { ListRow } from "../../../components/ListRow";
import { Box } from "../../../components/primitives/Box";
import { Text } from "../../../components/Text";
import { useTranslation } from "../../../i18n";
import { hasLargeText, space, useAppTheme, useTone } from "../../../theme";

function dueText(t: Translate, { dueThisMonth, overdueAmount }: LoanFigures): string {
    const amounts = { amount: formatRupees(dueThisMonth), overdue: formatRupees(overdueAmount) };
    if (overdueAmount === 0) return t("loans.collection.due", amounts);
    return t(overdueAmount === dueThisMonth ? "loans.collection.allOverdue" : "loans.collection.withOverdue", amounts);
}

interface Props extends LoanToCollect {
    mark: CollectionMark;
    error: string | undefined;
    onChange: (loanId: Id, mark: CollectionMark) => void;
}

export const CollectionRow = memo(function CollectionRow(props: Props) {
    const { loan, standing, repaidLater, mark, error, onChange } = props;
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const warning = useTone("warning").text;
    const isOfficer = useIsOfficer();
    const name = useBooks((books) => nameBehind(books, loan), [loan]);
    const hasOtherLoans = useBooks((books) => openLoansOf(books, loan.memberId ?? "").length > 1, [loan]);
    const which = hasOtherLoans ? `\n${t("loans.collection.loanOf", { date: formatDate(t, loan.date) })}` : "";
    const description = dueText(t, standing) + which;
    if (!isOfficer) return <ListRow icon="hand-coin-outline" title={name} description={description} />;

    const typed = mark === true ? amountAsTyped(standing.dueThisMonth) : mark;
    const isTicked = typed.trim() !== "";
    const tint = isTicked ? colors.elevation.level2 : undefined;
    const change = (next: CollectionMark) => onChange(originOf(loan), next);
    return (
        <Box
            testID="collection-row"
            style={[styles.row, { borderColor: colors.outlineVariant, backgroundColor: tint }]}
        >
            <Box style={!hasLargeText && styles.side}>
                <Box style={!hasLargeText && styles.tick}>
                    <CheckRow
                        flush
                        label={name}
                        description={description}
                        checked={isTicked}
                        onChange={(checked) => change(checked || "")}
                    />
                </Box>
                <Box style={!hasLargeText && styles.amount}>
                    <AmountInput
                        compact
                        label={t("loans.collection.amountOf", { name })}
                        value={typed}
                        onChange={change}
                    />
                </Box>
            </Box>
            {repaidLater && (
                <Text variant="bodyMedium" style={{ color: warning }}>
                    {t("loans.collection.repaidLater", {
                        amount: formatRupees(repaidLater.amount),
                        date: formatDay(t, repaidLater.date),
                    })}
                </Text>
            )}
            {error ? (
                <Text variant="bodyMedium" style={{ color: colors.error }}>
                    {error}
                </Text>
            ) : null}
        </Box>
    );
});

const styles = StyleSheet.create({
    row: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderTopWidth: StyleSheet.hairlineWidth },
    side: { flexDirection: "row", alignItems: "center", gap: space.sm },
    tick: { flex: 1 },
    amount: { width: 112 },
});
