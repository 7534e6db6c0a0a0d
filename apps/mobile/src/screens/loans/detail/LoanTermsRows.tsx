import { monthlyRateOf } from "@shg/core";
import { formatDate } from "@shg/translations";
import type { Loan } from "@shg/types";
import { Subheading } from "../../../components/Subheading";
import { ValueRow } from "../../../components/ValueRow";
import { useTranslation } from "../../../i18n";

export function LoanTermsRows({ loan }: { loan: Loan }) {
    const { t } = useTranslation();
    const { opening, annualRatePct: annual } = loan;
    return (
        <>
            <Subheading>{t("loans.detail.terms")}</Subheading>
            <ValueRow
                label={t(opening ? "loans.detail.openingPrincipal" : "loans.form.principal")}
                amount={loan.amount}
            />
            {!opening && <ValueRow label={t("loans.form.startDate")} value={formatDate(t, loan.date)} />}
            {opening && opening.unpaidInterest > 0 && (
                <ValueRow label={t("loans.detail.openingInterest")} amount={opening.unpaidInterest} />
            )}
            <ValueRow
                label={t("loans.interest")}
                value={t("loans.detail.rate", { monthly: monthlyRateOf(annual), annual })}
            />
            <ValueRow label={t("loans.form.basis")} value={t(`loans.basis.${loan.interestBasis}`)} />
            <ValueRow label={t("loans.form.instalments")} value={loan.instalments} />
        </>
    );
}
