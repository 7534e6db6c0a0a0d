import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { onTestFinished, vi } from "vitest";

const cli = fileURLToPath(new URL("../main.ts", import.meta.url));

/** `shg-manager` in a process of its own, with only these settings. */
export function runCli(args: string[], env: Record<string, string | undefined>) {
    const child = spawn(process.execPath, ["--import", "tsx", cli, ...args], { env: { PORT: "0", ...env } });
    onTestFinished(() => void child.kill("SIGKILL"));
    let output = "";
    for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += String(chunk)));
    return {
        child,
        ended: once(child, "close").then(() => ({ exitCode: child.exitCode, output })),
        /** Waits for the pattern, and gives its first group. */
        printed: (pattern: RegExp) =>
            vi.waitFor(
                () => pattern.exec(output)?.[1] ?? Promise.reject(new Error(`No ${pattern} in:\n${output}`)),
                60_000
            ),
    };
}
