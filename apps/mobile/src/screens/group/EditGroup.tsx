import { amountAsTyped, formatRupees, latestTermsOf, monthOf, shiftMonth } from "@shg/core";
import { useBooks, useToday } from "@shg/redux";
import { formatDate, formatMonth } from "@shg/translations";
import { limits } from "@shg/types";
import { useState } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { MonthField } from "../../components/fields/MonthField";
import { FormScreen } from "../../components/FormScreen";
import { Hint } from "../../components/Hint";
import { changedFields } from "../../forms/changed-fields";
import { typed } from "../../forms/typed";
import { useCommandForm } from "../../forms/use-command-form";
import { GroupFields, groupFieldsSchema } from "./GroupFields";

const schema = groupFieldsSchema.extend({ effectiveMonth: typed.chosen() });

export function EditGroup() {
    const { t } = useTranslation();
    const today = useToday();
    // As it stood when the form opened: what another officer changes meanwhile is not this form's change.
    const [group] = useState(useBooks((books) => books.group));
    const { fromMonth: _fromMonth, ...terms } = latestTermsOf(group);
    const nextMonth = shiftMonth(today, 1);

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
            effectiveMonth: nextMonth,
        },
        command({ effectiveMonth, ...values }) {
            const changes = changedFields({ ...group, ...terms }, values);
            // Choosing another month and nothing else moves the start of the figures shown.
            const movesTerms = effectiveMonth !== nextMonth && !Object.keys(terms).some((field) => field in changes);
            return { name: "editGroup", params: {}, body: { ...(movesTerms && terms), ...changes, effectiveMonth } };
        },
        fields: { insufficient_balance: "openingCash", exceeds_due: "effectiveMonth", booksStartDate: "formationDate" },
    });

    return (
        <FormScreen title={t("group.edit")} form={form}>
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
            {group.terms.length > 1 &&
                group.terms.map(({ fromMonth, monthlySaving, penaltyAmount, meetingDay }) => (
                    <Hint key={fromMonth}>
                        {t("group.termsFrom", {
                            month: formatMonth(t, fromMonth),
                            saving: formatRupees(monthlySaving),
                            penalty: formatRupees(penaltyAmount),
                            day: meetingDay,
                        })}
                    </Hint>
                ))}
        </FormScreen>
    );
}
