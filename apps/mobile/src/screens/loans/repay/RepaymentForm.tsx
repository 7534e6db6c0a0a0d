import {
    amountAsTyped,
    closingAmountOf,
    dueNowOf,
    earliestDatesOf,
    formatRupees,
    modeOfAccount,
    usualAccountOf,
} from "@shg/core";
import { useBooks, useToday } from "@shg/redux";
import { formatDate } from "@shg/translations";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { CheckRow } from "../../../components/CheckRow";
import { AccountField } from "../../../components/fields/AccountField";
import { DateField } from "../../../components/fields/DateField";
import { AmountField, TextField } from "../../../components/fields/TextField";
import { FormScreen } from "../../../components/FormScreen";
import { typed } from "../../../forms/typed";
import { useCommandForm } from "../../../forms/use-command-form";
import { useTranslation } from "../../../i18n";
import type { ScreenProps } from "../../../navigation/types";
import { hasLargeText } from "../../../theme";
import { withLoan } from "../with-loan";
import { RepaymentPreview } from "./RepaymentPreview";
import { useOfferedAmount } from "./use-offered-amount";

const amountSchema = typed.amount();
const paymentSchema = z.object({
    amount: amountSchema,
    date: typed.date(),
    account: typed.chosen(),
    note: typed.note(),
});
/** The amount of a closure is worked out, so whatever was typed in its field does not count. */
const closureSchema = paymentSchema.extend({ amount: z.string().transform(() => 0) });

export const RepaymentForm = withLoan<ScreenProps<"RepaymentForm">>(function RepaymentForm({ route, loan, party }) {
    const { t } = useTranslation();
    const today = useToday();
    const [closeEarly, setCloseEarly] = useState(route.params.closeEarly ?? false);
    const { dueToday, earliest, usualAccount } = useBooks(
        (books) => ({
            dueToday: dueNowOf(books, loan, today),
            earliest: earliestDatesOf(books, loan),
            usualAccount: usualAccountOf(books, loan.direction, loan),
        }),
        [loan]
    );
    const form = useCommandForm({
        schema: closeEarly ? closureSchema : paymentSchema,
        defaults: { amount: amountAsTyped(dueToday), date: today, account: usualAccount, note: "" },
        command: ({ account, amount, ...values }) => ({
            name: "addRepayment",
            params: { id: loan.id },
            body: { ...values, ...modeOfAccount(account), amount: closeEarly ? closingAmount : amount, closeEarly },
        }),
    });
    const { control, isSaving } = form;
    const [amountText, date] = useWatch({ control, name: ["amount", "date"] });
    const closingAmount: number = useBooks((books) => closingAmountOf(books, loan, date || today), [loan, date]);
    const due = useBooks((books) => dueNowOf(books, loan, date || today), [loan, date]);
    useOfferedAmount(form, date, due);
    const amount = closeEarly ? closingAmount : amountSchema.safeParse(amountText).data;
    const split = <RepaymentPreview method="payment" {...{ loan, amount, date, closeEarly, isSaving }} />;

    return (
        <FormScreen
            title={t(closeEarly ? "loans.close.action" : "loans.repay.action")}
            subtitle={party}
            form={form}
            footer={!hasLargeText && split}
        >
            {!closeEarly && (
                <AmountField
                    control={control}
                    name="amount"
                    label={t("common.amount")}
                    hint={t(date && date !== today ? "loans.repay.dueOn" : "loans.repay.dueNow", {
                        amount: formatRupees(due),
                        date: formatDate(t, date || today),
                    })}
                    onSubmit={form.submit}
                />
            )}
            <CheckRow
                flush
                label={t("loans.close.tick", { amount: formatRupees(closingAmount) })}
                description={closeEarly ? t("loans.close.hint") : undefined}
                checked={closeEarly}
                onChange={setCloseEarly}
            />
            {hasLargeText && split}
            <DateField
                control={control}
                name="date"
                label={t("common.date")}
                min={closeEarly ? earliest.end : earliest.repay}
            />
            <AccountField control={control} name="account" label={t(`loans.repay.account.${loan.direction}`)} />
            <TextField control={control} name="note" label={t("common.note")} optional />
        </FormScreen>
    );
});
