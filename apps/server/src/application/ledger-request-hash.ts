import { createHash } from "node:crypto";
import type { Command } from "@shg/types";

function withSortedKeys(_key: string, value: unknown): unknown {
    if (typeof value !== "object" || value === null || Array.isArray(value)) return value;
    return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** The same for a resend, however its JSON is laid out. */
export function requestHash({ name, params, body }: Command): string {
    return createHash("sha256")
        .update(JSON.stringify([name, params, body], withSortedKeys))
        .digest("base64url");
}
