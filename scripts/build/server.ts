import { build } from "esbuild";
import manifest from "../../package.json";
import { buildIfStale } from "./staleness";

const outputDir = "apps/server/dist";

/** Bundles our own code. The bundle lies as deep as its entry point, so paths relative to either are the same. */
export function buildServer(): Promise<void> {
    return buildIfStale({ name: "server", sources: ["apps/server", "libs", "package.json"], outputDir }, () =>
        build({
            entryPoints: ["apps/server/src/cli/main.ts"],
            outdir: `${outputDir}/cli`,
            outExtension: { ".js": ".mjs" },
            bundle: true,
            // In a single file, every library would load before the entry point's first line.
            splitting: true,
            platform: "node",
            format: "esm",
            target: "node20",
            external: Object.keys(manifest.dependencies),
            logLevel: "warning",
        })
    );
}
