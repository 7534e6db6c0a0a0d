import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { coveredScreen } from "../platform/covered-screen";
import { COLUMN_WIDTH, space, useAppTheme } from "../theme";
import { AppBar, type AppBarProps } from "./AppBar";
import { Footer } from "./Footer";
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

export function Screen({ children, body = "scroll", refreshable, flush, header, footer, fab, ...appBar }: ScreenProps) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const refreshControl = useRefreshControl();
    const [footerHeight, setFooterHeight] = useState(0);
    const [fabHeight, setFabHeight] = useState(0);

    const fabRoom = fab && fabHeight > 0 ? fabHeight + space.lg : 0;
    const clearance = fabRoom + space.lg;
    const covered = insets.bottom + fabRoom + (footer ? footerHeight : 0);
    useEffect(() => {
        if (isFocused) toastClearance.set(covered);
    }, [isFocused, covered]);

    return (
        <View
            style={[
                styles.fill,
                { backgroundColor: colors.background, paddingBottom: insets.bottom },
                !isFocused && coveredScreen.style,
            ]}
        >
            <AppBar {...appBar} isFocused={isFocused} />
            <KeyboardAvoidingView role="main" behavior="padding" style={styles.column}>
                {header}
                <View style={styles.fill}>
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
                </View>
                {footer ? (
                    <Footer isFocused={isFocused} onHeight={setFooterHeight}>
                        {footer}
                    </Footer>
                ) : null}
            </KeyboardAvoidingView>
        </View>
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
