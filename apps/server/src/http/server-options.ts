import { readFileSync } from "node:fs";
import { createSecureContext } from "node:tls";
import type { FastifyServerOptions } from "fastify";
import type { Config, TransportConfig } from "../config/config";
import { OperatorError } from "../config/operator-error";
import { loggerOptions } from "./logging";
import { isLoopback } from "./plugins/transport";

/** To receive a whole request. A full body over 2G takes about this long. */
const REQUEST_TIMEOUT_MS = 180_000;

function readCertificate({ certFile, keyFile }: NonNullable<TransportConfig["tls"]>) {
    try {
        const certificate = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
        createSecureContext(certificate);
        return certificate;
    } catch (error) {
        throw new OperatorError(
            `SHG_TLS_CERT and SHG_TLS_KEY must name a PEM certificate and its key. ${String(error)}`
        );
    }
}

/** Throws rather than serve plain HTTP to a network. */
export function serverOptionsOf({ host, transport, logLevel }: Config): FastifyServerOptions {
    const { tls, trustedProxies, devPlainHttp } = transport;
    if (!isLoopback(host) && !tls && trustedProxies.length === 0 && !devPlainHttp) {
        throw new OperatorError(
            `Refusing to serve plain HTTP on ${host}: anyone on the way could read the books. Set one of:\n` +
                "  SHG_TLS_CERT and SHG_TLS_KEY   to serve HTTPS\n" +
                "  SHG_TRUSTED_PROXY              to the address of your HTTPS proxy\n" +
                "  SHG_DEV_PLAIN_HTTP=1           to try the app on your own Wi-Fi"
        );
    }
    return {
        ...(tls && { https: readCertificate(tls) }),
        trustProxy: trustedProxies.length > 0 ? trustedProxies : false,
        requestTimeout: REQUEST_TIMEOUT_MS,
        // Fastify's own 503 lacks our error shape. A request that arrives while closing is served, then hung up on.
        return503OnClosing: false,
        logger: loggerOptions(logLevel),
    };
}
