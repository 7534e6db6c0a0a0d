import type { Entry, Loan } from "@shg/types";
import { modeOfAccount } from "../accounts/mode";
import { accountOf } from "../books/entries";
import type { Correction } from "../mistakes/corrected-facts";
import type { FieldChange } from "./changes";

/** The account of a profit share that went to her savings. */
export const CREDITED_TO_SAVINGS = "savings";

/** An entry's fields as a person sees them: one `account`, in place of a movement to or from outside. */
export type EntryFields = Pick<
    Correction,
    | "amount"
    | "date"
    | "note"
    | "memberId"
    | "type"
    | "month"
    | "category"
    | "from"
    | "to"
    | "closeEarly"
    | "loanId"
    | "index"
    | "activityId"
> & { account?: string };

function ownFields(entry: Entry): EntryFields {
    const { amount } = entry;
    const money = { amount, account: accountOf(entry) ?? CREDITED_TO_SAVINGS };
    switch (entry.kind) {
        case "contribution":
            return { ...money, memberId: entry.memberId, type: entry.type, month: entry.month };
        case "penaltyWaiver":
            return { memberId: entry.memberId, month: entry.month };
        case "payout":
        case "profitShare":
            return { ...money, memberId: entry.memberId };
        case "deposit":
        case "withdrawal":
            return { ...money, category: entry.category };
        case "transfer":
            return { amount, from: entry.from, to: entry.to };
        case "balanceCheck":
            return { amount };
        case "loan":
            return entry.opening ? { amount } : money;
        case "repayment":
            return entry.method === "payment"
                ? { ...money, loanId: entry.loanId, closeEarly: entry.closeEarly }
                : { amount };
        case "interestAdjustment":
            return { amount, index: entry.index };
        case "activityEntry":
            return { ...money, activityId: entry.activityId, type: entry.type };
    }
}

/** What Correct offers for this entry. A loan's terms have their own form. */
export function fieldsOfEntry(entry: Entry): EntryFields {
    return { ...ownFields(entry), date: entry.date, note: entry.note };
}

function asCorrection({ account, ...changes }: EntryFields): Correction {
    if (account === undefined) return changes;
    return { ...changes, ...(account === CREDITED_TO_SAVINGS ? { mode: account } : modeOfAccount(account)) };
}

/** Only what differs, so that it leaves another officer's correction of some other field standing. */
export function correctionFrom(entry: Entry, edited: EntryFields): Correction {
    const earlier = new Map(Object.entries(fieldsOfEntry(entry)));
    return asCorrection(
        Object.fromEntries(
            Object.entries(edited).filter(
                ([field, value]) => value !== undefined && earlier.has(field) && earlier.get(field) !== value
            )
        )
    );
}

function termsOf({ memberId, lenderName, annualRatePct, instalments, interestBasis }: Loan) {
    return { memberId, lenderName, annualRatePct, instalments, interestBasis };
}

/** The correction that makes any other version of the entry into this one. */
export function correctionTo(entry: Entry): Correction {
    const correction = asCorrection(fieldsOfEntry(entry));
    return entry.kind === "loan" ? { ...correction, ...termsOf(entry), opening: entry.opening } : correction;
}

function everyField(entry: Entry): Map<string, unknown> {
    const terms = entry.kind === "loan" ? { ...termsOf(entry), ...entry.opening } : {};
    return new Map(Object.entries({ ...fieldsOfEntry(entry), ...terms }));
}

/** What a correction changed. */
export function differencesBetween(earlier: Entry, later: Entry): FieldChange[] {
    const earlierValues = everyField(earlier);
    return [...everyField(later)]
        .map(([field, value]) => ({ field, earlier: earlierValues.get(field), value }))
        .filter((change) => change.earlier !== change.value);
}
