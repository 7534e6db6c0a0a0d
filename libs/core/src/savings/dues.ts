import type { ContributionType, Group, Id, IsoDate, IsoMonth, Member, Paise } from "@shg/types";
import type { Books } from "../books/books";
import { isStanding } from "../books/entries";
import { monthOf, monthsFromTo, shiftMonth } from "../dates/months";
import { termsIn } from "../group/terms";
import { hasEverSaved, isSaver } from "../members/savers";
import { sumOf } from "../money/sum";
import { keptPerMember } from "./kept-per-member";

/** Opening arrears are the due of this month. */
export const openingArrearsMonthOf = (group: Group): IsoMonth => shiftMonth(group.booksStartDate, -1);

export function firstDueMonthOf(group: Group, member: Member): IsoMonth {
    if (member.joinDate > group.booksStartDate) return monthOf(member.joinDate);
    return shiftMonth(group.booksStartDate, group.startMonthSaved ? 1 : 0);
}

/** The months in which she left and came back are still hers; those in between are not. */
export function isAwayIn(member: Member, month: IsoMonth): boolean {
    return member.absences.some(({ from, to }) => monthOf(from) < month && (to === null || month < monthOf(to)));
}

/** Gives the function from a month to her saving for it, so that a walk over years works the bounds out once. */
export function duesOf(group: Group, member: Member): (month: IsoMonth) => Paise {
    const arrearsMonth = openingArrearsMonthOf(group);
    const firstMonth = firstDueMonthOf(group, member);
    const saves = hasEverSaved(member);
    return (month) => {
        if (month === arrearsMonth) return member.openingArrears;
        return saves && month >= firstMonth && !isAwayIn(member, month) ? termsIn(group, month).monthlySaving : 0;
    };
}

/** What stands paid towards a month, counting only payments up to the end of `by` if that is given. */
export function paidFor(
    books: Books,
    memberId: Id,
    month: IsoMonth,
    type: ContributionType = "saving",
    by?: IsoDate
): Paise {
    let paid = 0;
    for (const entry of books.entriesCovering(memberId, month)) {
        const counts = entry.kind === "contribution" && entry.type === type && isStanding(entry);
        if (counts && (by === undefined || entry.date <= by)) paid += entry.amount;
    }
    return paid;
}

export function remainingFor(books: Books, member: Member, month: IsoMonth): Paise {
    return Math.max(0, duesOf(books.group, member)(month) - paidFor(books, member.id, month));
}

/** A sheet's arrears are the months before this one. On a sheet far ahead, months that have not come are not arrears. */
export function arrearsEndOn(sheetMonth: IsoMonth, today: IsoDate): IsoMonth {
    const nextMonth = shiftMonth(today, 1);
    return sheetMonth < nextMonth ? sheetMonth : nextMonth;
}

export interface UnpaidMonth {
    month: IsoMonth;
    unpaid: Paise;
}

/** Oldest first. A member who has left owes none. */
export const unpaidMonthsBefore = keptPerMember((books, member, before: IsoMonth): readonly UnpaidMonth[] => {
    if (!isSaver(member)) return [];
    const dueIn = duesOf(books.group, member);
    const months: UnpaidMonth[] = [];
    for (const month of monthsFromTo(openingArrearsMonthOf(books.group), shiftMonth(before, -1))) {
        const unpaid = dueIn(month) - paidFor(books, member.id, month);
        if (unpaid > 0) months.push({ month, unpaid });
    }
    return months;
});

export function arrearsBefore(books: Books, member: Member, before: IsoMonth): Paise {
    return sumOf(unpaidMonthsBefore(books, member, before), ({ unpaid }) => unpaid);
}
