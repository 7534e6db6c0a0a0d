import {
    amountAsTyped,
    arrearsOfMonths,
    formatRupees,
    openingMembersOf,
    savingsLessArrears,
    usualOpeningSavingsOf,
} from "@shg/core";
import { useBooks } from "@shg/redux";
import type { Group, Paise } from "@shg/types";
import { useState } from "react";
import * as z from "zod";
import { Button } from "../../components/Button";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { AmountField, CountField } from "../../components/fields/TextField";
import { FormScreen } from "../../components/FormScreen";
import { changedFields } from "../../forms/changed-fields";
import { amountOrBlank, typed } from "../../forms/typed";
import { useCommandForm } from "../../forms/use-command-form";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";

const MOST_MONTHS = 600;

// The field of the unit that is not chosen is hidden, so what it holds must not stop the save.
const arrearsSchema = z.discriminatedUnion("unit", [
    z.object({ unit: z.literal("months"), months: typed.count(0, MOST_MONTHS), openingArrears: z.string() }),
    z.object({ unit: z.literal("rupees"), months: z.string(), openingArrears: typed.amountOrZero() }),
]);
const schema = z.object({ openingSavings: typed.amountOrZero() }).and(arrearsSchema);

const arrearsOf = (group: Group, given: z.output<typeof arrearsSchema>): Paise =>
    given.unit === "months" ? arrearsOfMonths(group, given.months) : given.openingArrears;

/** One member who differs from the rest. */
export function OpeningSavings({ route }: ScreenProps<"OpeningSavings">) {
    const { t } = useTranslation();
    const { memberId } = route.params;
    const group = useBooks((books) => books.group);
    const usual = useBooks((books) => usualOpeningSavingsOf(openingMembersOf(books)));
    const [member] = useState(useBooks((books) => books.members.get(memberId), [memberId]));

    const form = useCommandForm({
        schema,
        defaults: {
            openingSavings: amountOrBlank(member?.openingSavings),
            unit: member?.openingArrears ? "rupees" : "months",
            months: "",
            openingArrears: amountOrBlank(member?.openingArrears),
        },
        command: (values) => ({
            name: "editMember",
            params: { id: memberId },
            body: changedFields(member ?? {}, {
                openingSavings: values.openingSavings,
                openingArrears: arrearsOf(group, values),
            }),
        }),
        savedText: null,
        fields: { exceeds_savings: "openingSavings", exceeds_due: "openingArrears" },
    });
    const { control } = form;
    const isInMonths = form.watch("unit") === "months";
    const given = schema.safeParse(form.watch()).data;
    const arrears = given ? arrearsOf(group, given) : 0;
    const lessArrears = savingsLessArrears(usual, arrears);
    const units = [
        { value: "months", label: t("moveIn.figures.inMonths") },
        { value: "rupees", label: t("moveIn.figures.inRupees") },
    ];

    return (
        <FormScreen title={member?.name ?? t("common.member")} subtitle={t("moveIn.title")} form={form}>
            <ChoiceField control={control} name="unit" label={t("moveIn.figures.unit")} options={units} />
            {isInMonths ? (
                <CountField
                    control={control}
                    name="months"
                    label={t("moveIn.figures.months")}
                    hint={arrears > 0 ? t("moveIn.figures.comesTo", { amount: formatRupees(arrears) }) : undefined}
                />
            ) : (
                <AmountField control={control} name="openingArrears" label={t("members.fields.openingArrears")} />
            )}
            <AmountField
                control={control}
                name="openingSavings"
                label={t("members.fields.openingSavings")}
                hint={t("moveIn.figures.savingsHint")}
            />
            {arrears > 0 && usual > 0 && given?.openingSavings !== lessArrears && (
                <Button
                    mode="outlined"
                    icon="calculator-variant-outline"
                    label={t("moveIn.figures.lessArrears", {
                        amount: formatRupees(lessArrears),
                        usual: formatRupees(usual),
                        arrears: formatRupees(arrears),
                    })}
                    onPress={() => form.setValue("openingSavings", amountAsTyped(lessArrears), { shouldDirty: true })}
                />
            )}
        </FormScreen>
    );
}
