import { type ReactElement, type ReactNode, useCallback, useContext, useRef } from "react";
import { type RefreshControlProps, ScrollView, StyleSheet, View } from "react-native";
import { space } from "../theme";
import { BottomClearance, Reveal } from "./screen-context";

export function ScrollBody({
    children,
    refreshControl,
}: {
    children: ReactNode;
    refreshControl?: ReactElement<RefreshControlProps>;
}) {
    const scroller = useRef<ScrollView>(null);
    const content = useRef<View>(null);
    const paddingBottom = useContext(BottomClearance);
    const reveal = useCallback((view: View | null) => {
        if (!content.current) return;
        view?.measureLayout(content.current, (_x, y) =>
            scroller.current?.scrollTo({ y: Math.max(0, y - space.lg), animated: false })
        );
    }, []);
    return (
        <ScrollView
            ref={scroller}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.grow}
        >
            <View ref={content} collapsable={false} style={[styles.grow, { paddingTop: space.sm, paddingBottom }]}>
                <Reveal value={reveal}>{children}</Reveal>
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
