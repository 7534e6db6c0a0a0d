import { amountAsTyped, closingAmountOf, earliestDatesOf, mostSetOffOf } from "@shg/core";
import { useBooks, useToday } from "@shg/redux";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { DateField } from "../../../components/fields/DateField";
import { AmountField, TextField } from "../../../components/fields/TextField";
import { FormScreen } from "../../../components/FormScreen";
import { Notice } from "../../../components/Notice";
import { ValueRow } from "../../../components/ValueRow";
import { typed } from "../../../forms/typed";
import { useCommandForm } from "../../../forms/use-command-form";
import { useTranslation } from "../../../i18n";
import type { ScreenProps } from "../../../navigation/types";
import { hasLargeText } from "../../../theme";
import { withLoan } from "../with-loan";
import { RepaymentPreview } from "./RepaymentPreview";
import { useOfferedAmount } from "./use-offered-amount";

const schema = z.object({ amount: typed.amount(), date: typed.date(), note: typed.note() });

export const SetOffForm = withLoan<ScreenProps<"SetOffForm">>(function SetOffForm({ loan, party }) {
    const { t } = useTranslation();
    const today = useToday();
    const { most, savings, earliest } = useBooks(
        (books) => ({
            most: mostSetOffOf(books, loan, today),
            savings: books.balance(loan.memberId ?? ""),
            earliest: earliestDatesOf(books, loan),
        }),
        [loan]
    );
    const form = useCommandForm({
        schema,
        defaults: { amount: amountAsTyped(most), date: today, note: "" },
        command: (body) => ({ name: "setOffLoan", params: { id: loan.id }, body }),
    });
    const { control, isSaving } = form;
    const [amountText, date] = useWatch({ control, name: ["amount", "date"] });
    const debt = useBooks((books) => closingAmountOf(books, loan, date || today), [loan, date]);
    useOfferedAmount(
        form,
        date,
        useBooks((books) => mostSetOffOf(books, loan, date || today), [loan, date])
    );
    const amount = schema.shape.amount.safeParse(amountText).data;
    const split = <RepaymentPreview method="setOff" {...{ loan, amount, date, isSaving }} />;

    return (
        <FormScreen title={t("loans.setOff.action")} subtitle={party} form={form} footer={!hasLargeText && split}>
            <Notice>{t("loans.setOff.notice")}</Notice>
            <ValueRow flush label={t("loans.setOff.savings")} amount={savings} />
            <ValueRow flush label={t("loans.setOff.debt")} amount={debt} />
            <AmountField control={control} name="amount" label={t("common.amount")} />
            {hasLargeText && split}
            <DateField control={control} name="date" label={t("common.date")} min={earliest.repay} />
            <TextField control={control} name="note" label={t("common.note")} optional />
        </FormScreen>
    );
});
