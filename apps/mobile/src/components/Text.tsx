import { useAppTheme } from "../theme";
import { fonts, type TextVariant } from "../theme/fonts";
import { BareText } from "./primitives/BareText";
import type { BareTextProps } from "./primitives/props";

/** Words in one of Material's type styles. */
export function Text({ variant, style, ...text }: BareTextProps & { variant: TextVariant }) {
    const { colors } = useAppTheme();
    return <BareText {...text} style={[fonts[variant], { color: colors.onSurface }, style]} />;
}
