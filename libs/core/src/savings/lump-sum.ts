import { type IsoDate, type IsoMonth, limits, type Member, type Paise } from "@shg/types";
import type { Books } from "../books/books";
import { monthsFromTo, shiftMonth } from "../dates/months";
import { arrearsEndOn, remainingFor, unpaidMonthsBefore } from "./dues";

export interface MonthPart {
    month: IsoMonth;
    amount: Paise;
    /** What the month still lacks after this part. */
    short: Paise;
}

export interface SavingSplit {
    months: MonthPart[];
    extra: Paise;
    /** What was left once arrears and the month were paid: it went to later months, to `extra`, or to both. */
    beyondDues: Paise;
}

export interface LumpSum {
    amount: Paise;
    month: IsoMonth;
    /** What is left pays the following months, in place of being an extra saving. */
    payAhead?: boolean;
}

/** An amount that fits the month is that month's. A larger one pays the oldest arrears, then the month, then extra. */
export function splitSaving(books: Books, member: Member, lumpSum: LumpSum, today: IsoDate): SavingSplit {
    const { amount, month, payAhead } = lumpSum;
    const months: MonthPart[] = [];
    let left = amount;
    const pay = (covered: IsoMonth, unpaid: Paise) => {
        const part = Math.min(left, unpaid);
        if (part > 0) months.push({ month: covered, amount: part, short: unpaid - part });
        left -= part;
    };

    const remaining = remainingFor(books, member, month);
    if (amount > remaining) {
        for (const arrear of unpaidMonthsBefore(books, member, arrearsEndOn(month, today)))
            pay(arrear.month, arrear.unpaid);
    }
    pay(month, remaining);
    const beyondDues = left;
    if (payAhead) {
        for (const later of monthsFromTo(shiftMonth(month, 1), shiftMonth(today, limits.monthsAhead))) {
            pay(later, remainingFor(books, member, later));
        }
    }
    return { months, extra: left, beyondDues };
}
