import { monthOf, termsIn } from "@shg/core";
import { useToday } from "@shg/redux";
import { formatDate } from "@shg/translations";
import type { Group } from "@shg/types";
import { Subheading } from "../../components/Subheading";
import { ValueRow } from "../../components/ValueRow";
import { useTranslation } from "../../i18n";

export function AboutGroup({ group, memberCount }: { group: Group; memberCount: number }) {
    const { t } = useTranslation();
    const terms = termsIn(group, monthOf(useToday()));
    const address = [group.address, group.village].filter(Boolean).join(", ");
    return (
        <>
            <Subheading>{t("group.about")}</Subheading>
            <ValueRow label={t("group.fields.formationDate")} value={formatDate(t, group.formationDate)} />
            {address ? <ValueRow label={t("group.fields.address")} value={address} /> : null}
            <ValueRow testID="member-count" label={t("group.sections.members")} value={memberCount} />
            <ValueRow label={t("group.fields.monthlySaving")} amount={terms.monthlySaving} />
            <ValueRow label={t("group.fields.penaltyAmount")} amount={terms.penaltyAmount} />
            <ValueRow label={t("group.fields.meetingDay")} value={terms.meetingDay} />
        </>
    );
}
