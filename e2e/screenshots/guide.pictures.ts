import type { Page } from "@playwright/test";
import { translatorFor } from "@shg/translations";
import { languageSchema } from "@shg/types";
import { userWithPhone } from "../../apps/server/src/application/sign-in/users";
import { createDemoGroup } from "../../apps/server/src/demo/demo-group";
import { demoPeople, demoPhones } from "../../apps/server/src/demo/people";
import { button, expect, field, goOffline, rupees, test, text } from "../support";
import { takePicture } from "./camera";

const GROUP_NAME = "सावित्रीबाई महिला बचत गट";
/** The demo's next meeting is three days after it is made. */
const DEMO_MADE = Date.parse("2026-11-07T11:00:00+05:30");
const MEETING_DATE = "2026-11-10";

const first = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true }).first();
const exactly = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

async function inThisLanguage() {
    const language = languageSchema.parse(test.info().project.name);
    const picture = (page: Page, name: string) => takePicture(page, language, name);
    return { language, t: await translatorFor(language), picture };
}

/** The app always starts at Group home. */
async function openSection(page: Page, name: string): Promise<void> {
    await page.reload();
    await button(page.getByRole("navigation"), name).click();
}

test("a meeting day of the demo group", async ({ phones, server }) => {
    const { language, t, picture } = await inThisLanguage();
    await createDemoGroup(server.db, DEMO_MADE);
    // The demo makes her a Marathi reader, and her phone would follow her account.
    await userWithPhone(server.db, demoPhones.officer, language, DEMO_MADE);
    await phones.travelTo(MEETING_DATE);

    const member = await phones.signIn(demoPhones.member, language);
    await button(member, GROUP_NAME).click();
    await expect(first(member, "my-position")).toBeVisible();
    await picture(member, "member-home");
    await first(member, "my-position").click();
    await picture(member, "passbook");

    const page = await phones.signIn(demoPhones.officer, language);
    await button(page, GROUP_NAME).click();
    await expect(page.getByRole("navigation")).toBeVisible();
    await picture(page, "home");

    await openSection(page, t("group.sections.loans"));
    await page.getByTestId("loan-row").nth(4).click();
    await picture(page, "loan");

    await openSection(page, t("group.sections.bankAndCash"));
    await picture(page, "bank-and-cash");
    await first(page, "batch-row").click();
    await first(page, "entry-row").click();
    await expect(exactly(page, t("entries.correct.action"))).toBeVisible();
    await picture(page, "entry");

    await openSection(page, t("group.sections.reports"));
    await page.getByRole("radio", { name: t("statements.period.financialYear") }).click();
    await picture(page, "reports");

    // Saved without a signal, so the sheet and the instalments stay in the outbox.
    await goOffline(page);
    await openSection(page, t("group.sections.savings"));
    await button(page, t("savings.allPaid")).click();
    await picture(page, "sheet");
    await exactly(page, t("common.save")).click();
    await expect(button(page, t("savings.allPaid"))).toBeHidden();
    await button(page, t("savings.instalments")).click();
    await text(page, t("loans.collection.tickAll")).click();
    await exactly(page, t("common.save")).click();
    await expect(button(page, t("savings.instalments"))).toBeVisible();
    await page.reload();
    await first(page, "sync-status").click();
    await expect(page.getByRole("heading", { name: t("sync.title") })).toBeVisible();
    await picture(page, "outbox");
});

test("moving in from paper", async ({ phones, seed }) => {
    const { language, t, picture } = await inThisLanguage();
    await phones.travelTo(MEETING_DATE);
    const group = await seed({
        name: GROUP_NAME,
        formationDate: "2020-11-01",
        booksStartDate: "2026-11-01",
        movedIn: false,
        members: demoPeople.map(({ name }) => ({ name, openingSavings: rupees(7200) })),
    });
    const page = await phones.openGroup(group, { language });
    await button(page, t("group.firstStep.moveIn.action")).click();
    for (const step of ["money", "names", "savings"] as const) {
        await exactly(page, t("common.next")).click();
        await expect(page.getByRole("heading", { name: t(`moveIn.${step}.title`), level: 1 })).toBeVisible();
    }
    await expect(field(page, t("moveIn.savings.each"))).toBeVisible();
    await picture(page, "move-in");
});
