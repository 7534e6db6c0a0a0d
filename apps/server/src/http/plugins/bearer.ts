import { Refusal } from "@shg/core";
import type { User } from "@shg/types";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { userOfToken } from "../../application/sign-in/sessions";
import type { Database } from "../../database/schema";

declare module "fastify" {
    interface FastifyRequest {
        /** Set on every route that is not public. */
        user: User;
    }
    interface FastifyContextConfig {
        /** Opens a route to callers without a token. */
        isPublic?: boolean;
    }
}

export function tokenOf(request: FastifyRequest): string {
    return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";
}

export function isPublic(request: FastifyRequest): boolean {
    return request.is404 || request.routeOptions.config.isPublic === true;
}

/** Covers every route unless it says otherwise, so that a new one cannot be left open by oversight. */
export function requireSignIn(app: FastifyInstance, db: Database, clock: () => number): void {
    app.decorateRequest("user");
    app.addHook("onRequest", async (request) => {
        if (isPublic(request)) return;
        const token = tokenOf(request);
        const user = token && (await userOfToken(db, token, clock()));
        if (!user) throw new Refusal("signed_out");
        request.user = user;
    });
}
