import type { SyncStatus } from "@shg/redux";
import { formatMoment, type Translate } from "@shg/translations";
import type { IconName } from "../../components/Icon";
import type { Tone } from "../../theme";

interface StatusWords {
    icon: IconName;
    tone: Tone;
    headline: string;
    /** Whatever the headline leaves unsaid. May be empty. */
    detail: string;
}

export function lastSyncedText(t: Translate, epochMs: number): string {
    return t("sync.status.lastSynced", { moment: formatMoment(t, new Date(epochMs).toISOString()) });
}

const hasStorageTrouble = (status: SyncStatus) => status.queueUnreadable || status.queueDamaged || status.booksUnstored;

/** Other than an expired session, which has a notice of its own. */
export function hasTrouble(status: SyncStatus): boolean {
    return hasStorageTrouble(status) || status.serverRestored || status.updateRequired;
}

function troubleOf(t: Translate, status: SyncStatus): string | undefined {
    if (hasStorageTrouble(status)) return t("sync.status.storage");
    if (status.serverRestored) return t("sync.status.restored");
    if (status.updateRequired) return t("errors.code.update_required");
    return status.expired ? t("sync.status.expired") : undefined;
}

/** What most needs her attention first. Having no signal is ordinary, and is said calmly. */
export function statusWords(t: Translate, status: SyncStatus): StatusWords {
    const { pending, failed, offline, lastSyncedAt } = status;
    const trouble = troubleOf(t, status);
    const counts = [
        failed > 0 && t("sync.status.failed", { total: failed }),
        pending > 0 && t("sync.status.pending", { total: pending }),
    ].filter(Boolean);
    const [headline = t("sync.status.allSent"), ...rest] = [
        trouble,
        counts.join(" · "),
        offline && t("sync.status.offline"),
    ].filter((line): line is string => Boolean(line));
    if (lastSyncedAt !== null) rest.push(lastSyncedText(t, lastSyncedAt));

    const words = { headline, detail: rest.join(" · ") };
    if (failed > 0) return { ...words, icon: "alert-circle-outline", tone: "error" };
    if (trouble) return { ...words, icon: "alert-outline", tone: "warning" };
    if (offline) return { ...words, icon: "cloud-off-outline", tone: "neutral" };
    return { ...words, icon: pending > 0 ? "cloud-upload-outline" : "cloud-check-outline", tone: "neutral" };
}
