import { formatRupees, type SavingSplit, type SheetLine } from "@shg/core";
import { formatShortMonth, type Translate } from "@shg/translations";

const MOST_MONTHS_NAMED = 4;

/** "Due ₹100 · Paid ₹40" */
export function describeMonth(t: Translate, { due, paid }: SheetLine): string {
    if (due === 0 && paid === 0) return t("savings.nothingDue");
    const words = [t("savings.due", { amount: formatRupees(due) })];
    if (paid > 0) words.push(t("savings.paid", { amount: formatRupees(paid) }));
    return words.join(" · ");
}

const part = (label: string, paise: number) => `${label} ${formatRupees(paise)}`.replaceAll(" ", "\u00a0");

/** "Sep 2026 ₹100 + Oct 2026 ₹100 + Extra saving ₹50", breaking only between the parts. */
export function describeSplit(t: Translate, { months, extra }: SavingSplit): string {
    const named = months.map(({ month, amount }) => part(formatShortMonth(t, month), amount));
    const parts = named.length > MOST_MONTHS_NAMED ? [named[0], "…", named.at(-1)] : named;
    return [...parts, ...(extra > 0 ? [part(t("savings.types.extra"), extra)] : [])].join(" + ");
}
