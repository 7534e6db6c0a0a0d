import { fireEvent, render, screen } from "@testing-library/react-native";
import { Modal, Platform, Text } from "react-native";
import { ModalLayer } from "./ModalLayer";

function renderLayer() {
    const onDismiss = jest.fn();
    render(
        <ModalLayer label="Question" onDismiss={onDismiss}>
            <Text>Sure?</Text>
        </ModalLayer>
    );
    return onDismiss;
}

it("is dismissed by Android's Back", () => {
    const onDismiss = renderLayer();
    fireEvent(screen.getByText("Sure?"), "requestClose");
    expect(onDismiss).toHaveBeenCalledTimes(1);
});

it("needs no Modal on iOS, where VoiceOver's escape dismisses it", () => {
    const replaced = jest.replaceProperty(Platform, "OS", "ios");
    const onDismiss = renderLayer();
    fireEvent(screen.getByText("Sure?"), "accessibilityEscape");
    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    replaced.restore();
});
