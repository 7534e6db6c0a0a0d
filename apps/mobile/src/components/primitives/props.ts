import type { ReactElement, ReactNode } from "react";
import type { AccessibilityProps, StyleProp, TextProps, ViewStyle } from "react-native";

/** What a phone and a browser both understand. For a ref, a measurement or a gesture, use React Native's own View. */
export interface SharedProps extends Pick<
    AccessibilityProps,
    "role" | Extract<keyof AccessibilityProps, `aria-${string}`>
> {
    children?: ReactNode;
    testID?: string;
}

export interface BoxProps extends SharedProps {
    style?: StyleProp<ViewStyle>;
}

export interface BareTextProps
    extends SharedProps, Pick<TextProps, "style" | "allowFontScaling" | "maxFontSizeMultiplier"> {
    "aria-level"?: number;
}

export interface TouchableProps extends BoxProps {
    children: ReactElement;
    onPress: () => void;
    disabled?: boolean;
    /** In a menu: the choice that is on. */
    "aria-current"?: boolean;
    /** The ripple keeps to rounded corners. */
    borderless?: boolean;
}
