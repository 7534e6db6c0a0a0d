import { incomeAndExpensesOf, sectionsOf, type StatementKind, statementKinds } from "@shg/core";
import { useBooks } from "@shg/redux";
import { describeSetOffs, formatDate } from "@shg/translations";
import { Fragment, useState } from "react";
import { Block } from "../../components/Block";
import { Hint } from "../../components/Hint";
import { Notice } from "../../components/Notice";
import { PeriodStepper } from "../../components/PeriodStepper";
import { Screen } from "../../components/Screen";
import { Tabs } from "../../components/Tabs";
import { Tile, Tiles } from "../../components/Tiles";
import { useTranslation } from "../../i18n";
import type { ScreenProps } from "../../navigation/types";
import { useExportAction } from "../reports/use-export-action";
import { ProfitShareLink } from "../savings/ProfitShareLink";
import { FailedItemsBanner } from "../sync/FailedItemsBanner";
import { PendingTotalsNote } from "../sync/PendingTotalsNote";
import { PeriodChips } from "./PeriodChips";
import { SectionRows } from "./SectionRows";
import { usePeriod } from "./use-period";

export function Statements({ navigation }: ScreenProps<"Statements">) {
    const { t } = useTranslation();
    const [kind, setKind] = useState<StatementKind>("receiptsAndPayments");
    const { period, lastDay, chips, stepper } = usePeriod();
    const sections = useBooks((books) => sectionsOf(books, kind, period), [kind, period.key]);
    const profit = useBooks((books) => incomeAndExpensesOf(books, period).profit, [period.key]);
    const setOffs = useBooks((books) => describeSetOffs(t, books, period), [t, period.key]);
    const exportAction = useExportAction({ subject: "statements" });
    return (
        <Screen title={t("statements.title")} actions={[exportAction]} refreshable>
            <Tabs
                options={statementKinds.map((value) => ({ value, label: t(`statements.${value}`) }))}
                value={kind}
                onChange={setKind}
            />
            <Block>
                <PeriodChips {...chips} />
            </Block>
            <PeriodStepper {...stepper} />
            <FailedItemsBanner />
            {kind === "balanceSheet" && <Hint centred>{t("statements.asOn", { date: formatDate(t, lastDay) })}</Hint>}
            {kind === "incomeAndExpenses" && (
                <Tiles>
                    <Tile
                        label={t(profit < 0 ? "statements.loss" : "statements.profit")}
                        amount={profit}
                        flow="signed"
                        onPress={() =>
                            navigation.navigate("FigureEntries", {
                                section: "surplus",
                                head: "profit",
                                period: period.key,
                            })
                        }
                    />
                </Tiles>
            )}
            {kind === "incomeAndExpenses" && profit >= 0 && <ProfitShareLink />}
            {sections.map(([name, section]) => (
                <Fragment key={name}>
                    <SectionRows name={name} section={section} period={period.key} />
                    {setOffs && (name === "receipts" || name === "income") && (
                        <Block>
                            <Notice tone="neutral">{setOffs}</Notice>
                        </Block>
                    )}
                </Fragment>
            ))}
            <PendingTotalsNote />
            <Block>
                <Hint>{t("statements.tapHint")}</Hint>
            </Block>
        </Screen>
    );
}
