import { type Books, CASH, differenceOf, formatRupees, loanBehind, movesMoney, nameBehind } from "@shg/core";
import type { AccountId, Entry, EntryOf, Id, Loan, Paise, Repayment } from "@shg/types";
import { accountName } from "./account-name";
import { formatShortMonth } from "./dates";
import type { Translate } from "./translator";

interface EntryWords {
    /** The member, lender or activity; empty where there is none. */
    who: string;
    /** "Saving for Nov 2026", "Cash to bank". */
    what: string;
    /** Both, for one line or one cell. */
    text: string;
}

function transferWords({ from, to }: EntryOf<"transfer">) {
    if (from === CASH) return "cashToBank";
    return to === CASH ? "bankToCash" : "bankToBank";
}

function loanWords({ direction, opening }: Loan) {
    if (direction === "issued") return opening ? "openingLoanGiven" : "loanGiven";
    return opening ? "openingLoanTaken" : "loanTaken";
}

function repaymentWords(books: Books, repayment: Repayment) {
    if (repayment.method !== "payment") return repayment.method;
    return loanBehind(books, repayment)?.direction === "received" ? "repaymentOut" : "repaymentIn";
}

function whatOf(t: Translate, books: Books, entry: Entry): string {
    switch (entry.kind) {
        case "contribution":
            return t(`entries.what.${entry.type}`, { month: formatShortMonth(t, entry.month) });
        case "penaltyWaiver":
            return t("entries.what.penaltyWaiver", { month: formatShortMonth(t, entry.month) });
        case "payout":
            return t("entries.what.payout");
        case "profitShare":
            return t(movesMoney(entry) ? "entries.what.profitPaid" : "entries.what.profitCredited");
        case "deposit":
        case "withdrawal":
            return t(`entries.category.${entry.category}`);
        case "transfer":
            return t(`entries.what.${transferWords(entry)}`);
        case "balanceCheck":
            return t(entry.accountId === CASH ? "entries.what.cashCounted" : "entries.what.passbookChecked");
        case "loan":
            return t(`entries.what.${loanWords(entry)}`);
        case "repayment":
            return t(`entries.what.${repaymentWords(books, entry)}`);
        case "interestAdjustment":
            return t("entries.what.interestAdjustment", { index: entry.index });
        case "activityEntry":
            return t(entry.type === "income" ? "entries.what.activityIncome" : "entries.what.activityExpense");
    }
}

/** Who and what, in plain words, for an entry of any kind. */
export function describeEntry(t: Translate, books: Books, entry: Entry): EntryWords {
    const who = nameBehind(books, entry);
    const what = whatOf(t, books, entry);
    return { who, what, text: who ? `${who}: ${what}` : what };
}

/** "Matches the books", or by how much a count differs from them. */
export function describeCheck(t: Translate, check: { amount: Paise; expected: Paise }): string {
    const difference = differenceOf(check);
    if (difference === 0) return t("entries.matched");
    return t(difference > 0 ? "entries.over" : "entries.short", { amount: formatRupees(Math.abs(difference)) });
}

/** Where money went: "Cash", which `accountName` words as a balance, or the bank account. */
export function placeName(t: Translate, books: Books, accountId: AccountId): string {
    return accountId === CASH ? t("common.cash") : accountName(t, accountId, books);
}

export function authorName(t: Translate, books: Books, authorId: Id): string {
    return books.members.get(authorId)?.name ?? t("entries.someOfficer");
}
