import type { ReactNode } from "react";
import { Modal, Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

export interface ModalLayerProps {
    label: string;
    onDismiss: () => void;
    children: ReactNode;
}

/** Draws over everything else, and keeps the screen reader inside. */
export function ModalLayer({ onDismiss, children }: ModalLayerProps) {
    // iOS drops a Modal that opens while another is open or closing, as when a menu leads to a question.
    if (Platform.OS === "ios") {
        return (
            <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
                <View collapsable={false} onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
                    {children}
                </View>
            </FullWindowOverlay>
        );
    }
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
            {children}
        </Modal>
    );
}
