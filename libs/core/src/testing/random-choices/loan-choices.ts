import { modeOfAccount } from "../../accounts/mode";
import { addDays } from "../../dates/days";
import { closingAmountOf, standingOf } from "../../loans/standing";
import type { Cast, Choice } from "./cast";

export function loanChoices(cast: Cast): Choice[] {
    const { books, today, random, upTo, pick, make, start, date, amount, account, paid, reason, memberId, loan } = cast;
    const onLoan = { id: loan?.id };
    const terms = {
        principal: amount,
        annualRatePct: pick([0, 10.2, 12, 24, 7.25])!,
        instalments: 1 + upTo(11),
        interestBasis: pick(["schedule", "balance"] as const),
    };
    const opening = {
        startDate: start,
        opening: { nextDueDate: addDays(start, upTo(40)), unpaidInterest: upTo(1) * 700 },
    };

    return [
        [
            4,
            memberId,
            () =>
                make("addLoan", {
                    direction: "issued",
                    memberId,
                    ...terms,
                    ...(random() < 0.15 ? opening : { startDate: date, ...modeOfAccount(account) }),
                }),
        ],
        [
            2,
            true,
            () =>
                make("addLoan", {
                    direction: "received",
                    lenderName: "Gram Sangh",
                    ...terms,
                    ...(random() < 0.15 ? opening : { startDate: date, ...modeOfAccount(account) }),
                }),
        ],
        [7, loan, () => make("addRepayment", { ...paid, amount: 1 + upTo(Math.floor(loan!.amount / 2)) }, onLoan)],
        [
            2,
            loan,
            () =>
                make("collectRepayments", {
                    date: today,
                    mode: "cash",
                    rows: [{ loanId: loan!.id, amount: standingOf(books, loan!, today).dueThisMonth || 100 }],
                }),
        ],
        [
            1,
            loan,
            () =>
                make(
                    "addRepayment",
                    { ...paid, amount: closingAmountOf(books, loan!, date) || 1, closeEarly: true },
                    onLoan
                ),
        ],
        [1, loan, () => make("setOffLoan", { date, amount: 1 + upTo(loan!.amount) }, onLoan)],
        [1, loan, () => make("writeOffLoan", { date, reason }, onLoan)],
        [
            1,
            loan,
            () =>
                make(
                    "adjustInterest",
                    { index: 1 + upTo(loan!.instalments - 1), interest: upTo(1500), reason },
                    onLoan
                ),
        ],
    ];
}
