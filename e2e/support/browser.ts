import { existsSync } from "node:fs";

const usualPlaces = [
    "/usr/bin/chromium",
    "/usr/bin/chromium-browser",
    "/usr/bin/google-chrome",
    "/usr/bin/google-chrome-stable",
    "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
    "/Applications/Chromium.app/Contents/MacOS/Chromium",
    "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
    "C:\\Program Files (x86)\\Google\\Chrome\\Application\\chrome.exe",
];

/** `CHROME_PATH`, or an installed Chrome or Chromium. Undefined leaves Playwright to use its own. */
export function findBrowser(): string | undefined {
    return process.env.CHROME_PATH ?? usualPlaces.find((path) => existsSync(path));
}

/** The browser talks to the test's own server and to nothing else. */
export const quietFlags = [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-domain-reliability",
    "--disable-sync",
    "--no-pings",
    "--no-proxy-server",
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
];
