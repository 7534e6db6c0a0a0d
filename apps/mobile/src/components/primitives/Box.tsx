import { View } from "react-native";
import type { BoxProps } from "./props";

/** A View that only lays its children out. One that holds an absolute child must say `position: "relative"`. */
export function Box(props: BoxProps) {
    // A phone drops a view that draws nothing, and its live region with it.
    return <View {...props} collapsable={!props["aria-live"]} />;
}
