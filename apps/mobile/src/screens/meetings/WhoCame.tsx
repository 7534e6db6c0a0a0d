import { rosterOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import type { Meeting } from "@shg/types";
import { Hint } from "../../components/Hint";
import { ListRow } from "../../components/ListRow";
import { Subheading } from "../../components/Subheading";
import { useFirstRows } from "../../components/use-first-rows";
import { useTranslation } from "../../i18n";

export function WhoCame({ meeting }: { meeting: Meeting }) {
    const { t } = useTranslation();
    const roster = useBooks((books) => rosterOf(books, meeting), [meeting]);
    const shownRoster = useFirstRows(roster, 6);
    return (
        <>
            {roster.length > 0 && <Subheading>{t("meetings.whoCame")}</Subheading>}
            {shownRoster.map(({ id, name }) => {
                const isPresent = meeting.attendeeIds.includes(id);
                return (
                    <ListRow
                        key={id}
                        icon={isPresent ? "check-circle-outline" : "close-circle-outline"}
                        iconTone={isPresent ? "positive" : "error"}
                        title={name}
                        trailing={<Hint>{t(isPresent ? "meetings.present" : "meetings.absent")}</Hint>}
                    />
                );
            })}
        </>
    );
}
