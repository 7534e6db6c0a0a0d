import { useNavigation } from "@react-navigation/native";
import { batchKindOf, type Books, type Change, differencesBetween } from "@shg/core";
import { useBooks } from "@shg/redux";
import {
    authorName,
    describeEntry,
    describeFieldChange,
    formatDate,
    formatMoment,
    recordName,
    type Translate,
} from "@shg/translations";
import type { ChangeType, EditableRecord, Paise } from "@shg/types";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { Badge } from "../../components/Badge";
import { Hint } from "../../components/Hint";
import type { IconName } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { PendingBadge } from "../../components/PendingBadge";
import type { Tone } from "../../theme";

const looks: Record<ChangeType, { icon: IconName; tone: Tone }> = {
    void: { icon: "cancel", tone: "error" },
    correction: { icon: "pencil-outline", tone: "warning" },
    backDated: { icon: "calendar-arrow-left", tone: "info" },
    edit: { icon: "file-edit-outline", tone: "info" },
};

const batchIdOf = (change: Change) =>
    "entries" in change && change.entries.length > 1 ? change.entry.batchId : undefined;

function wordsOf(t: Translate, books: Books, change: Change): { title: string; amount?: Paise; lines: string[] } {
    if (change.type === "edit") {
        const lines = change.fields.map((field) => describeFieldChange(t, books, field));
        return { title: recordName(t, books, change.record), lines };
    }
    const { entry } = change;
    const batchId = batchIdOf(change);
    const title = batchId ? t(`entries.batch.${batchKindOf(books, batchId)}`) : describeEntry(t, books, entry).text;
    if (change.type === "correction") {
        const lines = differencesBetween(change.earlier, entry).map((field) => describeFieldChange(t, books, field));
        return { title, lines: [...lines, t("entries.detail.why", { reason: change.earlier.void?.reason ?? "" })] };
    }
    const line =
        change.type === "void"
            ? t("entries.detail.why", { reason: entry.void?.reason ?? "" })
            : t("entries.changes.datedEarlier", { date: formatDate(t, entry.date) });
    return { title, amount: change.amount || undefined, lines: [line] };
}

export const ChangeRow = memo(function ChangeRow({ change }: { change: Change }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { title, amount, lines, name } = useBooks(
        (books) => ({ ...wordsOf(t, books, change), name: authorName(t, books, change.authorId) }),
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
            <PendingBadge recordId={change.type === "edit" ? change.record.id : change.entry.id} />
        </ListRow>
    );
});
