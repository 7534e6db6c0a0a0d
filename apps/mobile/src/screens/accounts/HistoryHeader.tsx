import { historyFiguresOf, parsePeriod } from "@shg/core";
import { useBooks } from "@shg/redux";
import { accountName, formatPeriod } from "@shg/translations";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { Hint } from "../../components/Hint";
import { type Flow, Money } from "../../components/Money";
import { Subheading } from "../../components/Subheading";
import { radius, space, textScale, useAppTheme } from "../../theme";
import type { HistoryChoice } from "./history-choice";

interface Props {
    choice: HistoryChoice;
    onFilter: () => void;
    onClear: () => void;
    /** While searching, the keyboard leaves room for nothing but the results. */
    hideFigures: boolean;
}

/** Which history is shown, and its opening, in, out and closing. */
export function HistoryHeader({ choice: { account, period, type }, onFilter, onClear, hideFigures }: Props) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { scope, figures } = useBooks(
        (books) => ({
            scope: [
                account ? accountName(t, account, books) : t("accounts.history.allAccounts"),
                period ? formatPeriod(t, period) : t("accounts.history.allMonths"),
            ].join(" · "),
            figures: historyFiguresOf(books, account, period ? parsePeriod(period) : undefined),
        }),
        [t, account, period]
    );
    const figure = (name: keyof typeof figures, flow?: Flow) => (
        <View style={styles.figure} testID={`history-${name}`}>
            <Hint>{t(`accounts.history.${name}`)}</Hint>
            <Money amount={figures[name]} flow={flow} />
        </View>
    );
    return (
        <>
            <Subheading
                trailing={
                    <Button mode="text" icon="filter-variant" label={t("accounts.history.filter")} onPress={onFilter} />
                }
            >
                {t("accounts.history.title")}
            </Subheading>
            <View style={[styles.card, { borderColor: colors.outlineVariant }]}>
                <Text variant="titleSmall">{scope}</Text>
                {!hideFigures && (
                    <View style={styles.figures}>
                        {figure("opening")}
                        {figure("moneyIn", "in")}
                        {figure("moneyOut", "out")}
                        {figure("closing")}
                    </View>
                )}
            </View>
            {(account ?? period ?? type) && (
                <Block row>
                    {type && <Text variant="titleSmall">{t(`accounts.type.${type}`)}</Text>}
                    <Button
                        mode="text"
                        icon="filter-remove-outline"
                        label={t("accounts.history.clear")}
                        onPress={onClear}
                    />
                </Block>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    card: {
        marginHorizontal: space.lg,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderWidth: 1,
        borderRadius: radius.md,
    },
    figures: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
    figure: { flexGrow: 1, flexBasis: "40%", minWidth: 120 * textScale },
});
