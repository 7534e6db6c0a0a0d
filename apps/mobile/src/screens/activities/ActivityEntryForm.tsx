import { CASH, modeOfAccount } from "@shg/core";
import { useBooks, useToday } from "@shg/redux";
import * as z from "zod";
import { AccountField } from "../../components/fields/AccountField";
import { DateField } from "../../components/fields/DateField";
import { AmountField, TextField } from "../../components/fields/TextField";
import { FormScreen } from "../../components/FormScreen";
import { typed } from "../../forms/typed";
import { useCommandForm } from "../../forms/use-command-form";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";

const schema = z.object({ amount: typed.amount(), account: typed.chosen(), date: typed.date(), note: typed.note() });

export function ActivityEntryForm({ route }: ScreenProps<"ActivityEntryForm">) {
    const { activityId, type } = route.params;
    const { t } = useTranslation();
    const name = useBooks((books) => books.activities.get(activityId)?.name, [activityId]);
    const booksStartDate = useBooks((books) => books.group.booksStartDate);
    const form = useCommandForm({
        schema,
        defaults: { amount: "", account: CASH, date: useToday(), note: "" },
        command: ({ account, ...values }) => ({
            name: "addActivityEntry",
            params: { id: activityId },
            body: { type, ...values, ...modeOfAccount(account) },
        }),
    });
    return (
        <FormScreen title={t(`activities.${type}`)} subtitle={name} form={form}>
            <AmountField control={form.control} name="amount" label={t("common.amount")} autoFocus />
            <AccountField control={form.control} name="account" label={t("common.account")} />
            <DateField control={form.control} name="date" label={t("common.date")} min={booksStartDate} />
            <TextField control={form.control} name="note" label={t("common.note")} optional />
        </FormScreen>
    );
}
