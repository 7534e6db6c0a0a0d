import { Modal } from "react-native";
import { useBackButton } from "./back-button";
import type { ModalLayerProps } from "./ModalLayer";

export function ModalLayer({ label, onDismiss, children }: ModalLayerProps) {
    useBackButton(true, onDismiss);
    return (
        <Modal transparent aria-label={label} onRequestClose={onDismiss}>
            {children}
        </Modal>
    );
}
