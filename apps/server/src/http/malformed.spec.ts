import { errorBodySchema, limits, writeRoutes } from "@shg/types";
import * as fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { operations, sampleRequest } from "../testing/operations";
import { createGroup, deposit, furnishGroup, lastYear, revisionOf } from "../testing/sample-group";
import { startTestServer } from "../testing/test-server";

const SEED = 20_261;
const server = await startTestServer();
afterAll(() => server.stop());
const officer = await server.signIn();

const awkward = [
    null,
    "",
    " ",
    "\0",
    "\ud800",
    "__proto__",
    "2026-02-30",
    "9999-12",
    -1,
    0.5,
    1e21,
    true,
    [],
    [[]],
    {},
];
const junk = fc.oneof(fc.constantFrom(...awkward, "x".repeat(6000)), fc.jsonValue({ maxDepth: 2 }));
const urlJunk = fc.constantFrom("", "%00", "%", "%ff", "-1", "1e99", "NaN", "2026-13", "0000-01", "'", "x".repeat(300));

/** The body with one value at any depth replaced, or another field of the route's added. */
function mangled(body, fields: string[] = []) {
    if (typeof body !== "object" || Object.keys(body).length === 0) return junk;
    const changes = [...Object.keys(body), ...fields].map((key) =>
        mangled(body[key]).map((value) =>
            Object.assign(Array.isArray(body) ? [...body] : { ...body }, { [key]: value })
        )
    );
    return fc.oneof(junk, ...changes);
}

function mangledPath(path: string, queryNames: string[]) {
    const [address, query = ""] = path.split("?");
    const parts = address.split("/");
    const others = new URLSearchParams(query);
    return fc.oneof(
        fc
            .tuple(fc.nat(parts.length - 1), urlJunk)
            .map(([index, text]) => parts.with(Math.max(index, 2) % parts.length || 1, text || "_").join("/")),
        fc.tuple(fc.constantFrom("x", ...queryNames), urlJunk, fc.boolean()).map(([name, text, isTwice]) => {
            const kept = new URLSearchParams([...others].filter(([other]) => other !== name));
            return `${address}?${kept.toString()}${`&${name}=${text}`.repeat(isTwice ? 2 : 1)}`;
        })
    );
}

test.each(operations)(
    `$name takes junk with no 5xx, and a refusal changes nothing (seed ${SEED})`,
    async (operation) => {
        const caller = operation.name === "signOut" ? await server.signIn() : officer;
        const ids = await furnishGroup(officer);
        const { method, path, body } = sampleRequest(operation, ids);
        const input = writeRoutes[operation.name]?.input;
        const queryNames = operation.parameters.filter((each) => each.in === "query").map(({ name }) => name);
        const seed = SEED + operations.indexOf(operation);
        const bodies = body ? fc.sample(mangled(body, Object.keys(input?.shape ?? {})), { seed, numRuns: 25 }) : [];
        const paths = fc.sample(mangledPath(path, queryNames), { seed, numRuns: body ? 5 : 20 });

        let revision = await revisionOf(officer, `/groups/${ids.group}`);
        for (const request of [
            ...bodies.map((each) => ({ path, body: each })),
            ...paths.map((each) => ({ path: each, body })),
        ]) {
            const answer = await caller.send(method, request.path, request.body);
            const isMisshapen = input !== undefined && !input.safeParse(request.body).success;
            const seen = {
                request,
                failed: answer.status >= 500,
                isExplained: answer.status === 200 || errorBodySchema.safeParse(answer.body).success,
                isLetThrough: isMisshapen && (answer.status !== 400 || answer.body.field === undefined),
            };
            expect(seen).toEqual({ request, failed: false, isExplained: true, isLetThrough: false });
            if (answer.status === 200 && input && operation.name !== "createGroup") revision++;
        }
        expect(await revisionOf(officer, `/groups/${ids.group}`)).toBe(revision);
    }
);

const good = JSON.stringify(deposit(100));

test.each([
    ["cut-off JSON", good.slice(0, -5), {}, 400, "invalid_request"],
    ["no body", "", {}, 400, "invalid_request"],
    ["a form", "amount=1", { "content-type": "application/x-www-form-urlencoded" }, 400, "invalid_request"],
    ["plain text", good, { "content-type": "text/plain" }, 400, "invalid_request"],
    ["a poisoned prototype", `{"__proto__":{"a":1},${good.slice(1)}`, {}, 400, "invalid_request"],
    ["deep nesting", `{"a":${"[".repeat(50_000)}${"]".repeat(50_000)},${good.slice(1)}`, {}, 400, "invalid_request"],
    ["a body over the limit", good.padEnd(limits.bodyBytes + 1), {}, 413, "too_large"],
    ["a header over the limit", good, { cookie: "x".repeat(20_000) }, 413, "too_large"],
    ["a key that is no uuid", good, { "idempotency-key": "1" }, 400, "invalid_request"],
    ["an API version that is no number", good, { "x-api-version": "new" }, 400, "invalid_request"],
    ["an older API version", good, { "x-api-version": "0" }, 426, "update_required"],
])("%s is refused", async (_, text, headers, status, code) => {
    const group = await createGroup(officer);
    expect(await officer.sendText("POST", `${group}/transactions`, text, headers)).toMatchObject({
        status,
        body: { code },
    });
    expect(await revisionOf(officer, group)).toBe(1);
});

test("a refusal names the field", async () => {
    const group = await createGroup(officer);
    expect((await officer.send("POST", `${group}/transactions`, deposit(1.5))).body).toMatchObject({ field: "amount" });
    expect((await officer.send("GET", `${group}/changes?since=x`)).body).toMatchObject({ field: "since" });
    expect((await officer.send("GET", "/groups?cursor=x")).body).toMatchObject({ field: "cursor" });
});

test("null is blank text, and an empty value in a query is no value", async () => {
    const group = await createGroup(officer);
    const blank = { time: null, place: null, notes: null };
    const meeting = await officer.post(`${group}/meetings`, {
        date: lastYear,
        time: "10:00",
        place: "School",
        notes: null,
    });
    const cleared = await officer.patch(`/meetings/${meeting.id}`, blank);
    expect(cleared).toMatchObject({ time: "", place: "", notes: "" });
    expect(await officer.patch(`/meetings/${meeting.id}`, cleared)).toEqual(cleared);
    expect(await officer.post(`${group}/transactions`, { ...deposit(100), note: null })).toMatchObject({ note: "" });
    expect((await officer.send("POST", `${group}/members`, { name: null, joinDate: lastYear })).body.field).toBe(
        "name"
    );

    expect((await officer.get(`${group}/transactions?cursor=&month=&kind=&account=`)).items).toHaveLength(1);
    expect(await officer.get("/groups?cursor=")).toEqual(await officer.get("/groups"));
});

test("any text comes back from the database as it was sent", async () => {
    const group = await createGroup(officer);
    const name = `आशा\0\ud800 '); drop table records; -- \\" ${"[".repeat(40)}`;
    await officer.post(`${group}/members`, { name, joinDate: lastYear });
    expect((await officer.get(`${group}/changes?since=1`)).records).toMatchObject([{ name }]);
});
