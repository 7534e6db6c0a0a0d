import { useNavigation } from "@react-navigation/native";
import { formatRupees } from "@shg/core";
import { formatMonthName } from "@shg/translations";
import type { IsoMonth, RegisterRow as Row } from "@shg/types";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { Money } from "../../components/Money";
import { fontFamily, hasLargeText, space, useAppTheme } from "../../theme";
import { StatusMark } from "./StatusMark";

/** Twelve names do not fit across a phone at large text sizes: each mark then carries its own month. */
export function MonthHeads({ months }: { months: IsoMonth[] }) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    if (hasLargeText) return null;
    return (
        <View aria-hidden style={[styles.cells, styles.heads, { backgroundColor: colors.elevation.level2 }]}>
            {months.map((month) => (
                <View key={month} style={styles.cell}>
                    <Text variant="labelSmall" allowFontScaling={false} style={styles.head}>
                        {formatMonthName(t, month)}
                    </Text>
                </View>
            ))}
        </View>
    );
}

/** Her name above her twelve months, so that a whole year fits a small phone without scrolling sideways. */
export const RegisterRow = memo(function RegisterRow({ row }: { row: Row }) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const navigation = useNavigation();
    const spoken = row.cells
        .filter(({ status }) => status !== "notDue")
        .map(({ month, status }) => `${formatMonthName(t, month)}: ${t(`savings.register.status.${status}`)}`);
    return (
        <TouchableRipple
            role="button"
            aria-label={[`${row.name} ${formatRupees(row.paid)}`, ...spoken].join(", ")}
            onPress={() => navigation.navigate("MemberProfile", { memberId: row.memberId })}
        >
            <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
                <View style={styles.title}>
                    <Text variant="bodyLarge" style={styles.name}>
                        {row.name}
                    </Text>
                    <Money amount={row.paid} />
                </View>
                <View style={styles.cells}>
                    {row.cells.map(({ month, status }) => (
                        <View key={month} style={styles.cell}>
                            {hasLargeText && <Text variant="bodySmall">{formatMonthName(t, month)}</Text>}
                            <StatusMark status={status} />
                        </View>
                    ))}
                </View>
            </View>
        </TouchableRipple>
    );
});

const styles = StyleSheet.create({
    row: { paddingTop: space.xs, paddingBottom: space.sm, borderBottomWidth: StyleSheet.hairlineWidth },
    title: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingHorizontal: space.lg },
    name: { flex: 1 },
    cells: { flexDirection: "row", flexWrap: hasLargeText ? "wrap" : "nowrap", paddingHorizontal: space.sm },
    cell: hasLargeText ? { width: "25%", alignItems: "center" } : { flex: 1, alignItems: "center" },
    heads: { paddingVertical: space.xs },
    // Wider than its column, so that a long name such as "नोव्हें" stays on one line.
    head: { width: 40, textAlign: "center", fontFamily: fontFamily.regular },
});
