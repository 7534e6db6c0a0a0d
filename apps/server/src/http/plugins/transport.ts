import { BlockList, isIP } from "node:net";
import { Refusal } from "@shg/core";
import { publicRoutes } from "@shg/types";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { TransportConfig } from "../../config/config";

const loopback = new BlockList();
loopback.addSubnet("127.0.0.0", 8);
loopback.addAddress("::1", "ipv6");

export function isLoopback(host: string): boolean {
    if (host === "127.0.0.1" || host === "localhost") return true;
    const family = isIP(host);
    return family !== 0 && loopback.check(host, family === 4 ? "ipv4" : "ipv6");
}

function isProtected(request: FastifyRequest): boolean {
    // `protocol` believes X-Forwarded-Proto only from a declared proxy.
    if (request.protocol === "https") return true;
    return isLoopback(request.socket.remoteAddress ?? "") && request.headers["x-forwarded-proto"] !== "http";
}

/** Refuses whatever crossed a network unencrypted, except a load balancer's health check. */
export function refusePlainHttp(app: FastifyInstance, { devPlainHttp }: TransportConfig): void {
    if (devPlainHttp) return;
    app.addHook("onRequest", (request, _reply, done) => {
        if (isProtected(request) || request.routeOptions.url === publicRoutes.health.path) done();
        else done(new Refusal("invalid_request", {}, "This server answers only over HTTPS"));
    });
}
