import * as fc from "fast-check";
import { expect, it } from "vitest";
import { formatRupees } from "../money/format";
import { parseDate } from "./date";
import { parseAmount, parseCount, parseRate } from "./numbers";
import { parsePhone } from "./phone";
import { matchesSearch } from "./text";

const outcome = (parsed) => (parsed.ok ? parsed.value : parsed.problem);

it.each([
    ["25,000", 2_500_000],
    ["1,00,000", 10_000_000],
    ["100,000", 10_000_000],
    ["1 000", 100_000],
    ["₹ 500", 50_000],
    ["Rs. 500", 50_000],
    ["RS500/-", 50_000],
    ["रु. ५००", 50_000],
    ["500 रुपये", 50_000],
    ["500/-", 50_000],
    [" 19.99 ", 1999],
    [".5", 50],
    ["१००", 10_000],
    ["0", 0],
    ["1.005", "too_many_decimals"],
    ["12,50", "misplaced_comma"],
    ["1,0000", "misplaced_comma"],
    ["10 20", "misplaced_comma"],
    ["", "empty"],
    ["₹", "empty"],
    ["-5", "negative"],
    ["1e3", "not_a_number"],
    [".", "not_a_number"],
    ["1.2.3", "not_a_number"],
    ["10,00,00,000.01", "too_large"],
])("reads the amount %j as %j", (typed, expected) => {
    expect(outcome(parseAmount(typed))).toBe(expected);
});

it("reads back every amount that it shows", () => {
    const amounts = fc.integer({ min: 0, max: 10_000_000_000 });
    for (const paise of fc.sample(amounts, { seed: 1, numRuns: 200 })) {
        expect(outcome(parseAmount(formatRupees(paise)))).toBe(paise);
    }
});

it("reads rates and counts", () => {
    expect(["12", "१०.२ %", "120.01", "1.234"].map((typed) => outcome(parseRate(typed)))).toEqual([
        12,
        10.2,
        "too_large",
        "too_many_decimals",
    ]);
    expect(["२४", " 6 ", "2.5"].map((typed) => outcome(parseCount(typed)))).toEqual([24, 6, "not_a_number"]);
});

it.each([
    ["98765 43210", "+919876543210"],
    ["098765-43210", "+919876543210"],
    ["+91 9876543210", "+919876543210"],
    ["919876543210", "+919876543210"],
    ["\u202a+91 98765 43210\u202c", "+919876543210"],
    ["९८७६५४३२१०", "+919876543210"],
    ["9198765432", "+919198765432"],
    ["+977 9812345678", "+9779812345678"],
    ["98765", "not_a_phone"],
    ["+91 12345 67890", "not_a_phone"],
    [" ", "empty"],
])("reads the phone %j as %s", (typed, expected) => {
    expect(outcome(parsePhone(typed))).toBe(expected);
});

it.each([
    ["2026-04-01", "2026-04-01"],
    ["1/4/2026", "2026-04-01"],
    ["01-04-26", "2026-04-01"],
    ["१.४.२०२६", "2026-04-01"],
    ["1st APRIL 2026", "2026-04-01"],
    ["Apr 1, 2026", "2026-04-01"],
    ["१५ ऑगस्ट २०२६", "2026-08-15"],
    ["26 फ़रवरी 2026", "2026-02-26"],
    ["31/2/2026", "not_a_date"],
    ["4/13/2026", "not_a_date"],
    ["1/4", "not_a_date"],
])("reads the date %j as %s", (typed, expected) => {
    expect(outcome(parseDate(typed))).toBe(expected);
});

it("searches whatever the case, spacing, order or digits", () => {
    expect(matchesSearch("Sita  Pawar 2", " pawar SITA २")).toBe(true);
    expect(matchesSearch("Sita Pawar", "gita")).toBe(false);
});
