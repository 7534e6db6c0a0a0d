import { StyleSheet } from "react-native";
import { radius, space, TOUCH_TARGET, useAppTheme } from "../theme";
import { Icon } from "./Icon";
import type { ChoiceProps } from "./option";
import { Box } from "./primitives/Box";
import { Touchable } from "./primitives/Touchable";
import { Text } from "./Text";

/** One of a few, all in view: a filter, or a short choice. `label` names the group for screen readers. */
export function Chips<Value extends string>({
    label,
    options,
    value,
    onChange,
}: ChoiceProps<Value> & { label: string }) {
    const { colors } = useAppTheme();
    return (
        <Box role="radiogroup" aria-label={label} style={styles.chips}>
            {options.map((option) => {
                const checked = option.value === value;
                const icon = checked ? "check" : option.icon;
                const color = checked ? colors.onSecondaryContainer : colors.onSurfaceVariant;
                const frame = checked
                    ? { backgroundColor: colors.secondaryContainer, borderColor: colors.primary }
                    : { borderColor: colors.outline };
                return (
                    <Touchable
                        key={option.value}
                        borderless
                        role="radio"
                        aria-checked={checked}
                        onPress={() => onChange(option.value)}
                        style={styles.target}
                    >
                        <Box style={[styles.chip, frame]}>
                            {icon && <Icon name={icon} size={18} color={color} />}
                            <Text variant="titleSmall" style={[styles.label, { color }]}>
                                {option.label}
                            </Text>
                        </Box>
                    </Touchable>
                );
            })}
        </Box>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
    target: {
        minHeight: TOUCH_TARGET,
        maxWidth: "100%",
        justifyContent: "center",
        paddingVertical: space.xs,
        borderRadius: radius.sm,
    },
    chip: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 6,
        minHeight: 40,
        minWidth: TOUCH_TARGET,
        paddingHorizontal: space.md,
        borderWidth: 1,
        borderRadius: radius.sm,
    },
    label: { flexShrink: 1 },
});
