import { todayInIndia } from "@shg/core";
import type { CommandBody, CommandName, CommandParams, Paise } from "@shg/types";
import { ApiUser, newPhone } from "./api-user";
import type { Server } from "./server";

export function rupees(amount: number): Paise {
    return Math.round(amount * 100);
}

export interface GroupSeed extends Partial<CommandBody<"createGroup">> {
    /** Each joins on the formation date, with a phone of her own. */
    members?: (string | (Partial<CommandBody<"addMember">> & { name: string }))[];
}

/** By default formed today with ₹1,000 in cash and three members who save ₹100 a month. Its creator does not save. */
export async function seedGroup(
    server: Server,
    { members: wanted = ["Asha", "Meena", "Rekha"], ...fields }: GroupSeed = {}
) {
    const officer = await ApiUser.signIn(server, newPhone());
    const { id, name, formationDate } = await officer.write(
        "createGroup",
        {},
        {
            name: "Savitri Bachat Gat",
            village: "Wadgaon",
            creatorName: "Sunita",
            formationDate: todayInIndia(server.clock.now()),
            monthlySaving: rupees(100),
            penaltyAmount: rupees(10),
            meetingDay: 31,
            openingCash: rupees(1000),
            movedIn: true,
            ...fields,
        }
    );
    const write = <Name extends CommandName>(command: Name, params: CommandParams<Name>, body: CommandBody<Name>) =>
        officer.write(command, { ...params, groupId: id }, body);

    const members = [];
    for (const each of wanted) {
        const member = typeof each === "string" ? { name: each } : each;
        members.push(await write("addMember", {}, { phone: newPhone(), joinDate: formationDate, ...member }));
    }
    return { id, name, officer, members, write, get: (path: string) => officer.get(`/groups/${id}${path}`) };
}

export type SeededGroup = Awaited<ReturnType<typeof seedGroup>>;
