import { monthSchema } from "@shg/types";
import { accountFromMode } from "../accounts/mode";
import { into, NO_MOVEMENT, outOf } from "../books/entries";
import type { Handlers } from "../commands/draft";
import { recordBatchEntry, recordEntry } from "../commands/record-entry";
import { validated } from "../commands/validate";
import { monthOf } from "../dates/months";
import { sumOf } from "../money/sum";
import { invalidField, Refusal } from "../refusal";
import { isPenaltyWaived } from "./penalties";
import { shareableSurplus, sharesOf } from "./profit-share";
import { recordsSomething } from "./sheet";

export const savingsCommands = {
    addContribution(draft, body) {
        const { memberId, type, amount, date, note, month = monthOf(date) } = body;
        const movement = into(accountFromMode(body));
        return recordEntry(draft, { kind: "contribution", memberId, type, month, amount, date, note, ...movement });
    },

    saveSheet(draft, body, params) {
        const sheetMonth = validated(monthSchema, params.month, "month");
        const movement = into(accountFromMode(body));
        if (!body.rows.some(recordsSomething)) {
            throw invalidField("rows", "nothing to save");
        }
        for (const row of body.rows) {
            const { memberId, month = sheetMonth } = row;
            const covered = { memberId, month, date: body.date, note: body.note };
            for (const [type, amount] of [
                ["saving", row.amount],
                ["extra", row.extra],
                ["penalty", row.penalty],
            ] as const) {
                if (!amount) continue;
                const part = `${memberId} ${month} ${type}`;
                recordBatchEntry(draft, part, { kind: "contribution", type, amount, ...covered, ...movement });
            }
            if (row.waivePenalty && !isPenaltyWaived(draft.books, { id: memberId }, month)) {
                const part = `${memberId} ${month} waiver`;
                recordBatchEntry(draft, part, { kind: "penaltyWaiver", amount: 0, ...covered, ...NO_MOVEMENT });
            }
        }
        return draft.newId;
    },

    payOutSavings(draft, body) {
        const { memberId, amount, date, note } = body;
        return recordEntry(draft, { kind: "payout", memberId, amount, date, note, ...outOf(accountFromMode(body)) });
    },

    shareProfit(draft, body) {
        const { date, note } = body;
        const available = shareableSurplus(draft.books, date);
        if (body.amount > available) {
            throw new Refusal("exceeds_surplus", { field: "amount", available: Math.max(0, available) });
        }
        const shares = body.shares ?? sharesOf(draft.books, body.amount, body.basis, date);
        if (shares.length === 0) throw invalidField("amount", "nobody would get a share");
        if (sumOf(shares, ({ amount }) => amount) > body.amount) throw invalidField("shares", "more than the amount");
        const movement = body.mode === "savings" ? NO_MOVEMENT : outOf(accountFromMode(body));
        for (const share of shares) {
            recordBatchEntry(draft, share.memberId, { kind: "profitShare", ...share, date, note, ...movement });
        }
        return draft.newId;
    },
} satisfies Partial<Handlers>;
