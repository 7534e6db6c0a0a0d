import { modeOfAccount } from "../../accounts/mode";
import { planLeaving } from "../../members/leaving";
import { sheetRowsOf } from "../../savings/sheet";
import type { Cast, Choice } from "./cast";

export function savingsChoices(cast: Cast): Choice[] {
    const { books, today, random, upTo, pick, make, date, amount, account, paid, reason, memberId, month } = cast;
    return [
        [
            6,
            memberId,
            () => {
                const type = pick(["saving", "extra", "penalty"] as const)!;
                return make("addContribution", {
                    ...paid,
                    memberId: memberId!,
                    type,
                    month,
                    amount: type === "extra" ? amount : 1 + upTo(9999),
                });
            },
        ],
        [
            4,
            memberId,
            () => {
                const rows = sheetRowsOf(books, month, today).map((row) => ({
                    memberId: row.memberId,
                    amount: random() < 0.8 ? Math.max(0, row.due - row.paid) : 0,
                    ...(random() < 0.7
                        ? { penalty: row.penaltySuggested }
                        : { waivePenalty: row.penaltySuggested > 0 }),
                }));
                return make("saveSheet", { date, ...modeOfAccount(account), rows }, { month });
            },
        ],
        [2, memberId, () => make("payOutSavings", { ...paid, memberId: memberId! })],
        [
            1,
            memberId,
            () =>
                make("shareProfit", {
                    ...paid,
                    ...(random() < 0.5 && { mode: "savings", bankAccountId: null }),
                    basis: pick(["savings", "equal"] as const)!,
                }),
        ],
        [
            1,
            memberId,
            () => {
                const plan = planLeaving(books, memberId!, today);
                const repays = random() < 0.5;
                const settlements = plan.loans.map((row) => ({
                    loanId: row.loan.id,
                    setOff: row.setOff,
                    repay: repays ? row.repay : 0,
                    writeOff: repays ? 0 : row.writeOff,
                }));
                return make(
                    "leaveGroup",
                    { date: today, mode: "cash", note: reason, settlements, payout: plan.payout },
                    { id: memberId }
                );
            },
        ],
    ];
}
