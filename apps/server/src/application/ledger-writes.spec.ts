import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, test } from "vitest";
import {
    createGroup,
    deposit,
    groupForm,
    inCash,
    lastYear,
    revisionOf,
    thisMonth,
    withdrawal,
} from "../testing/sample-group";
import { newPhone } from "../testing/test-client";
import { startTestServer } from "../testing/test-server";

const server = await startTestServer();
afterAll(() => server.stop());
const [asha, meena, outsider] = await Promise.all([server.signIn(), server.signIn(), server.signIn()]);

const cashOf = async (group: string) => (await meena.get(`${group}/summary`)).cashInHand;

async function groupOfTwoOfficers() {
    const group = await createGroup(asha);
    await asha.post(`${group}/members`, {
        name: "Meena",
        joinDate: lastYear,
        phone: meena.user.phone,
        role: "officer",
    });
    const { items } = await asha.get(`${group}/members`);
    return { group, ashaPath: `/members/${items.find(({ uid }) => uid === asha.user.uid).id}` };
}

describe("an idempotency key", () => {
    test("replays its write where the rules would now refuse it, however the JSON is laid out", async () => {
        const { group } = await groupOfTwoOfficers();
        const [key, body] = [randomUUID(), withdrawal(800_00)];
        const first = await asha.send("POST", `${group}/transactions`, body, key);
        const reordered = Object.fromEntries(Object.entries(body).reverse());
        const again = await asha.send("POST", `${group}/transactions`, reordered, key);
        for (const { status, headers } of [first, again]) {
            expect([status, headers.get("idempotency-key"), headers.get("x-group-revision")]).toEqual([200, key, "3"]);
        }
        expect(again.body).toEqual(first.body);
        expect(await cashOf(group)).toBe(200_00);
    });

    test("does not bring back an edit that a later one replaced", async () => {
        const { group } = await groupOfTwoOfficers();
        const key = randomUUID();
        await asha.patch(group, { village: "First" }, key);
        await meena.patch(group, { village: "Second" });
        const standing = await asha.get(group);
        expect(await asha.patch(group, { village: "First" }, key)).toEqual(standing);
        expect(await revisionOf(asha, group)).toBe(4);
    });

    test("is refused with another request, route or user", async () => {
        const { group } = await groupOfTwoOfficers();
        const key = randomUUID();
        await asha.post(`${group}/transactions`, deposit(5_00), key);
        const answers = [
            await asha.send("POST", `${group}/transactions`, deposit(6_00), key),
            await asha.send("PATCH", group, { village: "Wadgaon" }, key),
            await meena.send("POST", `${group}/transactions`, deposit(5_00), key),
            await outsider.send("POST", `${group}/transactions`, deposit(5_00), key),
        ];
        expect(answers.map(({ body }) => body.code)).toEqual(["key_reused", "key_reused", "key_reused", "forbidden"]);
        expect(await asha.get(group)).toMatchObject({ cashInHand: 1005_00, village: "" });
    });

    test("is not used up by a refusal", async () => {
        const { group } = await groupOfTwoOfficers();
        const key = randomUUID();
        expect((await asha.send("POST", `${group}/transactions`, withdrawal(2000_00), key)).status).toBe(422);
        await asha.post(`${group}/transactions`, withdrawal(1000_00), key);
        expect(await cashOf(group)).toBe(0);
    });

    test("makes one group, and cannot take over another's", async () => {
        const key = randomUUID();
        const sends = await Promise.all([1, 2, 3].map(() => asha.post("/groups", groupForm, key)));
        expect(sends.map(({ id }) => id)).toEqual([key, key, key]);
        expect((await outsider.send("POST", "/groups", groupForm, key)).body.code).toBe("key_reused");
        expect((await outsider.send("POST", "/groups", { ...groupForm, id: key })).body.code).toBe("id_taken");
        expect((await outsider.get("/groups")).items).toEqual([]);
    });
});

test.each([
    ["demotes", { role: "member" }],
    ["deactivates", { active: false }],
    ["re-numbers", { phone: newPhone() }],
])("an officer who %s herself is acknowledged, on a resend too, and writes no more", async (_, change) => {
    const { group, ashaPath } = await groupOfTwoOfficers();
    const key = randomUUID();
    const { id } = await asha.patch(ashaPath, change, key);
    const again = await asha.send("PATCH", ashaPath, change, key);
    expect(again).toMatchObject({ status: 200, body: { id } });
    expect(await meena.get(ashaPath)).toMatchObject(change);
    expect((await asha.send("POST", `${group}/transactions`, deposit(1))).status).toBe(403);
});

test("of two withdrawals of ₹800 from ₹1,000 at the same instant, exactly one succeeds", async () => {
    const { group } = await groupOfTwoOfficers();
    const body = { ...withdrawal(800_00), confirmDuplicate: true };
    const answers = await Promise.all([asha, meena].map((each) => each.send("POST", `${group}/transactions`, body)));
    expect(answers.map(({ status }) => status).sort((a, b) => a - b)).toEqual([200, 422]);
    expect(await cashOf(group)).toBe(200_00);
});

test("16 writers on one group all succeed, each write with a revision of its own", async () => {
    const { group } = await groupOfTwoOfficers();
    const revisions = new Set();
    async function write() {
        for (let count = 0; count < 10; count++) {
            const { headers } = await asha.send("POST", `${group}/transactions`, deposit(1_00));
            revisions.add(headers.get("x-group-revision"));
        }
    }
    await Promise.all(Array.from({ length: 16 }, write));
    expect([revisions.size, await cashOf(group)]).toEqual([160, 1160_00]);
});

test("a sheet with one bad row saves none", async () => {
    const group = await createGroup(asha);
    const add = (name: string) => asha.post(`${group}/members`, { name, joinDate: lastYear });
    const rows = [
        { memberId: (await add("Rekha")).id, amount: 100_00 },
        { memberId: (await add("Sunita")).id, amount: 100_01 },
    ];
    expect((await asha.send("POST", `${group}/savings-sheets/${thisMonth}`, { ...inCash, rows })).status).toBe(422);
    expect((await asha.get(`${group}/contributions`)).items).toEqual([]);
});

test("a member has a uid once her number has signed in", async () => {
    const [group, phone] = [await createGroup(asha), newPhone()];
    const { id, uid } = await asha.post(`${group}/members`, { name: "Rekha", joinDate: lastYear, phone });
    const { user } = await server.signIn(phone);
    expect([uid, (await asha.get(`/members/${id}`)).uid]).toEqual([null, user.uid]);
});
