import { formatRupees, type SavingSplit } from "@shg/core";
import { formatMonth } from "@shg/translations";
import { StyleSheet } from "react-native";
import { CheckRow } from "../../components/CheckRow";
import { Box } from "../../components/primitives/Box";
import { Text } from "../../components/Text";
import { ValueRow } from "../../components/ValueRow";
import { useTranslation } from "../../i18n";
import { radius, space, useAppTheme } from "../../theme";

interface Props {
    split: SavingSplit;
    payAhead: boolean;
    onPayAhead: (payAhead: boolean) => void;
}

/** Where a saving will go, before it is saved. */
export function SplitPreview({ split, payAhead, onPayAhead }: Props) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <Box testID="split" style={[styles.box, { borderColor: colors.outlineVariant }]}>
            <Text variant="titleSmall">{t("savings.split.title")}</Text>
            {split.months.map(({ month, amount, short }) => {
                const name = formatMonth(t, month);
                const label = short > 0 ? t("savings.split.short", { month: name, amount: formatRupees(short) }) : name;
                return <ValueRow key={month} flush label={label} amount={amount} />;
            })}
            {split.extra > 0 && <ValueRow flush label={t("savings.types.extra")} amount={split.extra} />}
            {split.beyondDues > 0 && (
                <CheckRow flush label={t("savings.split.payAhead")} checked={payAhead} onChange={onPayAhead} />
            )}
        </Box>
    );
}

const styles = StyleSheet.create({
    box: { borderWidth: 1, borderRadius: radius.md, paddingHorizontal: space.md, paddingVertical: space.sm },
});
