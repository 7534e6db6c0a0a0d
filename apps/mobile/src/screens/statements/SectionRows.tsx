import { useNavigation } from "@react-navigation/native";
import type { SectionName } from "@shg/core";
import { useBooks } from "@shg/redux";
import { figureName } from "@shg/translations";
import type { StatementSection } from "@shg/types";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon";
import { Money } from "../../components/Money";
import { Box } from "../../components/primitives/Box";
import { Touchable } from "../../components/primitives/Touchable";
import { Subheading } from "../../components/Subheading";
import { Text } from "../../components/Text";
import { useTranslation } from "../../i18n";
import { hasLargeText, space, TOUCH_TARGET, useAppTheme } from "../../theme";

interface Props {
    name: SectionName;
    section: StatementSection;
    period: string;
}

/** A statement's section: its lines, then its total. Every figure opens the entries behind it. */
export function SectionRows({ name, section, period }: Props) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const navigation = useNavigation();
    const rows = useBooks(
        (books) =>
            [...section.lines, { head: undefined, amount: section.total }].map(({ head, amount }) => ({
                head,
                amount,
                label: figureName(t, books, { section: name, head }),
            })),
        [t, name, section]
    );
    return (
        <>
            <Subheading>{t(`statements.section.${name}`)}</Subheading>
            {rows.map(({ head, amount, label }) => {
                const variant = head ? "bodyLarge" : "titleMedium";
                return (
                    <Touchable
                        key={head ?? "total"}
                        role="button"
                        testID={`${name}-${head ?? "total"}`}
                        onPress={() => navigation.navigate("FigureEntries", { section: name, head, period })}
                        style={!head && { backgroundColor: colors.elevation.level2 }}
                    >
                        <Box style={styles.row}>
                            <Box style={[styles.line, !hasLargeText && styles.across]}>
                                <Text variant={variant} style={styles.label}>
                                    {label}
                                </Text>
                                <Money amount={amount} variant={variant} />
                            </Box>
                            <Icon name="chevron-right" size={20} />
                        </Box>
                    </Touchable>
                );
            })}
        </>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        minHeight: TOUCH_TARGET,
        paddingLeft: space.lg,
        paddingRight: space.sm,
    },
    line: { flex: 1 },
    across: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: space.md },
    label: { flexShrink: 1 },
});
