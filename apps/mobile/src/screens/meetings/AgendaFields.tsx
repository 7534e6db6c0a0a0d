import { limits, type Meeting } from "@shg/types";
import { Fragment } from "react";
import { useFieldArray, useFormContext } from "react-hook-form";
import { Button } from "../../components/Button";
import { TextField } from "../../components/fields/TextField";
import { Subheading } from "../../components/Subheading";
import { useTranslation } from "../../i18n";
import { BLANK_ITEM } from "./agenda";

export function AgendaFields({ withDecisions }: { withDecisions?: boolean }) {
    const { t } = useTranslation();
    const { control } = useFormContext<Pick<Meeting, "agenda">>();
    const { fields, append } = useFieldArray({ control, name: "agenda" });
    return (
        <>
            <Subheading flush>{t("meetings.agenda")}</Subheading>
            {fields.map(({ id }, position) => (
                <Fragment key={id}>
                    <TextField
                        control={control}
                        name={`agenda.${position}.item`}
                        label={t("meetings.item", { number: position + 1 })}
                    />
                    {withDecisions && (
                        <TextField
                            control={control}
                            name={`agenda.${position}.decision`}
                            label={t("meetings.decision", { number: position + 1 })}
                            multiline
                        />
                    )}
                </Fragment>
            ))}
            {fields.length < limits.agendaItems && (
                <Button mode="text" icon="plus" label={t("meetings.addItem")} onPress={() => append(BLANK_ITEM)} />
            )}
        </>
    );
}
