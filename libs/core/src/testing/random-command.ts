import type { Command, CommandBody, CommandName, IsoDate } from "@shg/types";
import { modeOfAccount } from "../accounts/mode";
import type { Books } from "../books/books";
import { isStanding } from "../books/entries";
import { addDays, daysBetween } from "../dates/days";
import { monthOf, shiftMonth } from "../dates/months";
import { closingAmountOf, outstandingOf, standingOf } from "../loans/standing";
import { planLeaving } from "../members/leaving";
import { saversOf } from "../members/savers";
import { sheetRowsOf } from "../savings/sheet";
import { commandOf } from "./command-of";
import { type Random, randomId } from "./random";

/** A command of any kind that fits the books. Many are back-dated, and a fair share will be refused. */
export function randomCommand(books: Books, random: Random, today: IsoDate): Command {
    const upTo = (max: number) => Math.floor(random() * (max + 1));
    const pick = <Item>(items: Iterable<Item>): Item | undefined => {
        const list = [...items];
        return list[upTo(list.length - 1)];
    };
    const make = <Name extends CommandName>(name: Name, body: CommandBody<Name>, params = {}): Command =>
        commandOf(randomId(random), name, books.group.id, body, params);

    const start = books.group.booksStartDate;
    const date = random() < 0.5 ? today : addDays(start, upTo(daysBetween(start, today)));
    const amount = random() < 0.5 ? (1 + upTo(20)) * 5000 : 1 + upTo(60_000);
    const accounts = ["cash", "cash", ...books.bankAccounts.keys()];
    const account = pick(accounts)!;
    const paid = { date, amount, ...modeOfAccount(account) };
    const memberId = pick(saversOf(books))?.id;
    const loan = pick([...books.loans.values()].filter((found) => outstandingOf(books, found) > 0));
    const onLoan = { id: loan?.id };
    const entry = pick([...books.entries.values()].filter((found) => isStanding(found) || random() < 0.2));
    const activityId = pick(books.activities.keys());
    const month = random() < 0.7 ? monthOf(date) : shiftMonth(date, upTo(3) - 2);
    const reason = "Random";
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

    const choices: [weight: number, possible: unknown, make: () => Command][] = [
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
        [
            2,
            activityId,
            () =>
                make("addActivityEntry", { ...paid, type: pick(["income", "expense"] as const)! }, { id: activityId }),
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
        [5, entry, () => make("voidEntry", { reason }, { id: entry!.id })],
        [1, entry?.batchId, () => make("voidBatch", { reason }, { batchId: entry!.batchId })],
        [
            5,
            entry,
            () =>
                make(
                    "correctEntry",
                    { reason, ...pick([{ amount: 1 + upTo(entry!.amount * 2) }, { date }, modeOfAccount(account)]) },
                    { id: entry!.id }
                ),
        ],
    ];
    return pick(
        choices.flatMap(([weight, possible, build]) => (possible ? Array.from({ length: weight }, () => build) : []))
    )!();
}
