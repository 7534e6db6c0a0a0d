import { StyleSheet } from "react-native";
import { space, TOUCH_TARGET, useAppTheme } from "../theme";
import type { ChoiceProps } from "./option";
import { PinnedText } from "./PinnedText";
import { Box } from "./primitives/Box";
import { Touchable } from "./primitives/Touchable";

export function Tabs<Value extends string>({ options, value, onChange }: ChoiceProps<Value>) {
    const { colors } = useAppTheme();
    return (
        <Box role="tablist" style={[styles.tabs, { borderColor: colors.outlineVariant }]}>
            {options.map((option) => {
                const selected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={selected}
                        onPress={() => onChange(option.value)}
                        style={[styles.tab, { borderColor: selected ? colors.primary : "transparent" }]}
                    >
                        <Box>
                            <PinnedText
                                font="label"
                                style={[styles.label, { color: selected ? colors.primary : colors.onSurfaceVariant }]}
                            >
                                {option.label}
                            </PinnedText>
                            {option.description ? (
                                <PinnedText font="note" style={styles.label}>
                                    {option.description}
                                </PinnedText>
                            ) : null}
                        </Box>
                    </Touchable>
                );
            })}
        </Box>
    );
}

const styles = StyleSheet.create({
    tabs: { flexDirection: "row", borderBottomWidth: StyleSheet.hairlineWidth },
    tab: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        justifyContent: "center",
        paddingHorizontal: space.xs,
        paddingVertical: space.xs,
        borderBottomWidth: 3,
    },
    label: { textAlign: "center" },
});
