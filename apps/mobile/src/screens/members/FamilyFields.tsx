import type { Control } from "react-hook-form";
import { CountField, TextField } from "../../components/fields/TextField";
import { Later } from "../../components/Later";
import { Subheading } from "../../components/Subheading";
import { useTranslation } from "../../i18n";
import type { MemberValues, TypedMember } from "./member-form";

export function FamilyFields({ control }: { control: Control<TypedMember, unknown, MemberValues> }) {
    const { t } = useTranslation();
    const field = (name: keyof TypedMember) => ({ control, name, label: t(`members.fields.${name}`) });
    return (
        <>
            <Subheading flush>{t("common.optional", { label: t("members.about") })}</Subheading>
            <Later>
                <TextField {...field("address")} />
                <TextField {...field("spouseOrGuardian")} autoCapitalize="words" />
                <CountField {...field("dependents")} />
                <TextField {...field("education")} />
                <TextField {...field("occupation")} />
            </Later>
        </>
    );
}
