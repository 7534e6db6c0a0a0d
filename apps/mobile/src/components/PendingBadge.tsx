import { useIsPending } from "@shg/redux";
import type { Id } from "@shg/types";
import { useTranslation } from "../i18n";
import { Badge } from "./Badge";

/** Shown while the record has changes that the server has not yet taken. */
export function PendingBadge({ recordId }: { recordId: Id }) {
    const { t } = useTranslation();
    return useIsPending(recordId) ? <Badge icon="clock-outline" tone="warning" label={t("common.pending")} /> : null;
}
