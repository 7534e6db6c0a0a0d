import rateLimit from "@fastify/rate-limit";
import { Refusal } from "@shg/core";
import type { FastifyInstance } from "fastify";
import { isPublic } from "./bearer";

/** Counted in each process's memory: it guards that process's time, and must cost no query. */
export async function limitEachUser(app: FastifyInstance, requestsPerMinute: number): Promise<void> {
    if (requestsPerMinute === 0) return;
    await app.register(rateLimit, { global: false, cache: 100_000 });
    const count = app.createRateLimit({
        max: requestsPerMinute,
        timeWindow: 60_000,
        keyGenerator: (request) => request.user.uid,
    });
    app.addHook("onRequest", async (request) => {
        if (isPublic(request)) return;
        const usage = await count(request);
        if (!usage.isAllowed && usage.isExceeded) {
            throw new Refusal("too_many_requests", { retryAfterSeconds: Math.max(1, usage.ttlInSeconds) });
        }
    });
}
