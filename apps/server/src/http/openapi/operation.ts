import { errorBodySchema, headerNames, type Route } from "@shg/types";
import * as z from "zod";
import { type Components, dropNoise } from "./components";

export type Section = "public" | "user" | "sync" | "read" | "write";

const uuid = { type: "string", format: "uuid" };
const json = (schema: object) => ({ "application/json": { schema } });

function pathParameters({ path }: Route): object[] {
    return [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
        name,
        in: "path",
        required: true,
        schema: name === "month" ? { type: "string", examples: ["2026-11"] } : uuid,
    }));
}

function queryParameters({ input }: Route): object[] {
    const { properties = {}, required = [] } = z.toJSONSchema(input, { io: "input", override: dropNoise });
    return Object.entries(properties).map(([name, schema]) => ({
        name,
        in: "query",
        required: required.includes(name),
        schema,
    }));
}

const acknowledgementHeaders = {
    [headerNames.idempotencyKey]: { description: "The write's key", schema: uuid },
    [headerNames.groupRevision]: { description: "A revision that holds the write", schema: { type: "integer" } },
};

export function operationOf(name: string, route: Route, section: Section, components: Components): object {
    const isRead = route.method === "GET";
    const takesBody = !isRead && !(route.input instanceof z.ZodUnknown);
    return {
        operationId: name,
        summary: route.summary,
        tags: [section],
        security: section === "public" ? [] : undefined,
        parameters: [
            ...pathParameters(route),
            ...(isRead ? queryParameters(route) : []),
            ...(section === "write" ? [{ name: headerNames.idempotencyKey, in: "header", schema: uuid }] : []),
        ],
        requestBody: takesBody
            ? { required: true, content: json(components.refer(route.input, `${name}Request`)) }
            : undefined,
        responses: {
            200: {
                description: "Done",
                headers: section === "write" ? acknowledgementHeaders : undefined,
                content: json(components.refer(route.reply, `${name}Response`)),
            },
            default: { description: "Refused or failed", content: json(components.refer(errorBodySchema, "error")) },
        },
    };
}
