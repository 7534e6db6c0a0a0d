import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { gzipSync } from "node:zlib";
import { generateSW } from "workbox-build";

// Usage: export.mts web | native. Neither needs a phone SDK or the network.

const WEB_DIR = "dist/web";
const FIRST_LOAD_LIMIT_KB = 730;

function expoExport(...options: string[]): void {
    const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
    const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
    execFileSync(process.execPath, [cli, "export", ...options], { env, stdio: "inherit" });
}

function checkFirstLoad(): void {
    const scripts = readFileSync(`${WEB_DIR}/index.html`, "utf8").match(/(?<=<script src=")[^"]+/g) ?? [];
    const bytes = scripts.reduce((sum, script) => sum + gzipSync(readFileSync(WEB_DIR + script)).length, 0);
    const kilobytes = Math.ceil(bytes / 1000);
    console.log(`First load: ${kilobytes} kB of gzipped script, of the ${FIRST_LOAD_LIMIT_KB} kB allowed`);
    if (kilobytes > FIRST_LOAD_LIMIT_KB) throw new Error("The first load is too large: load more screens on demand.");
}

async function writeServiceWorker(): Promise<void> {
    const { warnings } = await generateSW({
        swDest: `${WEB_DIR}/service-worker.js`,
        globDirectory: WEB_DIR,
        // Screens and languages that load on demand are among these, so they too open offline.
        globPatterns: ["**/*.{html,js,css,ttf,png,ico,webmanifest}"],
        dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
        maximumFileSizeToCacheInBytes: 8_000_000,
        navigateFallback: "/index.html",
        navigateFallbackAllowlist: [/^\/(app(\/.*)?)?(\?.*)?$/],
        clientsClaim: true,
        cleanupOutdatedCaches: true,
        inlineWorkboxRuntime: true,
        sourcemap: false,
        mode: "production",
    });
    if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

if (process.argv[2] === "native") {
    // Hermes's compiler is published for Linux on x64 only.
    const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
    expoExport("--platform", "android", "--platform", "ios", "--output-dir", "dist/native", ...bytecode);
} else {
    expoExport("--platform", "web", "--output-dir", WEB_DIR);
    await writeServiceWorker();
    checkFirstLoad();
}
