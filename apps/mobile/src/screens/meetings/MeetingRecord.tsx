import { rosterOf } from "@shg/core";
import { useBooks, useToday } from "@shg/redux";
import { formatDate } from "@shg/translations";
import { limits, type Meeting } from "@shg/types";
import { useState } from "react";
import { FormProvider } from "react-hook-form";
import * as z from "zod";
import { MemberChecklistField } from "../../components/fields/MemberChecklistField";
import { TextField } from "../../components/fields/TextField";
import { FormScreen } from "../../components/FormScreen";
import { MissingRecord } from "../../components/MissingRecord";
import { changedFields } from "../../forms/changed-fields";
import { typed } from "../../forms/typed";
import { useCommandForm } from "../../forms/use-command-form";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { agendaAsTyped, agendaSchema } from "./agenda";
import { AgendaFields } from "./AgendaFields";

const schema = z.object({
    attendeeIds: z.array(z.string()),
    agenda: agendaSchema,
    notes: typed.text(limits.minutesLength),
});

function RecordForm({ meeting }: { meeting: Meeting }) {
    const { t } = useTranslation();
    const today = useToday();
    // A meeting that is recorded before its day was held today.
    const date = meeting.date > today ? today : meeting.date;
    const roster = useBooks((books) => rosterOf(books, { ...meeting, date }), [meeting, date]);
    const form = useCommandForm({
        schema,
        defaults: { attendeeIds: meeting.attendeeIds, agenda: agendaAsTyped(meeting), notes: meeting.notes },
        command: (values) => ({
            name: "editMeeting",
            params: { id: meeting.id },
            body: { ...changedFields(meeting, { ...values, date }), status: "held" },
        }),
    });
    return (
        <FormScreen title={t("meetings.recordTitle")} subtitle={formatDate(t, date)} form={form}>
            <FormProvider {...form}>
                <MemberChecklistField name="attendeeIds" label={t("meetings.whoCame")} members={roster} />
                <AgendaFields withDecisions />
            </FormProvider>
            <TextField control={form.control} name="notes" label={t("meetings.notes")} optional multiline />
        </FormScreen>
    );
}

export function MeetingRecord({ route }: ScreenProps<"MeetingRecord">) {
    const { t } = useTranslation();
    const [meeting] = useState(useBooks((books) => books.meetings.get(route.params.meetingId)));
    return meeting ? <RecordForm meeting={meeting} /> : <MissingRecord title={t("meetings.recordTitle")} />;
}
