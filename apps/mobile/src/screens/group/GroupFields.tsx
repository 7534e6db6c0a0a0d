import { useFormContext } from "react-hook-form";
import * as z from "zod";
import { DateField } from "../../components/fields/DateField";
import { AmountField, CountField, TextField } from "../../components/fields/TextField";
import { Later } from "../../components/Later";
import { typed } from "../../forms/typed";
import { useTranslation } from "../../i18n";

export const groupFieldsSchema = z.object({
    name: typed.name(),
    formationDate: typed.date(),
    village: typed.shortText(),
    address: typed.note(),
    openingCash: typed.amountOrZero(),
    monthlySaving: typed.amount(),
    penaltyAmount: typed.amountOrZero(),
    meetingDay: typed.count(1, 31),
});

/** The fields that creating and editing a group share. */
export function GroupFields({ openingCashHint, savingHint }: { openingCashHint: string; savingHint?: string }) {
    const { t } = useTranslation();
    const { control } = useFormContext<z.input<typeof groupFieldsSchema>>();
    return (
        <>
            <TextField control={control} name="name" label={t("group.fields.name")} autoCapitalize="words" />
            <DateField control={control} name="formationDate" label={t("group.fields.formationDate")} />
            <TextField
                control={control}
                name="village"
                label={t("group.fields.village")}
                autoCapitalize="words"
                optional
            />
            <TextField control={control} name="address" label={t("group.fields.address")} optional />
            <AmountField
                control={control}
                name="openingCash"
                label={t("group.fields.openingCash")}
                hint={openingCashHint}
                optional
            />
            <AmountField
                control={control}
                name="monthlySaving"
                label={t("group.fields.monthlySaving")}
                hint={savingHint ?? t("group.hints.monthlySaving")}
            />
            <Later>
                <AmountField
                    control={control}
                    name="penaltyAmount"
                    label={t("group.fields.penaltyAmount")}
                    hint={t("group.hints.penaltyAmount")}
                    optional
                />
                <CountField
                    control={control}
                    name="meetingDay"
                    label={t("group.fields.meetingDay")}
                    hint={t("group.hints.meetingDay")}
                />
            </Later>
        </>
    );
}
