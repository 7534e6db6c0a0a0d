import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import type { Page } from "@playwright/test";
import type { Language } from "@shg/types";
import sharp from "sharp";

const pictures = fileURLToPath(new URL("../../docs/usage/guide/pictures", import.meta.url));
/** Ripples and screen changes are drawn by script, which Playwright cannot fast-forward. */
const SETTLE_MS = 700;

/** Saves what is on screen as a palette PNG, to keep the repository small. */
export async function takePicture(page: Page, language: Language, name: string): Promise<void> {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_MS);
    await mkdir(join(pictures, language), { recursive: true });
    await sharp(await page.screenshot({ animations: "disabled" }))
        .png({ palette: true, dither: 0 })
        .toFile(join(pictures, language, `${name}.png`));
}
