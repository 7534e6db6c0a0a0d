import { join } from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { display } from "./display";

/** Runs in the page: the texts that pass the window's edge other than inside something that scrolls sideways. */
function textsOffScreen(): string[] {
    const found = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
        const element = texts.currentNode.parentElement;
        const box = element?.getBoundingClientRect();
        if (!box || box.width === 0 || (box.left > -1 && box.right < innerWidth + 1)) continue;
        let holder = element;
        while (holder && !/auto|scroll/.test(getComputedStyle(holder).overflowX)) holder = holder.parentElement;
        if (!holder) found.push(texts.currentNode.textContent ?? "");
    }
    return found;
}

/** Runs in the page: the amounts that stand alone and yet are broken over two lines. */
function brokenAmounts(): string[] {
    const range = document.createRange();
    return [...document.querySelectorAll("[dir]")]
        .filter((element) => element.childElementCount === 0 && /^[+-]?₹?[\d,.]+$/.test(element.textContent))
        .filter((element) => {
            range.selectNodeContents(element);
            return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        })
        .map((element) => element.textContent);
}

/** Runs in the page. Anything above zero lets the browser shift the whole app, bar and all, to show a field. */
function pageOverflow(): number[] {
    const { scrollWidth, clientWidth, scrollHeight, clientHeight } = document.body;
    return [scrollWidth - clientWidth, scrollHeight - clientHeight];
}

/** Holds what is on screen to axe and to the window's width, and saves its picture if SHG_SCREENSHOTS names a folder. */
export async function checkScreen(page: Page, name: string): Promise<void> {
    // Takes the hover tint off whatever was last tapped.
    await page.mouse.move(0, 0);
    if (display.screenshotDir)
        await page.screenshot({ path: join(display.screenshotDir, `${name}.png`), animations: "disabled" });

    // The builder would send the page all of axe twice for each scan.
    const axeSource = (await page.evaluate(() => "axe" in window)) ? ";" : undefined;
    // Legacy mode spares a second page for each scan; the app has no frames for it to miss.
    const { violations } = await new AxeBuilder({ page, axeSource })
        .setLegacyMode()
        .options({ resultTypes: ["violations"] })
        .analyze();
    const serious = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`));
    expect.soft(serious, `${name}: accessibility`).toEqual([]);
    expect.soft(await page.evaluate(textsOffScreen), `${name}: text off the screen`).toEqual([]);
    expect.soft(await page.evaluate(brokenAmounts), `${name}: broken amounts`).toEqual([]);
    expect.soft(await page.evaluate(pageOverflow), `${name}: the page is larger than its window`).toEqual([0, 0]);
}
