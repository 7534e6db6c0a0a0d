import { execFileSync } from "node:child_process";
import { addDays, outstandingOf, positionOf, splitOf } from "@shg/core";
import { randomBooks } from "@shg/core/testing";
import { expect, it } from "vitest";
import { journalOf } from "./journal";

function hledgerBalances(journal: string, through: string) {
    const options = ["-f", "-", "balance", "--flat", "--no-total", "-O", "csv", "--end", addDays(through, 1)];
    const rows = execFileSync("hledger", options, { input: journal, encoding: "utf8" }).trim().split("\n").slice(1);
    const balances = rows.map((row) => row.replaceAll('"', "").split(","));
    return (prefix: string, sign = 1) =>
        balances.reduce(
            (sum, [account, amount]) =>
                sum + (account.startsWith(prefix) ? sign * Math.round(Number(amount) * 100) : 0),
            0
        );
}

it.each(Array.from({ length: 40 }, (_, seed) => seed + 1000))("hledger agrees with random books (seed %i)", (seed) => {
    const { books, today } = randomBooks(seed, 300);
    const journal = journalOf([...books.records()], (entry) =>
        entry.kind === "repayment" ? splitOf(books, entry).principal : 0
    );

    for (const date of [today, addDays(today, -200)]) {
        const balance = hledgerBalances(journal, date);
        expect(positionOf(books, date)).toEqual({
            cashInHand: balance("assets:cash"),
            bankBalance: balance("assets:bank"),
            loansIssuedOutstanding: balance("assets:loans"),
            totalSavings: balance("liabilities:savings", -1),
            loansReceivedOutstanding: balance("liabilities:loans", -1),
            grants: balance("equity:grants", -1),
            surplus: balance("equity:surplus", -1),
        });
    }

    const balance = hledgerBalances(journal, today);
    for (const id of books.bankAccounts.keys()) expect(books.balance(id)).toBe(balance(`assets:bank:${id}`));
    for (const id of books.members.keys()) expect(books.balance(id)).toBe(balance(`liabilities:savings:${id}`, -1));
    for (const [id, loan] of books.loans) {
        expect(outstandingOf(books, loan)).toBe(balance(`assets:loans:${id}`) + balance(`liabilities:loans:${id}`, -1));
    }
});
