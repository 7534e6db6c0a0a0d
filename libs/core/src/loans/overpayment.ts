import type { Loan, Paise, Repayment } from "@shg/types";
import type { Books } from "../books/books";
import { isStanding, loanIdsOf, originOf } from "../books/entries";
import type { Draft } from "../commands/draft";
import { Refusal } from "../refusal";
import { replayLoan } from "./replay";

/** Searches by replaying, because a back-dated repayment must also leave room for the later ones. */
export function mostPayable(books: Books, loan: Loan, repayment: Repayment): Paise {
    const others = books.entriesOfLoan(originOf(loan)).filter((entry) => entry !== repayment);
    let fits = 0;
    let tooMuch = repayment.amount;
    while (tooMuch - fits > 1) {
        const amount = Math.floor((fits + tooMuch) / 2);
        if (replayLoan(loan, [...others, { ...repayment, amount }]).overpaidBy) tooMuch = amount;
        else fits = amount;
    }
    return fits;
}

/** Every write to a loan replays it, and is refused if any of its repayments would then overpay. */
export function checkLoansNotOverpaid({ books, entries }: Draft): void {
    for (const loanId of loanIdsOf(entries)) {
        const replay = books.replayOf(loanId);
        if (!replay?.overpaidBy) continue;
        const written = entries.find(
            (entry): entry is Repayment => entry.kind === "repayment" && entry.loanId === loanId && isStanding(entry)
        );
        const details = written && { field: "amount", max: mostPayable(books, replay.loan, written) };
        throw new Refusal("overpayment", { loanId, ...details });
    }
}
