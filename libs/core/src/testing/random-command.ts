import type { Command, IsoDate } from "@shg/types";
import type { Books } from "../books/books";
import type { Random } from "./random";
import { accountChoices } from "./random-choices/account-choices";
import { castOf } from "./random-choices/cast";
import { groupChoices } from "./random-choices/group-choices";
import { loanChoices } from "./random-choices/loan-choices";
import { mistakeChoices } from "./random-choices/mistake-choices";
import { savingsChoices } from "./random-choices/savings-choices";

/** A command of any kind that fits the books. Many are back-dated, and a fair share will be refused. */
export function randomCommand(books: Books, random: Random, today: IsoDate): Command {
    const cast = castOf(books, random, today);
    const makers = [groupChoices, savingsChoices, accountChoices, loanChoices, mistakeChoices]
        .flatMap((choicesOf) => choicesOf(cast))
        .flatMap(([weight, possible, make]) => (possible ? Array.from({ length: weight }, () => make) : []));
    return cast.pick(makers)!();
}
