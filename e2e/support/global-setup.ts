import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { chromium } from "@playwright/test";
import { findBrowser } from "./browser";

export default function globalSetup(): void {
    if (!existsSync(new URL("../../apps/mobile/dist/web/index.html", import.meta.url))) {
        throw new Error("There is no web build. Run `npm run build:web -w @shg/mobile` first.");
    }
    if (findBrowser() === undefined && !existsSync(chromium.executablePath())) {
        const cli = createRequire(import.meta.url).resolve("@playwright/test/cli");
        execFileSync(process.execPath, [cli, "install", "chromium"], { stdio: "inherit" });
    }
}
