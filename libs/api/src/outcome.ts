import { type ErrorBody, errorBodySchema, errorCatalogue } from "@shg/types";

/**
 * - `refused`: the server understood and said no; asking again would not help.
 * - `retry`: no answer, or none that settles the matter. The request may or may not have taken effect.
 * - `signedOut`, `updateRequired`: nothing will work until she signs in again or updates the app.
 */
export interface Failure {
    ok: false;
    kind: "refused" | "retry" | "signedOut" | "updateRequired";
    error: ErrorBody;
}

export type Outcome<Value> = { ok: true; value: Value } | Failure;

export const unreachable: Failure = {
    ok: false,
    kind: "retry",
    error: { code: "unreachable", message: "The server could not be reached" },
};

const tooLarge: ErrorBody = { code: "too_large", message: errorCatalogue.too_large[1] };

export function failureOf(status: number, body: unknown, retryAfter: string | null): Failure {
    const parsed = errorBodySchema.safeParse(body);
    const wait = Number(retryAfter) > 0 ? { retryAfterSeconds: Number(retryAfter) } : {};
    // Only our server's own words can refuse an entry, not a captive portal's or a proxy's error page.
    if (!parsed.success || status < 400) {
        if (status === 413) return { ok: false, kind: "refused", error: tooLarge };
        return { ...unreachable, error: { ...unreachable.error, ...wait } };
    }
    const error = { ...wait, ...parsed.data };
    if (status >= 500 || status === 408 || status === 429) return { ok: false, kind: "retry", error };
    if (status === 426) return { ok: false, kind: "updateRequired", error };
    if (status === 401 && error.code !== "code_incorrect") return { ok: false, kind: "signedOut", error };
    return { ok: false, kind: "refused", error };
}
