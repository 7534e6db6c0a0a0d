import { chromium } from "@playwright/test";
import { findBrowser } from "../../../e2e/support/browser";
import { logo } from "../src/theme/logo";

// Draws the app's icons from the logo. Run `npm run icons -w @shg/mobile` after changing it, and commit the pictures.

const PRIMARY = "#6750A4";

const pictures = [
    { path: "assets/icon.png", size: 1024, scale: 0.8, ground: PRIMARY },
    // Android cuts its own shape out of the middle two thirds.
    { path: "assets/icon-foreground.png", size: 1024, scale: 0.56, ground: "none" },
    { path: "assets/splash.png", size: 512, scale: 1, ground: "none" },
    { path: "public/icon-192.png", size: 192, scale: 0.76, ground: PRIMARY },
    { path: "public/icon-512.png", size: 512, scale: 0.76, ground: PRIMARY },
];

const browser = await chromium.launch({ executablePath: findBrowser() });
for (const { path, size, scale, ground } of pictures) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg viewBox="-50 -50 100 100" style="display:block">
        <rect x="-50" y="-50" width="100" height="100" fill="${ground}"/>
        <g transform="scale(${scale})" fill="white" stroke-linecap="round" stroke-linejoin="round">
            ${logo.heads.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="${logo.headRadius}"/>`).join("")}
            <path d="${logo.strokes}" fill="none" stroke="white" stroke-width="${logo.strokeWidth}"/>
        </g>
    </svg>`);
    await page.screenshot({ path, omitBackground: ground === "none" });
}
await browser.close();
