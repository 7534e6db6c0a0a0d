import { useNavigation } from "@react-navigation/native";
import { useBooks } from "@shg/redux";
import { accountName, formatDate } from "@shg/translations";
import * as z from "zod";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { AmountField } from "../../components/fields/TextField";
import { ListRow } from "../../components/ListRow";
import { Subheading } from "../../components/Subheading";
import { Text } from "../../components/Text";
import { amountOrBlank, typed } from "../../forms/typed";
import { useTranslation } from "../../i18n";
import type { StepProps } from "./steps";
import { StepScreen } from "./StepScreen";
import { useStepForm } from "./use-step-form";

const schema = z.object({ openingCash: typed.amountOrZero() });

export function MoneyStep({ group, guide }: StepProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const accounts = useBooks(
        (books) =>
            [...books.bankAccounts.values()].map((account) => ({ account, name: accountName(t, account.id, books) })),
        [t]
    );
    const { form, leaveFor } = useStepForm(guide, {
        schema,
        defaults: { openingCash: amountOrBlank(group.openingCash) },
        command: (body) => ({ name: "editGroup", params: {}, body }),
        fields: { insufficient_balance: "openingCash" },
    });
    return (
        <StepScreen guide={guide} form={form} leaveFor={leaveFor}>
            <Block>
                <Text variant="bodyLarge">
                    {t("moveIn.money.intro", { date: formatDate(t, group.booksStartDate) })}
                </Text>
                <AmountField control={form.control} name="openingCash" label={t("common.cashInHand")} />
            </Block>
            <Subheading>{t("common.bank")}</Subheading>
            {accounts.map(({ account, name }) => (
                <ListRow
                    key={account.id}
                    icon="bank-outline"
                    title={name}
                    description={account.branch}
                    amount={account.openingBalance}
                    onPress={() => navigation.navigate("BankAccountForm", { accountId: account.id })}
                />
            ))}
            <Block>
                <Button
                    mode="tonal"
                    icon="plus"
                    label={t("moveIn.money.addAccount")}
                    onPress={() => navigation.navigate("BankAccountForm")}
                />
            </Block>
        </StepScreen>
    );
}
