import { addMonths, usualNextMeeting } from "@shg/core";
import { useBooks, useToday } from "@shg/redux";
import { limits } from "@shg/types";
import { useState } from "react";
import { FormProvider } from "react-hook-form";
import * as z from "zod";
import { DateField, TimeField } from "../../components/fields/DateField";
import { TextField } from "../../components/fields/TextField";
import { FormScreen } from "../../components/FormScreen";
import { changedFields } from "../../forms/changed-fields";
import { typed } from "../../forms/typed";
import { useCommandForm } from "../../forms/use-command-form";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { agendaAsTyped, agendaSchema } from "./agenda";
import { AgendaFields } from "./AgendaFields";

const schema = z.object({ date: typed.date(), time: typed.chosen(), place: typed.shortText(), agenda: agendaSchema });

export function MeetingForm({ route }: ScreenProps<"MeetingForm">) {
    const { t } = useTranslation();
    const today = useToday();
    const [meeting] = useState(useBooks((books) => books.meetings.get(route.params?.meetingId ?? "")));
    const usual = useBooks(usualNextMeeting);
    const { date, time, place } = meeting ?? usual;
    const isCancelled = meeting?.status === "cancelled";

    const form = useCommandForm({
        schema,
        defaults: { date, time, place, agenda: agendaAsTyped(meeting) },
        command: (values) =>
            meeting
                ? {
                      name: "editMeeting",
                      params: { id: meeting.id },
                      body: { ...changedFields(meeting, values), ...(isCancelled && { status: "scheduled" }) },
                  }
                : { name: "addMeeting", params: {}, body: values },
    });

    return (
        <FormScreen
            title={t(meeting ? "meetings.edit" : "meetings.schedule")}
            form={form}
            save={isCancelled ? { label: t("meetings.scheduleAgain") } : undefined}
        >
            <DateField
                control={form.control}
                name="date"
                label={t("common.date")}
                max={addMonths(today, limits.monthsAhead)}
            />
            <TimeField control={form.control} name="time" label={t("meetings.time")} />
            <TextField control={form.control} name="place" label={t("meetings.place")} optional />
            <FormProvider {...form}>
                <AgendaFields />
            </FormProvider>
        </FormScreen>
    );
}
