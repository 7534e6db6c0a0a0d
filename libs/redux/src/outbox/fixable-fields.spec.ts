import { describe, expect, it } from "vitest";
import { commandsFor } from "../testing/commands";
import { fixableFields, fixedBody } from "./fixable-fields";
import { withBody } from "./queued-item";

const commands = commandsFor("group", "2026-11-10");
const share = commands.make("shareProfit", { amount: 200, mode: "savings", shares: [{ memberId: "a", amount: 200 }] });

describe("fixing a failed command", () => {
    it.each([
        [commands.withdrawal(5), ["amount", "date", "from"], { amount: 100 }, { amount: 100, to: "external" }],
        [
            commands.loan("a", 5),
            ["principal", "startDate", "account"],
            { account: "b" },
            { mode: "bank", bankAccountId: "b" },
        ],
        [commands.member("Rani", { phone: "1" }), ["name", "phone", "joinDate"], { phone: null }, { phone: null }],
        [
            commands.sheet(["a", "b"]),
            ["amount0", "amount1", "date", "account"],
            { amount0: 0, amount1: 7 },
            { rows: [{ memberId: "b", amount: 7 }] },
        ],
        [commands.void("a"), [], {}, { reason: "Mistake" }],
    ])("offers its amounts, date, account, name and phone (%#)", (command, names, typed, body) => {
        const fields = fixableFields(command);
        expect(fields.map((field) => field.name)).toEqual(names);
        const unchanged = Object.fromEntries(fields.map((field) => [field.name, field.value]));
        expect(withBody(command, fixedBody(command, unchanged))).toEqual(command);
        expect(withBody(command, fixedBody(command, { ...unchanged, ...typed })).body).toMatchObject(body);
    });

    it("has the shares worked out again when a profit share's amount changes", () => {
        expect(withBody(share, fixedBody(share, { amount: 100 })).body).toEqual({ amount: 100, mode: "savings" });
    });
});
