import { parsePeriod, periodContaining, type PeriodKind } from "@shg/core";
import { useBooks, useRemembered, useToday } from "@shg/redux";
import type { IsoDate } from "@shg/types";
import { useState } from "react";

export interface PeriodChoice {
    kind: PeriodKind;
    /** Any day of the period, so that switching between a month and a year stays near it. Without one, today. */
    day?: IsoDate;
}

/**
 * A month or a year within the books. Statements and Reports share one remembered choice; a screen that was opened
 * at a `given` period leaves that choice alone.
 */
export function usePeriod(given?: PeriodChoice) {
    const today = useToday();
    const start = useBooks((books) => books.group.booksStartDate);
    const withinBooks = (date: IsoDate) => (date > today ? today : date < start ? start : date);
    const [shared, share] = useRemembered<PeriodChoice>("period", { kind: "month" });
    const [own, setOwn] = useState(given);
    const { kind, day } = own ?? shared;
    const choose: (choice: PeriodChoice) => void = own ? setOwn : share;
    const period = periodContaining(kind, withinBooks(day ?? today));
    const current = periodContaining(kind, today).key;
    return {
        period,
        lastDay: withinBooks(period.to),
        chips: { value: kind, onChange: (chosen: PeriodKind) => choose({ kind: chosen, day }) },
        stepper: {
            value: period.key,
            min: periodContaining(kind, start).key,
            max: current,
            // The current period moves on with the calendar.
            onChange: (key: string) => choose({ kind, day: key === current ? undefined : parsePeriod(key).to }),
        },
    };
}
