import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const notSource = /^(\.expo|android|ios|dist|node_modules|testing|.*\.(spec|test)\.tsx?)$/;

function sourceFiles(path: string): string[] {
    if (!statSync(path).isDirectory()) return [path];
    const names = readdirSync(path).filter((name) => !notSource.test(name));
    return names.sort().flatMap((name) => sourceFiles(join(path, name)));
}

export interface Target {
    name: string;
    /** Files and folders. */
    sources: string[];
    /** Anything else that changes the output. */
    settings?: unknown;
    outputDir: string;
}

/** Compares contents, since a checkout or a copy gives files any modification time. */
export async function buildIfStale(target: Target, build: () => Promise<unknown>): Promise<void> {
    const hash = createHash("sha256").update(JSON.stringify(target.settings ?? null));
    for (const file of [...target.sources, "scripts/build", "package-lock.json"].flatMap(sourceFiles)) {
        hash.update(`${file}\0`).update(readFileSync(file));
    }
    const wanted = hash.digest("hex");
    const stampFile = join(target.outputDir, ".built-from");
    if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === wanted) return;

    console.log(`Building the ${target.name}…`);
    rmSync(target.outputDir, { recursive: true, force: true });
    await build();
    writeFileSync(stampFile, wanted);
}
