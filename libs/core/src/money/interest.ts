import type { Paise } from "@shg/types";

/** Twelve months, a hundred per cent, and the hundredths that make a rate whole. */
const MONTHLY_DIVISOR = 12 * 100 * 100;

const hundredthsOf = (ratePct: number) => Math.round(ratePct * 100);

/** Rounds half up, in integers: floats give 93 paise for ₹110 at 10.2%, where 94 is right. */
export function interestForMonth(principal: Paise, annualRatePct: number): Paise {
    const scaled = principal * hundredthsOf(annualRatePct) + MONTHLY_DIVISOR / 2;
    return (scaled - (scaled % MONTHLY_DIVISOR)) / MONTHLY_DIVISOR;
}

export function annualRateOf(monthlyRatePct: number): number {
    return (hundredthsOf(monthlyRatePct) * 12) / 100;
}

/** For showing only: rounded to two decimals. */
export function monthlyRateOf(annualRatePct: number): number {
    return Math.round(hundredthsOf(annualRatePct) / 12) / 100;
}
