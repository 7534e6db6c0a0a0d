import { defineConfig } from "vitest/config";

// Apart from `npm test`, which needs nothing but Node.
export default defineConfig({ test: { include: ["libs/core/hledger/*.check.ts"], testTimeout: 60_000 } });
