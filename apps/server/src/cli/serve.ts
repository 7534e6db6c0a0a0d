import { existsSync } from "node:fs";
import { isIPv6 } from "node:net";
import type { FastifyInstance } from "fastify";
import type { Config } from "../config/config";
import { OperatorError } from "../config/operator-error";
import { buildApp } from "../http/app";
import { serverOptionsOf } from "../http/server-options";
import { openMigrated, storeName } from "./store";
import { startUpkeep } from "./upkeep";

/** How long requests under way get to finish. Docker kills after ten seconds. */
const SHUTDOWN_GRACE_MS = 8000;

function startUpLines(config: Config, port: number): string[] {
    const { host, transport } = config;
    const url = `${transport.tls ? "https" : "http"}://${isIPv6(host) ? `[${host}]` : host}:${port}`;
    return [
        `Self Help Group Manager is running at ${url}`,
        `The books are in ${storeName(config)}`,
        !config.smsGateway && "No SMS gateway is set (SHG_SMS_URL), so sign-in codes are printed here.",
        transport.devPlainHttp && "SHG_DEV_PLAIN_HTTP is on: nothing is encrypted. Do not keep real books this way.",
        !existsSync(config.webDir) && `There is no web app in ${config.webDir}, so only the API is served.`,
    ].filter((line) => line !== false);
}

async function listen(app: FastifyInstance, { host, port }: Config): Promise<number> {
    try {
        await app.listen({ host, port });
        const [address] = app.addresses();
        return typeof address === "object" ? address.port : port;
    } catch (error) {
        await app.close();
        throw new OperatorError(`Cannot listen on ${host}:${port}. Set another HOST or PORT. ${String(error)}`);
    }
}

function closeOnSignal(app: FastifyInstance): void {
    let closing: Promise<unknown> | undefined;
    // Not `once`: Ctrl-C arrives twice under npm, which passes on what the terminal already sent.
    for (const signal of ["SIGINT", "SIGTERM"]) {
        process.on(signal, () => {
            setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
            // A kept-alive connection falls idle only once its last request is answered.
            setInterval(() => app.server.closeIdleConnections(), 100).unref();
            closing ??= app.close();
        });
    }
}

export async function serve(config: Config): Promise<void> {
    const serverOptions = serverOptionsOf(config);
    const store = await openMigrated(config);
    const app = await buildApp({ db: store.db, clock: Date.now, config, serverOptions });
    const stopUpkeep = startUpkeep(config, store, app.log);
    app.addHook("onClose", () => stopUpkeep().then(() => store.close()));
    const port = await listen(app, config);
    closeOnSignal(app);
    console.log(startUpLines(config, port).join("\n"));
}
