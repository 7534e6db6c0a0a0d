import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StyleSheet } from "react-native";
import { useAppTheme } from "../theme";
import { BareText } from "./primitives/BareText";

/** Write a name out whole, in double quotes: a release keeps only the glyphs that the source names. */
export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Its font is loaded at start-up, which the library's own component would check again for every icon. */
export function Icon({ name, size = 24, color }: { name: IconName; size?: number; color?: string }) {
    const { colors } = useAppTheme();
    return (
        <BareText
            aria-hidden
            allowFontScaling={false}
            style={[styles.icon, { fontSize: size, color: color ?? colors.onSurfaceVariant }]}
        >
            {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
        </BareText>
    );
}

const styles = StyleSheet.create({ icon: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: "none" } });
