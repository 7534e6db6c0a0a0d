import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { space, useAppTheme } from "../theme";

interface Props {
    children: string;
    trailing?: ReactNode;
    /** Inside a Block or form, which has the margins already. */
    flush?: boolean;
}

export function Subheading({ children, trailing, flush }: Props) {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.row, !flush && styles.margins]}>
            <Text role="heading" aria-level={2} variant="titleSmall" style={[styles.text, { color: colors.primary }]}>
                {children}
            </Text>
            {trailing}
        </View>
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
