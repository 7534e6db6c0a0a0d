import { describe, expect, it } from "vitest";
import { rupees, TestGroup } from "../testing";

const withdrawal = (amount: number, date: string, from = "cash") =>
    ({ kind: "withdrawal", from, to: "external", amount: rupees(amount), date }) as const;

describe("no account ends a day below zero", () => {
    it("checks a back-dated withdrawal against every day since", () => {
        const group = new TestGroup({ openingCash: rupees(500) });
        group.deposit(rupees(4500), "2026-07-01");
        expect(group.refusal("addTransaction", withdrawal(2000, "2026-06-10"))).toEqual({
            code: "insufficient_balance",
            message: "Insufficient balance",
            accountId: "cash",
            date: "2026-06-10",
            available: rupees(500),
        });
    });

    it("names a later day when that is the one that runs short", () => {
        const group = new TestGroup();
        group.run("addTransaction", withdrawal(900, "2026-08-01"));
        group.deposit(rupees(5000), "2026-09-01");
        expect(group.refusal("addTransaction", withdrawal(200, "2026-06-10"))).toMatchObject({
            date: "2026-08-01",
            available: rupees(100),
        });
    });

    it("allows money in and out on the same day", () => {
        const group = new TestGroup({ openingCash: 0 });
        group.deposit(rupees(300), "2026-06-10");
        group.run("addTransaction", withdrawal(300, "2026-06-10"));
        expect(group.summary.cashInHand).toBe(0);
    });

    it("lets one of two withdrawals of 800 from 1,000 through", () => {
        const group = new TestGroup();
        group.run("addTransaction", withdrawal(800, group.today));
        expect(group.refusal("addTransaction", withdrawal(800, group.today)).available).toBe(rupees(200));
    });

    it("holds for a void and for an opening balance", () => {
        const group = new TestGroup();
        const deposit = group.deposit(rupees(500), "2026-03-01");
        group.run("addTransaction", withdrawal(1200, "2026-04-01"));
        expect(group.refusal("voidEntry", { reason: "Wrong" }, { id: deposit }).code).toBe("insufficient_balance");
        expect(group.refusal("editGroup", { openingCash: rupees(699) }).code).toBe("insufficient_balance");
        group.run("editGroup", { openingCash: rupees(700) });
        expect(group.summary.cashInHand).toBe(0);
    });
});

describe("transactions", () => {
    it("keeps a transfer inside the group, and a grant out of the surplus", () => {
        const group = new TestGroup();
        const bank = group.run("addBankAccount", { bankName: "Gramin Bank" });
        const date = group.today;
        group.run("addTransaction", { kind: "transfer", from: "cash", to: bank, amount: rupees(600), date });
        group.run("addTransaction", {
            kind: "deposit",
            from: "external",
            to: bank,
            amount: rupees(15_000),
            date,
            category: "grant",
        });
        group.run("addTransaction", { ...withdrawal(18, date, bank), category: "bankCharge" });
        expect(group.summary).toMatchObject({
            cashInHand: rupees(400),
            bankBalance: rupees(15_582),
            grants: rupees(15_000),
            surplus: rupees(982),
        });
    });

    it.each([
        [{ kind: "transfer", from: "cash", to: "cash" }, "invalid_request", "to"],
        [{ kind: "deposit", from: "cash", to: "external" }, "invalid_request", "from"],
        [{ category: "grant" }, "invalid_request", "category"],
        [{ amount: 0 }, "invalid_request", "amount"],
        [{ amount: 10.5 }, "invalid_request", "amount"],
        [{ date: "2026-11-21" }, "future_date", "date"],
        [{ date: "2025-12-31" }, "before_start", "date"],
        [{ from: "0c0ffee0-0000-4000-8000-000000000000" }, "not_found", "bankAccountId"],
    ])("refuses %j as %s and saves nothing", (changes, code, field) => {
        const group = new TestGroup();
        expect(group.refusal("addTransaction", { ...withdrawal(5, group.today), ...changes })).toMatchObject({
            code,
            field,
        });
        expect(group.books.entries.size).toBe(0);
    });
});

it("closes only an empty account, which then takes no entries or voids", () => {
    const group = new TestGroup();
    const id = group.run("addBankAccount", { bankName: "Gramin Bank", openingBalance: rupees(40) });
    expect(group.refusal("editBankAccount", { closed: true }, { id }).code).toBe("account_not_empty");
    const emptied = group.run("addTransaction", withdrawal(40, group.today, id));
    group.run("editBankAccount", { closed: true }, { id });
    expect(group.refusal("voidEntry", { reason: "Wrong" }, { id: emptied }).code).toBe("account_closed");
    expect(group.refusal("editBankAccount", { openingBalance: rupees(50) }, { id }).code).toBe("account_closed");
});

it("records a count without absorbing the difference, and books it only with a reason", () => {
    const group = new TestGroup();
    const count = { accountId: "cash", counted: rupees(990), date: group.today };
    const id = group.run("checkBalance", count);
    expect(group.books.record(id)).toMatchObject({ amount: rupees(990), expected: rupees(1000) });
    expect(group.summary.cashInHand).toBe(rupees(1000));
    expect(group.refusal("checkBalance", { ...count, bookDifference: rupees(-10) }).field).toBe("note");
    expect(group.refusal("checkBalance", { ...count, bookDifference: rupees(-20), note: "Short" }).code).toBe(
        "books_changed"
    );
    group.run("checkBalance", { ...count, bookDifference: rupees(-10), note: "Short" });
    expect(group.summary).toMatchObject({ cashInHand: rupees(990), surplus: rupees(990) });
});
