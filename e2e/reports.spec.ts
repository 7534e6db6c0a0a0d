import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { extractText, getDocumentProxy } from "unpdf";
import { readWorkbook } from "../libs/reports/src/testing/read-workbook";
import {
    button,
    checkScreen,
    chooseFromMenu,
    expect,
    field,
    goBack,
    goOffline,
    openSection,
    rupees,
    t,
    test,
    text,
} from "./support";
import { display } from "./support/display";

const today = "2027-11-20";
const exportButton = (page: Page, format: "pdf" | "excel") =>
    page.getByRole("button", { name: t(`reports.formats.${format}`), exact: true });

async function totalsOnScreen(page: Page): Promise<{ label: string; figure: string }[]> {
    const rows = await page.getByTestId("report-total").allTextContents();
    return rows.map((row) => ({ label: row.slice(0, row.search(/-?₹/)), figure: row.slice(row.search(/-?₹/)) }));
}

async function downloadWorkbook(page: Page) {
    await expect(exportButton(page, "pdf")).toHaveAttribute("aria-busy", "false");
    const [download] = await Promise.all([page.waitForEvent("download"), exportButton(page, "excel").click()]);
    const bytes = await readFile(await download.path());
    if (display.screenshotDir) await writeFile(join(display.screenshotDir, download.suggestedFilename()), bytes);
    return readWorkbook(bytes);
}

/** Chromium without a window has no print dialog, so this prints the page as the dialog would. */
async function printPdf(page: Page) {
    await page.evaluate(() => void (window.print = () => document.body.setAttribute("data-printing", "")));
    await exportButton(page, "pdf").click();
    await expect(page.locator("body")).toHaveAttribute("data-printing");
    const bytes = await page.pdf({ preferCSSPageSize: true });
    if (display.screenshotDir) await writeFile(join(display.screenshotDir, `${await page.title()}.pdf`), bytes);
    const pdf = await getDocumentProxy(new Uint8Array(bytes));
    const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
    return { pages: (await extractText(pdf)).text, size: [Math.round(width), Math.round(height)] };
}

test("check 10: last month's savings report has the same totals on screen, in the PDF and in Excel", async ({
    seed,
    phones,
}) => {
    await phones.travelTo(today);
    const names = [
        "Sita & Gita <SHG>",
        "=1+1",
        "श्रीमती रुक्मिणी सूर्यवंशी",
        ...Array.from({ length: 42 }, (_, index) => `Member ${index + 4}`),
    ];
    const group = await seed({
        formationDate: "2027-09-01",
        members: names.map((name) => ({ name, openingSavings: rupees(3000) })),
    });
    const rows = group.members.map(({ id }, index) => ({
        memberId: id,
        amount: rupees(100),
        extra: index === 0 ? rupees(19.99) : 0,
    }));
    await group.write("saveSheet", { month: "2027-10" }, { date: "2027-10-10", mode: "cash", rows });
    const extra = { memberId: rows[1].memberId, type: "extra", amount: rupees(777), mode: "cash" } as const;
    const mistake = await group.write("addContribution", {}, { ...extra, date: "2027-10-11" });
    await group.write("voidEntry", { id: mistake.id }, { reason: "Wrong member" });
    await group.write("addContribution", {}, { ...extra, date: today });

    const page = await phones.openGroup(group, { as: group.members[3] });
    await goOffline(page);
    await openSection(page, "reports");
    await button(page, t("common.previousMonth")).click();
    await expect(page.getByTestId("report-totals")).toContainText("₹1,39,519.99");
    await checkScreen(page, "reports");
    const totals = await totalsOnScreen(page);
    const figures = ["₹1,35,000.00", "₹4,500.00", "₹19.99", "₹1,39,519.99", "₹0.00"];
    expect(totals.map(({ figure }) => figure)).toEqual(figures);

    const { pages, size } = await printPdf(page);
    expect(size).toEqual([595, 842]);
    expect(pages[0].match(/₹[\d,]+\.\d\d/g)).toEqual(figures);
    expect(pages[0]).toMatch(/Sita & Gita <SHG> 3,000\.00 100\.00 19\.99 3,119\.99[^]*=1\+1 3,000\.00/);
    expect(pages.at(-1)).toContain("1,35,000.00 4,500.00 19.99 1,39,519.99 0.00");
    expect(pages.join()).not.toMatch(/Excel|777|\d{10}/);
    // A PDF's Devanagari reads back as glyphs, so the table's head is known by being on both pages.
    expect(pages).toHaveLength(2);
    const [pageNumber, tableHead] = pages[1].split("\n");
    expect(pageNumber).toBe("2 / 2");
    expect(pages[0].split("\n")).toContain(tableHead);
    await expect(page.locator(".report")).toContainText(names[2]);

    const { values } = await downloadWorkbook(page);
    for (const { label, figure } of totals) expect(values).toContainEqual([label, Number(figure.replace(/[₹,]/g, ""))]);
    expect(values.map(([first]) => first)).toEqual(expect.arrayContaining(names));
    await expect(page.locator(".report")).toHaveCount(0);
});

test("an empty month says so, and a failed export can be tried again", async ({ seed, phones }) => {
    const page = await phones.openGroup(await seed());
    await openSection(page, "reports");
    await expect(text(page, t("reports.noEntries"))).toBeVisible();
    await page.evaluate(() => {
        const works = URL.createObjectURL.bind(URL);
        URL.createObjectURL = () => {
            URL.createObjectURL = works;
            throw new Error("Out of memory");
        };
    });
    await exportButton(page, "excel").dblclick();
    await expect(text(page, t("reports.failed"))).toBeVisible();
    await checkScreen(page, "reports-failed");

    const [download] = await Promise.all([page.waitForEvent("download"), button(page, t("common.retry")).click()]);
    expect((await readWorkbook(await readFile(await download.path()))).values).toContainEqual([t("reports.noEntries")]);
});

test("the passbook, the cash book and the statements export from their own screens", async ({ seed, phones }) => {
    await phones.travelTo(today);
    const group = await seed({ formationDate: "2027-09-01", openingCash: rupees(5000) });
    const memberId = group.members[1].id;
    const inCash = { date: today, mode: "cash" } as const;
    const terms = { principal: rupees(1200), annualRatePct: 12, instalments: 3, startDate: "2027-10-20" };
    const loan = await group.write("addLoan", {}, { direction: "issued", memberId, mode: "cash", ...terms });
    await group.write("addRepayment", { id: loan.id }, { amount: rupees(412), ...inCash });
    await group.write("addContribution", {}, { memberId, type: "saving", amount: rupees(100), ...inCash });
    const page = await phones.openGroup(group);

    await openSection(page, "members");
    await button(page, "Meena").click();
    await chooseFromMenu(page, t("reports.export"));
    await checkScreen(page, "reports-passbook");
    expect((await downloadWorkbook(page)).values).toContainEqual([t("reports.closing"), 100, 800]);
    for (let screens = 0; screens < 3; screens++) await goBack(page);

    await openSection(page, "bankAndCash");
    await button(page, t("reports.export")).click();
    expect((await printPdf(page)).pages[0]).toContain("512.00 0.00 4,312.00");
    for (let screens = 0; screens < 2; screens++) await goBack(page);

    await openSection(page, "statements");
    await button(page, t("reports.export")).click();
    await expect(page.getByTestId("report-totals")).toContainText(`${t("statements.total.assets")}₹5,112.00`);
    await field(page, t("reports.which")).selectOption("loans");
    await expect(page.getByTestId("report-totals")).toContainText(`${t("reports.loans.closing")}₹800.00`);
    await checkScreen(page, "reports-loans");
});
