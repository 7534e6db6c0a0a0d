import { randomUUID } from "node:crypto";
import type { Command, Id } from "@shg/types";

/** The commands that the store's tests need, for one group on one day. Amounts are in rupees. */
export function commandsFor(groupId: Id, today: string, newId: () => Id = randomUUID) {
    const make = (name: string, body: object, params = {}): Command =>
        JSON.parse(JSON.stringify({ id: newId(), name, groupId, params, body }));
    const month = today.slice(0, 7);
    const start = `${month}-01`;
    const cash = { date: today, mode: "cash" };

    return {
        make,
        group: (openingCash = 1000): Command => ({
            ...make("createGroup", {
                name: "Savitri",
                creatorName: "Asha",
                formationDate: start,
                monthlySaving: 10_000,
                penaltyAmount: 1000,
                meetingDay: 28,
                openingCash: openingCash * 100,
            }),
            id: groupId,
        }),
        member: (name: string, more = {}) => make("addMember", { name, joinDate: start, ...more }),
        editMember: (id: Id, changes: object) => make("editMember", changes, { id }),
        extra: (memberId: Id, rupees: number) =>
            make("addContribution", { ...cash, memberId, type: "extra", amount: rupees * 100 }),
        sheet: (memberIds: Id[]) =>
            make(
                "saveSheet",
                { ...cash, rows: memberIds.map((memberId) => ({ memberId, amount: 10_000 })) },
                { month }
            ),
        withdrawal: (rupees: number) =>
            make("addTransaction", {
                date: today,
                kind: "withdrawal",
                amount: rupees * 100,
                from: "cash",
                to: "external",
            }),
        bankAccount: () => make("addBankAccount", { bankName: "Gramin Bank" }),
        transfer: (to: Id, rupees: number) =>
            make("addTransaction", { date: today, kind: "transfer", amount: rupees * 100, from: "cash", to }),
        loan: (memberId: Id, rupees: number) =>
            make("addLoan", {
                direction: "issued",
                memberId,
                principal: rupees * 100,
                annualRatePct: 0,
                startDate: today,
                instalments: 2,
                mode: "cash",
            }),
        repayment: (id: Id, rupees: number) => make("addRepayment", { ...cash, amount: rupees * 100 }, { id }),
        void: (id: Id) => make("voidEntry", { reason: "Mistake" }, { id }),
    };
}
