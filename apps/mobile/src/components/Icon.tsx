import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useAppTheme } from "../theme";

/** Write a name out whole, in double quotes: a release keeps only the glyphs that the source names. */
export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export function Icon({ name, size = 24, color }: { name: IconName; size?: number; color?: string }) {
    const { colors } = useAppTheme();
    return <MaterialCommunityIcons name={name} size={size} color={color ?? colors.onSurfaceVariant} aria-hidden />;
}
