import { createNavigatorFactory, StackRouter, useNavigationBuilder } from "@react-navigation/native";
import { type CSSProperties, useDeferredValue } from "react";
import type { Stack as NativeStack } from "./Stack";

// The native stack's web version measures the window and readies a header for every screen. It also hides a covered
// screen with `display: none`, so that it must be laid out afresh when she comes back.

const filling: CSSProperties = { position: "absolute", inset: 0, display: "flex", contain: "strict" };
const onTop: CSSProperties = { ...filling, zIndex: 0 };
const covered: CSSProperties = CSS.supports("content-visibility", "hidden")
    ? { ...filling, zIndex: -1, contentVisibility: "hidden" }
    : { display: "none" };

function WebStack(props: Parameters<typeof useNavigationBuilder>[1]) {
    const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
    const open = state.routes.flatMap(({ key }) => descriptors[key] ?? []);
    // A screen that has just closed is taken apart once the one beneath it is drawn.
    const closing = Object.values(useDeferredValue(descriptors)).filter(({ route }) => !descriptors[route.key]);
    return render(
        [...open, ...closing].map((screen) => {
            const isOnTop = screen === open.at(-1);
            return (
                <div key={screen.route.key} aria-hidden={!isOnTop} style={isOnTop ? onTop : covered}>
                    {screen.render()}
                </div>
            );
        })
    );
}

export const Stack: typeof NativeStack = createNavigatorFactory(WebStack)();
