import type { FastifyServerOptions } from "fastify";
import type { Config } from "../config/config";

/** A driver's message may quote a value, such as the phone number that broke a constraint. */
function withoutPhones(text: string): string {
    return text.replace(/(?<![\w-])\d{6,11}(\d{4})(?![\w-])/g, "******$1");
}

function describe(error: unknown): string {
    if (!(error instanceof Error)) return String(error);
    return error.cause === undefined ? error.message : `${error.message}: ${describe(error.cause)}`;
}

/** Only what is picked here is logged: never a header, a query, a body or an error's other fields. */
export function loggerOptions(
    level: Config["logLevel"],
    stream?: { write(line: string): void }
): FastifyServerOptions["logger"] {
    return {
        level,
        stream,
        serializers: {
            req: (request) => ({ method: request.method, url: request.routeOptions.url }),
            err: (error) => ({
                type: error.name,
                message: withoutPhones(describe(error)),
                stack: withoutPhones(error.stack ?? ""),
            }),
        },
    };
}
