import { formatRupees, type SheetLine } from "@shg/core";
import type { Paise } from "@shg/types";
import { StyleSheet } from "react-native";
import { Badge } from "../../components/Badge";
import { PendingBadge } from "../../components/PendingBadge";
import { Hint } from "../../components/Hint";
import { Box } from "../../components/primitives/Box";
import { Text } from "../../components/Text";
import { useTranslation } from "../../i18n";
import { space, useAppTheme } from "../../theme";
import { describeMonth, describeSplit } from "./saving-words";

const inRupees = (paise: Paise) => ({ amount: formatRupees(paise) });

/** Under a name on the sheet: due and paid, then only what is out of the ordinary. */
export function RowNotes({ line, isPending }: { line: SheetLine; isPending: boolean }) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { arrears, undecided, penaltyTaken, hasWaiver, remaining, plan } = line;
    return (
        <>
            <Hint>{describeMonth(t, line)}</Hint>
            {plan.saving > remaining && (
                <Text variant="bodyMedium" style={{ color: colors.primary }}>
                    {describeSplit(t, plan.split)}
                </Text>
            )}
            <Box style={styles.badges}>
                {arrears > 0 && <Badge tone="error" label={t("savings.arrears", inRupees(arrears))} />}
                {undecided.thisMonth > 0 && (
                    <Badge tone="warning" label={t("savings.penalty.suggested", inRupees(undecided.thisMonth))} />
                )}
                {penaltyTaken > 0 && <Badge icon="check" label={t("savings.penalty.paid", inRupees(penaltyTaken))} />}
                {hasWaiver && <Badge label={t("savings.penalty.isWaived")} />}
                {isPending && <PendingBadge />}
            </Box>
            {undecided.earlier > 0 && (
                <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                    {t("savings.penalty.earlier", inRupees(undecided.earlier))}
                </Text>
            )}
        </>
    );
}

const styles = StyleSheet.create({ badges: { flexDirection: "row", flexWrap: "wrap", gap: space.xs } });
