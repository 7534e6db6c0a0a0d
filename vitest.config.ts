import { defineConfig } from "vitest/config";

export default defineConfig({
    test: {
        include: ["libs/**/*.spec.{ts,tsx}", "apps/server/**/*.spec.ts", "bench/*.spec.ts"],
        testTimeout: 120_000,
        hookTimeout: 120_000,
    },
});
