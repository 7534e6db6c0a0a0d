import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { findBrowser, quietFlags } from "./e2e/support/browser";

export default defineConfig({
    testDir: "e2e",
    globalSetup: "./e2e/support/global-setup.ts",
    fullyParallel: true,
    // The default is half the cores, but a test mostly waits on its browser.
    workers: Math.min(4, availableParallelism() + 1),
    forbidOnly: Boolean(process.env.CI),
    timeout: 120_000,
    // Longer than the ten seconds within which another phone sees a change.
    expect: { timeout: 15_000 },
    reporter: "list",
    // The longest test starts first, so that it does not run on alone at the end.
    projects: [
        { name: "year", testMatch: "year.spec.ts" },
        { name: "features", testIgnore: "year.spec.ts" },
    ],
    use: {
        actionTimeout: 20_000,
        screenshot: "only-on-failure",
        launchOptions: { executablePath: findBrowser(), args: quietFlags },
    },
});
