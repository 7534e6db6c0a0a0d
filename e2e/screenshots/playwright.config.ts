import { defineConfig } from "@playwright/test";
import { languageSchema } from "@shg/types";
import tests from "../../playwright.config";

/** Takes the guide's pictures. Each language is a project, and so has a server and a demo group of its own. */
export default defineConfig({
    ...tests,
    testDir: ".",
    testMatch: "*.pictures.ts",
    globalSetup: "../support/global-setup.ts",
    outputDir: "../../test-results",
    timeout: 300_000,
    workers: 1,
    projects: languageSchema.options.map((name) => ({ name })),
});
