import type { Entry, Id, IsoDate, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { byCreation, compareText, originOf } from "../books/entries";
import { mustFind, postingsOf } from "../books/lookup";
import { OPENING_DAY } from "../books/timeline";

export interface PassbookLine {
    entry: Entry;
    /** What the entry did to each balance: nothing, if it is voided. */
    savingsChange: Paise;
    loanChange: Paise;
    /** Her savings, and the principal that she owes, after it. */
    savings: Paise;
    loan: Paise;
}

export interface Passbook {
    /** At the books' start. Loans that were running then are the first lines. */
    opening: { date: IsoDate; savings: Paise; arrears: Paise };
    /** Oldest first. */
    lines: PassbookLine[];
}

function entriesOfHers(books: Books, memberId: Id): Entry[] {
    const entries = new Set(books.entriesOfMember(memberId));
    for (const entry of books.entriesOfMember(memberId)) {
        // A loan corrected to another borrower takes its repayments with it.
        if (entry.kind !== "loan" || entry.replacedBy) continue;
        for (const part of books.entriesOfLoan(originOf(entry))) entries.add(part);
    }
    return [...entries];
}

/** The entries of one write share a time. They read in the order in which they would be written by hand. */
function stepOf(entry: Entry): string {
    if (entry.kind === "contribution") return `${["saving", "extra", "penalty"].indexOf(entry.type)}${entry.month}`;
    if (entry.kind === "repayment") return `3${["setOff", "payment", "writeOff"].indexOf(entry.method)}`;
    return "4";
}

const dayOf = (entry: Entry) => (entry.kind === "loan" && entry.opening ? OPENING_DAY : entry.date);

function inPassbookOrder(books: Books): (first: Entry, second: Entry) => number {
    // A correction keeps its original's place, so that a corrected loan still comes before its repayments.
    const writtenAt = (entry: Entry) => ((entry.originId && books.entries.get(entry.originId)) || entry).createdAt;
    return (first, second) =>
        compareText(dayOf(first), dayOf(second)) ||
        compareText(writtenAt(first), writtenAt(second)) ||
        compareText(stepOf(first), stepOf(second)) ||
        byCreation(first, second);
}

/** Every entry of hers, repayments of her loans and voided entries included, with the balances after each. */
export function passbookOf(books: Books, memberId: Id): Passbook {
    const member = mustFind(books, "member", memberId);
    let savings = member.openingSavings;
    let loan = 0;
    const entries = entriesOfHers(books, memberId).sort(inPassbookOrder(books));
    const lines = entries.map((entry): PassbookLine => {
        let savingsChange = 0;
        let loanChange = 0;
        for (const { head, amount } of postingsOf(books, entry)) {
            if (head === memberId) savingsChange += amount;
            if (head === "loansIssued") loanChange += amount;
        }
        savings += savingsChange;
        loan += loanChange;
        return { entry, savingsChange, loanChange, savings, loan };
    });
    return {
        opening: { date: books.group.booksStartDate, savings: member.openingSavings, arrears: member.openingArrears },
        lines,
    };
}
