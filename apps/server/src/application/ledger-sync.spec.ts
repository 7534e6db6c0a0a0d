import { shiftMonth, verifyBooks } from "@shg/core";
import { afterAll, expect, test } from "vitest";
import { createGroup, deposit, inCash, lastYear, thisMonth } from "../testing/sample-group";
import { startTestServer } from "../testing/test-server";

const server = await startTestServer();
afterAll(() => server.stop());
const officer = await server.signIn();

test("changes give each record as it now stands, and then nothing", async () => {
    const group = await createGroup(officer);
    const start = await officer.get(`${group}/changes?since=0`);
    expect(start).toMatchObject({ revision: 1, latestRevision: 1, more: false, role: "officer" });
    expect(start.records.map(({ kind }) => kind).sort()).toEqual(["group", "member"]);

    const { id } = await officer.post(`${group}/transactions`, deposit(5_00));
    const replacement = await officer.post(`/transactions/${id}/correct`, { reason: "Miscounted", amount: 6_00 });
    await officer.patch(group, {});
    const next = await officer.get(`${group}/changes?since=1&mark=${start.mark}`);
    expect(next.records.sort((a, b) => a.amount - b.amount)).toMatchObject([
        { id, amount: 5_00, void: { reason: "Miscounted" }, replacedBy: replacement.id },
        { id: replacement.id, amount: 6_00 },
    ]);

    const idle = await officer.send("GET", `${group}/changes?since=${next.revision}&mark=${next.mark}`);
    expect(idle.body).toEqual({ ...next, revision: 4, records: [] });
    expect([...idle.headers].join("\r\n").length + idle.text.length).toBeLessThan(600);
});

test.each([
    ["a revision that the server never reached", "since=3"],
    ["another history's newest revision", "since=2&mark=other"],
    ["another history's earlier revision", "since=1&mark=other"],
])("%s is history_diverged", async (_, query) => {
    const group = await createGroup(officer);
    await officer.post(`${group}/transactions`, deposit(5_00));
    expect(await officer.send("GET", `${group}/changes?${query}`)).toMatchObject({
        status: 409,
        body: { code: "history_diverged" },
    });
});

test("a large download comes in pages that never split a write, and adds up to whole books", async () => {
    const group = await createGroup(officer);
    const memberIds: string[] = [];
    for (let count = 0; count < 120; count++) {
        memberIds.push((await officer.post(`${group}/members`, { name: `Member ${count}`, joinDate: lastYear })).id);
    }
    const months = Array.from({ length: 9 }, (_, back) => shiftMonth(thisMonth, -back));
    const rows = months.flatMap((month) =>
        memberIds.map((memberId) => ({ memberId, month, amount: 1_00, extra: 1_00 }))
    );
    await officer.post(`${group}/savings-sheets/${thisMonth}`, { ...inCash, rows });
    await officer.post(`${group}/transactions`, deposit(5_00));

    const pages = [await officer.get(`${group}/changes`)];
    for (let last = pages[0]; last.more; last = pages.at(-1)) {
        pages.push(await officer.get(`${group}/changes?since=${last.revision}&mark=${last.mark}`));
    }
    expect(pages.map(({ revision, records }) => [revision, records.length])).toEqual([
        [121, 122],
        [122, 2160],
        [123, 1],
    ]);
    expect(verifyBooks(pages.flatMap(({ records }) => records))).toEqual([]);
});
