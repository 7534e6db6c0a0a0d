import { TouchableRipple } from "react-native-paper";
import type { TouchableProps } from "./props";

/** Anything that is tapped. */
export function Touchable(props: TouchableProps) {
    const accessibilityState = { selected: props["aria-current"] };
    return <TouchableRipple {...props} accessibilityState={accessibilityState} />;
}
