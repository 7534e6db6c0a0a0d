import { useBooks, useIsOfficer, useToday } from "@shg/redux";
import { formatDate, formatTime } from "@shg/translations";
import { useState } from "react";
import type { Action } from "../../components/action";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { MissingRecord } from "../../components/MissingRecord";
import { BadgeIfPending } from "../../components/PendingBadge";
import { Screen } from "../../components/Screen";
import { ValueRow } from "../../components/ValueRow";
import { useSave } from "../../forms/use-save";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { FailedItemsBanner } from "../sync/FailedItemsBanner";
import { attendanceOf } from "./meeting-words";
import { MeetingStatus } from "./MeetingStatus";
import { Minutes } from "./Minutes";
import { WhoCame } from "./WhoCame";

export function MeetingDetail({ navigation, route }: ScreenProps<"MeetingDetail">) {
    const { meetingId } = route.params;
    const { t } = useTranslation();
    const today = useToday();
    const isOfficer = useIsOfficer();
    const meeting = useBooks((books) => books.meetings.get(meetingId), [meetingId]);
    const [isCancelling, setCancelling] = useState(false);
    const { save, error } = useSave();
    if (!meeting) return <MissingRecord title={t("meetings.meeting")} />;

    const { status, date, time, place } = meeting;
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
            <FailedItemsBanner />
            <Block row>
                <MeetingStatus meeting={meeting} />
                <BadgeIfPending recordId={meetingId} />
            </Block>
            {time ? <ValueRow label={t("meetings.time")} value={formatTime(t, time)} /> : null}
            {place ? <ValueRow label={t("meetings.place")} value={place} /> : null}
            {status === "held" && (
                <ValueRow testID="attendance" label={t("meetings.attendance")} value={attendanceOf(meeting)} strong />
            )}

            <Minutes meeting={meeting} />
            {status === "held" && <WhoCame meeting={meeting} />}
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
