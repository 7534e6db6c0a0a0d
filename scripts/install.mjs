import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { root, run } from "./shell.mjs";

const stampFile = join(root, "node_modules", ".shg-installed");

function sqliteLoads() {
    const probe = "new (require('better-sqlite3'))(':memory:')";
    return spawnSync(process.execPath, ["--eval", probe], { cwd: root }).status === 0;
}

/** Installs the locked dependencies, unless this lockfile is already installed for this version of Node. */
export function installIfStale() {
    const lockfile = readFileSync(join(root, "package-lock.json"));
    const wanted = createHash("sha256").update(lockfile).update(process.versions.modules).digest("hex");
    if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === wanted) return;

    console.log("Installing dependencies…");
    const install = existsSync(join(root, "node_modules")) ? ["install", "--no-save"] : ["ci"];
    // The build tools are dev dependencies, which NODE_ENV=production would leave out.
    run("npm", [...install, "--include=dev", "--no-audit", "--no-fund"]);
    if (!sqliteLoads()) run("npm", ["rebuild", "better-sqlite3"]);
    writeFileSync(stampFile, wanted);
}
