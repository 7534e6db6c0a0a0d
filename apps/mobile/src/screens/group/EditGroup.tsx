import { amountAsTyped, latestTermsOf, monthOf, shiftMonth, termsIn } from "@shg/core";
import { useBooks, useToday } from "@shg/redux";
import { formatDate, formatMonth } from "@shg/translations";
import { limits } from "@shg/types";
import { useState } from "react";
import { FormProvider } from "react-hook-form";
import type * as z from "zod";
import { MonthField } from "../../components/fields/MonthField";
import { FormScreen } from "../../components/FormScreen";
import { changedFields } from "../../forms/changed-fields";
import { typed } from "../../forms/typed";
import { useCommandForm } from "../../forms/use-command-form";
import { useSave } from "../../forms/use-save";
import { useTranslation } from "../../i18n";
import { GroupFields, groupFieldsSchema } from "./GroupFields";
import { TermsHistory } from "./TermsHistory";

const schema = groupFieldsSchema.extend({ effectiveMonth: typed.chosen() });
type Values = z.output<typeof schema>;

export function EditGroup() {
    const { t } = useTranslation();
    const today = useToday();
    // As it stood when the form opened: what another officer changes meanwhile is not this form's change.
    const [group] = useState(useBooks((books) => books.group));
    const { fromMonth, ...terms } = latestTermsOf(group);
    const isScheduled = fromMonth > monthOf(today);
    const shownMonth = isScheduled ? fromMonth : shiftMonth(today, 1);
    // Choosing another month and none of the figures moves the start of the figures shown.
    const movesTerms = (values: Values) =>
        values.effectiveMonth !== shownMonth &&
        !Object.keys(terms).some((field) => field in changedFields(terms, values));

    const form = useCommandForm({
        schema,
        defaults: {
            name: group.name,
            formationDate: group.formationDate,
            village: group.village,
            address: group.address,
            openingCash: amountAsTyped(group.openingCash),
            monthlySaving: amountAsTyped(terms.monthlySaving),
            penaltyAmount: amountAsTyped(terms.penaltyAmount),
            meetingDay: String(terms.meetingDay),
            effectiveMonth: shownMonth,
        },
        command(values) {
            const changes = changedFields({ ...group, ...terms }, values);
            const body = { ...(movesTerms(values) && terms), ...changes, effectiveMonth: values.effectiveMonth };
            return { name: "editGroup", params: {}, body };
        },
        fields: { insufficient_balance: "openingCash", exceeds_due: "effectiveMonth", booksStartDate: "formationDate" },
    });

    // An edit leaves the months before its own as they are, so a postponed change is first called off.
    const callOff = useSave();
    async function submit(values: Values): Promise<void> {
        if (isScheduled && movesTerms(values) && values.effectiveMonth > fromMonth) {
            const { fromMonth: _since, ...earlier } = termsIn(group, shiftMonth(fromMonth, -1));
            const body = { ...earlier, effectiveMonth: fromMonth };
            if (!(await callOff.save({ name: "editGroup", params: {}, body }, { savedText: null }))) return;
        }
        form.submit();
    }

    return (
        <FormScreen
            title={t("group.edit")}
            form={{ ...form, submit: () => void form.handleSubmit(submit)(), error: callOff.error ?? form.error }}
        >
            <FormProvider {...form}>
                <GroupFields
                    openingCashHint={t("group.hints.openingCash", { date: formatDate(t, group.booksStartDate) })}
                    savingHint={t("group.hints.newSaving", { month: formatMonth(t, form.watch("effectiveMonth")) })}
                />
            </FormProvider>
            <MonthField
                control={form.control}
                name="effectiveMonth"
                label={t("group.fields.effectiveMonth")}
                hint={t("group.hints.effectiveMonth")}
                min={monthOf(group.booksStartDate)}
                max={shiftMonth(today, limits.monthsAhead)}
            />
            {group.terms.length > 1 && <TermsHistory group={group} />}
        </FormScreen>
    );
}
