import { type Entry, type Id, type IsoDate } from "@shg/types";
import { checkAccountsOpen, checkTransaction } from "../accounts/checks";
import { mustFind } from "../books/lookup";
import { checkAdjustment, checkLoan, checkRepayment } from "../loans/checks";
import { invalidField, Refusal } from "../refusal";
import { checkMemberEntry } from "../savings/checks";
import { derivedId, type Draft, type Facts } from "./draft";

export function checkNotFuture(draft: Draft, date: IsoDate, field: string): void {
    if (date > draft.today) throw new Refusal("future_date", { field, date });
}

function checkDate(draft: Draft, entry: Entry): void {
    const field = entry.kind === "loan" ? "startDate" : "date";
    const { booksStartDate } = draft.books.group;
    checkNotFuture(draft, entry.date, field);
    const isOpening = entry.kind === "loan" && entry.opening !== undefined;
    if (entry.date > booksStartDate && isOpening && !entry.replaces) {
        throw new Refusal("not_opening", { field, date: booksStartDate });
    }
    if (entry.date < booksStartDate && !isOpening) throw new Refusal("before_start", { field, date: booksStartDate });
}

const memberIdOf = (entry: Entry | undefined) => (entry && "memberId" in entry ? entry.memberId : undefined);

function checkByKind(draft: Draft, entry: Entry): void {
    // An entry of a member who has since left can still be corrected.
    const replaced = entry.replaces ? draft.books.entries.get(entry.replaces) : undefined;
    const isSameMember = memberIdOf(replaced) === memberIdOf(entry);
    switch (entry.kind) {
        case "contribution":
        case "penaltyWaiver":
        case "payout":
        case "profitShare":
            return checkMemberEntry(draft, entry, isSameMember);
        case "deposit":
        case "withdrawal":
        case "transfer":
            return checkTransaction(entry);
        case "loan":
            return checkLoan(draft, entry, isSameMember);
        case "repayment":
            return checkRepayment(draft, entry);
        case "interestAdjustment":
            return checkAdjustment(draft, entry);
        case "activityEntry":
            return void mustFind(draft.books, "activity", entry.activityId, "activityId");
        case "balanceCheck":
            return;
    }
}

const MAY_BE_ZERO = new Set<Entry["kind"]>(["penaltyWaiver", "balanceCheck", "interestAdjustment"]);

/** Checks what can be told from the entry alone. Balances are checked once the whole command is drafted. */
export function recordEntry(draft: Draft, facts: Facts, id: Id = draft.newId): Id {
    if (draft.has(id)) throw invalidField("rows", "a row is repeated");
    // A derived id can be predicted, so another write could have taken it.
    if (draft.books.record(id)) throw new Refusal("id_taken");
    const entry: Entry = { ...facts, note: facts.note ?? "", id, ...draft.creationStamp };
    if (entry.amount === 0 && !MAY_BE_ZERO.has(entry.kind)) throw invalidField("amount", "must be more than zero");
    checkDate(draft, entry);
    checkAccountsOpen(draft.books, entry);
    checkByKind(draft, entry);
    return draft.put(entry);
}

/** `part` says what the entry is within its batch, so that its id survives dropping other rows. */
export function recordBatchEntry(draft: Draft, part: string, facts: Facts): Id {
    return recordEntry(draft, { ...facts, batchId: draft.newId }, derivedId(draft.newId, part));
}
