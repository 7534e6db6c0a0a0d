import type { LeavingPlan, LeavingTotals } from "@shg/core";
import { StyleSheet } from "react-native";
import { Box } from "../../components/primitives/Box";
import { ValueRow } from "../../components/ValueRow";
import { useTranslation } from "../../i18n";
import { radius, space, useAppTheme } from "../../theme";

/** The sum as she would do it on paper: savings against loans, and who owes whom after it. */
export function LeavingSum({ plan, totals }: { plan: LeavingPlan; totals: LeavingTotals }) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const result =
        totals.repay > 0
            ? { label: t("members.leaving.stillOwed"), amount: totals.repay, tone: "error" as const }
            : { label: t("members.leaving.hers"), amount: plan.payout };
    return (
        <Box style={[styles.sum, { backgroundColor: colors.elevation.level2 }]}>
            <ValueRow flush label={t("members.leaving.savings")} amount={plan.savings} />
            {totals.debt > 0 && <ValueRow flush label={t("members.leaving.debt")} amount={totals.debt} />}
            {totals.setOff > 0 && <ValueRow flush label={t("members.leaving.setOff")} amount={totals.setOff} />}
            <ValueRow flush strong {...result} testID="leaving-result" />
        </Box>
    );
}

const styles = StyleSheet.create({ sum: { borderRadius: radius.md, padding: space.md, gap: space.xs } });
