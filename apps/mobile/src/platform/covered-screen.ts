import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ViewStyle } from "react-native";

/** How a screen is kept while another lies over it: the stack's options, and the screen's own style. */
export const coveredScreen: { options: NativeStackNavigationOptions; style?: ViewStyle } = {
    options: { freezeOnBlur: true },
};
