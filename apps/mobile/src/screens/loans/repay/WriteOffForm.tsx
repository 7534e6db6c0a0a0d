import { earliestDatesOf, formatRupees, outstandingOf, previewRepayment } from "@shg/core";
import { useBooks, useToday } from "@shg/redux";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { DateField } from "../../../components/fields/DateField";
import { TextField } from "../../../components/fields/TextField";
import { FormScreen } from "../../../components/FormScreen";
import { Notice } from "../../../components/Notice";
import { ValueRow } from "../../../components/ValueRow";
import { typed } from "../../../forms/typed";
import { useCommandForm } from "../../../forms/use-command-form";
import { useTranslation } from "../../../i18n";
import type { ScreenProps } from "../../../navigation/types";
import { withLoan } from "../with-loan";

const schema = z.object({ reason: typed.reason(), date: typed.date() });

export const WriteOffForm = withLoan<ScreenProps<"WriteOffForm">>(function WriteOffForm({ loan, party }) {
    const { t } = useTranslation();
    const today = useToday();
    const amount = useBooks((books) => outstandingOf(books, loan), [loan]);
    const earliest = useBooks((books) => earliestDatesOf(books, loan), [loan]);
    const form = useCommandForm({
        schema,
        defaults: { reason: "", date: today },
        command: (values) => ({ name: "writeOffLoan", params: { id: loan.id }, body: { ...values, amount } }),
    });
    const date = useWatch({ control: form.control, name: "date" }) || today;
    const preview = useBooks(
        (books) => previewRepayment(books, loan, { amount, date, method: "writeOff", closeEarly: false }),
        [loan, amount, date]
    );
    const label = t("loans.writeOff.confirm", { amount: formatRupees(amount) });

    return (
        <FormScreen
            title={t("loans.writeOff.action")}
            subtitle={party}
            form={form}
            save={{ icon: "cash-remove", label, destructive: true }}
        >
            <Notice tone="warning">{t(`loans.writeOff.notice.${loan.direction}`)}</Notice>
            <ValueRow flush strong label={t("loans.writeOff.principal")} amount={amount} />
            {preview.fits && <ValueRow flush label={t("loans.writeOff.interest")} amount={preview.droppedInterest} />}
            <TextField control={form.control} name="reason" label={t("common.reason")} />
            <DateField control={form.control} name="date" label={t("common.date")} min={earliest.end} />
        </FormScreen>
    );
});
