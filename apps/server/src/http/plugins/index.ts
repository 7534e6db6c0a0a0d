import type { FastifyInstance } from "fastify";
import type { Config } from "../../config/config";
import type { Database } from "../../database/schema";
import { requireSignIn } from "./bearer";
import { compressReplies } from "./compression";
import { limitEachUser } from "./rate-limit";
import { addSecurityHeaders } from "./security-headers";
import { refusePlainHttp } from "./transport";

/** What every request passes through, in this order. Call it before any route is added. */
export async function registerPlugins(
    app: FastifyInstance,
    config: Config,
    db: Database,
    clock: () => number
): Promise<void> {
    await addSecurityHeaders(app);
    refusePlainHttp(app, config.transport);
    requireSignIn(app, db, clock);
    await limitEachUser(app, config.requestsPerUserMinute);
    await compressReplies(app);
}
