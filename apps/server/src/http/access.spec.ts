import { randomUUID } from "node:crypto";
import { publicRoutes, readRoutes, syncRoutes, userRoutes, writeRoutes } from "@shg/types";
import { afterAll, describe, expect, test } from "vitest";
import { groupOperations, operations, sampleRequest } from "../testing/operations";
import { createGroup, furnishGroup, lastYear, revisionOf } from "../testing/sample-group";
import { newPhone, TestClient } from "../testing/test-client";
import { startTestServer } from "../testing/test-server";

const server = await startTestServer();
afterAll(() => server.stop());

const nobody = new TestClient(server.url);
const [officer, member, formerMember, renumbered, outsider, otherOfficer] = await Promise.all(
    Array.from({ length: 6 }, () => server.signIn())
);
await createGroup(otherOfficer);
const routes = { ...publicRoutes, ...userRoutes, ...syncRoutes, ...readRoutes, ...writeRoutes };

/** The former member was an officer, and the sample member's number has changed. */
async function peopledGroup() {
    const ids = await furnishGroup(officer);
    const path = `/groups/${ids.group}`;
    const join = ({ user }, role) =>
        officer.post(`${path}/members`, { name: user.uid, joinDate: lastYear, phone: user.phone, role });
    await join(member, "member");
    await officer.patch(`/members/${(await join(formerMember, "officer")).id}`, { active: false });
    const presentPhone = newPhone();
    await officer.patch(`/members/${ids.member}`, { phone: renumbered.user.phone });
    await officer.patch(`/members/${ids.member}`, { phone: presentPhone });
    const othersPhones = [presentPhone, ...[officer, formerMember, renumbered].map(({ user }) => user.phone)];
    return { ids, path, othersPhones };
}

const { ids: sharedIds } = await peopledGroup();

test("only signing in and the health check are public, and all else names a group or is the caller's own", () => {
    const open = operations.filter(({ section }) => section === "public");
    expect(open.map(({ name }) => name)).toEqual(["health", "requestCode", "verifyCode"]);
    const groupless = operations.filter((each) => each.section !== "public" && !groupOperations.includes(each));
    expect(groupless.map(({ name }) => name).sort()).toEqual(["createGroup", "editMe", "groups", "me", "signOut"]);
});

test.each(operations.filter(({ section }) => section !== "public"))("$name needs a session", async (operation) => {
    const { method, path, body } = sampleRequest(operation, sharedIds);
    for (const caller of [nobody, new TestClient(server.url, "not-a-token")]) {
        expect(await caller.send(method, path, body)).toMatchObject({ status: 401, body: { code: "signed_out" } });
    }
});

test.each(groupOperations)("$name: who may, what she sees, and the reply's shape", async (operation) => {
    const { ids, path: groupPath, othersPhones } = await peopledGroup();
    const { method, path, body } = sampleRequest(operation, ids);
    const revision = await revisionOf(officer, groupPath);

    const callers = { outsider, otherOfficer, formerMember, renumbered, member };
    for (const [who, caller] of Object.entries(callers)) {
        const { status, text } = await caller.send(method, path, body);
        expect([who, status]).toEqual([who, caller === member && method === "GET" ? 200 : 403]);
        expect(othersPhones.filter((phone) => text.includes(phone.slice(3)))).toEqual([]);
    }
    expect(await revisionOf(officer, groupPath)).toBe(revision);

    const answer = await officer.send(method, path, body);
    expect(answer).toMatchObject({ status: 200, body: expect.not.objectContaining({ code: expect.anything() }) });
    expect(routes[operation.name].reply.parse(answer.body)).toEqual(answer.body);
});

test("the list of groups holds only those where she is an active member, and nobody's phone", async () => {
    for (const caller of [outsider, formerMember, renumbered]) expect((await caller.get("/groups")).items).toEqual([]);
    const list = await member.get("/groups");
    expect(syncRoutes.groups.reply.parse(list)).toEqual(list);
    expect(list.items).toContainEqual(await member.get(`/groups/${sharedIds.group}`));
    expect(JSON.stringify(list)).not.toContain(officer.user.phone.slice(3));
});

describe("ids", () => {
    test.each(groupOperations)("$name refuses those of another group, even her own", async (operation) => {
        const ids = await furnishGroup(officer);
        const revision = await revisionOf(officer, `/groups/${ids.group}`);
        const own = sampleRequest(operation, ids);
        for (const name of Object.keys(ids)) {
            const mixed = sampleRequest(operation, { ...ids, [name]: sharedIds[name] });
            const body = JSON.stringify(mixed.body);
            const path = name === "batch" ? mixed.path : own.path;
            if (path === own.path && body === JSON.stringify(own.body)) continue;
            const { status } = await officer.sendText(own.method, path, body);
            expect([name, status]).toEqual([name, expect.toBeOneOf([400, 404])]);
        }
        expect(await revisionOf(officer, `/groups/${ids.group}`)).toBe(revision);
    });

    test.each(groupOperations)("$name answers 404 for unknown ones", async (operation) => {
        for (const id of [randomUUID(), "%00", "1'%20or%20'1"]) {
            const unknown = Object.fromEntries(Object.keys(sharedIds).map((name) => [name, id]));
            const { method, path, body } = sampleRequest(operation, { ...sharedIds, ...unknown });
            expect(await officer.send(method, path, body)).toMatchObject({ status: 404, body: { code: "not_found" } });
        }
    });

    test("a copy of her record's id in a stranger's group does not shadow hers, even if he makes her an officer", async () => {
        const strangers = await createGroup(otherOfficer);
        await otherOfficer.post(`${strangers}/members`, { id: sharedIds.member, name: "Copy", joinDate: lastYear });
        for (const { user } of [officer, member]) {
            const fields = { name: user.uid, joinDate: lastYear, phone: user.phone, role: "officer" };
            await otherOfficer.post(`${strangers}/members`, fields);
        }
        const path = `/members/${sharedIds.member}`;
        expect(await officer.patch(path, { occupation: "Farmer" })).toMatchObject({ groupId: sharedIds.group });
        expect(await member.get(path)).toMatchObject({ name: "Meena", occupation: "Farmer" });
        expect(await otherOfficer.get(path)).toMatchObject({ name: "Copy", occupation: "" });
    });
});
