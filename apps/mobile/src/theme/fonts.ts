import { configureFonts } from "react-native-paper";
import { fontSizeFactor } from "../platform/text-scale";

export const fontFamily = { regular: "Mukta-Regular", bold: "Mukta-SemiBold" } as const;

/** Devanagari's marks stand above and below the letters, and Android clips what leaves the line. */
const LINE_HEIGHT = 1.6;

function face(weight: keyof typeof fontFamily, size: number, factor = fontSizeFactor) {
    return {
        fontFamily: fontFamily[weight],
        // Each weight is its own family: asking for a heavier one would fake it, or fall back to the system's font.
        fontWeight: "400",
        fontSize: size * factor,
        lineHeight: Math.round(size * LINE_HEIGHT * factor),
        // Spacing would break the line that joins Devanagari letters.
        letterSpacing: 0,
    } as const;
}

export const fonts = {
    ...configureFonts({
        config: {
            displayLarge: face("bold", 40),
            displayMedium: face("bold", 36),
            displaySmall: face("bold", 32),
            headlineLarge: face("bold", 30),
            headlineMedium: face("bold", 26),
            headlineSmall: face("bold", 22),
            titleLarge: face("bold", 20),
            titleMedium: face("bold", 17),
            titleSmall: face("bold", 15),
            labelLarge: face("bold", 16),
            labelMedium: face("bold", 13),
            labelSmall: face("bold", 12),
            bodyLarge: face("regular", 17),
            bodyMedium: face("regular", 15),
            bodySmall: face("regular", 13),
        },
    }),
    default: face("regular", 15),
};

/** The app bar never scrolls away, so its words grow less than the page's. */
export const APP_BAR_MAX_SCALE = 1.25;
const appBarFactor = Math.min(fontSizeFactor, APP_BAR_MAX_SCALE);
export const appBarFonts = { title: face("bold", 20, appBarFactor), subtitle: face("regular", 13, appBarFactor) };
