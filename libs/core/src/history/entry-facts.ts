import type { AccountId, Entry, Id, Loan, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { accountOf, isStanding, loanIdOf, originOf } from "../books/entries";
import { mustFindEntry } from "../books/lookup";
import { flowOf } from "../books/turnover";
import { sumOf } from "../money/sum";

/** Money in less money out, leaving out what is voided. */
export function netOf(entries: Iterable<Entry>, account?: AccountId): Paise {
    return sumOf(entries, (entry) => {
        const flow = isStanding(entry) && flowOf(entry, account);
        return flow ? (flow === "in" ? entry.amount : -entry.amount) : 0;
    });
}

/** The latest version of the loan that the entry is, repays or adjusts. */
export function loanBehind(books: Books, entry: Entry): Loan | undefined {
    return books.loans.get(loanIdOf(entry) ?? "");
}

/** The account that an entry moved money in or checked; null where there is none. */
export function accountBehind(entry: Entry): AccountId | null {
    return entry.kind === "balanceCheck" ? entry.accountId : accountOf(entry);
}

export function memberBehind(books: Books, entry: Entry): Id | undefined {
    return ("memberId" in entry ? entry.memberId : loanBehind(books, entry)?.memberId) ?? undefined;
}

/** The member, lender or activity that an entry is about; empty where there is none. */
export function nameBehind(books: Books, entry: Entry): string {
    if (entry.kind === "activityEntry") return books.activities.get(entry.activityId)?.name ?? "";
    const memberId = memberBehind(books, entry);
    if (memberId) return books.members.get(memberId)?.name ?? "";
    return (entry.kind === "loan" ? entry : loanBehind(books, entry))?.lenderName ?? "";
}

/** The entry's whole chain of corrections, oldest first. */
export function versionsOf(books: Books, entry: Entry): Entry[] {
    let version = mustFindEntry(books, originOf(entry));
    const versions = [version];
    while (version.replacedBy) versions.push((version = mustFindEntry(books, version.replacedBy)));
    return versions;
}

/** What was counted less what the books said. */
export const differenceOf = (check: { amount: Paise; expected: Paise }): Paise => check.amount - check.expected;
