import {
    type AccountId,
    activityEntryTypeSchema,
    type CommandBody,
    contributionTypeSchema,
    type Entry,
    type EntryKind,
    type Loan,
    type Repayment,
} from "@shg/types";
import { kindAndCategory } from "../accounts/commands";
import { accountFromMode } from "../accounts/mode";
import { activityMovement } from "../activities/commands";
import type { Books } from "../books/books";
import { accountOf, CASH, into, NO_MOVEMENT, originOf, outOf } from "../books/entries";
import type { Facts } from "../commands/draft";
import { validated } from "../commands/validate";
import { standingLoan } from "../loans/checks";
import { loanMovement, repaymentMovement } from "../loans/commands";
import { invalidField } from "../refusal";

export type Correction = Omit<CommandBody<"correctEntry">, "id" | "reason" | "confirmDuplicate">;
type Field = keyof Correction;

const MONEY: Field[] = ["amount", "mode", "bankAccountId"];

/** Besides `date` and `note`. */
const correctableFields: Record<EntryKind, Field[]> = {
    contribution: [...MONEY, "memberId", "type", "month"],
    penaltyWaiver: ["memberId", "month"],
    payout: [...MONEY, "memberId"],
    profitShare: [...MONEY, "memberId"],
    deposit: [...MONEY, "from", "to", "category"],
    withdrawal: [...MONEY, "from", "to", "category"],
    transfer: ["amount", "from", "to"],
    balanceCheck: ["amount"],
    loan: [
        ...MONEY,
        "principal",
        "startDate",
        "annualRatePct",
        "instalments",
        "interestBasis",
        "memberId",
        "lenderName",
        "direction",
        "opening",
    ],
    repayment: [...MONEY, "closeEarly", "loanId"],
    interestAdjustment: ["amount", "index"],
    activityEntry: [...MONEY, "type", "activityId"],
};

function checkFields(entry: Entry, { kind, ...changes }: Correction): void {
    if (kind && kind !== entry.kind) throw invalidField("kind", "cannot be changed");
    const allowed = new Set<string>([...correctableFields[entry.kind], "date", "note"]);
    for (const [field, value] of Object.entries(changes)) {
        if (value !== undefined && !allowed.has(field)) throw invalidField(field, `a ${entry.kind} has no such field`);
    }
}

const namesAccount = ({ mode, bankAccountId }: Correction) => mode !== undefined || Boolean(bankAccountId);

function accountAfter(entry: Entry, changes: Correction): AccountId {
    const earlier = accountOf(entry) ?? CASH;
    if (!namesAccount(changes)) return earlier;
    const { mode = "bank" } = changes;
    const bankAccountId = changes.bankAccountId ?? (mode === "bank" && earlier !== CASH ? earlier : null);
    return accountFromMode({ mode, bankAccountId });
}

function correctedLoan(loan: Loan, changes: Correction): Facts {
    if ((changes.direction ?? loan.direction) !== loan.direction) throw invalidField("direction", "cannot be changed");
    if (changes.opening && !loan.opening) throw invalidField("opening", "not an opening loan");
    return {
        ...loan,
        amount: changes.principal ?? loan.amount,
        date: changes.startDate ?? loan.date,
        annualRatePct: changes.annualRatePct ?? loan.annualRatePct,
        instalments: changes.instalments ?? loan.instalments,
        interestBasis: changes.interestBasis ?? loan.interestBasis,
        memberId: changes.memberId ?? loan.memberId,
        lenderName: changes.lenderName || loan.lenderName,
        ...(loan.opening
            ? { opening: changes.opening ?? loan.opening }
            : loanMovement(loan.direction, accountAfter(loan, changes))),
    };
}

function correctedRepayment(books: Books, repayment: Repayment, changes: Correction): Facts {
    const loan = standingLoan(books, changes.loanId ?? repayment.loanId, "loanId");
    const moved = { ...repayment, loanId: originOf(loan) };
    if (repayment.method !== "payment") {
        if (namesAccount(changes)) throw invalidField("mode", "no money moves in a set-off or a write-off");
        return moved;
    }
    const closeEarly = changes.closeEarly ?? repayment.closeEarly;
    return { ...moved, closeEarly, ...repaymentMovement(loan.direction, accountAfter(repayment, changes)) };
}

function correctedByKind(books: Books, entry: Entry, changes: Correction): Facts {
    const account = () => accountAfter(entry, changes);
    switch (entry.kind) {
        case "contribution": {
            const type = validated(contributionTypeSchema, changes.type ?? entry.type, "type");
            const memberId = changes.memberId ?? entry.memberId;
            return { ...entry, type, memberId, month: changes.month ?? entry.month, ...into(account()) };
        }
        case "penaltyWaiver":
            return { ...entry, memberId: changes.memberId ?? entry.memberId, month: changes.month ?? entry.month };
        case "payout":
            return { ...entry, memberId: changes.memberId ?? entry.memberId, ...outOf(account()) };
        case "profitShare": {
            const isCredited = namesAccount(changes) ? changes.mode === "savings" : accountOf(entry) === null;
            const movement = isCredited ? NO_MOVEMENT : outOf(account());
            return { ...entry, memberId: changes.memberId ?? entry.memberId, ...movement };
        }
        case "deposit":
        case "withdrawal": {
            const { from, to } = (entry.kind === "deposit" ? into : outOf)(account());
            const categorised = kindAndCategory(entry.kind, changes.category ?? entry.category);
            return { ...entry, ...categorised, from: changes.from ?? from, to: changes.to ?? to };
        }
        case "transfer":
            return { ...entry, from: changes.from ?? entry.from, to: changes.to ?? entry.to };
        case "balanceCheck":
            return changes.date ? { ...entry, expected: books.balance(entry.accountId, changes.date) } : entry;
        case "loan":
            return correctedLoan(entry, changes);
        case "repayment":
            return correctedRepayment(books, entry, changes);
        case "interestAdjustment":
            return { ...entry, index: changes.index ?? entry.index };
        case "activityEntry": {
            const type = validated(activityEntryTypeSchema, changes.type ?? entry.type, "type");
            const activityId = changes.activityId ?? entry.activityId;
            return { ...entry, type, activityId, ...activityMovement(type, account()) };
        }
    }
}

/** The replacement for a standing entry. It is checked like any new entry when it is recorded. */
export function correctedFacts(books: Books, entry: Entry, changes: Correction): Facts {
    checkFields(entry, changes);
    const { amount = entry.amount, date = entry.date, note = entry.note } = changes;
    const facts = correctedByKind(books, { ...entry, amount, date, note }, changes);
    return { ...facts, replaces: entry.id, originId: originOf(entry) };
}
