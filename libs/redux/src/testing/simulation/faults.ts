import type { Fault } from "@shg/fake-api";
import type { StorageCall, StorageFault } from "../test-phone";
import type { Dice } from "./seeded";

export function networkFault(dice: Dice, rate: number): Fault | undefined {
    if (!dice.chance(rate)) return undefined;
    return dice.pick<Fault>([
        { is: "droppedRequest" },
        { is: "droppedReply" },
        { is: "droppedReply" },
        { is: "slowRequest", delayMs: dice.below(40_000) },
        { is: "slowReply", delayMs: dice.below(40_000) },
        { is: "webPage", status: 200 },
        { is: "webPage", status: 403 },
        { is: "refusal", code: "unavailable" },
        { is: "refusal", code: "too_many_requests", retryAfterSeconds: 5 },
    ]);
}

export function storageFault(dice: Dice, rate: number, { operation }: StorageCall): StorageFault | undefined {
    if (!dice.chance(rate)) return undefined;
    const slow = { delayMs: dice.below(8000) };
    const forWrites: StorageFault[] = operation === "write" ? ["fail", "crashMidway", "crashAfter"] : [];
    return dice.pick<StorageFault>(["fail", slow, slow, "crashBefore", ...forWrites]);
}
