import { CASH, formatRupees, modeOfAccount, monthOf, parseAmount, sheetLineOf, termsIn } from "@shg/core";
import { useBooks, useToday } from "@shg/redux";
import { contributionTypeSchema } from "@shg/types";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { AccountField } from "../../components/fields/AccountField";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { DateField } from "../../components/fields/DateField";
import { MemberField } from "../../components/fields/MemberField";
import { MonthField } from "../../components/fields/MonthField";
import { AmountField, TextField } from "../../components/fields/TextField";
import { FormScreen } from "../../components/FormScreen";
import type { Draft } from "../../forms/draft";
import { amountOrBlank, typed } from "../../forms/typed";
import { useCommandForm } from "../../forms/use-command-form";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { describeMonth } from "./saving-words";
import { SplitPreview } from "./SplitPreview";
import { usePayableMonths } from "./use-payable-months";

const schema = z.object({
    memberId: typed.chosen(),
    type: contributionTypeSchema,
    amount: typed.amount(),
    month: typed.chosen(),
    date: typed.date(),
    account: typed.chosen(),
    note: typed.note(),
});

export function ContributionForm({ route }: ScreenProps<"ContributionForm">) {
    const { t } = useTranslation();
    const today = useToday();
    const months = usePayableMonths();
    const [payAhead, setPayAhead] = useState(false);
    const form = useCommandForm({
        schema,
        defaults: {
            memberId: route.params?.memberId ?? "",
            type: "saving",
            amount: "",
            month: monthOf(today),
            date: today,
            account: CASH,
            note: "",
        },
        command: ({ account, month: covered, ...values }): Draft => {
            const paid = { date: values.date, note: values.note, ...modeOfAccount(account) };
            if (isSplit)
                return { name: "saveSheet", params: { month: covered }, body: { ...paid, rows: line.plan.payments } };
            const body = { ...values, ...paid, month: values.type === "extra" ? undefined : covered };
            return { name: "addContribution", params: {}, body };
        },
    });
    const { control, resetField, getFieldState } = form;
    const [memberId, type, amountText, month] = useWatch({ control, name: ["memberId", "type", "amount", "month"] });

    const { line, penalty, start } = useBooks(
        (books) => {
            const member = books.members.get(memberId);
            const amount = parseAmount(amountText);
            const draft = { saving: amount.ok ? amount.value : 0, payAhead };
            return {
                line: member && sheetLineOf(books, member, { month, date: today, today }, draft),
                penalty: termsIn(books.group, month).penaltyAmount,
                start: books.group.booksStartDate,
            };
        },
        [memberId, amountText, month, payAhead]
    );
    const isSplit = type === "saving" && line !== undefined && line.plan.saving > line.remaining;

    // The amount follows the member, type and month until she types her own.
    const usual = { saving: line?.remaining ?? 0, extra: 0, penalty }[type];
    useEffect(() => {
        if (!getFieldState("amount").isDirty) resetField("amount", { defaultValue: amountOrBlank(usual) });
    }, [usual, getFieldState, resetField]);

    const arrears = line?.arrears ? ` · ${t("savings.arrears", { amount: formatRupees(line.arrears) })}` : "";
    const types = contributionTypeSchema.options.map((value) => ({ value, label: t(`savings.types.${value}`) }));
    return (
        <FormScreen title={t("savings.contribution.title")} form={form}>
            <MemberField control={control} name="memberId" label={t("common.member")} />
            <ChoiceField control={control} name="type" label={t("savings.contribution.type")} options={types} />
            <AmountField
                control={control}
                name="amount"
                label={t("common.amount")}
                hint={type === "saving" && line ? describeMonth(t, line) + arrears : undefined}
            />
            {isSplit && <SplitPreview split={line.plan.split} payAhead={payAhead} onPayAhead={setPayAhead} />}
            {type !== "extra" && (
                <MonthField control={control} name="month" label={t("savings.contribution.month")} {...months} />
            )}
            <DateField control={control} name="date" label={t("common.date")} min={start} />
            <AccountField control={control} name="account" label={t("common.account")} />
            <TextField control={control} name="note" label={t("common.note")} optional />
        </FormScreen>
    );
}
