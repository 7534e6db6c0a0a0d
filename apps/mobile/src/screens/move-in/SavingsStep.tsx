import { useNavigation } from "@react-navigation/native";
import { formatRupees, fullSavingsOf, OPENING_DAY, openingMembersOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { AmountField } from "../../components/fields/TextField";
import { FormError } from "../../components/FormError";
import { Hint } from "../../components/Hint";
import { List } from "../../components/List";
import { ListRow } from "../../components/ListRow";
import { ValueRow } from "../../components/ValueRow";
import { useTranslation } from "../../i18n";
import { hasLargeText } from "../../theme";
import type { StepProps } from "./steps";
import { StepScreen } from "./StepScreen";
import { useSameSavings } from "./use-same-savings";

export function SavingsStep({ group, guide }: StepProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const members = useBooks(openingMembersOf);
    const total = useBooks((books) => books.balance("savings", OPENING_DAY));
    const same = useSameSavings(members);
    const full = fullSavingsOf(group);

    const totalRow = (
        <ValueRow flush strong label={t("moveIn.savings.total")} amount={total} testID="opening-savings" />
    );
    const header = (
        <Block>
            <AmountField
                control={same.control}
                name="amount"
                label={t("moveIn.savings.each")}
                onSubmit={() => same.apply()}
            />
            {same.failure ? <FormError>{same.failure}</FormError> : null}
            {same.isBlank && full.amount > 0 ? (
                <Button
                    mode="outlined"
                    icon="calculator-variant-outline"
                    label={t("moveIn.savings.suggestion", { amount: formatRupees(full.amount), months: full.months })}
                    onPress={() => same.applyAmount(full.amount)}
                />
            ) : (
                same.isUnapplied && (
                    <Button
                        mode="tonal"
                        icon="check-all"
                        label={t("moveIn.savings.apply")}
                        onPress={() => same.apply()}
                    />
                )
            )}
            {hasLargeText && totalRow}
            <Hint>{t("moveIn.savings.exceptions")}</Hint>
        </Block>
    );
    return (
        <StepScreen
            guide={guide}
            form={same}
            leaveFor={(step) => (same.isDirty ? same.apply(() => guide.goTo(step)) : guide.goTo(step))}
            body="list"
            footer={!hasLargeText && totalRow}
        >
            <List
                items={members}
                keyOf={({ id }) => id}
                header={members.length > 0 ? header : null}
                empty={{ icon: "account-group-outline", title: t("members.empty"), hint: t("moveIn.savings.nobody") }}
                renderItem={({ id, name, openingSavings, openingArrears }) => (
                    <ListRow
                        icon="account"
                        title={name}
                        amount={openingSavings}
                        amountNote={
                            openingArrears > 0
                                ? t("moveIn.savings.unpaid", { amount: formatRupees(openingArrears) })
                                : undefined
                        }
                        onPress={() => navigation.navigate("OpeningSavings", { memberId: id })}
                    />
                )}
            />
        </StepScreen>
    );
}
