import { useMe } from "@shg/redux";
import { formatDate } from "@shg/translations";
import type { Member } from "@shg/types";
import { Subheading } from "../../components/Subheading";
import { ValueRow } from "../../components/ValueRow";
import { phoneText } from "../../forms/typed";
import { useTranslation } from "../../i18n";

export function MemberDetails({ member }: { member: Member }) {
    const { t } = useTranslation();
    const me = useMe();
    // Others' numbers never reach her phone, so "not given" would be untrue.
    const seesPhone = me?.role === "officer" || me?.id === member.id;
    const given = (text: string) => text || t("members.profile.notGiven");
    return (
        <>
            {seesPhone && <ValueRow label={t("members.fields.phone")} value={given(phoneText(member.phone))} />}
            <ValueRow label={t("members.fields.address")} value={given(member.address)} />
            <ValueRow label={t("members.fields.role")} value={t(`members.roles.${member.role}`)} />
            {member.title !== "none" && (
                <ValueRow label={t("members.fields.title")} value={t(`members.titles.${member.title}`)} />
            )}
            <ValueRow label={t("members.fields.joinDate")} value={formatDate(t, member.joinDate)} />
            {member.absences.map(
                ({ from, to }) =>
                    to !== null &&
                    to !== from && (
                        <ValueRow
                            key={from}
                            label={t("members.profile.away")}
                            value={`${formatDate(t, from)} – ${formatDate(t, to)}`}
                        />
                    )
            )}
            <Subheading>{t("members.about")}</Subheading>
            <ValueRow label={t("members.fields.spouseOrGuardian")} value={given(member.spouseOrGuardian)} />
            <ValueRow label={t("members.fields.dependents")} value={member.dependents} />
            <ValueRow label={t("members.fields.education")} value={given(member.education)} />
            <ValueRow label={t("members.fields.occupation")} value={given(member.occupation)} />
        </>
    );
}
