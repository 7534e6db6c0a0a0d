import type { Entry, Id, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { postingsOf } from "../books/lookup";
import type { Period } from "../dates/period";
import { type PassbookLine, passbookOf } from "../members/passbook";
import { sumOf } from "../money/sum";

interface Balances {
    savings: Paise;
    loan: Paise;
}

export interface PrintedLine extends PassbookLine {
    /** The part of a repayment that did not lower her loan. */
    interest: Paise;
}

const interestIn = (books: Books, entry: Entry) =>
    sumOf(postingsOf(books, entry), ({ head, amount }) => (head === "interestReceived" ? amount : 0));

/** The part of her passbook that falls in the period, with what was brought forward and what is carried on. */
export function passbookPagesOf(books: Books, memberId: Id, { from, to }: Period) {
    const passbook = passbookOf(books, memberId);
    let opening: Balances = { savings: passbook.opening.savings, loan: 0 };
    const lines: PrintedLine[] = [];
    for (const line of passbook.lines) {
        const { entry } = line;
        if (entry.date < from || (entry.kind === "loan" && entry.opening)) opening = line;
        else if (entry.date <= to) lines.push({ ...line, interest: interestIn(books, entry) });
    }
    const closing: Balances = lines.at(-1) ?? opening;
    return { opening, lines, closing, interestPaid: sumOf(lines, ({ interest }) => interest) };
}
