import type { HttpRequest } from "@shg/api";
import { todayInIndia } from "@shg/core";
import { FakeApi } from "@shg/fake-api";
import { commandsFor } from "../commands";
import { TestPhone } from "../test-phone";
import { phones, save, signIn } from "../village";
import { VirtualClock } from "../virtual-clock";
import { checkNothingVanished, checkTheEnd } from "./checks";
import { networkFault, storageFault } from "./faults";
import { Officer } from "./officer";
import { type Dice, seeded } from "./seeded";

const STEPS = 90;

/** A bug put into the phones on purpose, to show that the checks would catch it. */
export interface PlantedFault {
    /** Every tenth write of the queue says it succeeded and stores nothing. */
    lyingStorage?: boolean;
    changeRequest?: (request: HttpRequest, dice: Dice) => HttpRequest;
}

function act(officer: Officer, api: FakeApi, dice: Dice): void {
    const { phone } = officer;
    const roll = dice.below(100);
    if (!officer.isReady || (phone.status.expired && roll < 30)) officer.getIn();
    if (roll < 8) phone.hasSignal = false;
    else if (roll < 20) {
        phone.hasSignal = true;
        phone.app.cameOnline();
    } else if (roll < 25) void phone.restart();
    else if (roll < 27) api.accounts.endSessionsOf(officer.number);
    else if (!officer.isReady) return;
    else if (roll < 28) officer.signOut();
    else if (roll < 40) officer.repair();
    else officer.enter();
}

/** Three officers' phones run the real store against the fake server through every kind of trouble. Throws on a fault. */
export async function simulate(seed: number, planted: PlantedFault = {}) {
    const dice = seeded(seed);
    const clock = new VirtualClock(dice.random);
    const api = new FakeApi({ now: clock.now, schedule: clock.schedule, pageSize: 3 + dice.below(20) });
    const groupId = dice.id();
    const commands = commandsFor(groupId, todayInIndia(clock.now()), dice.id);
    let rates = { network: 0, storage: 0 };

    const officers = Object.values(phones).map((number) => {
        const phone = new TestPhone(clock, (url, request) =>
            api.fetchWith(
                networkFault(dice, rates.network),
                url,
                (rates.network > 0 && planted.changeRequest?.(request, dice)) || request
            )
        );
        phone.storageFault = (call) => {
            const lies =
                planted.lyingStorage && rates.storage > 0 && call.operation === "write" && call.name.includes("queue");
            return lies && dice.chance(0.1) ? "forget" : storageFault(dice, rates.storage, call);
        };
        return new Officer(phone, number, groupId, api, dice);
    });
    async function everyoneIn(rounds: number): Promise<void> {
        for (let round = 0; round < rounds; round++) {
            for (const officer of officers) officer.getIn();
            await clock.advance(round < 2 ? 100 : 30_000);
        }
    }

    const [founder, ...others] = officers;
    await signIn(api, founder.phone, founder.number);
    await save(founder.phone, commands.group(5000));
    await founder.phone.app.openGroup(groupId);
    for (const [index, { number }] of others.entries()) {
        await save(founder.phone, commands.member(`Officer ${index}`, { phone: number, role: "officer" }));
    }
    for (const name of ["Rani", "Usha"]) await save(founder.phone, commands.member(name));
    await everyoneIn(2);
    const setUpWrites = api.ledger.history(groupId).writes.length;

    rates = { network: 0.05 + 0.45 * dice.random(), storage: 0.005 + 0.08 * dice.random() };
    for (let step = 0; step < STEPS; step++) {
        act(officers[dice.below(officers.length)], api, dice);
        await clock.advance(dice.chance(0.5) ? 0 : dice.below(6000));
        officers.forEach(checkNothingVanished);
    }

    rates = { network: 0, storage: 0 };
    for (const { phone } of officers) phone.hasSignal = true;
    await everyoneIn(7);
    checkTheEnd(api, groupId, officers, setUpWrites);

    const count = (size: (officer: Officer) => number) => officers.reduce((sum, officer) => sum + size(officer), 0);
    return { saved: count((officer) => officer.saved.size), failed: count((officer) => officer.phone.status.failed) };
}
