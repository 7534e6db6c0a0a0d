import { limits, publicRoutes } from "@shg/types";
import Fastify, { type FastifyInstance, type FastifyServerOptions } from "fastify";
import { checkDatabase } from "../database/open";
import type { Database } from "../database/schema";
import { sendError, sendNotFound } from "./errors";
import { acceptJsonBodies } from "./json-body";
import { registerRoute } from "./register-route";

export interface AppDependencies {
    db: Database;
    /** Milliseconds since the epoch. */
    clock: () => number;
    serverOptions?: FastifyServerOptions;
}

export async function buildApp({ db, serverOptions }: AppDependencies): Promise<FastifyInstance> {
    const app = Fastify({ bodyLimit: limits.bodyBytes, frameworkErrors: sendError, ...serverOptions });
    app.setErrorHandler(sendError);
    app.setNotFoundHandler(sendNotFound);
    acceptJsonBodies(app);

    registerRoute(app, publicRoutes.health, async () => {
        await checkDatabase(db);
        return { ok: true as const };
    });
    return app;
}
