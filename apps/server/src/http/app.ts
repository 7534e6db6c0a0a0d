import { limits, publicRoutes } from "@shg/types";
import Fastify, { type FastifyInstance, type FastifyServerOptions } from "fastify";
import { BooksCache } from "../application/books-cache";
import type { Config } from "../config/config";
import { checkDatabase } from "../database/open";
import type { Database } from "../database/schema";
import { type CodeSender, printCode } from "../sms/code-sender";
import { gatewaySender } from "../sms/gateway";
import { requireCurrentApi } from "./api-version";
import { sendError, sendNotFound, sendProtocolError } from "./errors";
import { acceptJsonBodies } from "./json-body";
import { registerLedgerRoutes } from "./ledger-routes";
import { registerPlugins } from "./plugins";
import { serveWebApp } from "./plugins/web-app";
import { registerRoute } from "./register-route";
import { registerSignInRoutes } from "./sign-in-routes";

export interface AppDependencies {
    db: Database;
    /** Milliseconds since the epoch. */
    clock: () => number;
    config: Config;
    /** In place of the configured gateway or the terminal. */
    sendCode?: CodeSender;
    serverOptions?: FastifyServerOptions;
}

export async function buildApp(dependencies: AppDependencies): Promise<FastifyInstance> {
    const { db, clock, config, serverOptions } = dependencies;
    const sendCode = dependencies.sendCode ?? (config.smsGateway ? gatewaySender(config.smsGateway) : printCode);
    const app = Fastify({
        bodyLimit: limits.bodyBytes,
        frameworkErrors: sendError,
        clientErrorHandler: sendProtocolError,
        ...serverOptions,
    });
    app.setErrorHandler(sendError);
    app.setNotFoundHandler(sendNotFound);
    acceptJsonBodies(app);
    await registerPlugins(app, config, db, clock);
    app.addHook("onRequest", requireCurrentApi);

    const health = () => checkDatabase(db).then(() => ({ ok: true as const }));
    registerRoute(app, publicRoutes.health, health, { config: { isPublic: true } });
    registerSignInRoutes(app, { db, clock, config: config.signIn, sendCode, warn: (message) => app.log.warn(message) });
    registerLedgerRoutes(app, { db, clock, cache: new BooksCache() });
    await serveWebApp(app, config.webDir);
    return app;
}
