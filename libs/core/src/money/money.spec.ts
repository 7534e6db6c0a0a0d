import { expect, it } from "vitest";
import { amountAsTyped, formatRupees } from "./format";
import { annualRateOf, interestForMonth, monthlyRateOf } from "./interest";

it.each([
    [0, "₹0"],
    [5, "₹0.05"],
    [99_900, "₹999"],
    [100_000, "₹1,000"],
    [123_456_750, "₹12,34,567.50"],
    [-4000, "-₹40"],
    [10_000_000_000, "₹10,00,00,000"],
])("shows %i paise as %s", (paise, shown) => {
    expect(formatRupees(paise)).toBe(shown);
});

it("shows paise always, a plus or no symbol when asked", () => {
    expect(formatRupees(1200, { alwaysPaise: true })).toBe("₹12.00");
    expect([100, 0, -100].map((paise) => formatRupees(paise, { signed: true }))).toEqual(["+₹1", "₹0", "-₹1"]);
    expect(amountAsTyped(12_000_090)).toBe("120000.90");
});

it.each([
    [11_000, 10.2, 94],
    [120_000, 12, 1200],
    [50, 12, 1],
    [49, 12, 0],
    [10_000_000_000, 120, 1_000_000_000],
])("a month on %i paise at %f a year is %i, rounded half up", (principal, rate, interest) => {
    expect(interestForMonth(principal, rate)).toBe(interest);
});

it("turns monthly and yearly rates into each other", () => {
    expect([2, 0.85, 1.1].map(annualRateOf)).toEqual([24, 10.2, 13.2]);
    expect([24, 10.2, 10].map(monthlyRateOf)).toEqual([2, 0.85, 0.83]);
});
