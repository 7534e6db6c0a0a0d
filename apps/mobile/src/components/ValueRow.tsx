import type { Paise } from "@shg/types";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space, type Tone, TOUCH_TARGET, useAppTheme } from "../theme";
import { Icon } from "./Icon";
import { type Flow, Money } from "./Money";
import { Box } from "./primitives/Box";
import { Touchable } from "./primitives/Touchable";
import { Text } from "./Text";

interface Props {
    label: string;
    /** Words, or anything else. For money give `amount`. */
    value?: ReactNode;
    amount?: Paise;
    flow?: Flow | "signed";
    tone?: Tone;
    /** A total. */
    strong?: boolean;
    /** Inside a Block, form, dialog or footer, which has the margins already. */
    flush?: boolean;
    onPress?: () => void;
    testID?: string;
}

export function ValueRow({ label, value, amount, flow, tone, strong, flush, onPress, testID }: Props) {
    const { colors } = useAppTheme();
    const variant = strong ? "titleMedium" : "bodyLarge";
    const content = (
        <Box style={[styles.row, !flush && styles.margins]} testID={testID}>
            <Text variant={variant} style={[styles.label, !strong && { color: colors.onSurfaceVariant }]}>
                {label}
            </Text>
            <Box style={styles.value}>
                {amount !== undefined && <Money amount={amount} flow={flow} tone={tone} variant={variant} />}
                {typeof value === "string" || typeof value === "number" ? (
                    <Text variant={variant} style={styles.label}>
                        {value}
                    </Text>
                ) : (
                    value
                )}
                {onPress && <Icon name="chevron-right" size={20} />}
            </Box>
        </Box>
    );
    return onPress ? (
        <Touchable role="button" onPress={onPress} style={styles.target}>
            {content}
        </Touchable>
    ) : (
        content
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.lg },
    margins: { paddingHorizontal: space.lg, paddingVertical: space.xs },
    label: { flexShrink: 1 },
    value: { flexDirection: "row", alignItems: "center", marginLeft: "auto", maxWidth: "100%", gap: space.xs },
    target: { minHeight: TOUCH_TARGET, justifyContent: "center" },
});
