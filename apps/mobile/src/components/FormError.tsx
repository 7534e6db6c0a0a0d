import { useContext, useRef } from "react";
import { View } from "react-native";
import { Notice } from "./Notice";
import { Reveal } from "./screen-context";

/** A refusal that belongs to no one field. It scrolls itself into view. */
export function FormError({ children }: { children: string }) {
    const reveal = useContext(Reveal);
    const view = useRef<View>(null);
    return (
        <View ref={view} onLayout={() => reveal(view.current)}>
            <Notice tone="error">{children}</Notice>
        </View>
    );
}
