/** "Sep 2026 ₹100 + Oct 2026 ₹100 + Extra saving ₹50", breaking only between the parts. */
export function describeSplit(t: Translate, { months, extra }: SavingSplit): string {
    const part = (label: string, paise: number) => `${label} ${formatRupees(paise)}`.replaceAll(" ", "\u00a0");
    const named = months.map(({ month, amount }) => part(formatShortMonth(t, month), amount));
    const parts = named.length > MOST_MONTHS_NAMED ? [named[0], "…", named.at(-1)] : named;
    return [...parts, ...(extra > 0 ? [part(t("savings.types.extra"), extra)] : [])].join(" + ");
}
