import { parsePeriod, periodContaining, type PeriodKind } from "@shg/core";
import { useBooks, useToday } from "@shg/redux";
import type { IsoDate } from "@shg/types";
import { useState } from "react";

/** A month or a year within the books, starting at the one that holds `firstDay` or else today. */
export function usePeriod(kind: PeriodKind, firstDay?: IsoDate) {
    const today = useToday();
    const start = useBooks((books) => books.group.booksStartDate);
    const withinBooks = (date: IsoDate) => (date > today ? today : date < start ? start : date);
    // Any day of the period, so that switching between a month and a year stays near it.
    const [day, setDay] = useState(firstDay ?? today);
    const period = periodContaining(kind, withinBooks(day));
    return {
        period,
        lastDay: withinBooks(period.to),
        stepper: {
            value: period.key,
            min: periodContaining(kind, start).key,
            max: periodContaining(kind, today).key,
            onChange: (key: string) => setDay(parsePeriod(key).to),
        },
    };
}
