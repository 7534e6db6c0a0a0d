import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { space, textScale, TOUCH_TARGET, useAppTheme } from "../theme";
import type { ChoiceProps } from "./option";

export function Tabs<Value extends string>({ options, value, onChange }: ChoiceProps<Value>) {
    const { colors } = useAppTheme();
    return (
        <View role="tablist" style={[styles.tabs, { borderColor: colors.outlineVariant }]}>
            {options.map((option) => {
                const selected = option.value === value;
                return (
                    <TouchableRipple
                        key={option.value}
                        role="tab"
                        aria-selected={selected}
                        onPress={() => onChange(option.value)}
                        style={[styles.tab, { borderColor: selected ? colors.primary : "transparent" }]}
                    >
                        <View>
                            <Text
                                variant="titleSmall"
                                style={[styles.label, { color: selected ? colors.primary : colors.onSurfaceVariant }]}
                            >
                                {option.label}
                            </Text>
                            {option.description ? (
                                <Text variant="bodySmall" style={styles.label}>
                                    {option.description}
                                </Text>
                            ) : null}
                        </View>
                    </TouchableRipple>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    tabs: { flexDirection: "row", flexWrap: "wrap", borderBottomWidth: StyleSheet.hairlineWidth },
    tab: {
        flexGrow: 1,
// Long labels wrap inside their tabs; only large text sends a tab to the next row.
flexBasis: 96 * textScale,
maxWidth: "100%",
        minHeight: TOUCH_TARGET,
        justifyContent: "center",
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderBottomWidth: 3,
    },
    label: { textAlign: "center" },
});
