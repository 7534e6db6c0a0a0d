import { languageSchema } from "@shg/types";

const { SHG_LANGUAGE = "en", SHG_DARK, SHG_TEXT_SCALE = "1", SHG_VIEWPORT = "360x640", SHG_SCREENSHOTS } = process.env;
const [width = 360, height = 640] = SHG_VIEWPORT.split("x").map(Number);

/** Any spec can be replayed as `SHG_LANGUAGE=mr SHG_DARK=1 SHG_TEXT_SCALE=2 SHG_VIEWPORT=320x568 SHG_SCREENSHOTS=dir`. */
export const display = {
    language: languageSchema.parse(SHG_LANGUAGE),
    colorScheme: SHG_DARK ? ("dark" as const) : ("light" as const),
    textScale: Number(SHG_TEXT_SCALE),
    viewport: { width, height },
    screenshotDir: SHG_SCREENSHOTS,
};
