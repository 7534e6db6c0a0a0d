import type { Cast, Choice } from "./cast";

export function accountChoices(cast: Cast): Choice[] {
    const { books, upTo, pick, make, date, amount, accounts, account, paid, reason, activityId } = cast;
    return [
        [
            5,
            true,
            () =>
                make("addTransaction", {
                    kind: "deposit",
                    from: "external",
                    to: account,
                    amount,
                    date,
                    category: pick(["grant", "bankInterest", "fee", "otherIncome"] as const),
                }),
        ],
        [
            3,
            true,
            () =>
                make("addTransaction", {
                    kind: "withdrawal",
                    from: account,
                    to: "external",
                    amount,
                    date,
                    category: pick(["bankCharge", "stationery", "travel"] as const),
                }),
        ],
        [
            3,
            accounts.length > 2,
            () => make("addTransaction", { kind: "transfer", from: account, to: pick(accounts)!, amount, date }),
        ],
        [
            1,
            true,
            () => {
                const difference = upTo(2000) - 1000;
                const counted = Math.max(0, books.balance(account, date) + difference);
                return make("checkBalance", {
                    accountId: account,
                    counted,
                    date,
                    note: reason,
                    bookDifference: upTo(1) * difference,
                });
            },
        ],
        [
            2,
            activityId,
            () =>
                make("addActivityEntry", { ...paid, type: pick(["income", "expense"] as const)! }, { id: activityId }),
        ],
    ];
}
