import { expect, it } from "vitest";
import { addDays, daysBetween, todayInIndia } from "./days";
import { addMonths, dayInMonth, monthsFromTo } from "./months";
import { parsePeriod, periodContaining, shiftPeriod } from "./period";

it("takes today from India, whatever the device's zone", () => {
    expect(todayInIndia(Date.parse("2026-04-01T00:30:00+05:30"))).toBe("2026-04-01");
    expect(todayInIndia(Date.parse("2026-03-31T23:59:00+05:30"))).toBe("2026-03-31");
});

it("moves a day that a month lacks to its last, counting from the start each time", () => {
    expect([1, 2, 3].map((months) => addMonths("2026-01-31", months))).toEqual([
        "2026-02-28",
        "2026-03-31",
        "2026-04-30",
    ]);
    expect(dayInMonth("2028-02", 31)).toBe("2028-02-29");
});

it("counts days and months across a year's end", () => {
    expect(addDays("2026-12-30", 3)).toBe("2027-01-02");
    expect(daysBetween("2026-12-30", "2027-01-02")).toBe(3);
    expect(monthsFromTo("2026-11", "2027-01")).toEqual(["2026-11", "2026-12", "2027-01"]);
});

it.each([
    ["2026-11", "2026-11-01", "2026-11-30"],
    ["2026", "2026-01-01", "2026-12-31"],
    ["fy2026-27", "2026-04-01", "2027-03-31"],
])("the period %s runs from %s to %s", (key, from, to) => {
    expect(parsePeriod(key)).toMatchObject({ from, to });
});

it.each(["FY2026-28", "2026-13", "2025-2027", "", "0000"])("refuses the period %j", (key) => {
    expect(() => parsePeriod(key)).toThrow("period");
});

it("puts March in the financial year that began the April before", () => {
    const year = periodContaining("financialYear", "2027-03-31");
    expect([year.key, shiftPeriod(year, 1).key]).toEqual(["FY2026-27", "FY2027-28"]);
});
