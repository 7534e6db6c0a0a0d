import { useAppTheme } from "../theme";
import { PINNED_MAX_SCALE, pinnedFonts } from "../theme/fonts";
import { BareText } from "./primitives/BareText";
import type { BareTextProps } from "./primitives/props";

/** Words that never scroll away. They grow less than the page's, or large text would leave no room for the page. */
export function PinnedText({ font, style, ...text }: BareTextProps & { font: keyof typeof pinnedFonts }) {
    const { colors } = useAppTheme();
    return (
        <BareText
            {...text}
            maxFontSizeMultiplier={PINNED_MAX_SCALE}
            style={[pinnedFonts[font], { color: colors.onSurface }, style]}
        />
    );
}
