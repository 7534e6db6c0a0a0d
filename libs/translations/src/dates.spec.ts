import { expect, it } from "vitest";
import { formatDate, formatMoment, formatNumericDate, formatPeriod, formatTime } from "./dates";
import { translatorFor } from "./translator";

it.each([
    ["en", formatDate, "2026-03-05", "5 Mar 2026"],
    ["mr", formatDate, "2026-03-05", "5 मार्च 2026"],
    ["hi", formatDate, "2026-12-31", "31 दिसं 2026"],
    ["en", formatTime, "00:05", "12:05 am"],
    ["en", formatTime, "12:00", "12:00 pm"],
    ["mr", formatTime, "15:30", "दुपारी 3:30"],
    ["hi", formatTime, "18:00", "शाम 6:00"],
    ["en", formatMoment, "2026-12-31T18:45:00.000Z", "1 Jan 2027, 12:15 am"],
    ["mr", formatPeriod, "2026-11", "नोव्हेंबर 2026"],
    ["en", formatPeriod, "2026", "2026"],
    ["en", formatPeriod, "FY2026-27", "Apr 2026 – Mar 2027"],
] as const)("in %s, %o writes %s as %s", async (language, format, value, expected) => {
    expect(format(await translatorFor(language), value)).toBe(expected);
});

it("writes a numeric date day first", () => {
    expect(formatNumericDate("2026-03-05")).toBe("05/03/26");
});
