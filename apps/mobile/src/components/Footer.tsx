import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, useAppTheme } from "../theme";
import { useShieldOnClosing } from "./TapShield";
import { useSettled } from "./use-settled";

interface Props {
    onHeight: (height: number) => void;
    children: ReactNode;
}

/** A Screen's pinned bottom. */
export function Footer({ onHeight, children }: Props) {
    const { colors } = useAppTheme();
    const isFocused = useIsFocused();
    const isSettled = useSettled(isFocused);
    return (
        <View
            {...useShieldOnClosing(isFocused)}
            style={[styles.footer, { borderColor: colors.outlineVariant }]}
            // A covered screen measures zero, which would put the toast on its button when she comes back.
            onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeight(layout.height)}
        >
            {children}
            {!isSettled && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        </View>
    );
}

const styles = StyleSheet.create({
    footer: {
        gap: space.xs,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
});
