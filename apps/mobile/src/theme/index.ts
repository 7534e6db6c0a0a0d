import { MD3DarkTheme, MD3LightTheme, useTheme } from "react-native-paper";
import { textScale } from "../platform/text-scale";
import { fonts } from "./fonts";

export { fontFamily } from "./fonts";
export { textScale };

export const lightTheme = {
    ...MD3LightTheme,
    fonts,
    colors: {
        ...MD3LightTheme.colors,
        positive: "#1B6B2F",
        positiveContainer: "#D3F0D4",
        onPositiveContainer: "#07300F",
        warning: "#7A5000",
        warningContainer: "#FFE8B8",
        onWarningContainer: "#3D2800",
    },
};

type AppTheme = typeof lightTheme;

export const darkTheme: AppTheme = {
    ...MD3DarkTheme,
    fonts,
    colors: {
        ...MD3DarkTheme.colors,
        positive: "#8BD996",
        positiveContainer: "#17421F",
        onPositiveContainer: "#D3F0D4",
        warning: "#F5C063",
        warningContainer: "#4D3600",
        onWarningContainer: "#FFE8B8",
    },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { sm: 8, md: 12, lg: 16, pill: 24 } as const;
export const TOUCH_TARGET = 48;
export const COLUMN_WIDTH = 640;
/** From here on, what usually sits side by side is stacked. */
export const hasLargeText = textScale >= 1.4;

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>();
}

export type Tone = "neutral" | "info" | "positive" | "warning" | "error";

/** `text` is for words on the page; `onContainer` for words on `container`. */
export function useTone(tone: Tone): { text: string; container: string; onContainer: string } {
    const { colors } = useAppTheme();
    const [text, container, onContainer] = (
        {
            neutral: [colors.onSurface, colors.elevation.level2, colors.onSurface],
            info: [colors.primary, colors.secondaryContainer, colors.onSecondaryContainer],
            positive: [colors.positive, colors.positiveContainer, colors.onPositiveContainer],
            warning: [colors.warning, colors.warningContainer, colors.onWarningContainer],
            error: [colors.error, colors.errorContainer, colors.onErrorContainer],
        } as const
    )[tone];
    return { text, container, onContainer };
}
