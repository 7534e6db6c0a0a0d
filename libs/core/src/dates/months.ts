import type { IsoDate, IsoMonth } from "@shg/types";

// Months are counted as integers: dues and schedules step through thousands of them for one screen.

export const monthOf = (date: IsoDate): IsoMonth => date.slice(0, 7);

/** Months since January of year 0. Takes a date too. */
export function monthNumber(month: IsoMonth): number {
    return Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;
}

const monthNames = new Map<number, IsoMonth>();

function monthFromNumber(number: number): IsoMonth {
    let month = monthNames.get(number);
    if (month === undefined) {
        month = `${Math.floor(number / 12)}-${String((number % 12) + 1).padStart(2, "0")}`;
        monthNames.set(number, month);
    }
    return month;
}

export function shiftMonth(month: IsoMonth, months: number): IsoMonth {
    return monthFromNumber(monthNumber(month) + months);
}

/** Both ends included. */
export function monthsFromTo(first: IsoMonth, last: IsoMonth): IsoMonth[] {
    const months: IsoMonth[] = [];
    for (let number = monthNumber(first), end = monthNumber(last); number <= end; number++) {
        months.push(monthFromNumber(number));
    }
    return months;
}

function daysIn(month: IsoMonth): number {
    return new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5, 7)), 0)).getUTCDate();
}

/** A day that the month lacks becomes its last. */
export function dayInMonth(month: IsoMonth, day: number): IsoDate {
    const lastDay = day <= 28 ? day : daysIn(month);
    return `${month}-${String(Math.min(day, lastDay)).padStart(2, "0")}`;
}

export const lastDayOf = (month: IsoMonth): IsoDate => dayInMonth(month, 31);

export function addMonths(date: IsoDate, months: number): IsoDate {
    return dayInMonth(shiftMonth(date, months), Number(date.slice(8)));
}
