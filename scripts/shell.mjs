import { spawnSync } from "node:child_process";
import { dirname } from "node:path";
import { fileURLToPath } from "node:url";

export const root = dirname(dirname(fileURLToPath(import.meta.url)));

/**
 * Runs a program in the project's root, and ends this process if it fails.
 * @param {string} program
 * @param {string[]} args
 */
export function run(program, args) {
    // On Windows npm is a batch file, which only a shell can start.
    const shell = process.platform === "win32" && program === "npm";
    // An outer `npm install --global` hands these down, and they would send our own npm commands out of the project.
    const env = { ...process.env, npm_config_global: "false", npm_config_location: "project" };
    const { status, error } = spawnSync(program, args, { cwd: root, stdio: "inherit", shell, env });
    if (error) console.error(`Could not run ${program}: ${error.message}`);
    if (status !== 0) process.exit(status ?? 1);
}
