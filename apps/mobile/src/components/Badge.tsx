import { StyleSheet } from "react-native";
import { radius, space, type Tone, useTone } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Box } from "./primitives/Box";
import { Text } from "./Text";

/** A status in a word: overdue, closed, held. */
export function Badge({ label, tone = "info", icon }: { label: string; tone?: Tone; icon?: IconName }) {
    const { container, onContainer } = useTone(tone);
    return (
        <Box style={[styles.badge, { backgroundColor: container }]}>
            {icon && <Icon name={icon} size={14} color={onContainer} />}
            <Text variant="labelMedium" style={[styles.label, { color: onContainer }]}>
                {label}
            </Text>
        </Box>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: "row",
        alignItems: "center",
        alignSelf: "flex-start",
        maxWidth: "100%",
        gap: space.xs,
        paddingHorizontal: space.sm,
        borderRadius: radius.sm,
    },
    label: { flexShrink: 1 },
});
