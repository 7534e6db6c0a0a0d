import { Text, type TextProps } from "react-native";
import { useAppTheme } from "../theme";
import { PINNED_MAX_SCALE, pinnedFonts } from "../theme/fonts";

/** Words that never scroll away. They grow less than the page's, or large text would leave no room for the page. */
export function PinnedText({ font, style, ...text }: TextProps & { font: keyof typeof pinnedFonts }) {
    const { colors } = useAppTheme();
    return (
        <Text
            {...text}
            maxFontSizeMultiplier={PINNED_MAX_SCALE}
            style={[pinnedFonts[font], { color: colors.onSurface }, style]}
        />
    );
}
