import { useNavigation } from "@react-navigation/native";
import { formatRupees } from "@shg/core";
import { formatMonthName } from "@shg/translations";
import type { IsoMonth, RegisterRow as Row } from "@shg/types";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Money } from "../../components/Money";
import { Box } from "../../components/primitives/Box";
import { Touchable } from "../../components/primitives/Touchable";
import { Text } from "../../components/Text";
import { useTranslation } from "../../i18n";
import { fontFamily, hasLargeText, space, useAppTheme } from "../../theme";
import { StatusMark } from "./StatusMark";

/** Twelve names do not fit across a phone at large text sizes: each mark then carries its own month. */
export function MonthHeads({ months }: { months: IsoMonth[] }) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    if (hasLargeText) return null;
    return (
        <Box aria-hidden style={[styles.cells, styles.heads, { backgroundColor: colors.elevation.level2 }]}>
            {months.map((month) => (
                <Box key={month} style={styles.cell}>
                    <Text variant="labelSmall" allowFontScaling={false} style={styles.head}>
                        {formatMonthName(t, month)}
                    </Text>
                </Box>
            ))}
        </Box>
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
        <Touchable
            role="button"
            aria-label={[`${row.name} ${formatRupees(row.paid)}`, ...spoken].join(", ")}
            onPress={() => navigation.navigate("MemberProfile", { memberId: row.memberId })}
        >
            <Box style={[styles.row, { borderColor: colors.outlineVariant }]}>
                <Box style={styles.title}>
                    <Text variant="bodyLarge" style={styles.name}>
                        {row.name}
                    </Text>
                    <Money amount={row.paid} />
                </Box>
                <Box style={styles.cells}>
                    {row.cells.map(({ month, status }) =>
                        hasLargeText ? (
                            <Box key={month} style={styles.cell}>
                                <Text variant="bodySmall">{formatMonthName(t, month)}</Text>
                                <StatusMark status={status} />
                            </Box>
                        ) : (
                            <StatusMark key={month} status={status} />
                        )
                    )}
                </Box>
            </Box>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    row: { paddingTop: space.xs, paddingBottom: space.sm, borderBottomWidth: StyleSheet.hairlineWidth },
    title: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingHorizontal: space.lg },
    name: { flex: 1 },
    cells: {
        flexDirection: "row",
        flexWrap: hasLargeText ? "wrap" : "nowrap",
        justifyContent: "space-around",
        paddingHorizontal: space.sm,
    },
    cell: hasLargeText ? { width: "25%", alignItems: "center" } : { flex: 1, alignItems: "center" },
    heads: { paddingVertical: space.xs },
    // Wider than its column, so that a long name such as "नोव्हें" stays on one line.
    head: { width: 40, textAlign: "center", fontFamily: fontFamily.regular },
});
