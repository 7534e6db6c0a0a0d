import type { Entry, Id, Loan, Repayment, TransactionKind, TransactionReply } from "@shg/types";
import { accountOf, byDate, CASH, movesMoney, originOf } from "../books/entries";
import { loanFiguresOf, splitOf, standingOf } from "../loans/standing";
import type { Reading } from "./reading";

function voidFieldsOf(entry: Entry) {
    return {
        voided: entry.void !== undefined,
        voidReason: entry.void?.reason ?? null,
        voidedBy: entry.void?.by ?? null,
        voidedAt: entry.void?.at ?? null,
    };
}

export function entryReply<Shown extends Entry>({ books }: Reading, entry: Shown) {
    const account = entry.kind === "transfer" ? null : accountOf(entry);
    return {
        ...entry,
        groupId: books.group.id,
        mode: account === null ? null : account === CASH ? ("cash" as const) : ("bank" as const),
        bankAccountId: account === CASH ? null : account,
        ...voidFieldsOf(entry),
    };
}

export function batchReply(reading: Reading, id: Id) {
    return { id, entries: reading.books.entriesOfBatch(id).map((entry) => entryReply(reading, entry)) };
}

/** Null for an entry that moves no money. */
export function transactionKindOf(entry: Entry): TransactionKind | null {
    if (!movesMoney(entry)) return null;
    switch (entry.kind) {
        case "contribution":
        case "repayment":
        case "deposit":
        case "transfer":
            return entry.kind;
        case "loan":
            return entry.direction === "issued" ? "loanOut" : "loanIn";
        case "activityEntry":
            return "activity";
        default:
            return "withdrawal";
    }
}

export function transactionReply({ books }: Reading, entry: Entry): TransactionReply {
    const { id, amount, from, to, date, note, createdBy, createdAt } = entry;
    const kind = transactionKindOf(entry) ?? "withdrawal";
    const isOwnSource = "category" in entry || entry.kind === "transfer";
    return {
        id,
        groupId: books.group.id,
        kind,
        amount,
        from,
        to,
        date,
        note,
        createdBy,
        createdAt,
        category: "category" in entry ? entry.category : kind === "withdrawal" ? entry.kind : null,
        refId: isOwnSource ? null : id,
        batchId: entry.batchId ?? null,
        ...voidFieldsOf(entry),
    };
}

export function repaymentReply(reading: Reading, repayment: Repayment) {
    const loanId = reading.books.loans.get(repayment.loanId)?.id ?? repayment.loanId;
    return { ...entryReply(reading, repayment), loanId, ...splitOf(reading.books, repayment) };
}

export function loanReply(reading: Reading, loan: Loan) {
    const figures = loanFiguresOf(reading.books, loan, reading.viewer.today);
    return { ...entryReply(reading, loan), principal: loan.amount, startDate: loan.date, ...figures };
}

export function loanDetailReply(reading: Reading, loan: Loan) {
    const { books, viewer } = reading;
    const entries = loan.replacedBy ? [] : books.entriesOfLoan(originOf(loan));
    return {
        ...loanReply(reading, loan),
        schedule: standingOf(books, loan, viewer.today).schedule.map((row) => ({ ...row, loanId: loan.id })),
        repayments: entries
            .filter((entry) => entry.kind === "repayment")
            .sort(byDate)
            .map((repayment) => repaymentReply(reading, repayment)),
    };
}
