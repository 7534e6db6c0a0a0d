import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { radius, space, TOUCH_TARGET, useAppTheme } from "../theme";
import { Icon } from "./Icon";
import type { ChoiceProps } from "./option";

/** One of a few, all in view: a filter, or a short choice. `label` names the group for screen readers. */
export function Chips<Value extends string>({
    label,
    options,
    value,
    onChange,
}: ChoiceProps<Value> & { label: string }) {
    const { colors } = useAppTheme();
    return (
        <View role="radiogroup" aria-label={label} style={styles.chips}>
            {options.map((option) => {
                const checked = option.value === value;
                const icon = checked ? "check" : option.icon;
                const color = checked ? colors.onSecondaryContainer : colors.onSurfaceVariant;
                const frame = checked
                    ? { backgroundColor: colors.secondaryContainer, borderColor: colors.primary }
                    : { borderColor: colors.outline };
                return (
                    <TouchableRipple
                        key={option.value}
                        borderless
                        role="radio"
                        aria-checked={checked}
                        onPress={() => onChange(option.value)}
                        style={styles.target}
                    >
                        <View style={[styles.chip, frame]}>
                            {icon && <Icon name={icon} size={18} color={color} />}
                            <Text variant="titleSmall" style={[styles.label, { color }]}>
                                {option.label}
                            </Text>
                        </View>
                    </TouchableRipple>
                );
            })}
        </View>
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
