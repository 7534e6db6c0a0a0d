import { formatRupees } from "@shg/core";
import { formatMonth, formatMonthName } from "@shg/translations";
import type { Summary } from "@shg/types";
import { StyleSheet, View } from "react-native";
import { Line, Rect, Svg } from "react-native-svg";
import { Subheading } from "../../components/Subheading";
import { Text } from "../../components/Text";
import { useTranslation } from "../../i18n";
import { hasLargeText, space, useAppTheme } from "../../theme";

const HEIGHT = 96;
const EMPTY_BAR_HEIGHT = 2;
/** Twelve Marathi month names do not fit across a phone, so only some bars are named, the latest among them. */
const NAME_EVERY = hasLargeText ? 4 : 2;

export function SavingsChart({ months }: { months: Summary["savingsByMonth"] }) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const highest = Math.max(...months.map(({ amount }) => amount));
    const slotPct = 100 / months.length;
    const spoken = months.map(({ month, amount }) => `${formatMonth(t, month)}: ${formatRupees(amount)}`).join(", ");
    const quiet = { color: colors.onSurfaceVariant };
    return (
        <>
            <Subheading>{t("group.chart.title")}</Subheading>
            <View accessible role="img" aria-label={spoken} style={styles.chart}>
                <Text variant="bodySmall" style={quiet}>
                    {highest > 0 ? formatRupees(highest) : t("group.chart.empty")}
                </Text>
                <Svg width="100%" height={HEIGHT}>
                    <Line x1="0" x2="100%" y1={0.5} y2={0.5} stroke={colors.outlineVariant} strokeDasharray="4 4" />
                    {months.map(({ month, amount }, position) => {
                        const height = Math.max(EMPTY_BAR_HEIGHT, amount > 0 ? (amount / highest) * HEIGHT : 0);
                        return (
                            <Rect
                                key={month}
                                x={`${(position + 0.15) * slotPct}%`}
                                width={`${0.7 * slotPct}%`}
                                y={HEIGHT - height}
                                height={height}
                                rx={3}
                                fill={amount > 0 ? colors.primary : colors.outlineVariant}
                            />
                        );
                    })}
                </Svg>
                <View style={styles.names}>
                    {months
                        .filter((_, position) => position % NAME_EVERY === NAME_EVERY - 1)
                        .map(({ month }) => (
                            <Text key={month} variant="bodySmall" style={[styles.name, quiet]}>
                                {formatMonthName(t, month)}
                            </Text>
                        ))}
                </View>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    chart: { paddingHorizontal: space.lg },
    names: { flexDirection: "row" },
    name: { flex: 1, textAlign: "right" },
});
