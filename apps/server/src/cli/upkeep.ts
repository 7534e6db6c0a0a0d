import type { FastifyBaseLogger } from "fastify";
import { HOUR_MS } from "../durations";
import { sweepExpired } from "../application/sign-in/sweep";
import { backUpIfDue } from "../backup/daily";
import type { Config } from "../config/config";
import type { Store } from "../database/open";

/** Runs now and every hour. Gives the function that stops it. */
export function startUpkeep(config: Config, { db, engine }: Store, log: FastifyBaseLogger): () => Promise<void> {
    const stopping = new AbortController();
    const { signal } = stopping;

    async function round(): Promise<void> {
        try {
            if (engine === "sqlite") await backUpIfDue(config, { now: Date.now(), signal });
            await sweepExpired(db, Date.now());
        } catch (error) {
            if (!signal.aborted)
                log.error({ err: error }, "The daily backup or clean-up failed; trying again in an hour");
        }
    }

    let running = round();
    const timer = setInterval(() => (running = running.then(round)), HOUR_MS);
    return () => {
        clearInterval(timer);
        stopping.abort();
        return running;
    };
}
