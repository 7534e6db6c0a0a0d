import { historyFiguresOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import { StyleSheet } from "react-native";
import { type Flow, Money } from "../../components/Money";
import { Box } from "../../components/primitives/Box";
import { Text } from "../../components/Text";
import { useTranslation } from "../../i18n";
import { space, textScale, useAppTheme } from "../../theme";
import { type HistoryChoice, spanOf } from "./history-choice";

/** Opening, in, out and closing. */
export function HistoryFigures({ choice }: { choice: HistoryChoice }) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { account, period } = choice;
    const figures = useBooks((books) => historyFiguresOf(books, account, spanOf(choice)), [account, period]);
    const figure = (name: keyof typeof figures, flow?: Flow) => (
        <Box style={styles.figure} testID={`history-${name}`}>
            <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                {t(`accounts.history.${name}`)}
            </Text>
            <Money amount={figures[name]} flow={flow} />
        </Box>
    );
    return (
        <Box style={styles.figures}>
            {figure("opening")}
            {figure("moneyIn", "in")}
            {figure("moneyOut", "out")}
            {figure("closing")}
        </Box>
    );
}

const styles = StyleSheet.create({
    figures: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
    figure: { flexGrow: 1, flexBasis: "40%", minWidth: 120 * textScale },
});
