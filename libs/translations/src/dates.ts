import { momentInIndia } from "@shg/core";
import type { IsoDate, IsoMonth } from "@shg/types";
import type { Translate } from "./translator";

// Written without Intl, which varies by phone and gives Devanagari digits in Marathi.

const monthKeys = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"] as const;

function monthKey(dateOrMonth: string) {
    return monthKeys[Number(dateOrMonth.slice(5, 7)) - 1] ?? "jan";
}

/** "Nov" */
export function formatMonthName(t: Translate, month: IsoMonth): string {
    return t(`common.shortMonths.${monthKey(month)}`);
}

/** "November 2026" */
export function formatMonth(t: Translate, month: IsoMonth): string {
    return `${t(`common.months.${monthKey(month)}`)} ${month.slice(0, 4)}`;
}

/** "Nov 2026" */
export function formatShortMonth(t: Translate, month: IsoMonth): string {
    return `${formatMonthName(t, month)} ${month.slice(0, 4)}`;
}

/** "5 Nov" */
export function formatDay(t: Translate, date: IsoDate): string {
    return `${Number(date.slice(8, 10))} ${formatMonthName(t, date)}`;
}

/** "5 Nov 2026" */
export function formatDate(t: Translate, date: IsoDate): string {
    return `${formatDay(t, date)} ${date.slice(0, 4)}`;
}

/** "05/11/26", for narrow columns. */
export function formatNumericDate(date: IsoDate): string {
    return `${date.slice(8, 10)}/${date.slice(5, 7)}/${date.slice(2, 4)}`;
}

function partOfDay(hour: number) {
    if (hour < 4) return "smallHours";
    if (hour < 12) return "morning";
    if (hour < 17) return "afternoon";
    return hour < 20 ? "evening" : "night";
}

/** "15:30" as "3:30 pm" or "दुपारी 3:30". */
export function formatTime(t: Translate, time: string): string {
    const hour = Number(time.slice(0, 2));
    return t(`common.time.${partOfDay(hour)}`, { time: `${hour % 12 || 12}:${time.slice(3, 5)}` });
}

/** An ISO timestamp or epoch milliseconds, in India's time: "5 Nov 2026, 3:30 pm". */
export function formatMoment(t: Translate, moment: string | number): string {
    const { date, time } = momentInIndia(new Date(moment).getTime());
    return `${formatDate(t, date)}, ${formatTime(t, time)}`;
}

/** "2026-11", "2026" or "FY2026-27" as "November 2026", "2026" or "Apr 2026 – Mar 2027". */
export function formatPeriod(t: Translate, period: string): string {
    if (!period.startsWith("FY")) return period.length === 4 ? period : formatMonth(t, period);
    const year = Number(period.slice(2, 6));
    return `${formatShortMonth(t, `${year}-04`)} – ${formatShortMonth(t, `${year + 1}-03`)}`;
}
