import { loadConfig } from "../config/config";
import { openDatabase, type StoreLocation } from "../database/open";
import { buildApp } from "../http/app";
import { newPhone, signInAt } from "./test-client";
import { createTestStore } from "./test-store";

interface TestServerOptions {
    clock?: () => number;
    /** A store that outlives the server. By default it gets an empty one, removed by `stop`. */
    location?: StoreLocation;
    /** Settings, as environment variables. The rate limit is off unless given here. */
    env?: Record<string, string>;
}

/** The real app on a free loopback port, with sign-in codes caught in place of being sent. */
export async function startTestServer({ clock = Date.now, location, env }: TestServerOptions = {}) {
    const scratch = location ? { ...location, remove: () => Promise.resolve() } : await createTestStore();
    const store = await openDatabase(scratch);
    const codes = new Map<string, string>();
    const app = await buildApp({
        db: store.db,
        clock,
        config: loadConfig({ SHG_DATA_DIR: scratch.dataDir, SHG_RATE_LIMIT: "0", ...env }),
        sendCode: async ({ phone, code }) => void codes.set(phone, code),
        serverOptions: { forceCloseConnections: true, logger: { level: env?.SHG_LOG_LEVEL ?? "silent" } },
    });
    const url = await app.listen({ host: "127.0.0.1", port: 0 });
    /** The latest code for a number in E.164. */
    const codeSentTo = (phone: string) => codes.get(phone);

    return {
        url,
        db: store.db,
        engine: store.engine,
        codeSentTo,
        signIn: (phone = newPhone()) => signInAt(url, phone, codeSentTo),
        async stop(): Promise<void> {
            await app.close();
            await store.close();
            await scratch.remove();
        },
    };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
