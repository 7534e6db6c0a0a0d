import type { CommandBody, Entry } from "@shg/types";
import { accountOf } from "../books/entries";
import { modeOf } from "./entry-request";
import { type Request, request } from "./step";

function correctedFields(entry: Entry): Partial<CommandBody<"correctEntry">> {
    const { amount, from, to } = entry;
    const paid = { amount, ...modeOf(entry) };
    switch (entry.kind) {
        case "contribution":
            return { ...paid, memberId: entry.memberId, type: entry.type, month: entry.month };
        case "penaltyWaiver":
            return { memberId: entry.memberId, month: entry.month };
        case "payout":
            return { ...paid, memberId: entry.memberId };
        case "profitShare":
            return { ...paid, memberId: entry.memberId, mode: accountOf(entry) === null ? "savings" : paid.mode };
        case "deposit":
        case "withdrawal":
            return { amount, from, to, category: entry.category };
        case "transfer":
            return { amount, from, to };
        case "balanceCheck":
            return { amount };
        case "loan": {
            const { memberId, lenderName, annualRatePct, instalments, interestBasis, opening } = entry;
            return {
                memberId,
                lenderName,
                annualRatePct,
                instalments,
                interestBasis,
                ...(opening ? { amount, opening } : paid),
            };
        }
        case "repayment":
            return {
                loanId: entry.loanId,
                ...(entry.method === "payment" ? { ...paid, closeEarly: entry.closeEarly } : { amount }),
            };
        case "interestAdjustment":
            return { amount, index: entry.index };
        case "activityEntry":
            return { ...paid, type: entry.type, activityId: entry.activityId };
    }
}

/** The correction that puts `replacement` in the place of the entry with this id. */
export function correctionRequest(id: string, replacement: Entry, reason: string): Request {
    const { date, note } = replacement;
    return request("correctEntry", { ...correctedFields(replacement), date, note, reason }, { id });
}
