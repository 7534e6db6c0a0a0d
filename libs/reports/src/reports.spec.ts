import { formatRupees, parsePeriod } from "@shg/core";
import { randomBooks, rupees, TestGroup } from "@shg/core/testing";
import { translatorFor } from "@shg/translations";
import { languages } from "@shg/types";
import { describe, expect, it } from "vitest";
import { documentOf, htmlOf, reportSubjects, workbookOf } from ".";
import { readWorkbook } from "./testing/read-workbook";

const fonts = { regular: { family: "Regular", base64: "AAAA" }, bold: { family: "Bold", base64: "BBBB" } };

async function exported(group: TestGroup, request, period = "2026-11", language = "en") {
    const context = { t: await translatorFor(language), language, today: group.today };
    const document = documentOf(group.books, { ...request, period: parsePeriod(period) }, context);
    return { document, html: htmlOf(document, fonts), ...(await readWorkbook(await workbookOf(document))) };
}

const lastOf = (table) => table.rows.at(-1).cells;
const columnSum = (table, position: number) =>
    table.rows.filter(({ style }) => style !== "total").reduce((sum, { cells }) => sum + (cells[position] ?? 0), 0);

describe.each(reportSubjects)("the %s file", (subject) => {
    const busy = randomBooks(7, 200);
    const memberId = [...busy.books.members.values()].find(({ saves }) => saves)!.id;

    it.each(languages)("has the screen's totals in both formats, in %s", async (language) => {
        const { document, html, values } = await exported(busy, { subject, memberId }, "2026", language);
        expect(document.emptyText).toBeUndefined();
        for (const { label, amount } of document.summary.flatMap(({ totals }) => totals)) {
            expect(values).toContainEqual([label, amount / 100]);
            expect(html).toContain(`${label}</td><td class="money">${formatRupees(amount, { alwaysPaise: true })}<`);
        }
        expect(JSON.stringify(values)).not.toMatch(/undefined|NaN|\b(reports|statements|entries)\.\w/);
    });

    it("says No entries for an empty period", async () => {
        const group = new TestGroup();
        const { html, values } = await exported(group, { subject, memberId: group.addMember() });
        expect(html).toContain("No entries");
        expect(values).toContainEqual(["No entries"]);
    });

    it("holds no phone number and no outside address", async () => {
        const group = new TestGroup();
        const member = group.addMember({ phone: "9876543210" });
        group.save(member, rupees(100), "2026-11");
        group.lend(member, { principal: rupees(500) });
        const { html, values } = await exported(group, { subject, memberId: member });
        expect(html + JSON.stringify(values)).not.toMatch(/98765|9000000001|https?:|\/\//);
    });
});

describe("names and notes", () => {
    it.each([
        ["Sita & Gita <SHG>", "Sita &amp; Gita &lt;SHG&gt;"],
        ["=1+1", "=1+1"],
        ["Bell\u0007 ringer", "Bell  ringer"],
        ["_x0041_ 🌸", "_x0041_ 🌸"],
        ["श्रीमती रुक्मिणी सूर्यवंशी", "श्रीमती रुक्मिणी सूर्यवंशी"],
    ])("%j comes out whole and inert", async (name, inHtml) => {
        const group = new TestGroup({ name });
        const memberId = group.addMember({ name });
        group.run("addContribution", {
            memberId,
            type: "extra",
            amount: 1,
            date: group.today,
            mode: "cash",
            note: name,
        });
        const savings = await exported(group, { subject: "savings" });
        expect(savings.values).toContainEqual([name]);
        expect(savings.values).toContainEqual([name, 0, 0, 0.01, 0.01, 0]);
        expect(savings.html).toContain(`<h1>${inHtml}</h1>`);
        expect(savings.html).toContain(`<td>${inHtml}</td>`);
        expect(savings.document.fileName).toMatch(/^[\w\u0900-\u097f-]+$/);

        const passbook = await exported(group, { subject: "passbook", memberId });
        expect(passbook.values.flat()).toContain(`Extra saving · ${name}`);
        expect(passbook.html).toContain(`· ${inHtml}</td>`);
    });
});

describe("a file's name", () => {
    it.each([
        ["सावित्रीबाई फुले महिला बचत गट", "सावित्रीबाई-फुले-महिला-बचत-गट"],
        ["सावित्रीबाई ".repeat(6), "सावित्रीबाई-सावित्रीबाई-सावित्रीबाई"],
        ["क".repeat(80), "क".repeat(40)],
    ])("keeps whole words of %s, within 255 bytes", async (name, kept) => {
        const group = new TestGroup({ name });
        const memberId = group.addMember({ name: "पार्वतीबाई ज्ञानेश्वर कुलकर्णी" });
        const { fileName } = (await exported(group, { subject: "passbook", memberId }, "FY2026-27", "mr")).document;
        expect(fileName).toMatch(new RegExp(`^${kept}क*-सभासद-पासबुक-पार्वतीबाई-ज्ञानेश्वर-FY2026-27$`));
        expect(Buffer.byteLength(`${fileName}.xlsx`)).toBeLessThanOrEqual(255);
    });
});

describe("a loan paid partly in cash and partly from savings", () => {
    const group = new TestGroup({ openingCash: rupees(2000) });
    const memberId = group.addMember({ openingSavings: rupees(1000) });
    const id = group.lend(memberId, { startDate: "2026-09-10" });
    group.repay(id, rupees(412), "2026-10-10");
    group.void(group.run("setOffLoan", { amount: rupees(50), date: "2026-11-09" }, { id }));
    group.run("setOffLoan", { amount: rupees(408), date: "2026-11-10" }, { id });

    it.each(["statements", "loans", "income"])("is explained in the %s file of that period alone", async (subject) => {
        const { document, html, values } = await exported(group, { subject }, "2026");
        expect(document.remark).toContain("₹408 of loans was paid from savings: principal ₹400, interest ₹8.");
        expect(html).toContain(document.remark);
        expect(values).toContainEqual([document.remark]);
        expect((await exported(group, { subject }, "2026-10")).document.remark).toBeUndefined();
    });

    it("heads the statements with the period's profit, not the profit kept", async () => {
        const { totals } = (await exported(group, { subject: "statements" })).document.summary[1];
        expect(totals.map(({ amount }) => amount)).toEqual([rupees(8), 0, rupees(8)]);
    });

    it("shows each repayment's interest in her passbook", async () => {
        const { values } = await exported(group, { subject: "passbook", memberId }, "2026");
        expect(values.map((row) => row.slice(2))).toEqual(
            expect.arrayContaining([
                [412, 12, 1000, 800],
                [408, 8, 592, 400],
            ])
        );
        expect(values).toContainEqual(["Interest paid", 20]);
    });
});

describe("the loans report", () => {
    it("gives no date for a loan from the paper books", async () => {
        const group = new TestGroup();
        const memberId = group.addMember();
        group.lend(memberId, { startDate: "2026-01-01", opening: { nextDueDate: "2026-01-10", unpaidInterest: 0 } });
        group.lend(memberId, { principal: rupees(500) });
        const [{ rows }] = (await exported(group, { subject: "loans" })).document.tables;
        expect(rows.map(({ cells }) => cells[1])).toEqual(["Brought forward", { date: group.today }, undefined]);
    });
});

describe("a workbook", () => {
    it("has amounts as numbers in Indian grouping, dates as dates, and room for both", async () => {
        const group = new TestGroup();
        group.deposit(rupees(12_345_678.9), "2026-11-05");
        const { cells, sheet } = await exported(group, { subject: "cashBook" });
        const amount = cells.find(({ value }) => value === 12_345_678.9)!;
        expect(amount.numFmt).toBe("[>=10000000]##,##,##,##0.00;[>=100000]##,##,##0.00;#,##0.00");
        expect(sheet.getColumn(amount.col).width).toBeGreaterThan("1,23,45,678.90".length);
        expect(cells.map(({ value }) => value)).toContainEqual(new Date("2026-11-05"));
    });
});

describe("the cash book and the passbook", () => {
    it("strike a voided entry through and keep it out of every column", async () => {
        const group = new TestGroup();
        const memberId = group.addMember();
        group.save(memberId, rupees(100), "2026-10", "2026-10-10");
        group.void(group.save(memberId, rupees(70), "2026-11"));
        for (const subject of ["cashBook", "passbook"]) {
            const { cells, html } = await exported(group, { subject, memberId });
            expect(cells.find(({ text }) => text.includes("₹70 · Voided: Entered by mistake"))?.font.strike).toBe(true);
            expect(cells.map(({ value }) => value)).not.toContain(70);
            expect(html).toContain('<tr class="voided">');
        }
    });

    it.each([1, 2, 3])("add up to their totals and end on the books' balances (seed %i)", async (seed) => {
        const group = randomBooks(seed);
        for (const account of [undefined, "cash"]) {
            const [table] = (await exported(group, { subject: "cashBook", account }, "2026")).document.tables;
            expect([columnSum(table, 2), columnSum(table, 3)]).toEqual(lastOf(table).slice(2, 4));
        }
        for (const memberId of group.books.members.keys()) {
            const [{ totals }] = (await exported(group, { subject: "passbook", memberId }, "FY2026-27")).document
                .summary;
            const balances = ["2026-03-31", "2027-03-31"].map((day) => group.books.balance(memberId, day));
            expect(totals.slice(0, 2).map(({ amount }) => amount)).toEqual(balances);
        }
    });
});
