const USUAL_FONT_SIZE = 16;

// Styles are in pixels on the web, so the browser's own text size has to be applied by hand.
export const textScale = Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
export const fontSizeFactor = textScale;
