import type { Id, Member, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { outstandingOf } from "../loans/standing";
import { membersInOrder } from "./savers";

export interface MemberLine {
    member: Member;
    saved: Paise;
    loanOutstanding: Paise;
}

export interface MemberList {
    current: MemberLine[];
    /** They have left, but still owe on a loan or have savings on the books. */
    unsettled: MemberLine[];
    left: MemberLine[];
}

export function memberListOf(books: Books): MemberList {
    const owed = new Map<Id, Paise>();
    for (const loan of books.loans.values()) {
        if (loan.memberId) owed.set(loan.memberId, (owed.get(loan.memberId) ?? 0) + outstandingOf(books, loan));
    }
    const list: MemberList = { current: [], unsettled: [], left: [] };
    for (const member of membersInOrder(books)) {
        const line = { member, saved: books.balance(member.id), loanOutstanding: owed.get(member.id) ?? 0 };
        const isSettled = line.saved === 0 && line.loanOutstanding === 0;
        list[member.active ? "current" : isSettled ? "left" : "unsettled"].push(line);
    }
    return list;
}
