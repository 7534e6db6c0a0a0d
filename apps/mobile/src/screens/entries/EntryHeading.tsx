import { flowOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import { describeEntry } from "@shg/translations";
import type { Entry } from "@shg/types";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon";
import { Money } from "../../components/Money";
import { BadgeIfPending } from "../../components/PendingBadge";
import { Box } from "../../components/primitives/Box";
import { Text } from "../../components/Text";
import { useTranslation } from "../../i18n";
import { space, useAppTheme } from "../../theme";
import { entryIcon } from "./entry-icon";

export function EntryHeading({ entry }: { entry: Entry }) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { what } = useBooks((books) => describeEntry(t, books, entry), [t, entry]);
    const voided = entry.void !== undefined;
    return (
        <Box style={styles.heading}>
            <Box style={[styles.disc, { backgroundColor: colors.secondaryContainer }]}>
                <Icon name={entryIcon(entry)} size={28} color={colors.primary} />
            </Box>
            <Box style={styles.words}>
                <Text variant="titleMedium" style={voided && styles.voided}>
                    {what}
                </Text>
                {entry.kind !== "penaltyWaiver" && (
                    <Money
                        amount={entry.amount}
                        flow={flowOf(entry)}
                        voided={voided}
                        variant="headlineMedium"
                        testID="entry-amount"
                    />
                )}
                <BadgeIfPending recordId={entry.id} />
            </Box>
        </Box>
    );
}

const styles = StyleSheet.create({
    heading: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.lg,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
    },
    disc: { width: 56, height: 56, borderRadius: 28, alignItems: "center", justifyContent: "center" },
    words: { flex: 1 },
    voided: { textDecorationLine: "line-through" },
});
