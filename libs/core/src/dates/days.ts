import type { IsoDate } from "@shg/types";
import { DateTime, FixedOffsetZone } from "luxon";

/** Asia/Kolkata has kept one offset since 1945, and a fixed one needs nothing from the phone's `Intl`. */
const INDIA = FixedOffsetZone.instance(330);
const DAY_MS = 86_400_000;

/** The date and the time (HH:mm) on India's clocks. */
export function momentInIndia(epochMs: number): { date: IsoDate; time: string } {
    const moment = DateTime.fromMillis(epochMs, { zone: INDIA, locale: "en" }).toISO();
    if (moment === null) throw new RangeError(`Not a time: ${epochMs}`);
    return { date: moment.slice(0, 10), time: moment.slice(11, 16) };
}

export const todayInIndia = (epochMs: number): IsoDate => momentInIndia(epochMs).date;

// A bare date parses as midnight UTC, so these two never meet the device's zone.

export function addDays(date: IsoDate, days: number): IsoDate {
    return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(earlier: IsoDate, later: IsoDate): number {
    return (Date.parse(later) - Date.parse(earlier)) / DAY_MS;
}
