import { useIsPending } from "@shg/redux";
import type { Id } from "@shg/types";
import { useTranslation } from "../i18n";
import { Badge } from "./Badge";

export function PendingBadge() {
    const { t } = useTranslation();
    return <Badge icon="clock-outline" tone="warning" label={t("common.pending")} />;
}

/** Shown while the record has changes that the server has not yet taken. */
export function BadgeIfPending({ recordId }: { recordId: Id }) {
    return useIsPending(recordId) ? <PendingBadge /> : null;
}
