import { invalidField, Refusal } from "@shg/core";
import { API_VERSION, headerNames } from "@shg/types";
import type { FastifyRequest } from "fastify";

/** A client that names no version is taken to speak the current one. */
export async function requireCurrentApi({ headers }: FastifyRequest): Promise<void> {
    const field = headerNames.apiVersion;
    const version = headers[field];
    if (version === undefined) return;
    if (typeof version !== "string" || !/^\d{1,6}$/.test(version)) {
        throw invalidField(field, "Expected a whole number");
    }
    if (Number(version) < API_VERSION) throw new Refusal("update_required");
}
