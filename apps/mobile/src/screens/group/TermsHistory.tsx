import { formatRupees } from "@shg/core";
import { formatMonth } from "@shg/translations";
import type { Group } from "@shg/types";
import { Hint } from "../../components/Hint";
import { useTranslation } from "../../i18n";

/** Each saving, penalty and meeting day that the group has had or has set for later, with its first month. */
export function TermsHistory({ group }: { group: Group }) {
    const { t } = useTranslation();
    return group.terms.map(({ fromMonth, monthlySaving, penaltyAmount, meetingDay }) => (
        <Hint key={fromMonth}>
            {t("group.termsFrom", {
                month: formatMonth(t, fromMonth),
                saving: formatRupees(monthlySaving),
                penalty: formatRupees(penaltyAmount),
                day: meetingDay,
            })}
        </Hint>
    ));
}
