import { rosterOf } from "@shg/core";
import { useBooks, useIsOfficer, useToday } from "@shg/redux";
import { formatDate, formatTime } from "@shg/translations";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import type { Action } from "../../components/action";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Hint } from "../../components/Hint";
import { ListRow } from "../../components/ListRow";
import { MissingRecord } from "../../components/MissingRecord";
import { PendingBadge } from "../../components/PendingBadge";
import { Screen } from "../../components/Screen";
import { Subheading } from "../../components/Subheading";
import { useFirstRows } from "../../components/use-first-rows";
import { ValueRow } from "../../components/ValueRow";
import { useSave } from "../../forms/use-save";
import type { ScreenProps } from "../../navigation/types";
import { attendanceOf } from "./meeting-words";
import { MeetingStatus } from "./MeetingStatus";

export function MeetingDetail({ navigation, route }: ScreenProps<"MeetingDetail">) {
    const { meetingId } = route.params;
    const { t } = useTranslation();
    const today = useToday();
    const isOfficer = useIsOfficer();
    const meeting = useBooks((books) => books.meetings.get(meetingId), [meetingId]);
    const roster = useBooks((books) => (meeting?.status === "held" ? rosterOf(books, meeting) : []), [meeting]);
    const shownRoster = useFirstRows(roster, 6);
    const [isCancelling, setCancelling] = useState(false);
    const { save, error } = useSave();
    if (!meeting) return <MissingRecord title={t("meetings.meeting")} />;

    const { status, date, time, place, agenda, attendeeIds, notes } = meeting;
    const cancel = async () => {
        if (await save({ name: "editMeeting", params: { id: meetingId }, body: { status: "cancelled" } }))
            setCancelling(false);
    };
    const edit: Action = {
        icon: "pencil-outline",
        label: t("common.edit"),
        onPress: () => navigation.navigate("MeetingForm", { meetingId }),
    };
    const cancelling = { icon: "calendar-remove-outline", label: t("meetings.cancel"), destructive: true } as const;
    const recording = status === "held" ? "editRecord" : date > today ? "recordEarly" : "record";
    const record = isOfficer && status !== "cancelled" && (
        <Button
            icon="clipboard-check-outline"
            mode={recording === "record" ? "contained" : "outlined"}
            label={t(`meetings.${recording}`)}
            onPress={() => navigation.navigate("MeetingRecord", { meetingId })}
        />
    );

    return (
        <Screen
            title={t("meetings.meeting")}
            subtitle={formatDate(t, date)}
            actions={isOfficer ? [edit] : []}
            menu={isOfficer && status === "scheduled" ? [{ ...cancelling, onPress: () => setCancelling(true) }] : []}
            footer={record}
            refreshable
        >
            <Block row>
                <MeetingStatus meeting={meeting} />
                <PendingBadge recordId={meetingId} />
            </Block>
            {time ? <ValueRow label={t("meetings.time")} value={formatTime(t, time)} /> : null}
            {place ? <ValueRow label={t("meetings.place")} value={place} /> : null}
            {status === "held" && (
                <ValueRow testID="attendance" label={t("meetings.attendance")} value={attendanceOf(meeting)} strong />
            )}

            {agenda.length > 0 && <Subheading>{t("meetings.agenda")}</Subheading>}
            {agenda.map(({ item, decision }, position) => (
                <ListRow
                    key={`${position + 1}. ${item}`}
                    title={`${position + 1}. ${item}`}
                    description={decision && t("meetings.decided", { decision })}
                />
            ))}
            {notes ? (
                <>
                    <Subheading>{t("meetings.notes")}</Subheading>
                    <Block>
                        <Text variant="bodyLarge">{notes}</Text>
                    </Block>
                </>
            ) : null}
            {roster.length > 0 && <Subheading>{t("meetings.whoCame")}</Subheading>}
            {shownRoster.map(({ id, name }) => {
                const isPresent = attendeeIds.includes(id);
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
            {isCancelling && (
                <ConfirmDialog
                    title={t("meetings.cancelQuestion")}
                    cancelLabel={t("meetings.keep")}
                    confirm={{ ...cancelling, onPress: () => void cancel() }}
                    onDismiss={() => setCancelling(false)}
                    error={error}
                />
            )}
        </Screen>
    );
}
