import type { ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ModalLayer } from "../platform/ModalLayer";
import { COLUMN_WIDTH, space } from "../theme";
import { Box } from "./primitives/Box";
import { useShieldOnClosing } from "./TapShield";
import { useSettled } from "./use-settled";

interface Props {
    label: string;
    onDismiss: () => void;
    /** Where its content sits. */
    style: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** The dimmed layer under a dialog, menu or speed dial. Back, Escape and a tap outside dismiss it. */
export function Overlay({ label, onDismiss, style, children }: Props) {
    const insets = useSafeAreaInsets();
    const isSettled = useSettled(true);
    return (
        <ModalLayer label={label} onDismiss={onDismiss}>
            <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
                <Box
                    {...useShieldOnClosing()}
                    style={[styles.column, { marginTop: insets.top, marginBottom: insets.bottom }, style]}
                >
                    {children}
                </Box>
                <Pressable
                    aria-hidden
                    accessible={false}
                    tabIndex={-1}
                    onPress={() => isSettled && onDismiss()}
                    style={StyleSheet.absoluteFill}
                />
            </KeyboardAvoidingView>
        </ModalLayer>
    );
}

const styles = StyleSheet.create({
    scrim: { flex: 1, alignItems: "center", backgroundColor: "rgba(0, 0, 0, 0.5)" },
    column: { flex: 1, zIndex: 1, width: "100%", maxWidth: COLUMN_WIDTH, padding: space.lg, pointerEvents: "box-none" },
});
