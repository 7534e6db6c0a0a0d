import { useSyncExternalStore } from "react";
import { StyleSheet } from "react-native";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { COLUMN_WIDTH, radius, space, useAppTheme } from "../theme";
import type { Action } from "./action";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { PinnedText } from "./PinnedText";
import { Box } from "./primitives/Box";
import { toastClearance } from "./toast";
import { useAnnouncement } from "./use-announcement";

type Params = ToastConfigParams<{ isError?: boolean; action?: Action }>;

function Message({ text1, props: { isError, action }, hide }: Params) {
    const { colors } = useAppTheme();
    const marginBottom = useSyncExternalStore(toastClearance.subscribe, toastClearance.read);
    useAnnouncement(text1);
    const color = isError ? colors.onErrorContainer : colors.inverseOnSurface;
    const act = () => {
        hide();
        action?.onPress();
    };
    return (
        <Box style={[styles.place, { marginBottom, pointerEvents: action ? "box-none" : "none" }]}>
            <Box
                role="alert"
                style={[styles.toast, { backgroundColor: isError ? colors.errorContainer : colors.inverseSurface }]}
            >
                <Box style={styles.message}>
                    <Icon name={isError ? "alert-circle-outline" : "check-circle-outline"} color={color} />
                    <PinnedText font="body" style={[styles.text, { color }]}>
                        {text1}
                    </PinnedText>
                </Box>
                {action && <Button {...action} onPress={act} />}
            </Box>
        </Box>
    );
}

const config = { message: (params: Params) => (params.isVisible ? <Message {...params} /> : null) };
// A toast that faded in could be read, by eye or by a screen reader, only once it was half gone.
const atOnce = { type: "timing", duration: 0 } as const;

export function ToastHost() {
    return (
        <Box style={[StyleSheet.absoluteFill, styles.clip]}>
            <Toast type="message" config={config} position="bottom" bottomOffset={space.sm} animationConfig={atOnce} />
        </Box>
    );
}

const styles = StyleSheet.create({
    // A hidden toast waits beyond the window's edge, which would let the browser scroll the app bar away.
    clip: { overflow: "hidden", pointerEvents: "box-none" },
    place: { maxWidth: COLUMN_WIDTH, paddingHorizontal: space.lg },
    toast: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "flex-end",
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderRadius: radius.md,
        boxShadow: "0 2px 6px rgba(0, 0, 0, 0.3)",
    },
    message: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: space.md, maxWidth: "100%" },
    text: { flexShrink: 1 },
});
