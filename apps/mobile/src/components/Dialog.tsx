import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { hasLargeText, space, useAppTheme } from "../theme";
import { Overlay } from "./Overlay";
import { Box } from "./primitives/Box";
import { ScrollBody } from "./ScrollBody";
import { Text } from "./Text";

interface Props {
    title: string;
    onDismiss: () => void;
    children?: ReactNode;
    /** Buttons, with the main one last. */
    actions: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, onDismiss, children, actions }: Props) {
    const { colors } = useAppTheme();
    return (
        <Overlay label={title} onDismiss={onDismiss} style={styles.place}>
            <Box style={[styles.dialog, { backgroundColor: colors.elevation.level3 }]}>
                <ScrollBody contentStyle={styles.content}>
                    <Text role="heading" variant={hasLargeText ? "titleMedium" : "titleLarge"}>
                        {title}
                    </Text>
                    {children}
                </ScrollBody>
                <Box style={[styles.actions, hasLargeText && styles.ruled, { borderColor: colors.outlineVariant }]}>
                    {actions}
                </Box>
            </Box>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    place: { justifyContent: "center", alignItems: "center" },
    dialog: { flexShrink: 1, width: "100%", maxWidth: 440, borderRadius: 28, overflow: "hidden" },
    content: { padding: 20, paddingBottom: space.xs, gap: space.md },
    actions: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "flex-end",
        gap: space.sm,
        paddingHorizontal: 20,
        paddingVertical: space.lg,
    },
    // Large text seldom fits, and the line shows that there is more to scroll to.
    ruled: { borderTopWidth: 1, paddingHorizontal: space.md, paddingVertical: space.md },
});
