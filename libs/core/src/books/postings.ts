import type { BookRecord, Entry, Id, IsoDate, Loan, Paise, Repayment } from "@shg/types";
import type { Split } from "../loans/replay";
import { CASH, EXTERNAL, isEntry, isStanding, movesMoney } from "./entries";
import type { Head } from "./heads";
import { OPENING_DAY } from "./timeline";

export type Post = (head: Head, amount: Paise, date: IsoDate) => void;

const principalHeadOf = (loan: Loan) => (loan.direction === "issued" ? "loansIssued" : "loansReceived");

function postSavings(memberId: Id, amount: Paise, date: IsoDate, post: Post): void {
    post("savings", amount, date);
    post(memberId, amount, date);
}

function postLoan(loan: Loan, post: Post): void {
    post(principalHeadOf(loan), loan.amount, loan.opening ? OPENING_DAY : loan.date);
    if (loan.opening) post("openingSurplus", loan.direction === "issued" ? loan.amount : -loan.amount, OPENING_DAY);
}

function postEntry(entry: Entry, post: Post): void {
    const { amount, date } = entry;
    if (entry.from !== EXTERNAL) post(entry.from, -amount, date);
    if (entry.to !== EXTERNAL) post(entry.to, amount, date);
    switch (entry.kind) {
        case "contribution":
            if (entry.type === "penalty") return post("penalties", amount, date);
            post("savingsCollected", amount, date);
            return postSavings(entry.memberId, amount, date, post);
        case "payout":
            return postSavings(entry.memberId, -amount, date, post);
        case "profitShare":
            if (!movesMoney(entry)) postSavings(entry.memberId, amount, date, post);
            return post("profitShared", amount, date);
        case "deposit":
        case "withdrawal":
            return post(entry.category === "grant" ? "grants" : entry.category, amount, date);
        case "loan":
            return postLoan(entry, post);
        case "repayment":
            if (entry.memberId) postSavings(entry.memberId, -amount, date, post);
            return;
        case "activityEntry":
            return post(entry.type === "income" ? "activityIncome" : "activityExpense", amount, date);
        case "transfer":
        case "penaltyWaiver":
        case "balanceCheck":
        case "interestAdjustment":
            return;
    }
}

/** What a record does to the balances, apart from a repayment's split, which depends on the rest of its loan. */
export function postRecord(record: BookRecord, post: Post): void {
    if (isEntry(record)) {
        if (isStanding(record)) postEntry(record, post);
    } else if (record.kind === "group") {
        post(CASH, record.openingCash, OPENING_DAY);
        post("grants", record.openingGrants, OPENING_DAY);
        post("openingSurplus", record.openingCash - record.openingGrants, OPENING_DAY);
    } else if (record.kind === "bankAccount") {
        post(record.id, record.openingBalance, OPENING_DAY);
        post("openingSurplus", record.openingBalance, OPENING_DAY);
    } else if (record.kind === "member") {
        postSavings(record.id, record.openingSavings, OPENING_DAY, post);
        post("openingSurplus", -record.openingSavings, OPENING_DAY);
    }
}

export function postSplit(loan: Loan, { date, method }: Repayment, { interest, principal }: Split, post: Post): void {
    const isIssued = loan.direction === "issued";
    post(principalHeadOf(loan), -principal, date);
    // Principal is never income, so a debt that the lender forgives becomes capital, like a grant.
    if (method === "writeOff") post(isIssued ? "writtenOff" : "grants", principal, date);
    else post(isIssued ? "interestReceived" : "interestPaid", interest, date);
}
