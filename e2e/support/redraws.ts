import type { Page } from "@playwright/test";

interface Fiber {
    flags: number;
    child: Fiber | null;
    sibling: Fiber | null;
    alternate: Fiber | null;
    stateNode: unknown;
}

declare global {
    interface Window {
        redrawn: Element[];
    }
}

/** Runs in the page. React reports each commit to this hook, in a release build too. */
function listenToReact(): void {
    const PERFORMED_WORK = 1;
    window.redrawn = [];
    function visit(fiber: Fiber): void {
        let drawn: Fiber | null = fiber;
        while (drawn && !(drawn.stateNode instanceof Element)) drawn = drawn.child;
        if (fiber.flags & PERFORMED_WORK && drawn?.stateNode instanceof Element) window.redrawn.push(drawn.stateNode);
        if (fiber.child === fiber.alternate?.child) return;
        for (let child = fiber.child; child; child = child.sibling) visit(child);
    }
    const onCommitFiberRoot = (_id: number, root: { current: Fiber }) => visit(root.current);
    Object.assign(window, {
        __REACT_DEVTOOLS_GLOBAL_HOOK__: { supportsFiber: true, inject: () => 1, onCommitFiberRoot },
    });
}

/** Reloads the page so that `redrawsDuring` works on it. */
export async function watchRedraws(page: Page): Promise<void> {
    await page.addInitScript(listenToReact);
    await page.reload();
}

/** The text of each of `parts` in which a component was drawn again, and "elsewhere" if any other was. */
export async function redrawsDuring(page: Page, parts: string, action: () => Promise<void>): Promise<string[]> {
    await page.evaluate(() => void (window.redrawn = []));
    await action();
    return page.evaluate(
        (selector) => [
            ...new Set(window.redrawn.map((element) => element.closest(selector)?.textContent ?? "elsewhere")),
        ],
        parts
    );
}
