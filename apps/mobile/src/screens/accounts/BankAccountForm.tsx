import { amountAsTyped, toAsciiDigits } from "@shg/core";
import { useBooks } from "@shg/redux";
import { formatDate } from "@shg/translations";
import type { BankAccount } from "@shg/types";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { AmountField, CountField, TextField } from "../../components/fields/TextField";
import { FormScreen } from "../../components/FormScreen";
import { MissingRecord } from "../../components/MissingRecord";
import { Notice } from "../../components/Notice";
import { changedFields } from "../../forms/changed-fields";
import { typed } from "../../forms/typed";
import { useCommandForm } from "../../forms/use-command-form";
import { i18n, useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { CloseOrReopen } from "./CloseOrReopen";

const details = {
    bankName: typed.name(),
    branch: typed.shortText(),
    accountLast4: z
        .string()
        .transform((text) => toAsciiDigits(text).replace(/\s/g, ""))
        .refine((digits) => /^(\d{4})?$/.test(digits), { error: () => i18n.t("accounts.form.fourDigits") }),
};

// Whatever is left in the hidden opening balance of a later account is not read.
const schema = z
    .discriminatedUnion("existed", [
        z.object({ ...details, existed: z.literal("yes"), openingBalance: typed.amountOrZero() }),
        z.object({ ...details, existed: z.literal("no"), openingBalance: z.string().transform(() => 0) }),
    ])
    .transform(({ existed, ...fields }) => ({ ...fields, openedLater: existed === "no" }));

function AccountForm({ account }: { account: BankAccount | undefined }) {
    const { t } = useTranslation();
    const date = formatDate(
        t,
        useBooks((books) => books.group.booksStartDate)
    );
    // Changes are measured from what she was shown, not from what a sync has brought since.
    const [shown] = useState(account);
    const form = useCommandForm({
        schema,
        defaults: {
            bankName: shown?.bankName ?? "",
            branch: shown?.branch ?? "",
            accountLast4: shown?.accountLast4 ?? "",
            existed: shown?.openedLater ? "no" : "yes",
            openingBalance: shown?.openingBalance ? amountAsTyped(shown.openingBalance) : "",
        },
        command: (values) =>
            shown
                ? { name: "editBankAccount", params: { id: shown.id }, body: changedFields(shown, values) }
                : { name: "addBankAccount", params: {}, body: values },
    });
    const { control } = form;
    const existed = useWatch({ control, name: "existed" });
    return (
        <FormScreen title={t(shown ? "accounts.form.edit" : "accounts.form.add")} form={form}>
            <TextField control={control} name="bankName" label={t("entries.field.bankName")} />
            <TextField control={control} name="branch" label={t("entries.field.branch")} optional />
            <CountField control={control} name="accountLast4" label={t("entries.field.accountLast4")} optional />
            <ChoiceField
                control={control}
                name="existed"
                label={t("accounts.form.existed", { date })}
                options={[
                    { value: "yes", label: t("accounts.form.existedYes") },
                    { value: "no", label: t("accounts.form.existedNo") },
                ]}
            />
            {existed === "yes" ? (
                <AmountField
                    control={control}
                    name="openingBalance"
                    label={t("entries.field.openingBalance")}
                    hint={t("accounts.form.openingHint", { date })}
                />
            ) : (
                <Notice>{t("accounts.form.startsAtZero")}</Notice>
            )}
            {account && <CloseOrReopen account={account} />}
        </FormScreen>
    );
}

export function BankAccountForm({ route }: ScreenProps<"BankAccountForm">) {
    const { t } = useTranslation();
    const accountId = route.params?.accountId;
    const account = useBooks((books) => books.bankAccounts.get(accountId ?? ""), [accountId]);
    if (accountId && !account) return <MissingRecord title={t("accounts.form.edit")} />;
    return <AccountForm account={account} />;
}
