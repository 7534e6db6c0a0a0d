import { useNavigation } from "@react-navigation/native";
import { useBooks } from "@shg/redux";
import { accountName, formatPeriod } from "@shg/translations";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { Box } from "../../components/primitives/Box";
import { Text } from "../../components/Text";
import { useTranslation } from "../../i18n";
import { radius, space, useAppTheme } from "../../theme";
import { type HistoryChoice, isFiltered } from "./history-choice";
import { HistoryFigures } from "./HistoryFigures";

interface Props {
    choice: HistoryChoice;
    onFilter: () => void;
    onClear: () => void;
    /** The keyboard then leaves room for little but the results. */
    isSearching: boolean;
}

/** Which history is shown, and its opening, in, out and closing. */
export function HistoryHeader({ choice, onFilter, onClear, isSearching }: Props) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const navigation = useNavigation();
    const { account, period, type } = choice;
    const scope = useBooks(
        (books) =>
            [
                account ? accountName(t, account, books) : t("accounts.history.allAccounts"),
                period ? formatPeriod(t, period) : t("accounts.history.allMonths"),
            ].join(" · "),
        [t, account, period]
    );
    const hasFilter = isFiltered(choice);
    if (isSearching && !hasFilter) return null;

    return (
        <>
            <Box style={styles.heading}>
                <Text role="heading" aria-level={2} variant="titleMedium" style={styles.title}>
                    {t("accounts.history.title")}
                </Text>
                <Box style={styles.links}>
                    <Button
                        mode="text"
                        icon="history"
                        label={t("entries.changes.title")}
                        onPress={() => navigation.navigate("Changes")}
                    />
                    <Button mode="text" icon="filter-variant" label={t("accounts.history.filter")} onPress={onFilter} />
                </Box>
            </Box>
            <Box style={[styles.card, { borderColor: hasFilter ? colors.primary : colors.outlineVariant }]}>
                <Box style={styles.scope}>
                    <Box style={styles.words}>
                        <Text variant="titleSmall">{scope}</Text>
                        {type && (
                            <Text variant="bodyMedium">
                                {t("accounts.history.only", { type: t(`accounts.type.${type}`) })}
                            </Text>
                        )}
                    </Box>
                    {hasFilter && <IconButton icon="close" label={t("accounts.history.clear")} onPress={onClear} />}
                </Box>
                {!isSearching && <HistoryFigures choice={choice} />}
            </Box>
        </>
    );
}

const styles = StyleSheet.create({
    heading: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        paddingLeft: space.lg,
        paddingTop: space.xs,
    },
    title: { flexGrow: 1 },
    links: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1 },
    card: {
        marginHorizontal: space.lg,
        paddingLeft: space.md,
        paddingVertical: space.xs,
        borderWidth: 1,
        borderRadius: radius.md,
    },
    scope: { flexDirection: "row", alignItems: "center" },
    words: { flex: 1, paddingRight: space.sm },
});
