import { onTestFinished } from "vitest";
import { loadConfig } from "../config/config";
import { openDatabase } from "../database/open";
import { buildApp } from "../http/app";
import { loggerOptions } from "../http/logging";
import { serverOptionsOf } from "../http/server-options";
import { createTestStore } from "./test-store";

/** The app exactly as these settings make it, SMS gateway and logger included, for `inject`. Lasts for one test. */
export async function configuredApp(env: Record<string, string> = {}) {
    const config = loadConfig(env);
    const log: string[] = [];
    const logger = loggerOptions("info", { write: (line) => log.push(line) });
    const serverOptions = { ...serverOptionsOf(config), logger };
    const scratch = await createTestStore();
    const store = await openDatabase(scratch);
    const app = await buildApp({ db: store.db, clock: Date.now, config, serverOptions });
    onTestFinished(async () => {
        await app.close();
        await store.close();
        await scratch.remove();
    });
    return { app, log };
}
