import { type Control, useWatch } from "react-hook-form";
import { CheckboxField } from "../../components/fields/CheckboxField";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { useTranslation } from "../../i18n";
import type { MemberValues, TypedMember } from "./member-form";

const titles = ["none", "president", "secretary", "treasurer"] as const;

interface Props {
    control: Control<TypedMember, unknown, MemberValues>;
    asksRole: boolean;
}

/** A title gives no rights by itself: a president may have no phone. */
export function OfficeFields({ control, asksRole }: Props) {
    const { t } = useTranslation();
    const [role, saves] = useWatch({ control, name: ["role", "saves"] });
    const roles = [
        { value: "member", label: t("members.roles.member"), description: t("members.form.memberCan") },
        { value: "officer", label: t("members.roles.officer"), description: t("members.form.officerCan") },
    ];
    return (
        <>
            <ChoiceField
                control={control}
                name="title"
                label={t("members.fields.title")}
                options={titles.map((value) => ({ value, label: t(`members.titles.${value}`) }))}
            />
            {asksRole && <ChoiceField control={control} name="role" label={t("members.fields.role")} options={roles} />}
            {asksRole && (role === "officer" || !saves) && (
                <CheckboxField
                    control={control}
                    name="saves"
                    label={t("members.fields.saves")}
                    hint={t("members.form.savesHint")}
                />
            )}
        </>
    );
}
