import { shiftMonth } from "@shg/core";
import { formatMonth } from "@shg/translations";
import * as z from "zod";
import { Block } from "../../components/Block";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { DateField } from "../../components/fields/DateField";
import { Text } from "../../components/Text";
import { typed } from "../../forms/typed";
import { useTranslation } from "../../i18n";
import type { StepProps } from "./steps";
import { StepScreen } from "./StepScreen";
import { useStepForm } from "./use-step-form";

const schema = z.object({ booksStartDate: typed.date(), isSaved: z.enum(["no", "yes"]) });

export function StartStep({ group, guide }: StepProps) {
    const { t } = useTranslation();
    const { form, leaveFor } = useStepForm(guide, {
        schema,
        defaults: { booksStartDate: group.booksStartDate, isSaved: group.startMonthSaved ? "yes" : "no" },
        command: ({ booksStartDate, isSaved }) => ({
            name: "editGroup",
            params: {},
            body: { booksStartDate, startMonthSaved: isSaved === "yes" },
        }),
    });
    const start = form.watch("booksStartDate") || group.booksStartDate;
    const answers = (["no", "yes"] as const).map((value, monthsLater) => ({
        value,
        label: t(`moveIn.start.${value}`),
        description: t("moveIn.start.firstMonth", { month: formatMonth(t, shiftMonth(start, monthsLater)) }),
    }));
    return (
        <StepScreen guide={guide} form={form} leaveFor={leaveFor}>
            <Block>
                {!guide.isCorrecting && <Text variant="bodyLarge">{t("moveIn.start.intro")}</Text>}
                <DateField
                    control={form.control}
                    name="booksStartDate"
                    label={t("moveIn.start.date")}
                    min={group.formationDate}
                />
                <ChoiceField
                    control={form.control}
                    name="isSaved"
                    label={t("moveIn.start.question", { month: formatMonth(t, start) })}
                    options={answers}
                />
            </Block>
        </StepScreen>
    );
}
