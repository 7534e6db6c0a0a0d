import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { radius, space, TOUCH_TARGET, useAppTheme } from "../theme";
import type { Action } from "./action";
import { Icon } from "./Icon";
import { Box } from "./primitives/Box";
import { Touchable } from "./primitives/Touchable";
import { Text } from "./Text";

interface Props extends Omit<Action, "checked" | "icon"> {
    /** Left out only for a choice among many, such as a month. */
    icon?: Action["icon"];
    mode?: "contained" | "tonal" | "outlined" | "text";
    disabled?: boolean;
    busy?: boolean;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

/** Paper's button cuts a long label short; this one wraps it. */
export function Button({
    icon,
    label,
    onPress,
    destructive,
    mode = "contained",
    disabled,
    busy,
    style,
    testID,
}: Props) {
    const { colors } = useAppTheme();
    const accent = destructive ? colors.error : colors.primary;
    const [fill, ink] = {
        contained: [accent, destructive ? colors.onError : colors.onPrimary],
        tonal: destructive
            ? [colors.errorContainer, colors.onErrorContainer]
            : [colors.secondaryContainer, colors.onSecondaryContainer],
        outlined: [undefined, accent],
        text: [undefined, accent],
    }[mode];
    const color = disabled ? colors.onSurfaceDisabled : ink;
    return (
        <Touchable
            borderless
            role="button"
            aria-busy={busy}
            disabled={disabled}
            onPress={onPress}
            testID={testID}
            style={[
                styles.button,
                { backgroundColor: disabled && fill ? colors.surfaceDisabled : fill },
                mode === "outlined" && { borderWidth: 1, borderColor: colors.outline },
                style,
            ]}
        >
            <Box style={styles.content}>
                {busy ? (
                    <ActivityIndicator aria-hidden color={color} />
                ) : (
                    icon && <Icon name={icon} size={20} color={color} />
                )}
                <Text variant="labelLarge" style={[styles.label, { color }]}>
                    {label}
                </Text>
            </Box>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: radius.pill, minHeight: TOUCH_TARGET, maxWidth: "100%", justifyContent: "center" },
    content: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.xs,
    },
    label: { flexShrink: 1, textAlign: "center" },
});
