import { useBooks } from "@shg/redux";
import { formatDate } from "@shg/translations";
import type { Activity } from "@shg/types";
import { Hint } from "../../components/Hint";
import { useTranslation } from "../../i18n";

/** Since when it has run, and who is in it. */
export function ActivityFacts({ activity: { startDate, memberIds } }: { activity: Activity }) {
    const { t } = useTranslation();
    const names = useBooks((books) => memberIds.map((id) => books.members.get(id)?.name).join(", "), [memberIds]);
    return (
        <>
            <Hint>{t("activities.since", { date: formatDate(t, startDate) })}</Hint>
            {names ? <Hint>{t("activities.runBy", { names })}</Hint> : null}
        </>
    );
}
