import type { Contribution, Entry, ErrorDetails, Member } from "@shg/types";
import type { Books } from "../books/books";
import { isStanding } from "../books/entries";
import type { Draft } from "../commands/draft";
import { Refusal } from "../refusal";
import { duesOf, isAwayIn, paidFor } from "./dues";

type OverpaidMonth = NonNullable<ErrorDetails["rows"]>[number];

export const isStandingSaving = (entry: Entry): entry is Contribution =>
    entry.kind === "contribution" && entry.type === "saving" && isStanding(entry);

/** Months paid ahead by a member who then left are simply her savings. */
export function overpaidMonths(books: Books, member: Member): OverpaidMonth[] {
    const dueIn = duesOf(books.group, member);
    const months = new Set(
        books
            .entriesOfMember(member.id)
            .filter(isStandingSaving)
            .map(({ month }) => month)
    );
    return [...months]
        .map((month) => ({ memberId: member.id, month, due: dueIn(month), paid: paidFor(books, member.id, month) }))
        .filter(({ month, due, paid }) => paid > due && !isAwayIn(member, month));
}

function overpaidByEntry(books: Books, { memberId, month, amount, replaces }: Contribution): OverpaidMonth[] {
    const member = books.members.get(memberId);
    if (!member) return [];
    const wasPaidAhead = replaces !== undefined && isAwayIn(member, month);
    const due = duesOf(
        books.group,
        wasPaidAhead ? { ...member, absences: [], active: true, saves: true } : member
    )(month);
    const paid = paidFor(books, memberId, month);
    return paid > due ? [{ memberId, month, due, paid: paid - amount }] : [];
}

function membersWithChangedDues({ books, changes }: Draft): Member[] {
    return changes.flatMap(({ earlier, record }) => {
        if (!earlier) return [];
        if (record.kind === "group") return [...books.members.values()];
        return record.kind === "member" ? [record] : [];
    });
}

/** Monthly savings for one month never exceed its due, so a second copy of a sheet is refused, not doubled. */
export function checkMonthlyCap(draft: Draft): void {
    const { books } = draft;
    const rows = [
        ...draft.entries.filter(isStandingSaving).flatMap((entry) => overpaidByEntry(books, entry)),
        ...membersWithChangedDues(draft).flatMap((member) => overpaidMonths(books, member)),
    ];
    if (rows.length > 0) throw new Refusal("exceeds_due", { rows });
}
