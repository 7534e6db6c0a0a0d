import type { Cast, Choice } from "./cast";

export function groupChoices(cast: Cast): Choice[] {
    const { books, upTo, pick, make, start, date, amount, memberId, month } = cast;
    return [
        [
            books.members.size < 5 ? 20 : 1,
            true,
            () =>
                make("addMember", {
                    name: `Member ${upTo(9999)}`,
                    joinDate: start,
                    openingSavings: upTo(2) * 50_000,
                    openingArrears: upTo(1) * 20_000,
                }),
        ],
        [
            1,
            books.bankAccounts.size < 2,
            () => make("addBankAccount", { bankName: "Gramin Bank", openingBalance: amount }),
        ],
        [1, books.activities.size < 2, () => make("addActivity", { name: "Milk", category: "dairy", startDate: date })],
        [1, true, () => make("addMeeting", { date, time: "10:00", place: "School" })],
        [
            1,
            true,
            () =>
                make(
                    "editGroup",
                    pick([
                        { openingCash: amount },
                        { openingGrants: amount },
                        { monthlySaving: (1 + upTo(2)) * 10_000, effectiveMonth: month },
                        { address: `Ward ${upTo(9)}` },
                    ])!
                ),
        ],
        [
            1,
            memberId,
            () =>
                make("editMember", pick([{ openingSavings: amount }, { address: `Lane ${upTo(9)}` }])!, {
                    id: memberId,
                }),
        ],
        [1, true, () => make("editMember", { active: true }, { id: pick(books.members.keys()) })],
    ];
}
