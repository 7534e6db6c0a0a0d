import { API_VERSION, headerNames, type Route } from "@shg/types";
import { failureOf, type Outcome, unreachable } from "./outcome";
import type { Fetch, HttpResponse, Schedule } from "./transport";

export interface Connection {
    fetch: Fetch;
    schedule: Schedule;
    /** Without a trailing slash. */
    serverAddress: string;
    token?: string;
}

export interface RequestParts {
    params?: object;
    input?: object;
    headers?: Record<string, string>;
    timeoutMs?: number;
}

interface Reply {
    body: unknown;
    headers: HttpResponse["headers"];
}

export const REQUEST_TIMEOUT_MS = 20_000;

function urlOf(serverAddress: string, route: Route, { params = {}, input = {} }: RequestParts): string {
    const values = new Map(Object.entries(params));
    const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(values.get(name))));
    const query = Object.entries(route.method === "GET" ? input : {})
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
    return serverAddress + path + (query.length > 0 ? `?${query.join("&")}` : "");
}

function jsonOrNothing(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}

async function exchange(
    { fetch, serverAddress, token }: Connection,
    route: Route,
    parts: RequestParts,
    signal: AbortSignal
): Promise<Outcome<Reply>> {
    const hasBody = route.method !== "GET";
    const response = await fetch(urlOf(serverAddress, route, parts), {
        method: route.method,
        headers: {
            [headerNames.apiVersion]: String(API_VERSION),
            ...(token === undefined ? {} : { authorization: `Bearer ${token}` }),
            ...(hasBody ? { "content-type": "application/json" } : {}),
            ...parts.headers,
        },
        body: hasBody ? JSON.stringify(parts.input ?? {}) : undefined,
        signal,
    });
    const body = jsonOrNothing(await response.text());
    if (response.status === 200 || response.status === 201) {
        return { ok: true, value: { body, headers: response.headers } };
    }
    return failureOf(response.status, body, response.headers.get("retry-after"));
}

/** Never rejects, and always ends: Android's `fetch` has no timeout, and one stalled request would block the queue. */
export async function request(connection: Connection, route: Route, parts: RequestParts): Promise<Outcome<Reply>> {
    const controller = new AbortController();
    let cancelTimer: (() => void) | undefined;
    const timedOut = new Promise<Outcome<Reply>>((resolve) => {
        cancelTimer = connection.schedule(() => {
            resolve(unreachable);
            controller.abort();
        }, parts.timeoutMs ?? REQUEST_TIMEOUT_MS);
    });
    const answered = exchange(connection, route, parts, controller.signal).catch(() => unreachable);
    const outcome = await Promise.race([answered, timedOut]);
    cancelTimer?.();
    return outcome;
}
