import { TestGroup } from "@shg/core/testing";
import { expect, it } from "vitest";
import { errorText } from "./error-text";
import { translatorFor } from "./translator";

const group = new TestGroup();
group.run("addBankAccount", { bankName: "Gramin Bank", accountLast4: "4821" });
group.run("addMember", { name: "Sita & Gita <SHG> $t(common.save) {{due}}", joinDate: "2026-01-01" });
const [accountId] = group.books.bankAccounts.keys();
const member = [...group.books.members.values()].find(({ name }) => name.startsWith("Sita"));

it.each([
    [
        "en",
        { code: "insufficient_balance", accountId, date: "2026-03-05", available: 12_345_650 },
        "Insufficient balance. Gramin Bank ••4821 has only ₹1,23,456.50 on 5 Mar 2026.",
    ],
    [
        "mr",
        { code: "insufficient_balance", accountId: "cash", date: "2026-03-05", available: 0 },
        "शिल्लक पुरेशी नाही. रोख शिल्लक: 5 मार्च 2026 रोजी फक्त ₹0 आहेत.",
    ],
    [
        "en",
        { code: "overpayment", max: 122_400 },
        "That is more than the loan needs. The most that can be paid is ₹1,224.",
    ],
    ["en", { code: "limit_reached", max: 50 }, "The group has reached its limit. The limit is 50."],
    [
        "en",
        { code: "before_start", date: "2026-01-01" },
        "The date is before the start. The earliest date is 1 Jan 2026.",
    ],
    ["en", { code: "too_many_requests", retryAfterSeconds: 60 }, "Too many tries. Wait 60 s."],
    ["en", { code: "too_many_requests", retryAfterSeconds: 3599 }, "Too many tries. Wait about 60 min."],
    ["hi", { code: "code_incorrect" }, "कोड गलत है"],
    ["mr", { code: "from_a_newer_server" }, "The server's words"],
    ["mr", { code: "constructor" }, "The server's words"],
] as const)("in %s, %j reads: %s", async (language, error, expected) => {
    expect(errorText(await translatorFor(language), { message: "The server's words", ...error }, group.books)).toBe(
        expected
    );
});

it("leaves a member's name exactly as she wrote it", async () => {
    const rows = [{ memberId: member?.id ?? "", month: "2026-03", due: 10_000, paid: 6000 }];
    expect(errorText(await translatorFor("en"), { code: "exceeds_due", message: "", rows }, group.books)).toBe(
        `That is more than the month's saving. ${member?.name}, March 2026: ₹60 of ₹100 is already paid.`
    );
});
