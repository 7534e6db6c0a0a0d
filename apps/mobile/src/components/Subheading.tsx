import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space, useAppTheme } from "../theme";
import { Box } from "./primitives/Box";
import { Text } from "./Text";

interface Props {
    children: string;
    trailing?: ReactNode;
    /** Inside a Block or form, which has the margins already. */
    flush?: boolean;
}

export function Subheading({ children, trailing, flush }: Props) {
    const { colors } = useAppTheme();
    return (
        <Box style={[styles.row, !flush && styles.margins]}>
            <Text role="heading" aria-level={2} variant="titleSmall" style={[styles.text, { color: colors.primary }]}>
                {children}
            </Text>
            {trailing}
        </Box>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: space.sm,
    },
    margins: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: 2 },
    text: { flexShrink: 1 },
});
