import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radius, space, TOUCH_TARGET, useAppTheme } from "../../theme";
import { Icon, type IconName } from "../Icon";
import { Box } from "../primitives/Box";
import { Text } from "../Text";

interface Props {
    /** Left out of a compact field in a row. */
    label?: string;
    hasError: boolean;
    isFocused?: boolean;
    icon?: IconName;
    /** Lies over the whole box. */
    cover?: ReactNode;
    children: ReactNode;
}

/** Material's filled box. The label stays above the value and wraps: Paper's floating one clips Devanagari. */
export function FieldBox({ label, hasError, isFocused, icon, cover, children }: Props) {
    const { colors } = useAppTheme();
    const calm = isFocused ? colors.primary : colors.onSurfaceVariant;
    const color = hasError ? colors.error : calm;
    return (
        <Box style={[styles.box, { backgroundColor: colors.surfaceVariant }]}>
            <Box style={styles.words}>
                {label ? (
                    <Text variant="bodyMedium" style={{ color }}>
                        {label}
                    </Text>
                ) : null}
                {children}
            </Box>
            {icon && <Icon name={icon} />}
            <Box style={[styles.line, { backgroundColor: color, height: isFocused || hasError ? 2 : 1 }]} />
            {cover ? <Box style={StyleSheet.absoluteFill}>{cover}</Box> : null}
        </Box>
    );
}

const styles = StyleSheet.create({
    box: {
        position: "relative",
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderTopLeftRadius: radius.sm,
        borderTopRightRadius: radius.sm,
    },
    words: { flex: 1 },
    line: { position: "absolute", left: 0, right: 0, bottom: 0 },
});
