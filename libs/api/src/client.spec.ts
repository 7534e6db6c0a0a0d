import { describe, expect, it } from "vitest";
import { ApiClient } from "./client";
import { parseServerAddress } from "./server-address";

const id = "0b9f5a52-6f0e-4d0c-9c57-3f6f5d1f0a11";
const command = { id, name: "voidEntry", groupId: id, params: { id }, body: { reason: "Mistake" } } as const;
const acknowledged = { "idempotency-key": id, "x-group-revision": "7" };
const refusal = (code: string) => JSON.stringify({ code, message: "From the server" });

function clientAnswering(status: number, text: string, headers = {}) {
    const fetch = async () => new Response(text, { status, headers });
    return new ApiClient({ fetch, schedule: () => () => undefined, serverAddress: "https://shg.test", token: "t" });
}

describe("sending a command", () => {
    it.each([
        [200, "{}", acknowledged, "accepted"],
        [201, "{}", acknowledged, "accepted"],
        [200, "{}", {}, "retry"],
        [200, "<html>", acknowledged, "retry"],
        [200, "{}", { ...acknowledged, "idempotency-key": "another" }, "retry"],
        [200, "{}", { "idempotency-key": id }, "retry"],
        [302, refusal("moved"), {}, "retry"],
        [401, "<html>", {}, "retry"],
        [404, "<html>", {}, "retry"],
        [408, refusal("timeout"), {}, "retry"],
        [429, refusal("too_many_requests"), {}, "retry"],
        [503, refusal("unavailable"), {}, "retry"],
        [401, refusal("signed_out"), {}, "signedOut"],
        [426, refusal("update_required"), {}, "updateRequired"],
        [413, "<html>", {}, "refused"],
        [403, refusal("forbidden"), {}, "refused"],
        [422, refusal("a_newer_rule"), {}, "refused"],
    ])("%i %s %j is %s", async (status, text, headers, expected) => {
        const outcome = await clientAnswering(status, text, headers).send(command);
        expect(outcome.ok ? "accepted" : outcome.kind).toBe(expected);
    });

    it("gives up on its own timer, even if fetch ignores the abort", async () => {
        let signal: AbortSignal | undefined;
        const client = new ApiClient({
            fetch: (_, request) => new Promise(() => (signal = request.signal)),
            schedule: (task) => {
                queueMicrotask(task);
                return () => undefined;
            },
            serverAddress: "https://shg.test",
        });
        expect([await client.send(command), signal?.aborted]).toMatchObject([{ kind: "retry" }, true]);
    });
});

describe("a typed server address", () => {
    it.each([
        [" SHG.Example.org/ ", "https://shg.example.org"],
        ["https://shg.example.org:443", "https://shg.example.org"],
        ["HTTPS://example.org:8443/books/", "https://example.org:8443/books"],
        ["http://shg.example.org", "not_https"],
        ["https://user@example.org", "invalid"],
        ["https://example.org?x=1", "invalid"],
        ["ftp://example.org", "invalid"],
        ["example.org:70000", "invalid"],
        ["", "invalid"],
    ])("%j is %s", (text, expected) => {
        const parsed = parseServerAddress(text, false);
        expect(parsed.ok ? parsed.value : parsed.problem).toBe(expected);
    });
});
