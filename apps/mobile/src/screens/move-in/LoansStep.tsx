import { useNavigation } from "@react-navigation/native";
import { nameBehind, openingLoansOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import { formatDate } from "@shg/translations";
import type { LoanDirection } from "@shg/types";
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

const schema = z.object({ openingGrants: typed.amountOrZero() });

function RunningLoans({ direction }: { direction: LoanDirection }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const loans = useBooks(
        (books) =>
            openingLoansOf(books)
                .filter((loan) => loan.direction === direction)
                .map((loan) => ({ loan, name: nameBehind(books, loan) })),
        [direction]
    );
    const isIssued = direction === "issued";
    return (
        <>
            <Subheading>{t(`moveIn.loans.${direction}`)}</Subheading>
            {loans.map(({ loan, name }) => (
                <ListRow
                    key={loan.id}
                    icon={isIssued ? "hand-coin-outline" : "bank-outline"}
                    title={name}
                    description={t("moveIn.loans.left", { number: loan.instalments })}
                    amount={loan.amount}
                    onPress={() => navigation.navigate("LoanDetail", { loanId: loan.id })}
                />
            ))}
            <Block>
                <Button
                    mode="tonal"
                    icon="plus"
                    label={t(isIssued ? "moveIn.loans.addIssued" : "moveIn.loans.addReceived")}
                    onPress={() => navigation.navigate("LoanForm", { opening: true, direction })}
                />
            </Block>
        </>
    );
}

export function LoansStep({ group, guide }: StepProps) {
    const { t } = useTranslation();
    const { form, leaveFor } = useStepForm(guide, {
        schema,
        defaults: { openingGrants: amountOrBlank(group.openingGrants) },
        command: (body) => ({ name: "editGroup", params: {}, body }),
    });
    return (
        <StepScreen guide={guide} form={form} leaveFor={leaveFor}>
            <Block>
                <AmountField
                    control={form.control}
                    name="openingGrants"
                    label={t("moveIn.loans.grants")}
                    hint={t("moveIn.loans.grantsHint")}
                />
                <Text variant="bodyLarge">
                    {t("moveIn.loans.intro", { date: formatDate(t, group.booksStartDate) })}
                </Text>
            </Block>
            <RunningLoans direction="issued" />
            <RunningLoans direction="received" />
        </StepScreen>
    );
}
