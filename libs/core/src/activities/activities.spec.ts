import { expect, it } from "vitest";
import { rupees, TestGroup } from "../testing";
import { activityResultOf } from "./profit";

it("moves cash, obeys the balance rule, and leaves voided entries out of the profit", () => {
    const group = new TestGroup({ openingCash: 0 });
    const id = group.run("addActivity", { name: "Milk", category: "dairy", startDate: group.today });
    const entry = (type: "income" | "expense", amount: number) =>
        ({ type, amount: rupees(amount), date: group.today, mode: "cash" }) as const;
    expect(group.refusal("addActivityEntry", entry("expense", 200), { id }).code).toBe("insufficient_balance");
    group.run("addActivityEntry", entry("income", 500), { id });
    group.run("addActivityEntry", entry("expense", 200), { id });
    group.void(group.run("addActivityEntry", entry("expense", 70), { id }));
    expect(activityResultOf(group.books, id).profit).toBe(rupees(300));
    expect(group.summary).toMatchObject({ cashInHand: rupees(300), surplus: rupees(300) });
});
