import { formatRupees, unpaidOnLeavingOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import type { Id, IsoDate } from "@shg/types";
import { Notice } from "../../components/Notice";
import { useTranslation } from "../../i18n";

export function UnpaidOnLeaving({ memberId, date }: { memberId: Id; date: IsoDate }) {
    const { t } = useTranslation();
    const unpaid = useBooks((books, today) => unpaidOnLeavingOf(books, memberId, date, today), [memberId, date]);
    const parts = (["savings", "penalties"] as const)
        .filter((part) => unpaid[part] > 0)
        .map((part) => t(`members.leaving.unpaid.${part}`, { amount: formatRupees(unpaid[part]) }));
    if (parts.length === 0) return null;
    return (
        <Notice tone="warning" title={parts.join("\n")}>
            {t("members.leaving.unpaid.dropped")}
        </Notice>
    );
}
