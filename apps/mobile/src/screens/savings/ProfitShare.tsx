import { formatRupees, modeOfAccount, parseAmount, previewShares, shareableSurplus } from "@shg/core";
import { useBooks, useToday } from "@shg/redux";
import { accountName } from "@shg/translations";
import { shareBasisSchema } from "@shg/types";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { EmptyState } from "../../components/EmptyState";
import { AccountField } from "../../components/fields/AccountField";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { DateField } from "../../components/fields/DateField";
import { AmountField, TextField } from "../../components/fields/TextField";
import { FormScreen } from "../../components/FormScreen";
import { Screen } from "../../components/Screen";
import { ValueRow } from "../../components/ValueRow";
import type { Draft } from "../../forms/draft";
import { typed } from "../../forms/typed";
import { useAskFirst } from "../../forms/use-ask-first";
import { useCommandForm } from "../../forms/use-command-form";
import { useTranslation } from "../../i18n";
import { SharesPreview } from "./SharesPreview";

const TO_SAVINGS = "savings";
const schema = z.object({
    amount: typed.amount(),
    basis: shareBasisSchema,
    account: typed.chosen(),
    date: typed.date(),
    note: typed.note(),
});

export function ProfitShare() {
    const { t } = useTranslation();
    const today = useToday();
    const form = useCommandForm({
        schema,
        defaults: { amount: "", basis: "savings", account: TO_SAVINGS, date: today, note: "" },
        command: ({ account: from, ...values }): Draft => {
            const mode = from === TO_SAVINGS ? ({ mode: TO_SAVINGS } as const) : modeOfAccount(from);
            // The shares that she saw are the ones recorded, even if savings change before this reaches the server.
            return { name: "shareProfit", params: {}, body: { ...values, ...mode, shares: preview?.shares } };
        },
    });
    const { control } = form;
    const [amountText, basis, account, pickedDate] = useWatch({
        control,
        name: ["amount", "basis", "account", "date"],
    });
    const date = pickedDate || today;
    const { available, start, preview } = useBooks(
        (books) => {
            const amount = parseAmount(amountText);
            return {
                available: Math.max(0, shareableSurplus(books, date)),
                start: books.group.booksStartDate,
                preview: amount.ok && amount.value > 0 ? previewShares(books, amount.value, basis, date) : undefined,
            };
        },
        [amountText, basis, date]
    );
    const paidFrom = useBooks((books) => account !== TO_SAVINGS && accountName(t, account, books), [t, account]);
    const [hadProfit] = useState(available > 0);
    const { isAsking, ask, confirm, dismiss } = useAskFirst(form);

    if (!hadProfit && available === 0) {
        return (
            <Screen title={t("savings.share.title")}>
                <EmptyState icon="chart-pie" title={t("savings.share.none")} hint={t("savings.share.noneHint")} />
            </Screen>
        );
    }
    const bases = [
        { value: "savings", label: t("savings.share.bySavings") },
        { value: "equal", label: t("savings.share.equally") },
    ];
    const toSavings = {
        value: TO_SAVINGS,
        label: t("savings.share.toSavings"),
        description: t("savings.share.toSavingsHint"),
    };
    const share = { icon: "chart-pie", label: t("savings.share.title") } as const;
    // What is sure to be refused gets its reason at once, with no question first.
    const canShare = preview !== undefined && preview.shares.length > 0 && preview.shared <= available;

    return (
        <FormScreen title={share.label} form={canShare ? { ...form, submit: ask } : form} save={share}>
            <ValueRow flush strong label={t("savings.share.available")} amount={available} />
            <AmountField control={control} name="amount" label={t("savings.share.amount")} />
            <ChoiceField control={control} name="basis" label={t("savings.share.basis")} options={bases} />
            <AccountField control={control} name="account" label={t("savings.share.how")} more={[toSavings]} />
            <SharesPreview preview={preview} />
            <DateField control={control} name="date" label={t("common.date")} min={start} />
            <TextField control={control} name="note" label={t("common.note")} optional />
            {isAsking && preview && (
                <ConfirmDialog
                    title={t("savings.share.confirmTitle", { amount: formatRupees(preview.shared) })}
                    message={t(paidFrom ? "savings.share.confirmPaid" : "savings.share.confirmCredited", {
                        members: preview.shares.length,
                        account: paidFrom,
                    })}
                    confirm={{ ...share, label: t("savings.share.confirm"), onPress: confirm }}
                    onDismiss={dismiss}
                />
            )}
        </FormScreen>
    );
}
