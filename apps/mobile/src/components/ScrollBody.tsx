import { type ReactNode, useCallback, useRef } from "react";
import { ScrollView, type ScrollViewProps, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { space } from "../theme";
import { Reveal } from "./screen-context";

interface Props extends Pick<ScrollViewProps, "refreshControl"> {
    children: ReactNode;
    contentStyle: StyleProp<ViewStyle>;
}

/** The scrolling part of a screen or dialog. A field with an error can bring itself into view. */
export function ScrollBody({ children, contentStyle, refreshControl }: Props) {
    const scroller = useRef<ScrollView>(null);
    const content = useRef<View>(null);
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
            <View ref={content} collapsable={false} style={[styles.grow, contentStyle]}>
                <Reveal value={reveal}>{children}</Reveal>
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
