import { formatRupees, standingOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import { formatDate } from "@shg/translations";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { SelectField } from "../../../components/fields/SelectField";
import { AmountField, TextField } from "../../../components/fields/TextField";
import { FormScreen } from "../../../components/FormScreen";
import { ValueRow } from "../../../components/ValueRow";
import { typed } from "../../../forms/typed";
import { useCommandForm } from "../../../forms/use-command-form";
import { useTranslation } from "../../../i18n";
import type { ScreenProps } from "../../../navigation/types";
import { withLoan } from "../with-loan";

const schema = z.object({
    index: typed.chosen().transform(Number),
    // A waiver is a typed 0, never a field left blank.
    interest: typed.amountFromZero(),
    reason: typed.reason(),
});

export const InterestForm = withLoan<ScreenProps<"InterestForm">>(function InterestForm({ loan, party }) {
    const { t } = useTranslation();
    const { schedule } = useBooks((books, today) => standingOf(books, loan, today), [loan]);
    const firstUnpaid = schedule.find(({ status }) => status !== "paid");
    const form = useCommandForm({
        schema,
        defaults: { index: String(firstUnpaid?.index ?? ""), interest: "", reason: "" },
        command: (body) => ({ name: "adjustInterest", params: { id: loan.id }, body }),
    });
    const { control } = form;
    const chosen = schedule[Number(useWatch({ control, name: "index" })) - 1];
    const options = schedule.map(({ index, dueDate, interestDue }) => ({
        value: String(index),
        label: t("loans.adjust.option", { index, date: formatDate(t, dueDate), amount: formatRupees(interestDue) }),
    }));

    return (
        <FormScreen title={t("loans.adjust.action")} subtitle={party} form={form}>
            <SelectField control={control} name="index" label={t("loans.schedule.instalment")} options={options} />
            {chosen && chosen.interestPaid > 0 && (
                <ValueRow flush label={t("loans.adjust.paid")} amount={chosen.interestPaid} />
            )}
            <AmountField
                control={control}
                name="interest"
                label={t("loans.adjust.interest")}
                hint={t("loans.adjust.hint")}
            />
            <TextField control={control} name="reason" label={t("common.reason")} />
        </FormScreen>
    );
});
