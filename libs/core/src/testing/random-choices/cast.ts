import type { Command, CommandBody, CommandName, IsoDate } from "@shg/types";
import { modeOfAccount } from "../../accounts/mode";
import type { Books } from "../../books/books";
import { isStanding } from "../../books/entries";
import { addDays, daysBetween } from "../../dates/days";
import { monthOf, shiftMonth } from "../../dates/months";
import { outstandingOf } from "../../loans/standing";
import { saversOf } from "../../members/savers";
import { commandOf } from "../command-of";
import { type Random, randomId } from "../random";

/** The dice, and the day, amount and records that the next command will be about. */
export function castOf(books: Books, random: Random, today: IsoDate) {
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
    return {
        books,
        today,
        random,
        upTo,
        pick,
        make,
        start,
        date,
        amount,
        accounts,
        account,
        paid: { date, amount, ...modeOfAccount(account) },
        reason: "Random",
        memberId: pick(saversOf(books))?.id,
        loan: pick([...books.loans.values()].filter((found) => outstandingOf(books, found) > 0)),
        entry: pick([...books.entries.values()].filter((found) => isStanding(found) || random() < 0.2)),
        activityId: pick(books.activities.keys()),
        month: random() < 0.7 ? monthOf(date) : shiftMonth(date, upTo(3) - 2),
    };
}

export type Cast = ReturnType<typeof castOf>;

/** `possible` is whatever the command needs, such as an open loan. */
export type Choice = [weight: number, possible: unknown, make: () => Command];
