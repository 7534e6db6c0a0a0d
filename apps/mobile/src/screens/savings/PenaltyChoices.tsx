import { formatRupees, type OpenPenalty, type RowDraft } from "@shg/core";
import { formatMonth } from "@shg/translations";
import { Button } from "../../components/Button";
import { ChoiceInput } from "../../components/fields/ChoiceField";
import { useTranslation } from "../../i18n";

type Choices = NonNullable<RowDraft["penalties"]>;

interface Props {
    penalties: OpenPenalty[];
    choices: Choices;
    onChange: (choices: Choices) => void;
}

/** Newest first. Each stays undecided, and unsaved, until she says otherwise. */
export function PenaltyChoices({ penalties, choices, onChange }: Props) {
    const { t } = useTranslation();
    const options = (["received", "waived", "later"] as const).map((value) => ({
        value,
        label: t(`savings.penalty.${value}`),
    }));
    const waiveUndecided = () =>
        onChange(Object.fromEntries(penalties.map(({ month }) => [month, choices[month] ?? "waived"])));
    return (
        <>
            {[...penalties].reverse().map(({ month, amount }) => (
                <ChoiceInput
                    key={month}
                    label={t("savings.penalty.for", { amount: formatRupees(amount), month: formatMonth(t, month) })}
                    options={options}
                    value={choices[month] ?? "later"}
                    onChange={(choice) => onChange({ ...choices, [month]: choice === "later" ? undefined : choice })}
                />
            ))}
            {penalties.filter(({ month }) => !choices[month]).length > 1 && (
                <Button mode="outlined" icon="cancel" label={t("savings.penalty.waiveAll")} onPress={waiveUndecided} />
            )}
        </>
    );
}
