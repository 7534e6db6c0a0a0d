import { CASH, formatRupees, leavingTotalsOf, modeOfAccount, planLeaving, settlementsOf } from "@shg/core";
import { useBooks, useToday } from "@shg/redux";
import * as z from "zod";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { AccountField } from "../../components/fields/AccountField";
import { CheckboxField } from "../../components/fields/CheckboxField";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { DateField } from "../../components/fields/DateField";
import { TextField } from "../../components/fields/TextField";
import { FormScreen } from "../../components/FormScreen";
import { Text } from "../../components/Text";
import type { Draft } from "../../forms/draft";
import { typed } from "../../forms/typed";
import { useAskFirst } from "../../forms/use-ask-first";
import { useCommandForm } from "../../forms/use-command-form";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { LeavingSum } from "./LeavingSum";
import { UnpaidOnLeaving } from "./UnpaidOnLeaving";

const schema = z.object({
    date: typed.date(),
    rest: z.enum(["repay", "writeOff"]),
    paysNow: z.boolean(),
    account: typed.chosen(),
    note: typed.note(),
});

export function LeaveGroup({ route }: ScreenProps<"LeaveGroup">) {
    const { t } = useTranslation();
    const { memberId } = route.params;
    const today = useToday();
    const name = useBooks((books) => books.members.get(memberId)?.name ?? "", [memberId]);

    const form = useCommandForm({
        schema,
        defaults: { date: today, rest: "repay", paysNow: true, account: CASH, note: "" },
        command: (values): Draft => ({
            name: "leaveGroup",
            params: { id: memberId },
            body: {
                date: values.date,
                note: values.note,
                ...modeOfAccount(values.account),
                settlements: settlementsOf(plan, values.rest),
                payout: values.paysNow ? plan.payout : 0,
            },
        }),
        savedText: t("members.leaving.done", { name }),
        fields: { insufficient_balance: "account", effectiveDate: "date" },
    });
    const { control } = form;
    const [date, rest, paysNow] = form.watch(["date", "rest", "paysNow"]);
    const plan = useBooks((books) => planLeaving(books, memberId, date || today), [memberId, date]);
    const totals = leavingTotalsOf(plan);

    const hasDebtLeft = totals.repay > 0;
    const writesOff = hasDebtLeft && rest === "writeOff";
    const paysOut = plan.payout > 0 && paysNow;
    const payOut = t("members.leaving.payNow", { amount: formatRupees(plan.payout) });
    const restOptions = (["repay", "writeOff"] as const).map((value) => ({
        value,
        label: t(`members.leaving.${value}`, { amount: formatRupees(totals[value]) }),
        description: t(`members.leaving.${value}Hint`),
    }));
    const outcome = hasDebtLeft ? restOptions.find(({ value }) => value === rest)?.label : paysOut && payOut;

    const { isAsking, ask, confirm, dismiss } = useAskFirst(form, ({ note }: z.output<typeof schema>) => {
        if (!writesOff || note) return true;
        form.setError("note", { message: t("members.leaving.needsReason") }, { shouldFocus: true });
        return false;
    });
    const leave = { icon: "account-remove-outline", destructive: true } as const;

    return (
        <FormScreen
            title={t("members.leaving.title")}
            subtitle={name}
            form={{ ...form, submit: ask }}
            save={{ ...leave, label: t("members.leaving.title") }}
        >
            <LeavingSum plan={plan} totals={totals} />
            <UnpaidOnLeaving memberId={memberId} date={date || today} />
            {hasDebtLeft && (
                <ChoiceField
                    control={control}
                    name="rest"
                    label={t("members.leaving.rest")}
                    hint={t("members.leaving.restHint")}
                    options={restOptions}
                />
            )}
            {plan.payout > 0 && (
                <CheckboxField
                    control={control}
                    name="paysNow"
                    label={payOut}
                    hint={t("members.leaving.payLaterHint")}
                />
            )}
            {(paysOut || (hasDebtLeft && !writesOff)) && (
                <AccountField control={control} name="account" label={t("common.account")} />
            )}
            <TextField control={control} name="note" label={t("common.reason")} optional={!writesOff} />
            <DateField control={control} name="date" label={t("members.leaving.date")} />
            {isAsking && (
                <ConfirmDialog
                    title={t("members.leaving.confirmTitle", { name })}
                    confirm={{ ...leave, label: t("members.leaving.confirm"), onPress: confirm }}
                    onDismiss={dismiss}
                >
                    {outcome ? <Text variant="titleMedium">{outcome}</Text> : null}
                    <Text variant="bodyLarge">{t("members.leaving.effect")}</Text>
                </ConfirmDialog>
            )}
        </FormScreen>
    );
}
