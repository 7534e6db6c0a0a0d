import { CASH, differenceOf, formatRupees, parseAmount } from "@shg/core";
import { useBooks, useToday } from "@shg/redux";
import { describeCheck } from "@shg/translations";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { AccountField } from "../../components/fields/AccountField";
import { CheckboxField } from "../../components/fields/CheckboxField";
import { DateField } from "../../components/fields/DateField";
import { AmountField, TextField } from "../../components/fields/TextField";
import { FormScreen } from "../../components/FormScreen";
import { Notice } from "../../components/Notice";
import { ValueRow } from "../../components/ValueRow";
import { typed } from "../../forms/typed";
import { useCommandForm } from "../../forms/use-command-form";
import { i18n, useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { useRecheck } from "../../forms/use-recheck";
import { useOpenBanks } from "./use-open-banks";

const fields = z.object({
    account: typed.chosen(),
    counted: typed.amountFromZero(),
    date: typed.date(),
    book: z.boolean(),
    note: typed.note(),
});

/** Counting the cash box or checking a passbook. The check is recorded; the difference only if she says so. */
export function BalanceCheck({ route }: ScreenProps<"BalanceCheck">) {
    const { t } = useTranslation();
    const today = useToday();
    const openBanks = useOpenBanks();
    const booksStartDate = useBooks((books) => books.group.booksStartDate);
    const balanceOn = useBooks((books) => (account: string, date: string) => books.balance(account, date));
    const toBook = ({ account, counted, date, book }: z.output<typeof fields>) =>
        book ? differenceOf({ amount: counted, expected: balanceOn(account, date) }) : 0;
    const form = useCommandForm({
        schema: fields.refine((values) => values.note !== "" || toBook(values) === 0, {
            path: ["note"],
            error: () => i18n.t("accounts.check.needsReason"),
        }),
        defaults: {
            account: openBanks.find((id) => id === route.params?.account) ?? CASH,
            counted: "",
            date: today,
            book: false,
            note: "",
        },
        command: (values) => {
            const { account: accountId, counted, date, note } = values;
            const bookDifference = toBook(values) || undefined;
            return { name: "checkBalance", params: {}, body: { accountId, counted, date, note, bookDifference } };
        },
    });
    useRecheck(form, "note");
    const { control } = form;
    const [account, typedCount, date, book] = useWatch({ control, name: ["account", "counted", "date", "book"] });
    const expected = balanceOn(account, date || today);
    const counted = parseAmount(typedCount);
    const check = counted.ok ? { amount: counted.value, expected } : undefined;
    const differs = check !== undefined && differenceOf(check) !== 0;
    const needsReason = differs && book;
    return (
        <FormScreen title={t("accounts.check.title")} form={form}>
            {openBanks.length > 0 && <AccountField control={control} name="account" label={t("common.account")} />}
            <AmountField
                control={control}
                name="counted"
                label={t(account === CASH ? "accounts.check.counted" : "accounts.check.passbook")}
            />
            <ValueRow flush label={t("accounts.check.books")} amount={expected} />
            {check && !differs && <Notice tone="positive">{describeCheck(t, check)}</Notice>}
            {differs && (
                <>
                    <Notice tone="warning" title={describeCheck(t, check)}>
                        {t("accounts.check.lookFirst")}
                    </Notice>
                    <CheckboxField
                        control={control}
                        name="book"
                        label={t("accounts.check.book")}
                        hint={t("accounts.check.bookHint", { amount: formatRupees(check.amount) })}
                    />
                </>
            )}
            <TextField
                control={control}
                name="note"
                label={t(needsReason ? "common.reason" : "common.note")}
                optional={!needsReason}
            />
            <DateField control={control} name="date" label={t("common.date")} min={booksStartDate} />
        </FormScreen>
    );
}
