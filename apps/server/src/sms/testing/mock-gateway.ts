import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type ServerResponse } from "node:http";
import { text } from "node:stream/consumers";
import { onTestFinished } from "vitest";

interface GatewayRequest {
    method: string | undefined;
    url: URL;
    headers: IncomingHttpHeaders;
    body: string;
}

/** An SMS gateway on loopback that keeps what it is sent, until the test ends. */
export async function startMockGateway(answer = (response: ServerResponse): unknown => response.writeHead(202).end()) {
    const requests: GatewayRequest[] = [];
    const server = createServer((request, response) => {
        const { method, url = "", headers } = request;
        void text(request).then((body) => {
            requests.push({ method, url: new URL(url, "http://gateway"), headers, body });
            return answer(response);
        });
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    const address = server.address();
    const stop = () => server.close().closeAllConnections();
    onTestFinished(stop);
    return { host: `127.0.0.1:${typeof address === "object" ? address?.port : ""}`, requests, stop };
}
