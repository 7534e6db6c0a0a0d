import { StyleSheet } from "react-native";
import { fontSizeFactor } from "../platform/text-scale";

export const fontFamily = { regular: "Mukta-Regular", bold: "Mukta-SemiBold", icons: "material-community" } as const;

/** Devanagari's marks stand above and below the letters, and Android clips what leaves the line. */
const LINE_HEIGHT = 1.6;

function face(weight: "regular" | "bold", size: number, factor = fontSizeFactor) {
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

export const fonts = StyleSheet.create({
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
});

export type TextVariant = keyof typeof fonts;

/** For the app bar, tabs and toasts: see PinnedText. */
export const PINNED_MAX_SCALE = 1.25;
const pinnedFactor = Math.min(fontSizeFactor, PINNED_MAX_SCALE);
export const pinnedFonts = StyleSheet.create({
    title: face("bold", 20, pinnedFactor),
    label: face("bold", 15, pinnedFactor),
    body: face("regular", 17, pinnedFactor),
    note: face("regular", 13, pinnedFactor),
});
