import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";
import { StyleSheet } from "react-native";
import { fontFamily, useAppTheme } from "../theme";
import { BareText } from "./primitives/BareText";

/** Write a name out whole, in double quotes: a release keeps only the glyphs that the source names. */
export type IconName = keyof typeof glyphs;

/** The library's font and names without its component, which checks for the font again in every icon. */
export function Icon({ name, size = 24, color }: { name: IconName; size?: number; color?: string }) {
    const { colors } = useAppTheme();
    return (
        <BareText
            aria-hidden
            allowFontScaling={false}
            style={[styles.icon, { fontSize: size, color: color ?? colors.onSurfaceVariant }]}
        >
            {String.fromCodePoint(glyphs[name])}
        </BareText>
    );
}

const styles = StyleSheet.create({ icon: { fontFamily: fontFamily.icons, userSelect: "none" } });
