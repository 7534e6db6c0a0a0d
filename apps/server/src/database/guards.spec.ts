import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { afterAll, describe, expect, test } from "vitest";
import { createGroup, furnishGroup, lastYear } from "../testing/sample-group";
import { newPhone } from "../testing/test-client";
import { startTestServer } from "../testing/test-server";

const server = await startTestServer();
afterAll(() => server.stop());
const run = (statement: string) => sql.raw(statement).execute(server.db);

const [officer, member, demoted, deactivated, renumbered, outsider, otherOfficer] = await Promise.all(
    Array.from({ length: 7 }, () => server.signIn())
);
await createGroup(otherOfficer);
const ids = await furnishGroup(officer);
await officer.post(`/transactions/${ids.transaction}/correct`, { reason: "Miscounted", amount: 31_00 });

async function join({ user }, role: string): Promise<string> {
    const fields = { name: user.uid, joinDate: lastYear, phone: user.phone, role };
    return `/members/${(await officer.post(`/groups/${ids.group}/members`, fields)).id}`;
}
await join(member, "member");
await deactivated.patch(await join(deactivated, "officer"), { active: false });
await renumbered.patch(await join(renumbered, "officer"), { phone: newPhone() });
await demoted.patch(await join(demoted, "officer"), { role: "member" });

function insertEntry(uid: string, amount = "100") {
    return run(`insert into records (group_id, id, kind, revision, written_by, amount, date, data)
        values ('${ids.group}', '${randomUUID()}', 'deposit', 1, '${uid}', ${amount}, '${lastYear}', '{}')`);
}

const update = (id: string, change: string) => run(`update records set ${change} where id = '${id}'`);

describe("by direct SQL", () => {
    const others = { member, demoted, deactivated, renumbered, outsider, otherOfficer, unknown: { user: { uid: "" } } };

    test.each(Object.entries(others))("the %s can neither add, void nor promote", async (_, { user }) => {
        const refusal = "Only an active officer";
        await expect(insertEntry(user.uid)).rejects.toThrow(refusal);
        await expect(update(ids.loan, `void = '{}', written_by = '${user.uid}'`)).rejects.toThrow(refusal);
        await expect(update(ids.member, `role = 'officer', written_by = '${user.uid}'`)).rejects.toThrow(refusal);
    });

    test("an officer can add and void", async () => {
        await expect(insertEntry(officer.user.uid)).resolves.toMatchObject({ numAffectedRows: 1n });
        await expect(update(ids.repayment, "void = '{}'")).resolves.toMatchObject({ numAffectedRows: 1n });
    });

    test.each(["-1", "null"])("an entry cannot have the amount %s", async (amount) => {
        await expect(insertEntry(officer.user.uid, amount)).rejects.toThrow(/check constraint/i);
    });

    test.each([
        ["contribution", "amount = amount + 1"],
        ["contribution", "amount = null, date = null, kind = 'meeting'"],
        ["contribution", "date = '2020-01-01'"],
        ["contribution", "data = replace(data, '4000', '9000')"],
        ["contribution", "id = 'other'"],
        ["loan", "amount = 1, void = '{}'"],
        ["transaction", "void = null, replaced_by = null"],
        ["transaction", "void = '{}'"],
        ["transaction", "replaced_by = 'other'"],
    ])("not even an officer can change a %s by %s", async (record, change) => {
        await expect(update(ids[record], change)).rejects.toThrow(/can only be voided|keeps its group/);
    });

    test.each([
        `delete from records where id = '${ids.contribution}'`,
        `delete from records where id = '${ids.member}'`,
        "delete from records",
        "delete from writes",
        "update writes set result_id = ''",
        server.engine === "postgres"
            ? "truncate records"
            : `insert or replace into records (group_id, id, kind, revision, written_by, amount, date, data)
               select group_id, id, kind, revision, written_by, 1, date, data from records where id = '${ids.loan}'`,
    ])("nothing is removed by %s", async (statement) => {
        await expect(run(statement)).rejects.toThrow(/never|can only be voided/);
    });
});
