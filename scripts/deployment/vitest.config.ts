import { defineConfig } from "vitest/config";

// Apart from `npm test`, since these need the npm registry, nginx and openssl.
export default defineConfig({
    test: { include: ["scripts/deployment/*.spec.ts"], testTimeout: 120_000, hookTimeout: 900_000 },
});
