import { randomUUID } from "node:crypto";
import { addMonths, monthOf, todayInIndia } from "@shg/core";
import type { TestClient } from "./test-client";

export const today = todayInIndia(Date.now());
export const thisMonth = monthOf(today);
export const lastYear = addMonths(today, -12);
export const inCash = { date: today, mode: "cash" };

export const groupForm = {
    name: "सावित्री बचत गट",
    creatorName: "Asha",
    formationDate: lastYear,
    monthlySaving: 100_00,
    penaltyAmount: 10_00,
    meetingDay: 5,
    openingCash: 1000_00,
};

export const deposit = (amount: number) => ({ kind: "deposit", from: "external", to: "cash", amount, date: today });
export const withdrawal = (amount: number) => ({
    ...deposit(amount),
    kind: "withdrawal",
    from: "cash",
    to: "external",
});

export const loanTerms = {
    direction: "issued",
    principal: 120_00,
    annualRatePct: 12,
    instalments: 3,
    startDate: today,
    mode: "cash",
};

/** A group with ₹1,000 in cash and no members. Gives its path. */
export async function createGroup(officer: TestClient): Promise<string> {
    return `/groups/${(await officer.post("/groups", groupForm)).id}`;
}

export async function revisionOf(client: TestClient, groupPath: string): Promise<number> {
    return (await client.get(`${groupPath}/changes`)).latestRevision;
}

/** Gives a group, a new one by default, one record of every kind that a route can name. Gives their ids. */
export async function furnishGroup(officer: TestClient, existingId?: string) {
    const group: string = existingId ?? (await officer.post("/groups", groupForm)).id;
    const joinDate: string = (await officer.get(`/groups/${group}`)).formationDate;
    const add = async (path: string, body: object): Promise<string> => (await officer.post(path, body)).id;
    const addToGroup = (list: string, body: object) => add(`/groups/${group}/${list}`, body);

    const member = await addToGroup("members", { name: "Meena", joinDate });
    const borrower = await addToGroup("members", { name: "Rekha", joinDate, openingSavings: 500_00 });
    const loan = await addToGroup("loans", { ...loanTerms, memberId: borrower });
    const repaidLoan = await addToGroup("loans", { ...loanTerms, memberId: borrower, principal: 60_00 });
    const batch: string = randomUUID();
    await addToGroup(`savings-sheets/${thisMonth}`, {
        id: batch,
        ...inCash,
        rows: [{ memberId: borrower, amount: 50_00 }],
    });
    return {
        group,
        member,
        borrower,
        loan,
        batch,
        repayment: await add(`/loans/${repaidLoan}/repayments`, { amount: 10_00, ...inCash }),
        contribution: await addToGroup("contributions", { memberId: member, type: "extra", amount: 40_00, ...inCash }),
        transaction: await addToGroup("transactions", deposit(30_00)),
        account: await addToGroup("bank-accounts", { bankName: "District Bank", openingBalance: 500_00 }),
        meeting: await addToGroup("meetings", { date: today, time: "10:00" }),
        activity: await addToGroup("activities", { name: "Milk", category: "dairy", startDate: lastYear }),
    };
}

export type SampleIds = Awaited<ReturnType<typeof furnishGroup>>;
