import { PixelRatio } from "react-native";

/** How much larger than usual she has asked text to be. Layouts use it to stack what no longer fits in a row. */
export const textScale: number = PixelRatio.getFontScale();

/** What the theme multiplies font sizes by. A phone enlarges text by itself. */
export const fontSizeFactor: number = 1;
