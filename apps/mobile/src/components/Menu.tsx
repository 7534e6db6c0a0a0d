import { ScrollView, StyleSheet } from "react-native";
import { useTranslation } from "../i18n";
import { radius, space, TOUCH_TARGET, useAppTheme } from "../theme";
import type { Action } from "./action";
import { Icon } from "./Icon";
import { Overlay } from "./Overlay";
import { Box } from "./primitives/Box";
import { Touchable } from "./primitives/Touchable";
import { Text } from "./Text";

/** The app bar's menu. */
export function Menu({ items, onDismiss }: { items: Action[]; onDismiss: () => void }) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <Overlay label={t("common.menu")} onDismiss={onDismiss} style={styles.place}>
            <ScrollView role="menu" style={[styles.menu, { backgroundColor: colors.elevation.level3 }]}>
                {items.map(({ icon, label, onPress, destructive, checked }) => {
                    const color = destructive ? colors.error : colors.onSurface;
                    const choose = () => {
                        onDismiss();
                        onPress();
                    };
                    return (
                        <Touchable key={label} role="menuitem" aria-current={checked} onPress={choose}>
                            <Box style={styles.item}>
                                <Icon name={icon} color={color} />
                                <Text variant="bodyLarge" style={[styles.label, { color }]}>
                                    {label}
                                </Text>
                                {checked && <Icon name="check" color={colors.primary} />}
                            </Box>
                        </Touchable>
                    );
                })}
            </ScrollView>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    place: { alignItems: "flex-end", padding: space.sm },
    menu: { flexGrow: 0, minWidth: 220, maxWidth: "100%", borderRadius: radius.md },
    item: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        minHeight: TOUCH_TARGET + space.xs,
        paddingHorizontal: space.lg,
    },
    label: { flexGrow: 1, flexShrink: 1 },
});
