import type { Locator, Page } from "@playwright/test";
import { translatorFor } from "@shg/translations";
import { display } from "./display";

/** The app's words in the language of this run. */
export const t = await translatorFor(display.language);

// Earlier screens stay in the page, hidden, so each of these looks only at what can be seen.

/** A button or tappable row whose words include `name`. */
export function button(page: Page | Locator, name: string | RegExp): Locator {
    return page.getByRole("button", { name });
}

/** A text, date or select field by the start of its label, or a ChoiceField's group of radios. */
export function field(page: Page | Locator, label: string): Locator {
    return page
        .getByLabel(new RegExp(`^${label.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&")}( \\(|$)`))
        .filter({ visible: true });
}

export function text(page: Page | Locator, words: string | RegExp): Locator {
    return page.getByText(words).filter({ visible: true });
}

export function shown(page: Page, testId: string | RegExp): Locator {
    return page.getByTestId(testId).filter({ visible: true });
}

export function save(page: Page): Promise<void> {
    return page.getByRole("button", { name: t("common.save"), exact: true }).click();
}

export type Section =
    | "savings"
    | "loans"
    | "bankAndCash"
    | "members"
    | "meetings"
    | "activities"
    | "reports"
    | "statements";

/** Taps a tile on Group home. */
export function openSection(page: Page, section: Section, words = t): Promise<void> {
    return button(page.getByRole("navigation"), words(`group.sections.${section}`)).click();
}

/** Picks a name in a MemberField. */
export async function chooseMember(page: Page, name: string, label: string = t("common.member")): Promise<void> {
    await page.getByRole("main").getByRole("button", { name: label }).first().click();
    await page.getByRole("dialog").getByRole("radio", { name }).click();
}

/** Picks an item from the app bar's menu. */
export async function chooseFromMenu(page: Page, name: string, menu: string = t("common.menu")): Promise<void> {
    await button(page, menu).click();
    await page.getByRole("menuitem", { name }).click();
}

export function goBack(page: Page, label: string = t("common.back")): Promise<void> {
    return page.getByRole("banner").getByRole("button", { name: label, exact: true }).click();
}
