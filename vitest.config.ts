import { defineConfig } from "vitest/config";

export default defineConfig({
    test: {
        include: ["libs/**/*.spec.{ts,tsx}", "apps/server/**/*.spec.ts", "bench/*.spec.ts"],
        // The default leaves one core free, which on two is half of them.
        maxWorkers: "100%",
        // No test mocks a module or a global, and loading them all again for each file takes a third of the time.
        isolate: false,
        testTimeout: 120_000,
        hookTimeout: 120_000,
    },
});
