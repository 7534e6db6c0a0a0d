import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTH, space, useAppTheme } from "../theme";
import { AppBar, type AppBarProps } from "./AppBar";
import { Footer } from "./Footer";
import { Box } from "./primitives/Box";
import { BottomClearance } from "./screen-context";
import { ScrollBody } from "./ScrollBody";
import { toastClearance } from "./toast";
import { useRefreshControl } from "./use-refresh-control";

export interface ScreenProps extends AppBarProps {
    children: ReactNode;
    /** "list" when the child is a List, which scrolls by itself. */
    body?: "scroll" | "list";
    /** Lets a scrolling body be pulled to sync. A List always can. */
    refreshable?: boolean;
    /** A scrolling body starts right under the app bar, as a List does. */
    flush?: boolean;
    /** Stays under the app bar: tabs, a month stepper. */
    header?: ReactNode;
    /** Stays at the bottom, above the keyboard: a total, Save. */
    footer?: ReactNode;
    /** A Fab or SpeedDial. */
    fab?: ReactNode;
}

/** Apart from Screen, so that being covered or uncovered does not redraw the whole screen. */
function Backdrop({ bottomTaken, children }: { bottomTaken: number; children: ReactNode }) {
    const { colors } = useAppTheme();
    const paddingBottom = useSafeAreaInsets().bottom;
    const isFocused = useIsFocused();
    useEffect(() => {
        if (isFocused) toastClearance.set(paddingBottom + bottomTaken);
    }, [isFocused, paddingBottom, bottomTaken]);
    return <Box style={[styles.fill, { backgroundColor: colors.background, paddingBottom }]}>{children}</Box>;
}

export function Screen({ children, body = "scroll", refreshable, flush, header, footer, fab, ...appBar }: ScreenProps) {
    const refreshControl = useRefreshControl();
    const [footerHeight, setFooterHeight] = useState(0);
    const [fabHeight, setFabHeight] = useState(0);

    const fabRoom = fab && fabHeight > 0 ? fabHeight + space.lg : 0;
    const clearance = fabRoom + space.lg;

    return (
        <Backdrop bottomTaken={fabRoom + (footer ? footerHeight : 0)}>
            <AppBar {...appBar} />
            <KeyboardAvoidingView role="main" behavior="padding" style={styles.column}>
                {header}
                <Box style={styles.fill}>
                    <BottomClearance value={clearance}>
                        {body === "list" ? (
                            children
                        ) : (
                            <ScrollBody
                                contentStyle={{ paddingTop: flush ? 0 : space.sm, paddingBottom: clearance }}
                                refreshControl={refreshable ? refreshControl : undefined}
                            >
                                {children}
                            </ScrollBody>
                        )}
                    </BottomClearance>
                    {fab ? (
                        <View
                            style={styles.fab}
                            onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setFabHeight(layout.height)}
                        >
                            {fab}
                        </View>
                    ) : null}
                </Box>
                {footer ? <Footer onHeight={setFooterHeight}>{footer}</Footer> : null}
            </KeyboardAvoidingView>
        </Backdrop>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1, position: "relative" },
    column: { flex: 1, alignSelf: "center", width: "100%", maxWidth: COLUMN_WIDTH },
    fab: {
        position: "absolute",
        left: space.lg,
        right: space.lg,
        bottom: space.lg,
        alignItems: "flex-end",
        pointerEvents: "box-none",
    },
});
