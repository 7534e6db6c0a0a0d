import { OPENING_DAY, openingArrearsOf, openingMembersOf, positionOf, totalAssetsOf, totalFundsOf } from "@shg/core";
import { useBooks } from "@shg/redux";
import { formatDate } from "@shg/translations";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { Hint } from "../../components/Hint";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { Subheading } from "../../components/Subheading";
import { ValueRow } from "../../components/ValueRow";
import { useTranslation } from "../../i18n";
import { PinnedRefusal } from "../../components/PinnedRefusal";
import type { Step, StepProps } from "./steps";
import { useFinish } from "./use-finish";

function Finish() {
    const { t } = useTranslation();
    const { finish, isSaving, error } = useFinish(t("moveIn.check.finished"));
    return (
        <>
            <PinnedRefusal>{error}</PinnedRefusal>
            <Button icon="check" label={t("moveIn.check.finish")} busy={isSaving} onPress={finish} />
        </>
    );
}

/** The opening balance sheet. Without `onCorrect` it is only for reading. */
export function CheckStep({ group, guide, onCorrect }: StepProps & { onCorrect?: (step: Step) => void }) {
    const { t } = useTranslation();
    const position = useBooks((books) => positionOf(books, OPENING_DAY));
    const members = useBooks(openingMembersOf);
    const arrears = openingArrearsOf(members);
    const { previous } = guide;
    const opens = (step: Step) => onCorrect && (() => onCorrect(step));
    const line = (label: string, amount: number, step: Step) => (
        <ValueRow label={label} amount={amount} onPress={opens(step)} />
    );
    return (
        <Screen
            title={t("moveIn.check.title")}
            subtitle={t("moveIn.check.asOn", { date: formatDate(t, group.booksStartDate) })}
            onBack={previous && (() => guide.goTo(previous))}
            footer={onCorrect && !group.movedIn && <Finish />}
        >
            {onCorrect && (
                <Block>
                    {position.surplus < 0 && <Notice tone="warning">{t("moveIn.check.shortfall")}</Notice>}
                    <Hint>{t("moveIn.check.intro")}</Hint>
                </Block>
            )}
            <Subheading>{t("moveIn.check.has")}</Subheading>
            {line(t("common.cashInHand"), position.cashInHand, "money")}
            {line(t("common.bank"), position.bankBalance, "money")}
            {line(t("moveIn.loans.issued"), position.loansIssuedOutstanding, "loans")}
            <ValueRow strong label={t("common.total")} amount={totalAssetsOf(position)} testID="opening-assets" />

            <Subheading>{t("moveIn.check.from")}</Subheading>
            {line(t("moveIn.savings.total"), position.totalSavings, "savings")}
            {line(t("moveIn.loans.received"), position.loansReceivedOutstanding, "loans")}
            {line(t("moveIn.loans.grants"), position.grants, "loans")}
            <ValueRow label={t("moveIn.check.surplus")} amount={position.surplus} testID="opening-surplus" />
            <ValueRow strong label={t("common.total")} amount={totalFundsOf(position)} />
            <Block>
                <Hint>{t("moveIn.check.surplusHint")}</Hint>
            </Block>

            <ValueRow label={t("moveIn.names.title")} value={members.length} onPress={opens("names")} />
            {arrears > 0 && line(t("moveIn.check.arrears"), arrears, "savings")}
            <ValueRow
                label={t("moveIn.start.title")}
                value={formatDate(t, group.booksStartDate)}
                onPress={opens("start")}
            />
        </Screen>
    );
}
