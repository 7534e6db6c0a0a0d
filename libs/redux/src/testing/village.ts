import { randomUUID } from "node:crypto";
import { summaryOf, todayInIndia } from "@shg/core";
import { FakeApi, type FakeApiOptions } from "@shg/fake-api";
import type { Command, Id } from "@shg/types";
import { commandsFor } from "./commands";
import { TestPhone } from "./test-phone";
import { VirtualClock } from "./virtual-clock";

export const phones = { asha: "+919800000001", meena: "+919800000002", lata: "+919800000003" };

export async function signIn(api: FakeApi, phone: TestPhone, number: string): Promise<void> {
    await phone.app.started;
    await phone.app.requestCode(number);
    const verified = await phone.app.verifyCode(number, api.accounts.codeSentTo(number) ?? "");
    if (!verified.ok) throw new Error(verified.error.message);
}

export async function save(phone: TestPhone, command: Command): Promise<Id> {
    const saved = await phone.app.submit(command);
    if (!saved.ok) throw new Error(`${command.name}: ${saved.error.code}`);
    return saved.resultId;
}

/**
 * A group with ₹1,000 in cash on the fake server, and two officers' phones in step with it. Asha keeps its books;
 * Meena, Lata and Rani save; Meena is an officer too, and Lata has a phone.
 */
export async function village(options: FakeApiOptions = {}) {
    const clock = new VirtualClock();
    const api = new FakeApi({ now: clock.now, schedule: clock.schedule, ...options });
    const groupId = randomUUID();
    const today = todayInIndia(clock.now());
    const commands = commandsFor(groupId, today);

    async function phoneOf(number: string): Promise<TestPhone> {
        const phone = new TestPhone(clock, api.fetch);
        await signIn(api, phone, number);
        await phone.app.openGroup(groupId);
        await phone.app.refresh();
        return phone;
    }

    const asha = new TestPhone(clock, api.fetch);
    await signIn(api, asha, phones.asha);
    await save(asha, commands.group());
    await asha.app.openGroup(groupId);
    const members = {
        meena: await save(asha, commands.member("Meena", { phone: phones.meena, role: "officer" })),
        lata: await save(asha, commands.member("Lata", { phone: phones.lata })),
        rani: await save(asha, commands.member("Rani")),
    };
    await asha.app.refresh();
    const meena = await phoneOf(phones.meena);
    await clock.advance(0);

    const serverBooks = () => api.ledger.history(groupId).books;
    const serverSummary = () => summaryOf(serverBooks(), today);
    return { clock, api, groupId, commands, members, asha, meena, phoneOf, serverBooks, serverSummary };
}
