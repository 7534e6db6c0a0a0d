import { once } from "node:events";
import { readFileSync } from "node:fs";
import type { IncomingMessage } from "node:http";
import { request } from "node:https";
import { createServer } from "node:net";
import { text } from "node:stream/consumers";

export async function freePort(): Promise<number> {
    const probe = createServer();
    await once(probe.listen(0, "127.0.0.1"), "listening");
    const address = probe.address();
    await once(probe.close(), "close");
    return typeof address === "object" && address ? address.port : 0;
}

/** A client that trusts only the given certificate. With a body it posts. */
export function httpsClient(origin: string, certFile: string) {
    return async (path: string, body?: object, headers: Record<string, string> = {}) => {
        const options = {
            ca: readFileSync(certFile),
            agent: false,
            method: body ? "POST" : "GET",
            headers: { ...(body && { "content-type": "application/json" }), ...headers },
        };
        const reply = await new Promise<IncomingMessage>((resolve, reject) => {
            request(origin + path, options, resolve)
                .on("error", reject)
                .end(JSON.stringify(body));
        });
        return { status: reply.statusCode, headers: reply.headers, text: await text(reply) };
    };
}
