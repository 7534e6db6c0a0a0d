import type { Entry, Id, SavingsFigures, SavingsReport } from "@shg/types";
import type { Books } from "../books/books";
import { isStanding, movesMoney } from "../books/entries";
import { addDays } from "../dates/days";
import type { Period } from "../dates/period";
import { isSaver, membersInOrder } from "../members/savers";
import { sumOf } from "../money/sum";

type Row = SavingsReport["rows"][number];
type Flow = Exclude<keyof SavingsFigures, "opening" | "closing">;

const CONTRIBUTION_FLOWS = { saving: "monthly", extra: "extra", penalty: "penalties" } as const;

function flowOf(entry: Entry): Flow | undefined {
    if (entry.kind === "contribution") return CONTRIBUTION_FLOWS[entry.type];
    if (entry.kind === "profitShare") return movesMoney(entry) ? undefined : "profitCredited";
    const isSetOff = entry.kind === "repayment" && entry.method === "setOff";
    return isSetOff || entry.kind === "payout" ? "paidOut" : undefined;
}

/** By the day on which the money moved, like the cash book, and not by the month that it covers. */
export function savingsReportOf(books: Books, period: Period): SavingsReport {
    const eve = addDays(period.from, -1);
    const members = period.to < books.group.booksStartDate ? [] : membersInOrder(books);
    const byMember = new Map<Id, Row>();
    for (const { id, name } of members) {
        const [opening, closing] = [books.balance(id, eve), books.balance(id, period.to)];
        byMember.set(id, {
            memberId: id,
            name,
            opening,
            monthly: 0,
            extra: 0,
            profitCredited: 0,
            paidOut: 0,
            closing,
            penalties: 0,
        });
    }

    const withEntries = new Set<Id>();
    for (const entry of books.entriesBetween(period.from, period.to)) {
        const flow = isStanding(entry) ? flowOf(entry) : undefined;
        const row = flow && "memberId" in entry && entry.memberId ? byMember.get(entry.memberId) : undefined;
        if (!flow || !row) continue;
        row[flow] += entry.amount;
        withEntries.add(row.memberId);
    }

    const rows = members.flatMap((member) => {
        const row = byMember.get(member.id);
        const belongs = withEntries.has(member.id) || (isSaver(member) && member.joinDate <= period.to);
        return row && (belongs || row.opening !== 0) ? [row] : [];
    });
    const total = (field: keyof SavingsFigures) => sumOf(rows, (row) => row[field]);
    return {
        type: "savings",
        period,
        isEmpty: withEntries.size === 0,
        rows,
        totals: {
            opening: total("opening"),
            monthly: total("monthly"),
            extra: total("extra"),
            profitCredited: total("profitCredited"),
            paidOut: total("paidOut"),
            closing: total("closing"),
            penalties: total("penalties"),
        },
    };
}
