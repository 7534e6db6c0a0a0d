import type { Entry, Repayment, SheetPayment } from "@shg/types";
import { modeOfAccount } from "../accounts/mode";
import { accountOf, CASH } from "../books/entries";
import { sumOf } from "../money/sum";
import { derivedId } from "../commands/draft";
import { type Request, request } from "./step";

export type Entries = [Entry, ...Entry[]];

const modeOf = (entry: Entry) => modeOfAccount(accountOf(entry) ?? CASH);

/** The rest of a member's leaving comes back entry by entry, with her deactivation as an edit. */
export function comesBackInBatch(entry: Entry): entry is Entry & { batchId: string } {
    if (entry.batchId === undefined || entry.replaces !== undefined || entry.kind === "payout") return false;
    return entry.kind !== "repayment" || entry.id === derivedId(entry.batchId, entry.loanId);
}

function sheetRow(entry: Entry): SheetPayment[] {
    if (entry.kind !== "contribution" && entry.kind !== "penaltyWaiver") return [];
    const row = { memberId: entry.memberId, month: entry.month, amount: 0 };
    if (entry.kind === "penaltyWaiver") return [{ ...row, waivePenalty: true }];
    return [{ ...row, [entry.type === "saving" ? "amount" : entry.type]: entry.amount }];
}

function sheetRequest(entries: Entries, month: string): Request {
    const [{ date, note }] = entries;
    const paid = entries.find((entry) => entry.kind === "contribution") ?? entries[0];
    return request("saveSheet", { date, note, ...modeOf(paid), rows: entries.flatMap(sheetRow) }, { month });
}

function repaymentRequest(repayment: Repayment, entries: Entries): Request {
    const { amount, date, note, closeEarly, loanId: id } = repayment;
    if (repayment.method === "setOff") return request("setOffLoan", { amount, date, note }, { id });
    if (repayment.method === "writeOff") return request("writeOffLoan", { amount, date, reason: note }, { id });
    const paid = { date, note, ...modeOf(repayment) };
    if (!comesBackInBatch(repayment)) return request("addRepayment", { ...paid, amount, closeEarly }, { id });
    const rows = entries.flatMap((row) => ("loanId" in row ? [{ loanId: row.loanId, amount: row.amount }] : []));
    return request("collectRepayments", { ...paid, rows }, {});
}

/** The request that makes these entries: one, or all of one batch. */
export function entryRequest(entries: Entries): Request {
    const entry = entries.find((each) => each.kind === "balanceCheck") ?? entries[0];
    const { amount, date, note, from, to } = entry;
    const paid = { amount, date, note, ...modeOf(entry) };
    switch (entry.kind) {
        case "contribution": {
            const { memberId, type, month } = entry;
            if (comesBackInBatch(entry)) return sheetRequest(entries, month);
            return request("addContribution", { ...paid, memberId, type, month }, {});
        }
        case "penaltyWaiver":
            return sheetRequest(entries, entry.month);
        case "payout":
            return request("payOutSavings", { ...paid, memberId: entry.memberId }, {});
        case "profitShare": {
            const shares = entries.flatMap((row) =>
                row.kind === "profitShare" ? [{ memberId: row.memberId, amount: row.amount }] : []
            );
            const mode = accountOf(entry) === null ? "savings" : paid.mode;
            return request(
                "shareProfit",
                { ...paid, mode, basis: "equal", shares, amount: sumOf(shares, (share) => share.amount) },
                {}
            );
        }
        case "deposit":
        case "withdrawal":
            return request(
                "addTransaction",
                { kind: entry.kind, category: entry.category, amount, date, note, from, to },
                {}
            );
        case "transfer":
            return request("addTransaction", { kind: entry.kind, amount, date, note, from, to }, {});
        case "balanceCheck": {
            const bookDifference = entries.length > 1 ? amount - entry.expected : undefined;
            return request(
                "checkBalance",
                { accountId: entry.accountId, counted: amount, date, note, bookDifference },
                {}
            );
        }
        case "loan": {
            const { direction, memberId, lenderName, annualRatePct, instalments, interestBasis, opening } = entry;
            const terms = { direction, memberId, lenderName, annualRatePct, instalments, interestBasis, note };
            return request(
                "addLoan",
                { ...terms, principal: amount, startDate: date, ...(opening ? { opening } : modeOf(entry)) },
                {}
            );
        }
        case "repayment":
            return repaymentRequest(entry, entries);
        case "interestAdjustment":
            return request(
                "adjustInterest",
                { index: entry.index, interest: amount, date, reason: note },
                { id: entry.loanId }
            );
        case "activityEntry":
            return request("addActivityEntry", { ...paid, type: entry.type }, { id: entry.activityId });
    }
}
