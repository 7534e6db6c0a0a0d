import type { Id, Paise } from "@shg/types";
import type { Books } from "../books/books";
import type { Period } from "../dates/period";
import { type PassbookLine, passbookOf } from "../members/passbook";

interface Balances {
    savings: Paise;
    loan: Paise;
}

/** The part of her passbook that falls in the period, with what was brought forward and what is carried on. */
export function passbookPagesOf(books: Books, memberId: Id, { from, to }: Period) {
    const passbook = passbookOf(books, memberId);
    let opening: Balances = { savings: passbook.opening.savings, loan: 0 };
    const lines: PassbookLine[] = [];
    for (const line of passbook.lines) {
        const { entry } = line;
        if (entry.date < from || (entry.kind === "loan" && entry.opening)) opening = line;
        else if (entry.date <= to) lines.push(line);
    }
    const closing: Balances = lines.at(-1) ?? opening;
    return { opening, lines, closing };
}
