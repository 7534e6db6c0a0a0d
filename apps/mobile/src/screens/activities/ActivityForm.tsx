import { addMonths, isSaver, membersInOrder } from "@shg/core";
import { useBooks, useToday } from "@shg/redux";
import { activityCategorySchema, limits } from "@shg/types";
import { useState } from "react";
import { FormProvider } from "react-hook-form";
import * as z from "zod";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { DateField } from "../../components/fields/DateField";
import { MemberChecklistField } from "../../components/fields/MemberChecklistField";
import { TextField } from "../../components/fields/TextField";
import { FormScreen } from "../../components/FormScreen";
import { changedFields } from "../../forms/changed-fields";
import { typed } from "../../forms/typed";
import { useCommandForm } from "../../forms/use-command-form";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";

const schema = z.object({
    name: typed.name(),
    category: activityCategorySchema,
    startDate: typed.date(),
    memberIds: z.array(z.string()),
});

export function ActivityForm({ navigation, route }: ScreenProps<"ActivityForm">) {
    const { t } = useTranslation();
    const today = useToday();
    const [activity] = useState(useBooks((books) => books.activities.get(route.params?.activityId ?? "")));
    const { name = "", category = "dairy", startDate = today, memberIds = [] } = activity ?? {};
    const members = useBooks((books) =>
        membersInOrder(books).filter((member) => isSaver(member) || memberIds.includes(member.id))
    );

    const form = useCommandForm({
        schema,
        defaults: { name, category, startDate, memberIds },
        command: (values) =>
            activity
                ? { name: "editActivity", params: { id: activity.id }, body: changedFields(activity, values) }
                : { name: "addActivity", params: {}, body: values },
        onSaved: (activityId) =>
            activity ? navigation.goBack() : navigation.replace("ActivityDetail", { activityId }),
    });
    const categories = activityCategorySchema.options.map((value) => ({
        value,
        label: t(`activities.categories.${value}`),
    }));

    return (
        <FormScreen title={t(activity ? "activities.edit" : "activities.add")} form={form}>
            <TextField control={form.control} name="name" label={t("common.name")} />
            <ChoiceField control={form.control} name="category" label={t("activities.category")} options={categories} />
            <DateField
                control={form.control}
                name="startDate"
                label={t("activities.startDate")}
                max={addMonths(today, limits.monthsAhead)}
            />
            <FormProvider {...form}>
                <MemberChecklistField name="memberIds" label={t("activities.members")} members={members} />
            </FormProvider>
        </FormScreen>
    );
}
