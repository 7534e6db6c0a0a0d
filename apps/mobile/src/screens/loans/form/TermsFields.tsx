import { addMonths, formatRupees } from "@shg/core";
import { useBooks } from "@shg/redux";
import { accountName } from "@shg/translations";
import { interestBasisSchema, limits } from "@shg/types";
import { useWatch } from "react-hook-form";
import { AccountField } from "../../../components/fields/AccountField";
import { ChoiceField } from "../../../components/fields/ChoiceField";
import { DateField } from "../../../components/fields/DateField";
import { AmountField, CountField } from "../../../components/fields/TextField";
import { useTranslation } from "../../../i18n";
import type { LoanControl, LoanKind } from "./loan-fields";
import { RateFields } from "./RateFields";

export function TermsFields({ control, kind }: { control: LoanControl; kind: LoanKind }) {
    const { t } = useTranslation();
    const { direction, isOpening, earlier } = kind;
    const [account, basis] = useWatch({ control, name: ["account", "interestBasis"] });
    const booksStartDate = useBooks((books) => books.group.booksStartDate);
    const available = useBooks(
        (books) =>
            t("loans.form.available", {
                account: accountName(t, account, books),
                amount: formatRupees(books.balance(account)),
            }),
        [t, account]
    );
    const isPaidOutNow = direction === "issued" && !isOpening && !earlier;
    return (
        <>
            <AmountField
                control={control}
                name="principal"
                label={t(isOpening ? "loans.form.principalLeft" : "loans.form.principal")}
                hint={isPaidOutNow ? available : undefined}
            />
            <RateFields control={control} />
            <CountField
                control={control}
                name="instalments"
                label={t(isOpening ? "loans.form.instalmentsLeft" : "loans.form.instalments")}
            />
            {isOpening ? (
                <>
                    <DateField
                        control={control}
                        name="nextDueDate"
                        label={t("loans.form.nextDueDate")}
                        hint={t("loans.form.nextDueHint")}
                        max={addMonths(booksStartDate, limits.monthsAhead)}
                    />
                    <AmountField
                        control={control}
                        name="unpaidInterest"
                        label={t("loans.form.unpaidInterest")}
                        hint={t("loans.form.unpaidInterestHint")}
                        optional
                    />
                </>
            ) : (
                <>
                    <DateField
                        control={control}
                        name="startDate"
                        label={t("loans.form.startDate")}
                        min={booksStartDate}
                    />
                    <AccountField control={control} name="account" label={t(`loans.form.account.${direction}`)} />
                </>
            )}
            <ChoiceField
                control={control}
                name="interestBasis"
                label={t("loans.form.basis")}
                hint={t(`loans.form.basisHint.${basis}`)}
                options={interestBasisSchema.options.map((value) => ({ value, label: t(`loans.basis.${value}`) }))}
            />
        </>
    );
}
