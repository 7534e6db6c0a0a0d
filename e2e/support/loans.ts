import type { Page } from "@playwright/test";
import type { CommandBody } from "@shg/types";
import { openSection, shown } from "./controls";
import { rupees, type SeededGroup } from "./seed";

/** ₹1,200 at 12% over 3 months from 10 January 2027, to the first member, unless `terms` differ. */
export function lend(group: SeededGroup, terms: Partial<CommandBody<"addLoan">> = {}) {
    const usual = { principal: rupees(1200), annualRatePct: 12, instalments: 3, startDate: "2027-01-10" };
    const party = terms.direction === "received" ? {} : { memberId: group.members[0]?.id };
    return group.write("addLoan", {}, { direction: "issued", mode: "cash", ...party, ...usual, ...terms });
}

export const instalment = (page: Page, index: number) => shown(page, `instalment-${index}`).getByRole("cell");

export const openLoans = (page: Page) => openSection(page, "loans");

export function openLoan(page: Page, party: string): Promise<void> {
    return shown(page, "loan-row").filter({ hasText: party }).click();
}

/** Errors on the screen itself; a toast is an alert too. */
export const refusal = (page: Page) => page.getByRole("main").getByRole("alert");
