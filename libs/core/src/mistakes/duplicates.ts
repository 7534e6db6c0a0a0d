import type { BookRecord, Entry, ErrorDetails, Member, Paise } from "@shg/types";
import { isStanding } from "../books/entries";
import type { Draft } from "../commands/draft";
import { addDays, todayInIndia } from "../dates/days";
import { foldText } from "../input/text";
import { Refusal } from "../refusal";

const WINDOW_DAYS = 3;
const RUPEE = 100;

const rupeesIn = (amount: Paise) => Math.floor(amount / RUPEE);

/** Two entries with the same likeness and amount may be one payment. Null for the kinds that are no payment. */
function likenessOf(entry: Entry): string | null {
    const { kind } = entry;
    switch (entry.kind) {
        case "contribution":
            return `${kind} ${entry.memberId} ${entry.type} ${entry.month}`;
        case "payout":
        case "profitShare":
            return `${kind} ${entry.memberId}`;
        case "deposit":
        case "withdrawal":
        case "transfer":
            return `${kind} ${entry.from} ${entry.to}`;
        case "loan":
            return `${kind} ${entry.memberId ?? foldText(entry.lenderName ?? "")}`;
        case "repayment":
            return `${kind} ${entry.loanId}`;
        case "activityEntry":
            return `${kind} ${entry.activityId} ${entry.type}`;
        case "penaltyWaiver":
        case "balanceCheck":
        case "interestAdjustment":
            return null;
    }
}

/** An instalment has paise, which one officer may write down and the other round up or down. */
function isSameAmount({ kind, amount }: Entry, other: Entry): boolean {
    const isOneRounded = amount % RUPEE === 0 || other.amount % RUPEE === 0;
    return Math.abs(amount - other.amount) < (kind === "repayment" && isOneRounded ? RUPEE : 1);
}

type Pair = [added: BookRecord, existing: Entry | Member];

function entryPairs({ books, authorId, entries }: Draft): Pair[] {
    const added = entries.filter((entry) => isStanding(entry) && !entry.replaces);
    // A command's new entries all share one date.
    const date = added[0]?.date;
    if (!date) return [];
    // Most entries are told apart by their rupees alone, which is quick.
    const nearRupees = new Set(added.flatMap(({ amount }) => [-1, 0, 1].map((step) => rupeesIn(amount) + step)));
    const isSuspect = (entry: Entry) => nearRupees.has(rupeesIn(entry.amount)) && isStanding(entry);
    const days = books.daysWithEntries(addDays(date, -WINDOW_DAYS), addDays(date, WINDOW_DAYS));
    const byOthers = new Map<string | null, Entry[]>();
    for (const entry of days.flatMap((day) => books.entriesOfOthersOn(day, authorId).filter(isSuspect))) {
        const likeness = likenessOf(entry);
        const alike = byOthers.get(likeness);
        if (alike) alike.push(entry);
        else if (likeness) byOthers.set(likeness, [entry]);
    }
    return added.flatMap((entry): Pair[] => {
        const existing = byOthers.get(likenessOf(entry))?.find((other) => isSameAmount(entry, other));
        return existing ? [[entry, existing]] : [];
    });
}

const dayAddedOf = (member: Member) => todayInIndia(Date.parse(member.createdAt));

function memberPairs({ books, authorId, changes, today }: Draft): Pair[] {
    return changes.flatMap(({ earlier, record }): Pair[] => {
        if (earlier || record.kind !== "member") return [];
        const existing = [...books.members.values()].find(
            (member) =>
                member.authorId !== authorId &&
                foldText(member.name) === foldText(record.name) &&
                dayAddedOf(member) >= addDays(today, -WINDOW_DAYS)
        );
        return existing ? [[record, existing]] : [];
    });
}

/** Holds what another officer seems to have recorded already, until this one says "record it too". */
export function checkNoDuplicates(draft: Draft): void {
    const duplicates: ErrorDetails["duplicates"] = [...entryPairs(draft), ...memberPairs(draft)].map(
        ([added, existing]) => ({
            id: added.id,
            existingId: existing.id,
            authorName: draft.books.members.get(existing.authorId)?.name ?? "",
            ...(existing.kind === "member"
                ? { date: dayAddedOf(existing) }
                : { date: existing.date, amount: existing.amount }),
        })
    );
    if (duplicates.length > 0) throw new Refusal("possible_duplicate", { duplicates });
}
