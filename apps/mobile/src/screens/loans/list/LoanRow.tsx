import { useNavigation } from "@react-navigation/native";
import { formatRupees, nameBehind, originOf } from "@shg/core";
import { isSameJson, useBooks, useIsAnyPending } from "@shg/redux";
import { formatDate, formatDay } from "@shg/translations";
import type { Loan, LoanFigures } from "@shg/types";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "../../../components/Badge";
import { PendingBadge } from "../../../components/PendingBadge";
import { ListRow } from "../../../components/ListRow";
import { Box } from "../../../components/primitives/Box";
import { useTranslation } from "../../../i18n";
import { space } from "../../../theme";
import { lateText } from "../words";

function StatusBadges({ standing }: { standing: LoanFigures | undefined }) {
    const { t } = useTranslation();
    if (!standing) return <Badge tone="positive" icon="check" label={t("loans.status.closed")} />;
    const { status, overdueAmount, daysLate, nextDue } = standing;
    if (status === "overdue") {
        const overdue = t("loans.overdueBy", { amount: formatRupees(overdueAmount) });
        return <Badge tone="error" label={`${overdue} · ${lateText(t, daysLate)}`} />;
    }
    const next =
        nextDue && t("loans.list.next", { amount: formatRupees(nextDue.amount), date: formatDay(t, nextDue.date) });
    return <Badge label={[t("loans.status.active"), next].filter(Boolean).join(" · ")} />;
}

/** Without a `standing`, the loan is closed or voided. */
export const LoanRow = memo(function LoanRow({ loan, standing }: { loan: Loan; standing?: LoanFigures }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { party, hasLeft, recordIds } = useBooks(
        (books) => ({
            party: nameBehind(books, loan),
            hasLeft: books.members.get(loan.memberId ?? "")?.active === false,
            recordIds: [loan, ...books.entriesOfLoan(originOf(loan))].map(({ id }) => id),
        }),
        [loan],
        isSameJson
    );
    const isPending = useIsAnyPending(recordIds);
    const terms = { amount: formatRupees(loan.amount), date: formatDate(t, loan.date) };
    return (
        <ListRow
            testID="loan-row"
            icon={loan.direction === "issued" ? "hand-coin-outline" : "bank-outline"}
            iconTone={standing?.status === "overdue" ? "error" : undefined}
            title={party}
            description={t(loan.opening ? "loans.list.openingTerms" : "loans.list.terms", terms)}
            amount={standing?.outstanding ?? 0}
            amountNote={t(`loans.outstanding.${loan.direction}`)}
            voidReason={loan.void?.reason}
            onPress={() => navigation.navigate("LoanDetail", { loanId: loan.id })}
        >
            <Box style={styles.badges}>
                {!loan.void && <StatusBadges standing={standing} />}
                {standing && hasLeft && <Badge tone="warning" label={t("loans.hasLeft")} />}
                {isPending && <PendingBadge />}
            </Box>
        </ListRow>
    );
}, isSameJson);

const styles = StyleSheet.create({ badges: { flexDirection: "row", flexWrap: "wrap", gap: space.xs } });
