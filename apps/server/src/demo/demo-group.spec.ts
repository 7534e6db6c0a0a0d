import { todayInIndia } from "@shg/core";
import { expect, it, onTestFinished } from "vitest";
import { verifyGroup } from "../application/verify-group";
import { startTestServer } from "../testing/test-server";
import { createDemoGroup } from "./demo-group";
import { demoPhones } from "./people";

it.each(["2027-01-06T06:00:00Z", "2028-02-26T20:00:00Z"])(
    "is a lived-in group whose books verify, on %s",
    async (time) => {
        const server = await startTestServer({ clock: () => Date.parse(time) });
        onTestFinished(() => server.stop());
        const groupId = await createDemoGroup(server.db, Date.parse(time));
        expect(await verifyGroup(server.db, groupId)).toEqual([]);

        const member = await server.signIn(demoPhones.member);
        const summary = await member.get(`/groups/${groupId}/summary`);
        expect(summary).toMatchObject({ memberCount: 15, grants: 15_000_00, nextMeeting: { status: "scheduled" } });
        expect(
            Math.min(summary.surplus, summary.loansIssuedOutstanding, summary.loansReceivedOutstanding)
        ).toBeGreaterThan(0);

        const loans: { status: string }[] = (await member.get(`/groups/${groupId}/loans`)).items;
        expect(new Set(loans.map(({ status }) => status))).toEqual(new Set(["active", "closed", "overdue"]));

        const { records } = await member.get(`/groups/${groupId}/changes`);
        const entries = [...records].filter((record) => "amount" in record);
        expect(entries.filter((entry) => entry.void)).toHaveLength(2);
        expect(entries.filter(({ date, createdAt }) => date !== todayInIndia(Date.parse(createdAt)))).toEqual([]);
    }
);
