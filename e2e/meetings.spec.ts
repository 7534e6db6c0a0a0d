import { expect } from "@playwright/test";
import { addDays } from "@shg/core";
import { formatDate } from "@shg/translations";
import { button, checkScreen, chooseFromMenu, field, goBack, openSection, save, t, test, text } from "./support";

test("check 8: a meeting with 2 of 3 present is held, and stays 2/3", async ({ phones, seed }) => {
    const group = await seed();
    const page = await phones.openGroup(group);
    await openSection(page, "meetings");
    await expect(text(page, t("meetings.empty"))).toBeVisible();
    await checkScreen(page, "meetings-empty");

    await button(page, t("meetings.schedule")).click();
    await field(page, t("common.date")).fill(phones.today());
    await field(page, t("meetings.place")).fill("School");
    await field(page, t("meetings.item", { number: 1 })).fill("New loans");
    await checkScreen(page, "meeting-form");
    await save(page);

    await button(page, formatDate(t, phones.today())).click();
    await button(page, t("meetings.record")).click();
    for (const name of ["Asha", "Meena"]) await page.getByRole("checkbox", { name }).click();
    await field(page, t("meetings.decision", { number: 1 })).fill("One for Asha");
    await checkScreen(page, "meeting-record");
    await save(page);
    await expect(page.getByTestId("attendance")).toContainText("2/3");
    await expect(text(page, t("meetings.status.held"))).toBeVisible();
    await checkScreen(page, "meeting-detail");

    await expect.poll(() => group.get("/meetings")).toMatchObject({ items: [{ status: "held" }] });
    await group.write("addMember", {}, { name: "Gita", joinDate: phones.today() });
    await page.reload();
    await expect(text(page, t("group.memberCount", { number: 4 }))).toBeVisible();
    await openSection(page, "meetings");
    await expect(button(page, formatDate(t, phones.today()))).toContainText("2/3");
    await checkScreen(page, "meetings");
});

test("Group home shows the next meeting until it is cancelled", async ({ phones, seed }) => {
    const group = await seed();
    await group.write("addMeeting", {}, { date: addDays(phones.today(), 3), time: "15:30", place: "Temple" });
    const page = await phones.openGroup(group);
    await expect(button(page, t("group.nextMeeting"))).toContainText("Temple");
    await button(page, t("group.nextMeeting")).click();
    await chooseFromMenu(page, t("meetings.cancel"));
    await checkScreen(page, "meeting-cancel");
    await button(page.getByRole("dialog"), t("meetings.cancel")).click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await goBack(page);
    await expect(button(page, t("group.nextMeeting"))).toContainText(t("group.noNextMeeting"));
});

test("a meeting that is recorded before its day is held today", async ({ phones, seed }) => {
    const group = await seed();
    await group.write("addMeeting", {}, { date: addDays(phones.today(), 3) });
    const page = await phones.openGroup(group);
    await button(page, t("group.nextMeeting")).click();
    await button(page, t("meetings.recordEarly")).click();
    await page.getByRole("checkbox", { name: "Asha" }).click();
    await save(page);
    await expect(page.getByTestId("attendance")).toContainText("1/3");
    await expect
        .poll(() => group.get("/meetings"))
        .toMatchObject({ items: [{ status: "held", date: phones.today() }] });
});
