import type { Group, Loan, Member, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { byCreation, isStanding } from "../books/entries";
import { monthsFromTo, shiftMonth } from "../dates/months";
import { termsIn } from "../group/terms";
import { sumOf } from "../money/sum";
import { openingArrearsMonthOf } from "../savings/dues";
import { hasEverSaved, membersInOrder } from "./savers";

/** Only someone who was in the group when its books started can have opening figures. */
export const wasThereAtStart = (group: Group, joinDate: string): boolean => joinDate <= group.booksStartDate;

/** False for a group that has kept its books here from its first day. */
export const hasPaperBooks = (group: Group): boolean => group.formationDate < group.booksStartDate;

export function openingMembersOf(books: Books): Member[] {
    return membersInOrder(books).filter(
        (member) => hasEverSaved(member) && wasThereAtStart(books.group, member.joinDate)
    );
}

export function openingLoansOf(books: Books): Loan[] {
    return [...books.loans.values()].filter((loan) => loan.opening && isStanding(loan)).sort(byCreation);
}

/** What a founder who never missed a month had saved when the books started. */
export function fullSavingsOf(group: Group): { months: number; amount: Paise } {
    const months = monthsFromTo(group.formationDate, shiftMonth(group.booksStartDate, group.startMonthSaved ? 0 : -1));
    return { months: months.length, amount: sumOf(months, (month) => termsIn(group, month).monthlySaving) };
}

export function arrearsOfMonths(group: Group, months: number): Paise {
    return months * termsIn(group, openingArrearsMonthOf(group)).monthlySaving;
}

/** The opening savings that most of them share; the rest are the exceptions. Zero where no two are alike. */
export function usualOpeningSavingsOf(members: readonly Member[]): Paise {
    const counts = new Map<Paise, number>();
    let usual = { amount: 0, count: members.length > 1 ? 1 : 0 };
    for (const { openingSavings: amount } of members) {
        const count = (counts.get(amount) ?? 0) + 1;
        counts.set(amount, count);
        if (amount > 0 && count > usual.count) usual = { amount, count };
    }
    return usual.amount;
}

/** Those who take a new "same for everyone" figure. An exception keeps her own, and so does someone who has left. */
export function withUsualSavings(members: readonly Member[]): Member[] {
    const usual = usualOpeningSavingsOf(members);
    return members.filter(({ active, openingSavings }) => active && (openingSavings === usual || openingSavings === 0));
}

/** What she has saved if she differs from the others only by the months that she missed. */
export const savingsLessArrears = (usual: Paise, arrears: Paise): Paise => Math.max(0, usual - arrears);

export const openingArrearsOf = (members: readonly Member[]): Paise =>
    sumOf(members, (member) => member.openingArrears);
