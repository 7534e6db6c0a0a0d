import type { Page } from "@playwright/test";
import { checkScreen, expect, goOffline, goOnline, shown } from "../support";
import { collect } from "./meeting-day";
import { anita } from "./people";
import { back, t, tap } from "./screen";

/** The treasurer enters the meeting with no signal. So does the secretary, who has signal and misses one saving. */
export async function bothEnterTheMeeting(treasurer: Page, secretary: Page): Promise<void> {
    await goOffline(treasurer);
    await collect(treasurer);
    await expect(shown(treasurer, "sync-status")).toContainText(t("sync.status.pending", { total: 2 }));
    await collect(secretary, { absent: [anita] });
    await expect(shown(secretary, "sync-status")).toContainText(t("sync.status.allSent"));

    await goOnline(treasurer);
    await shown(treasurer, "sync-status").click();
    const refused = shown(treasurer, "failed-item");
    await expect(refused).toContainText([
        t("sync.collision.missing", { names: anita }),
        t("sync.collision.noneMissing"),
    ]);
    await checkScreen(treasurer, "year-both-entered");
    await tap(refused.first(), t("sync.saveTheRest"));
    await expect(refused).toHaveCount(1);
    await tap(refused, t("common.duplicate.sameRecord"));
    await expect(refused).toHaveCount(0);
    await back(treasurer);
}
