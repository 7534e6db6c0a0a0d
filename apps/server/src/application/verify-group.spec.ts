import { sql } from "kysely";
import { expect, it, onTestFinished } from "vitest";
import { scratchFolder } from "../backup/testing/scratch-store";
import { createGroup, deposit, withdrawal } from "../testing/sample-group";
import { startTestServer } from "../testing/test-server";
import { verifyGroup } from "./verify-group";

// On the embedded store, whose guards can be dropped alike for each kind of damage.
it.each([
    [
        "a changed amount",
        "update records set data = json_set(data, '$.amount', 1) where kind = 'withdrawal'",
        /disagrees/,
    ],
    ["a lost entry", "delete from records where kind = 'deposit'", /cash ends .* at -₹200/],
    ["a lost entry that breaks no rule", "delete from records where kind = 'withdrawal'", /₹1,500 in cash.*left ₹300/],
    ["a lost write", "delete from writes where revision = 2", /revision 3 but holds 2 writes/],
    ["an unreadable record", "update records set data = '{' where kind = 'deposit'", /cannot be read/],
])("reports %s", async (_, damage, finding) => {
    const server = await startTestServer({ location: { dataDir: scratchFolder() } });
    onTestFinished(() => server.stop());
    const officer = await server.signIn();
    const groupPath = await createGroup(officer);
    await officer.post(`${groupPath}/transactions`, deposit(500_00));
    await officer.post(`${groupPath}/transactions`, withdrawal(1200_00));
    const groupId = groupPath.slice("/groups/".length);
    expect(await verifyGroup(server.db, groupId)).toEqual([]);

    for (const guard of ["records_update", "records_delete", "writes_delete"]) {
        await sql.raw(`drop trigger guard_${guard}`).execute(server.db);
    }
    await sql.raw(damage).execute(server.db);
    expect((await verifyGroup(server.db, groupId)).join()).toMatch(finding);
});
