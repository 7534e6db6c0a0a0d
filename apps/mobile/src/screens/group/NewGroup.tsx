import { monthOf } from "@shg/core";
import { useAppStore, useSession, useToday } from "@shg/redux";
import { formatDate } from "@shg/translations";
import type { IsoDate } from "@shg/types";
import { FormProvider, useWatch } from "react-hook-form";
import { TextField } from "../../components/fields/TextField";
import { FormScreen } from "../../components/FormScreen";
import { Notice } from "../../components/Notice";
import { typed } from "../../forms/typed";
import { useCommandForm } from "../../forms/use-command-form";
import { useTranslation } from "../../i18n";
import { enterGroup } from "../../navigation/enter-group";
import { GroupFields, groupFieldsSchema } from "./GroupFields";

const schema = groupFieldsSchema.extend({ creatorName: typed.name() });

export function NewGroup() {
    const { t } = useTranslation();
    const app = useAppStore();
    const today = useToday();
    const { user } = useSession();
    // A group from an earlier month has paper books. Starting here from its formation would show years of arrears.
    const firstOfMonth = `${monthOf(today)}-01`;
    const isOlder = (formed: IsoDate) => formed < firstOfMonth;
    const startOf = (formed: IsoDate) => (isOlder(formed) ? firstOfMonth : formed);

    const form = useCommandForm({
        schema,
        defaults: {
            name: "",
            creatorName: user?.displayName ?? "",
            formationDate: today,
            village: "",
            address: "",
            openingCash: "",
            monthlySaving: "",
            penaltyAmount: "",
            meetingDay: "",
        },
        command: (values) => ({
            name: "createGroup",
            params: {},
            body: {
                ...values,
                booksStartDate: startOf(values.formationDate),
                movedIn: !isOlder(values.formationDate),
            },
        }),
        onSaved: (groupId, { formationDate }) =>
            enterGroup(app, groupId, isOlder(formationDate) ? "MoveIn" : undefined),
    });
    const formationDate = useWatch({ control: form.control, name: "formationDate" }) || today;

    return (
        <FormScreen title={t("auth.groups.create")} form={form}>
            <FormProvider {...form}>
                <GroupFields
                    openingCashHint={
                        isOlder(formationDate)
                            ? t("group.hints.openingCashLater")
                            : t("group.hints.openingCash", { date: formatDate(t, formationDate) })
                    }
                />
            </FormProvider>
            <TextField
                control={form.control}
                name="creatorName"
                label={t("group.fields.creatorName")}
                hint={t("group.hints.creatorName")}
                autoCapitalize="words"
            />
            {isOlder(formationDate) && <Notice>{t("group.hints.paperBooks")}</Notice>}
        </FormScreen>
    );
}
