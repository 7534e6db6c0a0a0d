import { formatRupees, loanListOf, positionOf } from "@shg/core";
import { useBooks, useIsOfficer } from "@shg/redux";
import type { Loan, LoanDirection, LoanFigures } from "@shg/types";
import { useState } from "react";
import { Block } from "../../../components/Block";
import { Button } from "../../../components/Button";
import { Fab } from "../../../components/Fab";
import { Hint } from "../../../components/Hint";
import { List } from "../../../components/List";
import { Screen } from "../../../components/Screen";
import { Tabs } from "../../../components/Tabs";
import { ValueRow } from "../../../components/ValueRow";
import { useTranslation } from "../../../i18n";
import type { ScreenProps } from "../../../navigation/types";
import { UnsentNotes } from "../../sync/UnsentNotes";
import { LoanRow } from "./LoanRow";

const CLOSED_SWITCH = "closed";
type Item = { loan: Loan; standing?: LoanFigures } | typeof CLOSED_SWITCH;

export function Loans({ navigation, route }: ScreenProps<"Loans">) {
    const { t } = useTranslation();
    const isOfficer = useIsOfficer();
    const [direction, setDirection] = useState<LoanDirection>(route.params?.direction ?? "issued");
    const [query, setQuery] = useState("");
    const [showsClosed, setShowsClosed] = useState(false);
    const position = useBooks((books) => positionOf(books));
    const { open, ended, overdueAmount } = useBooks(
        (books, today) => loanListOf(books, direction, today, query),
        [direction, query]
    );

    const isSearching = query.trim() !== "";
    const items: Item[] = [
        ...open,
        ...(ended.length > 0 && !isSearching ? ([CLOSED_SWITCH] as const) : []),
        ...(showsClosed || isSearching ? ended.map((loan) => ({ loan })) : []),
    ];
    const tabOf = (value: LoanDirection, total: number) => ({
        value,
        label: t(`loans.direction.${value}`),
        description: `${t(`loans.outstanding.${value}`)} ${formatRupees(total)}`,
    });
    const tabs = [
        tabOf("issued", position.loansIssuedOutstanding),
        tabOf("received", position.loansReceivedOutstanding),
    ];
    const hasDue = direction === "issued" && open.some(({ standing }) => standing.dueThisMonth > 0);

    const header = isSearching ? null : (
        <>
            {hasDue && (
                <Block>
                    <Button
                        mode="tonal"
                        icon="clipboard-check-outline"
                        label={t(isOfficer ? "loans.collection.title" : "loans.collection.viewTitle")}
                        onPress={() => navigation.navigate("Collection")}
                    />
                </Block>
            )}
            {overdueAmount > 0 && (
                <ValueRow strong label={t("loans.list.totalOverdue")} amount={overdueAmount} tone="error" />
            )}
            {open.length === 0 && ended.length > 0 && (
                <Block>
                    <Hint centred>{t("loans.list.noneRunning")}</Hint>
                </Block>
            )}
        </>
    );
    const closedSwitch = (
        <Button
            mode="text"
            icon={showsClosed ? "chevron-up" : "chevron-down"}
            label={showsClosed ? t("loans.list.hideClosed") : t("loans.list.showClosed", { number: ended.length })}
            onPress={() => setShowsClosed(!showsClosed)}
        />
    );

    return (
        <Screen
            body="list"
            title={t("loans.title")}
            search={{ value: query, onChange: setQuery }}
            header={<Tabs options={tabs} value={direction} onChange={setDirection} />}
            fab={<Fab label={t("loans.list.add")} onPress={() => navigation.navigate("LoanForm", { direction })} />}
        >
            <List
                key={direction}
                items={items}
                rowsInView={7}
                keyOf={(item) => (item === CLOSED_SWITCH ? item : item.loan.id)}
                renderItem={(item) => (item === CLOSED_SWITCH ? closedSwitch : <LoanRow {...item} />)}
                header={
                    <>
                        {header}
                        <UnsentNotes />
                    </>
                }
                query={query}
                empty={{
                    icon: direction === "issued" ? "hand-coin-outline" : "bank-outline",
                    title: t(`loans.list.empty.${direction}`),
                    hint: t(isOfficer ? `loans.list.emptyHint.${direction}` : "loans.list.emptyForMember"),
                }}
            />
        </Screen>
    );
}
