import { amountAsTyped, CASH, formatRupees, memberSummaryOf, modeOfAccount } from "@shg/core";
import { useAppStore, useBooks, useToday } from "@shg/redux";
import type { Member } from "@shg/types";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { Button } from "../../components/Button";
import { AccountField } from "../../components/fields/AccountField";
import { DateField } from "../../components/fields/DateField";
import { MemberField } from "../../components/fields/MemberField";
import { AmountField, TextField } from "../../components/fields/TextField";
import { FormScreen } from "../../components/FormScreen";
import { Notice } from "../../components/Notice";
import { ValueRow } from "../../components/ValueRow";
import { typed } from "../../forms/typed";
import { useCommandForm } from "../../forms/use-command-form";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";

const schema = z.object({
    memberId: typed.chosen(),
    amount: typed.amount(),
    date: typed.date(),
    account: typed.chosen(),
    note: typed.note(),
});

export function PayoutForm({ route }: ScreenProps<"PayoutForm">) {
    const { t } = useTranslation();
    const app = useAppStore();
    const form = useCommandForm({
        schema,
        defaults: { memberId: route.params?.memberId ?? "", amount: "", date: useToday(), account: CASH, note: "" },
        command: ({ account, ...values }) => ({
            name: "payOutSavings",
            params: {},
            body: { ...values, ...modeOfAccount(account) },
        }),
    });
    const { control } = form;
    const memberId = useWatch({ control, name: "memberId" });
    const start = useBooks((books) => books.group.booksStartDate);
    const summary = useBooks(
        (books, today) => {
            const member = books.members.get(memberId);
            return member && memberSummaryOf(books, member, today);
        },
        [memberId]
    );
    const savedBy = (member: Member) => app.books()?.balance(member.id) ?? 0;
    const fillIn = (amount: number) =>
        form.setValue("amount", amountAsTyped(amount), { shouldDirty: true, shouldValidate: true });

    return (
        <FormScreen title={t("savings.payout.title")} form={form}>
            <MemberField
                control={control}
                name="memberId"
                label={t("common.member")}
                include={(member) => savedBy(member) > 0}
                describe={(member) => formatRupees(savedBy(member))}
            />
            {summary && <ValueRow flush strong label={t("savings.payout.saved")} amount={summary.saved} />}
            {summary && summary.loanOutstanding > 0 && (
                <Notice tone="warning">
                    {t("savings.payout.hasLoan", { amount: formatRupees(summary.loanOutstanding) })}
                </Notice>
            )}
            <AmountField control={control} name="amount" label={t("common.amount")} />
            {summary && summary.saved > 0 && (
                <Button
                    mode="tonal"
                    icon="cash-multiple"
                    label={t("savings.payout.all")}
                    onPress={() => fillIn(summary.saved)}
                />
            )}
            <DateField control={control} name="date" label={t("common.date")} min={start} />
            <AccountField control={control} name="account" label={t("savings.payout.from")} />
            <TextField control={control} name="note" label={t("common.note")} optional />
        </FormScreen>
    );
}
