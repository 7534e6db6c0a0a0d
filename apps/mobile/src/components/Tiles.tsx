import { formatRupees } from "@shg/core";
import type { Paise } from "@shg/types";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { hasLargeText, radius, space, textScale, type Tone, useAppTheme, useTone } from "../theme";
import { Hint } from "./Hint";
import { Icon, type IconName } from "./Icon";
import { type Flow, Money } from "./Money";
import { Box } from "./primitives/Box";
import { Touchable } from "./primitives/Touchable";
import { Text } from "./Text";

/** Two tiles across on a phone, and one at large text sizes. */
export function Tiles({ children }: { children: ReactNode }) {
    return <Box style={styles.tiles}>{children}</Box>;
}

const MIN_WIDTH = 130;
const DIGIT_WIDTH = 10;

/** A figure too long for half a row takes the whole row, and so never breaks among its digits. */
function widthFor(amount = 0): number {
    const needed = formatRupees(amount).length * DIGIT_WIDTH + 2 * space.md;
    return (hasLargeText ? MIN_WIDTH : Math.max(MIN_WIDTH, needed)) * textScale;
}

interface TileProps {
    label: string;
    icon?: IconName;
    amount?: Paise;
    flow?: Flow | "signed";
    /** A figure that is not money. */
    value?: string;
    note?: string;
    tone?: Tone;
    onPress?: () => void;
    testID?: string;
}

export function Tile({ label, icon, amount, flow, value, note, tone, onPress, testID }: TileProps) {
    const { colors } = useAppTheme();
    const { text } = useTone(tone ?? "neutral");
    const hasFigure = amount !== undefined || value !== undefined;
    const frame = [styles.tile, { minWidth: widthFor(amount), backgroundColor: colors.elevation.level2 }];
    const content = (
        <Box style={styles.content} testID={testID}>
            <Box style={styles.heading}>
                {icon && <Icon name={icon} size={hasFigure ? 20 : 24} color={colors.primary} />}
                <Box style={styles.label}>
                    {hasFigure ? <Hint>{label}</Hint> : <Text variant="titleMedium">{label}</Text>}
                </Box>
            </Box>
            {amount !== undefined && <Money amount={amount} flow={flow} tone={tone} variant="titleLarge" />}
            {value !== undefined && (
                <Text variant="titleLarge" style={{ color: text }}>
                    {value}
                </Text>
            )}
            {note ? <Text variant="bodySmall">{note}</Text> : null}
        </Box>
    );
    return onPress ? (
        <Touchable borderless role="button" onPress={onPress} style={frame}>
            {content}
        </Touchable>
    ) : (
        <Box style={frame}>{content}</Box>
    );
}

const styles = StyleSheet.create({
    tiles: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
    },
    tile: { flexGrow: 1, flexBasis: "40%", borderRadius: radius.md },
    content: {
        minHeight: 56,
        flexGrow: 1,
        justifyContent: "center",
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
    heading: { flexDirection: "row", alignItems: "center", gap: space.sm },
    label: { flex: 1 },
});
