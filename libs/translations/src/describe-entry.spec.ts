import { changesOf, differencesBetween, parsePeriod, sectionsOf, statementKinds } from "@shg/core";
import { randomBooks, rupees, TestGroup } from "@shg/core/testing";
import { languages } from "@shg/types";
import { expect, it } from "vitest";
import { describeFieldChange } from "./describe-change";
import { describeEntry } from "./describe-entry";
import { figureName } from "./figure-name";
import { translatorFor } from "./translator";

const t = await translatorFor("en");

it("says who and what", () => {
    const group = new TestGroup();
    const asha = group.addMember({ name: "Asha <b>{{x}}" });
    const bank = group.run("addBankAccount", { bankName: "Gramin Bank" });
    const ids = [
        group.save(asha, rupees(100), "2026-10"),
        group.repay(group.lend(asha, { principal: rupees(300) }), rupees(50)),
        group.lend(asha, { direction: "received", memberId: null, lenderName: "Gram Sangh" }),
        group.run("addTransaction", { kind: "transfer", from: "cash", to: bank, amount: 1, date: group.today }),
    ];
    expect(ids.map((id) => describeEntry(t, group.books, group.books.entries.get(id)!).text)).toEqual([
        "Asha <b>{{x}}: Saving for Oct 2026",
        "Asha <b>{{x}}: Loan repayment",
        "Gram Sangh: Loan taken by the group",
        "Cash to bank",
    ]);
});

it.each([
    [{ field: "amount", earlier: rupees(1000), value: rupees(100) }, "Amount: was ₹1,000, now ₹100"],
    [{ field: "role", earlier: "member", value: "officer" }, "Role: was Member, now Officer"],
    [{ field: "name", earlier: "other", value: "cash" }, "Name: was other, now cash"],
    [{ field: "closed", earlier: false, value: true }, "Closed: was no, now yes"],
    [{ field: "joinDate", earlier: "2026-01-05", value: "2026-02-05" }, "Joining date: was 5 Jan 2026, now 5 Feb 2026"],
    [{ field: "agenda", earlier: [], value: [{ item: "Loan", decision: "Yes" }] }, "Agenda: was blank, now Loan – Yes"],
    [{ field: "phone", earlier: null, value: null }, "Phone number changed"],
    [
        { field: "meetingDay", earlier: 5, value: 9, effectiveMonth: "2026-12" },
        "Meeting day: was 5, now 9 (from December 2026)",
    ],
])("words the change %j", (change, words) => {
    expect(describeFieldChange(t, new TestGroup().books, change)).toBe(words);
});

it("words the first attendance by its count, and a later one by who came or went", () => {
    const group = new TestGroup();
    const [asha, meena, sita] = ["Asha", "Meena", "Sita"].map((name) => group.addMember({ name }));
    const words = (earlier, value) => describeFieldChange(t, group.books, { field: "attendeeIds", earlier, value });
    expect(words([], [asha, meena])).toBe("Present: 2");
    expect(words([asha, meena], [asha, sita])).toBe("Present: added Sita\nPresent: removed Meena");
});

it.each(languages)("leaves no key, id or field name of random books unworded in %s", async (language) => {
    const translate = await translatorFor(language);
    const texts = [1, 2, 3].flatMap((seed) => {
        const { books } = randomBooks(seed, 200);
        const fields = changesOf(books).flatMap((change) => {
            if (change.type === "correction") return differencesBetween(change.earlier, change.entry);
            return change.type === "edit" ? change.fields : [];
        });
        const figures = statementKinds
            .flatMap((kind) => sectionsOf(books, kind, parsePeriod("2026")))
            .flatMap(([section, { lines }]) => lines.map(({ head }) => ({ section, head })));
        return [
            ...[...books.entries.values()].map((entry) => describeEntry(translate, books, entry).text),
            ...fields.map((field) => describeFieldChange(translate, books, field)),
            ...figures.map((figure) => figureName(translate, books, figure)),
        ];
    });
    const unworded = /[a-z]\.[a-z]|[a-z][A-Z]|\w{8}-\w{4}-|{{|undefined/;
    expect(texts.filter((text) => unworded.test(text) || text === translate("common.bank"))).toEqual([]);
});
