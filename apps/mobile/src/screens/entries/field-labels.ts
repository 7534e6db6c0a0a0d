import { CASH } from "@shg/core";
import type { Entry } from "@shg/types";

export const isWriteOff = (entry: Entry) => entry.kind === "repayment" && entry.method === "writeOff";

/** These cannot be made without a reason, which they keep as their note. */
export const hasReasonAsNote = (entry: Entry) => entry.kind === "interestAdjustment" || isWriteOff(entry);

export const noteLabelOf = (entry: Entry) => (hasReasonAsNote(entry) ? "common.reason" : "common.note");

/** "Amount" would read as money that moved. */
export function amountLabelOf(entry: Entry) {
    if (entry.kind === "interestAdjustment") return "entries.detail.interest";
    if (entry.kind !== "balanceCheck") return "entries.field.amount";
    return entry.accountId === CASH ? "accounts.check.counted" : "accounts.check.passbook";
}
