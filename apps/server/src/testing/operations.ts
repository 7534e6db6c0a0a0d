import { openApiDocument } from "../http/openapi/document";
import type { SampleIds } from "./sample-group";
import { sampleBodies, sampleParameters, sampleRecordIds } from "./sample-requests";

interface DocumentedOperation {
    operationId: string;
    tags: [string];
    parameters: { name: string; in: string; required?: boolean }[];
}

const paths: Record<string, Record<string, DocumentedOperation>> = JSON.parse(JSON.stringify(openApiDocument())).paths;

/** Every operation of the OpenAPI document. */
export const operations = Object.entries(paths).flatMap(([template, methods]) =>
    Object.entries(methods).map(([method, { operationId, tags, parameters }]) => ({
        name: operationId,
        section: tags[0],
        method: method.toUpperCase(),
        template,
        parameters,
    }))
);
export type Operation = (typeof operations)[number];

/** Those that name a group or one of its records. */
export const groupOperations = operations.filter(({ template }) => template.includes("{"));

/** A request that the furnished group accepts. Throws for a route without a sample, so that none is left untested. */
export function sampleRequest({ name, method, template, parameters, section }: Operation, ids: SampleIds) {
    const values: Record<string, string | undefined> = {
        ...sampleParameters(ids),
        id: sampleRecordIds(ids)[template.split("/")[1] ?? ""],
    };
    const bodies: Record<string, object | undefined> = sampleBodies(ids);
    function needed<Value>(value: Value | undefined, what: string): Value {
        if (value === undefined) throw new Error(`Add a sample ${what} for ${name} to sample-requests.ts`);
        return value;
    }
    const query = parameters
        .filter((parameter) => parameter.in === "query" && parameter.required)
        .map((parameter) => `${parameter.name}=${needed(values[parameter.name], parameter.name)}`);
    const path = template.replaceAll(/\{(\w+)\}/g, (_, parameter: string) => needed(values[parameter], parameter));
    return {
        method,
        path: query.length > 0 ? `${path}?${query.join("&")}` : path,
        body: section === "write" ? needed(bodies[name], "body") : method === "GET" ? undefined : {},
    };
}
