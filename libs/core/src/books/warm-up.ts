import type { IsoDate } from "@shg/types";
import { monthOf } from "../dates/months";
import { ALL_TIME } from "../history/figures";
import { loanFiguresOf } from "../loans/standing";
import { unpaidMonthsBefore } from "../savings/dues";
import { openPenaltiesOf } from "../savings/penalties";
import type { Books } from "./books";

/**
 * Asks for what the books build on first use, the most wanted first, so that no screen has to wait for it. Each step
 * is short, and the books may change between steps.
 */
export function* warmUpSteps(books: Books, today: IsoDate): Generator {
    // As a save does, which must find that its id is free.
    yield books.entriesOfBatch(books.group.id);
    const days = books.daysWithEntries(ALL_TIME.from, ALL_TIME.to).reverse();
    for (const member of books.members.values()) {
        yield unpaidMonthsBefore(books, member, monthOf(today));
        yield openPenaltiesOf(books, member, monthOf(today), today);
    }
    for (const day of days) yield books.entriesOn(day);
    for (const loan of books.loans.values()) yield loanFiguresOf(books, loan, today);
    for (const { replaces } of books.irregularEntries()) if (replaces) yield books.entries.get(replaces);
}
