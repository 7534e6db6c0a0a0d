import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon";
import { Box } from "../../components/primitives/Box";
import { Touchable } from "../../components/primitives/Touchable";
import { Text } from "../../components/Text";
import { useTranslation } from "../../i18n";
import { hasLargeText, radius, space, useAppTheme } from "../../theme";

const sections = [
    { key: "savings", screen: "SavingsSheet", icon: "piggy-bank-outline" },
    { key: "loans", screen: "Loans", icon: "hand-coin-outline" },
    { key: "bankAndCash", screen: "BankAndCash", icon: "bank-outline" },
    { key: "members", screen: "Members", icon: "account-group-outline" },
    { key: "meetings", screen: "Meetings", icon: "calendar-month-outline" },
    { key: "activities", screen: "Activities", icon: "cow" },
    { key: "reports", screen: "Reports", icon: "file-download-outline" },
    { key: "statements", screen: "Statements", icon: "scale-balance" },
] as const;

/** Pictures first, for a reader who knows the icon sooner than the word. */
export function Sections() {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const navigation = useNavigation();
    return (
        <Box role="navigation" style={styles.grid}>
            {sections.map(({ key, screen, icon }) => {
                const isMain = key === "savings";
                return (
                    <Touchable
                        key={key}
                        borderless
                        role="button"
                        style={styles.tile}
                        onPress={() => navigation.navigate(screen)}
                    >
                        <Box style={styles.content}>
                            <Box
                                style={[
                                    styles.disc,
                                    { backgroundColor: isMain ? colors.primary : colors.primaryContainer },
                                ]}
                            >
                                <Icon
                                    name={icon}
                                    size={28}
                                    color={isMain ? colors.onPrimary : colors.onPrimaryContainer}
                                />
                            </Box>
                            <Text variant="labelMedium" style={styles.label}>
                                {t(`group.sections.${key}`)}
                            </Text>
                        </Box>
                    </Touchable>
                );
            })}
        </Box>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: space.sm },
    tile: { width: hasLargeText ? "50%" : "25%", borderRadius: radius.md },
    content: { alignItems: "center", gap: 2, paddingVertical: space.sm },
    disc: { width: 52, height: 52, borderRadius: radius.lg, alignItems: "center", justifyContent: "center" },
    label: { textAlign: "center" },
});
