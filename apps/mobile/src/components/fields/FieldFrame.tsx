import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { space, useAppTheme } from "../../theme";
import { Text } from "../Text";
import { useAnnouncement } from "../use-announcement";

export interface FrameProps {
    /** Beneath the field while it has no error. */
    hint?: string;
    error?: string;
    frameRef?: Ref<View>;
}

/** A field with its error or hint beneath. */
export function FieldFrame({
    heading,
    hint,
    error,
    frameRef,
    children,
}: FrameProps & { heading?: string; children: ReactNode }) {
    const { colors } = useAppTheme();
    const beneath = error || hint;
    useAnnouncement(error);
    return (
        <View ref={frameRef} collapsable={false}>
            {heading ? (
                <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                    {heading}
                </Text>
            ) : null}
            {children}
            {beneath ? (
                <Text
                    role={error ? "alert" : undefined}
                    variant="bodyMedium"
                    style={[styles.beneath, { color: error ? colors.error : colors.onSurfaceVariant }]}
                >
                    {beneath}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({ beneath: { paddingHorizontal: space.md, paddingTop: 2 } });
