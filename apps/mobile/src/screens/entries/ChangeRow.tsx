import { useNavigation } from "@react-navigation/native";
import type { Change } from "@shg/core";
import { useBooks } from "@shg/redux";
import { authorName, formatMoment } from "@shg/translations";
import type { ChangeType, EditableRecord } from "@shg/types";
import { memo } from "react";
import { Badge } from "../../components/Badge";
import { Hint } from "../../components/Hint";
import type { IconName } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { BadgeIfPending } from "../../components/PendingBadge";
import { Text } from "../../components/Text";
import { useTranslation } from "../../i18n";
import type { Tone } from "../../theme";
import { batchIdOf, changeWords } from "./change-words";

const looks: Record<ChangeType, { icon: IconName; tone: Tone }> = {
    void: { icon: "cancel", tone: "error" },
    correction: { icon: "pencil-outline", tone: "warning" },
    backDated: { icon: "calendar-arrow-left", tone: "info" },
    edit: { icon: "file-edit-outline", tone: "info" },
};

export const ChangeRow = memo(function ChangeRow({ change }: { change: Change }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { title, amount, lines, name } = useBooks(
        (books) => ({ ...changeWords(t, books, change), name: authorName(t, books, change.authorId) }),
        [t, change]
    );

    function openerOf({ kind, id }: EditableRecord) {
        if (kind === "member") return () => navigation.navigate("MemberProfile", { memberId: id });
        if (kind === "meeting") return () => navigation.navigate("MeetingDetail", { meetingId: id });
        if (kind === "activity") return () => navigation.navigate("ActivityDetail", { activityId: id });
        return undefined;
    }
    const batchId = batchIdOf(change);
    const open =
        change.type === "edit"
            ? openerOf(change.record)
            : () =>
                  batchId
                      ? navigation.navigate("BatchDetail", { batchId })
                      : navigation.navigate("EntryDetail", { entryId: change.entry.id });
    return (
        <ListRow testID="change-row" title={title} amount={amount} onPress={open}>
            <Badge {...looks[change.type]} label={t(`entries.changes.${change.type}`)} />
            <Text variant="bodyMedium">{lines.join("\n")}</Text>
            <Hint>{t("entries.changes.by", { name, moment: formatMoment(t, change.at) })}</Hint>
            <BadgeIfPending recordId={change.type === "edit" ? change.record.id : change.entry.id} />
        </ListRow>
    );
});
