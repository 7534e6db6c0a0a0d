import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { run } from "../shell.mjs";
import { buildIfStale } from "./staleness";

const outputDir = "apps/mobile/dist/web";
const compressible = /\.(css|html|ico|js|json|svg|ttf|webmanifest)$/;

/** Compressed once, as hard as possible: a phone on a weak signal waits for every byte. */
async function precompress(file: string): Promise<void> {
    const content = await readFile(file);
    await Promise.all([
        promisify(brotliCompress)(content).then((bytes) => writeFile(`${file}.br`, bytes)),
        promisify(gzip)(content, { level: 9 }).then((bytes) => writeFile(`${file}.gz`, bytes)),
    ]);
}

export function buildWeb(): Promise<void> {
    const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
    return buildIfStale({ name: "web app", sources: ["apps/mobile", "libs"], settings, outputDir }, async () => {
        run("npm", ["run", "build:web", "--workspace", "@shg/mobile"]);
        const names = await readdir(outputDir, { recursive: true });
        await Promise.all(
            names.filter((name) => compressible.test(name)).map((name) => precompress(join(outputDir, name)))
        );
    });
}
