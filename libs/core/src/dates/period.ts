import { type IsoDate, type IsoMonth, monthSchema } from "@shg/types";
import { invalidField } from "../refusal";
import { lastDayOf, monthOf, shiftMonth } from "./months";

export type PeriodKind = "month" | "financialYear" | "calendarYear";

export interface Period {
    kind: PeriodKind;
    /** `2026-11`, `FY2026-27` or `2026`. */
    key: string;
    from: IsoDate;
    to: IsoDate;
}

function span(kind: PeriodKind, key: string, first: IsoMonth, months: number): Period {
    return { kind, key, from: `${first}-01`, to: lastDayOf(shiftMonth(first, months - 1)) };
}

export function periodContaining(kind: PeriodKind, date: IsoDate): Period {
    if (kind === "month") return span(kind, monthOf(date), monthOf(date), 1);
    if (kind === "calendarYear") return span(kind, date.slice(0, 4), `${date.slice(0, 4)}-01`, 12);
    const year = Number(shiftMonth(date, -3).slice(0, 4));
    return span(kind, `FY${year}-${String(year + 1).slice(2)}`, `${year}-04`, 12);
}

export function shiftPeriod({ kind, from }: Period, steps: number): Period {
    return periodContaining(kind, `${shiftMonth(from, kind === "month" ? steps : steps * 12)}-01`);
}

export function parsePeriod(text: string): Period {
    const key = text.trim().toUpperCase();
    const [kind, month]: [PeriodKind, string] = key.startsWith("FY")
        ? ["financialYear", `${key.slice(2, 6)}-04`]
        : key.length === 4
          ? ["calendarYear", `${key}-01`]
          : ["month", key];
    const period = monthSchema.safeParse(month).success ? periodContaining(kind, `${month}-01`) : undefined;
    if (period?.key !== key) throw invalidField("period", "expected 2026-11, 2026 or FY2026-27");
    return period;
}
