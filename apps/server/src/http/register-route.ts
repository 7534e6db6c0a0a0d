import type { Route } from "@shg/types";
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from "fastify";
import type * as z from "zod";

type RouteRequest = FastifyRequest<{ Params: Record<string, string> }>;

/** `?cursor=&month=`, as a form or a paging loop writes it, means that neither is given. */
function queryOf({ query }: FastifyRequest): object {
    return Object.fromEntries(Object.entries(query ?? {}).filter(([, value]) => value !== ""));
}

/**
 * Serves one row of the route table. `handle` gets the checked body, or for a GET the checked query. Replies are not
 * run through their schemas, which would cost more than the work itself; the tests hold them to it.
 */
export function registerRoute<Input extends z.ZodType, Reply extends z.ZodType>(
    app: FastifyInstance,
    route: Route<string, Input, Reply>,
    handle: (input: z.output<Input>, request: RouteRequest, reply: FastifyReply) => Promise<z.output<Reply>>,
    options: Pick<RouteShorthandOptions, "config" | "onRequest" | "preHandler"> = {}
): void {
    app.route<{ Params: Record<string, string> }>({
        ...options,
        method: route.method,
        url: route.path,
        handler: (request, reply): Promise<unknown> =>
            handle(route.input.parse(route.method === "GET" ? queryOf(request) : request.body), request, reply),
    });
}
